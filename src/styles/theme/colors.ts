export const colors = {
  brand: '#FFA500',
  brandLight: '#FFB733',
  brandDeep: '#FF9800',
  /** White on the brand amber has a contrast of 1.97:1, so text on it is dark. */
  onBrand: '#2B1A00',
  brandText: '#9A5B00',
  brandWash: '#FFF8E8',
  brandWell: '#FFF1D6',
  ownBubble: '#FFE9BF',

  page: '#F5F5F5',
  card: '#FFFFFF',
  input: '#F8F8F8',
  border: '#E0E0E0',
  outline: '#C9CDD3',
  divider: '#EEEEEE',

  text: '#333333',
  textSecondary: '#666666',
  placeholder: '#707070',

  danger: '#B91C1C',
  alert: '#DC2626',
  success: '#15803D',
  disabled: '#E5E7EB',
  onDisabled: '#4B5563',
  inverse: '#374151',
  onDark: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.1)',
} as const;

export type ColorRole = keyof typeof colors;

/** Pairs of a fill and the ink that reads on it. */
export const tones = {
  brand: { fill: colors.brandWell, ink: colors.brandText },
  waiting: { fill: '#FEF9C3', ink: '#854D0E' },
  good: { fill: '#DCFCE7', ink: '#166534' },
  bad: { fill: '#FEE2E2', ink: colors.danger },
  quiet: { fill: '#F3F4F6', ink: '#4B5563' },
  info: { fill: '#DBEAFE', ink: '#1D4ED8' },
  accent: { fill: '#F3E8FF', ink: '#7E22CE' },
} as const;

export type Tone = keyof typeof tones;
