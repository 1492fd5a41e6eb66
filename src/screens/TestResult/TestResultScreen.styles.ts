import { RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useResultStyles = createThemedStyles((palette) => ({
  scale: { flexDirection: 'row', gap: 3, paddingTop: SPACE.xs },
  scaleBand: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm },
  scaleBar: { height: 12, paddingHorizontal: 6, borderRadius: 6, backgroundColor: palette.border },
  currentBar: { backgroundColor: palette.accent },
  marker: {
    width: 6,
    height: 26,
    marginTop: -7,
    marginLeft: -3,
    borderRadius: 3,
    backgroundColor: palette.text,
  },
  scaleLabel: { fontSize: 11, textAlign: 'center' },

  rankingRow: {
    minHeight: 56,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: palette.control,
  },
  rankingHeader: { alignItems: 'flex-end', paddingBottom: 6 },
  rank: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  firstRank: { backgroundColor: palette.accent },
  rankingFigure: { fontSize: 20, lineHeight: 24 },
  rankingCell: { minWidth: '14%', textAlign: 'right' },
}));
