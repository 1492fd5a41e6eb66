import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Fills the icon's circle. */
  iconFill?: string;
  figure?: { value: string; unit?: string };
  /** Shown when there is no figure. Defaults to a chevron. */
  trailing?: ReactNode;
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.control,
  },
  figure: { alignItems: 'flex-end' },
}));

export const ListRow = ({
  title,
  subtitle,
  icon,
  iconFill,
  figure,
  trailing,
  ...props
}: ListRowProps) => {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} {...props}>
      {icon && (
        <View style={[styles.badge, iconFill !== undefined && { backgroundColor: iconFill }]}>
          <Icon name={icon} tone={iconFill ? 'ink' : 'text'} />
        </View>
      )}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {figure ? (
        <View style={styles.figure}>
          <Text variant="heading">{figure.value}</Text>
          {figure.unit !== undefined && (
            <Text variant="tiny" tone="muted">
              {figure.unit}
            </Text>
          )}
        </View>
      ) : (
        (trailing ?? <Icon name="chevron-forward" size={18} tone="muted" />)
      )}
    </Touchable>
  );
};
