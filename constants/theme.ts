export const COLORS = {
  page: '#F8FAF7',
  pageAccent: '#EAF5EA',
  card: '#FFFFFF',
  cardEdge: '#E2E8F0',
  track: '#EDF1F7',
  mint: '#F0FDF4',
  mintEdge: '#CDEBD3',
  brand: '#2E7D32',
  brandDark: '#1B5E20',
  /** Only on dark green. */
  lime: '#AEEA00',
  limeGlow: 'rgba(174, 234, 0, 0.12)',
  text: '#1B1B1B',
  caption: '#475569',
  outline: '#64748B',
  onDark: '#FFFFFF',
  onDarkTile: 'rgba(255, 255, 255, 0.14)',
  toast: '#1F2937',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  attentionEdge: '#F59E0B',
} as const

/** A foreground colour with the pale background that it is legible on. */
export interface Tone {
  color: string
  tint: string
}

export const TONES = {
  income: { color: '#1B5E20', tint: '#F0FDF4' },
  expense: { color: '#991B1B', tint: '#FEF2F2' },
  attention: { color: '#78350F', tint: '#FFFBEB' },
  brand: { color: '#1B5E20', tint: '#E8F5E9' },
  olive: { color: '#3F6212', tint: '#ECFCCB' },
  teal: { color: '#115E59', tint: '#DDF5F0' },
  purple: { color: '#6B21A8', tint: '#F3E8FF' },
  blue: { color: '#1E40AF', tint: '#EEF3FF' },
  cyan: { color: '#155E75', tint: '#CFFAFE' },
  orange: { color: '#9A3412', tint: '#FFF7ED' },
  pink: { color: '#9D174D', tint: '#FCE7F3' },
  slate: { color: '#334155', tint: '#F1F5F9' },
} as const satisfies Record<string, Tone>

export const GRADIENTS = {
  button: ['#2E7D32', '#1B5E20'],
  hero: ['#0C3A24', '#17663A'],
  loss: ['#7F1D1D', '#991B1B'],
} as const

export const ILLUSTRATION_COLORS = {
  sky: '#E3F4E4',
  sun: '#FCD34D',
  farField: '#A5D6A7',
  nearField: '#66BB6A',
  bookCover: '#B91C1C',
} as const

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const RADII = { chip: 12, tile: 16, card: 20, hero: 28, pill: 34 } as const
export const TOUCH_TARGET = 48

export const SHADOWS = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  raised: '0 6px 16px rgba(27, 94, 32, 0.22)',
} as const
