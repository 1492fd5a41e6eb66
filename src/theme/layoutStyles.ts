import { StyleSheet } from 'react-native';

import { GUTTER, SPACE } from './metrics';

/** Arrangements that need no colour and recur on most screens. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  centredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  baselineRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  statRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  columns: { flexDirection: 'row', gap: SPACE.sm },
  stack: { gap: SPACE.md },
  tightStack: { gap: SPACE.sm },
  gutter: { paddingHorizontal: GUTTER },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xl,
    gap: SPACE.md,
  },
});
