import { RADIUS, SPACE, TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'ink',
  secondary: 'text',
  danger: 'danger',
  overlay: 'text',
} satisfies Record<string, Tone>;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONES;
  isCompact?: boolean;
  numberOfLines?: number;
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: 14 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.control },
  danger: { backgroundColor: palette.dangerTint },
  overlay: { backgroundColor: palette.overlay },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  numberOfLines,
  style,
  ...props
}: ButtonProps) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={isCompact ? 17 : 20} tone={TONES[variant]} />}
      <Text
        variant={isCompact ? 'small' : 'strong'}
        tone={TONES[variant]}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};
