import { DISPLAY_FONT, GUTTER, RADIUS, SPACE, TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export const useEditorStyles = createThemedStyles((palette) => ({
  nameFrame: { borderBottomWidth: 2, borderBottomColor: palette.page },
  nameFrameFocused: { borderBottomColor: palette.accentText },
  nameInput: DISPLAY_FONT,

  listContent: { paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  settings: { gap: SPACE.md, paddingBottom: SPACE.sm },
  listFooter: { gap: SPACE.sm, paddingTop: SPACE.xs },

  tilePair: { flexGrow: 1, flexDirection: 'row', gap: SPACE.sm, maxWidth: '100%' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingTop: SPACE.sm,
    paddingBottom: 6,
    borderRadius: RADIUS.card,
  },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    borderRadius: 28,
    backgroundColor: palette.card,
  },
  // The label may reach under the buttons' round corners.
  stepperValue: { flex: 1, marginHorizontal: -6, pointerEvents: 'none', alignItems: 'center' },

  roundCell: { paddingBottom: 6 },
  round: {
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  roundActive: { borderColor: palette.accentText },
  roundInvalid: { borderColor: palette.danger },
  roundLine: { flexDirection: 'row', alignItems: 'center', minHeight: 52 },
  roundMenu: {
    width: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    marginLeft: -2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roundNumber: { fontSize: 20, lineHeight: 24, marginBottom: -4 },
  roundTime: {
    minWidth: 50,
    minHeight: TOUCH_SIZE,
    marginLeft: SPACE.xs,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  // Without `touchAction`, a browser scrolls the list instead of dragging the row.
  dragHandle: { marginRight: -2, touchAction: 'none' },
  roundDistance: {
    minHeight: TOUCH_SIZE,
    marginHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.control,
  },
  roundError: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },

  suggestions: { flexGrow: 0, marginHorizontal: -GUTTER },
  suggestionRow: {
    minHeight: TOUCH_SIZE,
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    alignItems: 'center',
  },
  match: { fontWeight: '700' },
  total: { marginTop: -4 },
  saveButton: { minWidth: '48%' },
}));
