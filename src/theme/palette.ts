import type { PhaseKind } from '@/core/timeline/timeline';

interface PhaseColors {
  text: string;
  /** Behind `text`, on tiles and rows. */
  tint: string;
  /** Behind a whole Run screen. */
  screen: string;
  /** Bars and badges. */
  fill: string;
}

const CLAY = '#FF8A5C';

const SHARED_COLORS = { accent: CLAY, ink: '#0B0B0C', scrim: '#000000A6' };

export const DARK_PALETTE = {
  ...SHARED_COLORS,
  page: '#050506',
  card: '#151518',
  control: '#222227',
  border: '#2E2E35',
  /** A translucent control, for tinted screens. */
  overlay: '#FFFFFF1A',
  text: '#F7F5F0',
  muted: '#A5A5AE',
  accentText: CLAY,
  danger: '#FF8F8F',
  dangerTint: '#381616',
  phases: {
    ready: { text: CLAY, tint: '#3A1D11', screen: '#28120A', fill: CLAY },
    warmup: { text: '#FFD24A', tint: '#332A0C', screen: '#241D06', fill: '#FFD24A' },
    work: { text: '#3DDC84', tint: '#12301F', screen: '#07210F', fill: '#3DDC84' },
    rest: { text: '#6CB4FF', tint: '#14263A', screen: '#091B30', fill: '#6CB4FF' },
    cooldown: { text: '#B9A2FF', tint: '#241D3A', screen: '#19132D', fill: '#B9A2FF' },
  } satisfies Record<PhaseKind, PhaseColors>,
};

export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  page: '#FBFAF7',
  card: '#F0EEE9',
  control: '#E3E0D9',
  border: '#D8D4CB',
  overlay: '#1414160F',
  text: '#141416',
  muted: '#5C5C66',
  accentText: '#B23F12',
  danger: '#A81F18',
  dangerTint: '#FCE1DE',
  phases: {
    ready: { text: '#96330C', tint: '#FFE4D6', screen: '#FFE9DE', fill: CLAY },
    warmup: { text: '#6B4E00', tint: '#FCEFC2', screen: '#FCEFC2', fill: '#EDB716' },
    work: { text: '#0B5E30', tint: '#D2F3DF', screen: '#D2F3DF', fill: '#2BC26F' },
    rest: { text: '#134E8E', tint: '#D8EAFE', screen: '#D8EAFE', fill: '#5AA5F5' },
    cooldown: { text: '#4F33A8', tint: '#E8E1FF', screen: '#EBE5FF', fill: '#A68BF7' },
  },
};
