import { RADIUS, SPACE, TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useHistoryStyles = createThemedStyles(() => ({
  chart: { height: 164 },
  pointTarget: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: -TOUCH_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
  legend: { columnGap: SPACE.md, rowGap: SPACE.xs },
  legendItem: { gap: SPACE.xs },
}));
