import { View, type ViewProps } from 'react-native';

import { layout } from '@/theme/layoutStyles';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const useStyles = createThemedStyles((palette) => ({
  row: { minHeight: 40, paddingVertical: SPACE.xs },
  ruled: { borderTopWidth: 1, borderTopColor: palette.control },
}));

/** A row inside a card, ruled off from the one above. */
export const TableRow = ({ isFirst, ...props }: ViewProps & { isFirst?: boolean }) => {
  const styles = useStyles();
  return <View accessible style={[layout.row, styles.row, !isFirst && styles.ruled]} {...props} />;
};
