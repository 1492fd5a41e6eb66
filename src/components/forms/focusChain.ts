import { Keyboard, type TextInput } from 'react-native';

/** An ordered set of inputs that Return moves through. */
export class FocusChain {
  private readonly inputs = new Map<number, TextInput>();

  /** `onEnd` is called when Return is pressed in the last input. */
  constructor(private readonly onEnd?: () => void) {}

  getInputProps(index: number) {
    return {
      ref: (input: TextInput | null) => {
        if (input) this.inputs.set(index, input);
        else this.inputs.delete(index);
      },
      onSubmitEditing: () => this.focusAfter(index),
      enterKeyHint: 'next',
      // Both keep the keyboard open. react-native-web knows only the second.
      submitBehavior: 'submit',
      blurOnSubmit: false,
    } as const;
  }

  focusAfter(index: number): void {
    const nextInput = this.inputs.get(index + 1);
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
      this.onEnd?.();
    }
  }
}
