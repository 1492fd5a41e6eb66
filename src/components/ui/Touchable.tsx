import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { recordPress } from './DoubleTapGuard';
import { getKeyboardProps } from './keyboardProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });

/** The base of every control: a role, pressed and disabled states, and double-tap protection. */
export const Touchable = ({ role = 'button', onPress, style, ...props }: TouchableProps) => {
  const navigation = use(NavigationContext);
  // Once a tap has navigated away, a second tap on the closing screen must do nothing.
  const handlePress = () => {
    if (navigation?.isFocused() ?? true) onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={({ nativeEvent }) => {
        recordPress(nativeEvent);
        handlePress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...(role !== 'button' && getKeyboardProps({ ' ': handlePress }))}
      {...props}
    />
  );
};
