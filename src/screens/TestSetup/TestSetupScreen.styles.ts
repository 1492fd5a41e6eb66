import { RADIUS, SPACE, TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useSetupStyles = createThemedStyles((palette) => ({
  athlete: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: TOUCH_SIZE + 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.card,
  },
}));
