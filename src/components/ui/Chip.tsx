import type { ReactNode } from 'react';

import { RADIUS, SPACE, TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: ReactNode;
  icon?: IconName;
  /** Pass it together with a radio or switch role. */
  isChecked?: boolean;
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.control,
  },
  checkedChip: { backgroundColor: palette.text },
  checkedLabel: { fontWeight: '600' },
}));

export const Chip = ({ label, icon, isChecked, style, ...props }: ChipProps) => {
  const styles = useStyles();
  const tone = isChecked ? 'page' : 'text';
  return (
    <Touchable
      aria-checked={isChecked}
      style={[styles.chip, isChecked && styles.checkedChip, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="small" tone={tone} style={isChecked && styles.checkedLabel}>
        {label}
      </Text>
    </Touchable>
  );
};
