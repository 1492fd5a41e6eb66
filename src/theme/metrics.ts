import { Platform, type TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 };
export const RADIUS = { tile: 12, card: 16, sheet: 24, pill: 999 };
export const GUTTER = 16;
export const TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 480;

export const DISPLAY_FONT_NAME = 'BarlowCondensed-Bold';

export const DISPLAY_FONT: TextStyle = {
  // Phones fall back to the system font for missing glyphs. A browser must be told to.
  fontFamily: Platform.select({
    web: `${DISPLAY_FONT_NAME}, system-ui, sans-serif`,
    default: DISPLAY_FONT_NAME,
  }),
  fontVariant: ['tabular-nums'],
  includeFontPadding: false,
};

/** A line height under the font's own 1.2 would clip the glyphs on phones. */
export const getDisplaySize = (fontSize: number): TextStyle => ({
  fontSize,
  lineHeight: Math.ceil(fontSize * 1.2),
});

export const TEXT_VARIANTS = {
  title: { ...DISPLAY_FONT, ...getDisplaySize(34) },
  heading: { ...DISPLAY_FONT, ...getDisplaySize(27) },
  figure: { ...DISPLAY_FONT, ...getDisplaySize(23) },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  tiny: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.7 },
} satisfies Record<string, TextStyle>;
