import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useSessionStyles = createThemedStyles((palette) => ({
  workBar: {
    height: 6,
    minWidth: 6,
    marginTop: SPACE.xs,
    borderRadius: 3,
    backgroundColor: palette.phases.work.fill,
  },
}));
