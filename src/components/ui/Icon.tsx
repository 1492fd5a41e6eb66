import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/theme/useTheme';

import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Icons are decorative: the control or text beside one carries its meaning. */
export const Icon = ({ name, size = 20, tone = 'text', color }: IconProps) => {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
};
