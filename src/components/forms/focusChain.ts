import { Keyboard, type TextInput } from 'react-native';

/** Makes Return move on with the keyboard still open. react-native-web knows only `blurOnSubmit`. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

/** An ordered set of inputs that Return moves through. */
export class FocusChain {
  private readonly inputs = new Map<number, TextInput>();

  /** For use as a ref callback. */
  registerInput(index: number, input: TextInput | null): () => void {
    if (input) this.inputs.set(index, input);
    return () => {
      if (this.inputs.get(index) === input) this.inputs.delete(index);
    };
  }

  /** Focuses the next input and returns true, or closes the keyboard after the last. */
  focusAfter(index: number): boolean {
    const nextInput = this.inputs.get(index + 1);
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
    return nextInput !== undefined;
  }
}
