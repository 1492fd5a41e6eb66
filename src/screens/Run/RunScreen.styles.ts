import { RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useRunStyles = createThemedStyles((palette) => ({
  segments: { flexDirection: 'row' },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: palette.overlay },
  counters: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  stage: { flex: 1 },
  exercise: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  exerciseName: { alignSelf: 'stretch', textAlign: 'center' },
  nextCard: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.overlay,
  },
  controls: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACE.xs },
  controlCell: { flex: 1, alignItems: 'center' },
  doneButton: { minHeight: 60, minWidth: 100 },
  flash: { backgroundColor: palette.accent, pointerEvents: 'none' },
}));
