import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { CJK_PATTERN, CJK_SCALE } from '@/core/text/fitFontSize';
import { TEXT_VARIANTS } from '@/theme/metrics';
import { usePalette } from '@/theme/useTheme';

export type Tone = 'text' | 'muted' | 'accentText' | 'danger' | 'ink' | 'page';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: Tone;
}

/** How far text follows the system's text size. A layout that cannot scroll lowers it. */
export const MaxTextScaleContext = createContext(2);

/** Display text starts out large, so it follows the system's text size less far. */
const MAX_DISPLAY_SCALE = 1.3;

/** The display font has no Japanese. The system's bold font, set smaller, matches its weight. */
const getCjkStyle = (style: TextProps['style']) => {
  const { fontFamily, fontSize = 0, ...otherStyles } = StyleSheet.flatten(style);
  return { ...otherStyles, fontSize: fontSize * CJK_SCALE, fontWeight: '700' as const };
};

export const Text = ({ variant = 'body', tone = 'text', style, ...props }: TextProps) => {
  const palette = usePalette();
  const maxScale = use(MaxTextScaleContext);
  const variantStyle = TEXT_VARIANTS[variant];
  const textStyle = [variantStyle, { color: palette[tone] }, style];
  const isDisplay = 'fontFamily' in variantStyle;
  const isCjk = isDisplay && typeof props.children === 'string' && CJK_PATTERN.test(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? Math.min(maxScale, MAX_DISPLAY_SCALE) : maxScale}
      style={isCjk ? getCjkStyle(textStyle) : textStyle}
      // React Native maps `aria-live` on a View, but not on a Text.
      {...(Platform.OS === 'android' &&
        props['aria-live'] && { accessibilityLiveRegion: 'polite' })}
      {...props}
    />
  );
};

/** Capitalises by the app's language. `textTransform` uses the device's, and breaks Turkish İ. */
export const Caption = ({ children, ...props }: TextProps & { children: string }) => {
  const { i18n } = useTranslation();
  return (
    <Text variant="caption" tone="muted" {...props}>
      {children.toLocaleUpperCase(i18n.language)}
    </Text>
  );
};
