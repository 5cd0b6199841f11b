import { colors } from './colors';

export { type ColorRole, colors, type Tone, tones } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;
export const size = { touch: 44, control: 56 } as const;

export const shadows = {
  card: { boxShadow: `0 2px 4px ${colors.shadow}` },
  floating: { boxShadow: `0 4px 16px ${colors.shadow}, 0 1px 3px ${colors.shadow}` },
} as const;

export const typography = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof typography;
