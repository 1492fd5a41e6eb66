import { Platform } from 'react-native';

interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/** Props that make a view focusable and bind keys in a browser. Phones use accessibility actions. */
export const getKeyboardProps = (handlers: Partial<Record<string, () => void>>): object =>
  Platform.OS === 'web'
    ? {
        tabIndex: 0,
        onKeyDown: (event: KeyEvent) => {
          const handler = handlers[event.key];
          if (!handler) return;
          event.preventDefault();
          handler();
        },
      }
    : {};
