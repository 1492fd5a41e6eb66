import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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

export const Text = ({ variant = 'body', tone = 'text', style, ...props }: TextProps) => {
  const palette = usePalette();
  const maxScale = use(MaxTextScaleContext);
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        'fontFamily' in variantStyle ? Math.min(maxScale, MAX_DISPLAY_SCALE) : maxScale
      }
      style={[variantStyle, { color: palette[tone] }, style]}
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
