import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useLibraryStyles = createThemedStyles(() => ({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xs },
  count: { marginTop: SPACE.xs },
}));
