import { getDisplaySize, RADIUS, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useTestRunStyles = createThemedStyles((palette) => ({
  readouts: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  lastReadout: { alignItems: 'flex-end' },
  readoutValue: { flexDirection: 'row', alignItems: 'flex-end' },
  stage: { flex: 1, justifyContent: 'center' },
  soloStop: { minHeight: 64 },

  teamHeader: { gap: SPACE.xs },
  teamPhase: getDisplaySize(19),
  teamPause: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: SPACE.xs,
    backgroundColor: palette.dangerTint,
  },
  barTrack: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: palette.overlay },
  barFill: { flex: 1, transformOrigin: 'left' },

  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    borderColor: palette.phases.work.tint,
    backgroundColor: palette.phases.work.tint,
  },
  stoppedTile: { borderColor: palette.border, backgroundColor: palette.page },
  tileText: { alignSelf: 'stretch', textAlign: 'center' },
  runningCount: { flexShrink: 1, minWidth: 68, textAlign: 'center' },
  footerAction: { flexShrink: 1 },
}));
