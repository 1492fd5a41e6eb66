import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_SIZE } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  size?: number;
  tone?: Tone;
  backgroundColor?: string;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

export const RoundButton = ({
  icon,
  label,
  size = TOUCH_SIZE,
  tone,
  backgroundColor,
  style,
  ...props
}: RoundButtonProps) => (
  <Touchable
    aria-label={label}
    style={[styles.button, { width: size, height: size, backgroundColor }, style]}
    {...props}
  >
    <Icon name={icon} size={Math.max(22, size * 0.44)} tone={tone} />
  </Touchable>
);
