import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from './Text';

const PADDING = 14;

interface CardProps extends ViewProps {
  /** A short label, flush in the top-left corner. */
  tab?: string;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  tab: {
    alignSelf: 'flex-start',
    marginTop: -PADDING,
    marginLeft: -PADDING,
    paddingHorizontal: PADDING,
    paddingVertical: SPACE.xs,
    borderTopLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: palette.accent,
  },
}));

export const Card = ({ tab, style, children, ...props }: CardProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {tab !== undefined && (
        <View style={styles.tab}>
          <Text variant="label" tone="ink">
            {tab}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
};
