import { RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useClassListStyles = createThemedStyles((palette) => ({
  column: {
    flexBasis: 160,
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.card,
  },
}));
