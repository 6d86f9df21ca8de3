import type { Category } from '@/domain/categories'
import type { AdvanceKind } from '@/domain/records'

import type { IconName } from './icons'
import { TONES, type Tone } from './theme'

export interface TileStyle {
  icon: IconName
  tone: Tone
}

export const CATEGORY_STYLES: Record<Category, TileStyle> = {
  seed: { icon: 'sprout', tone: TONES.olive },
  fertiliser: { icon: 'package', tone: TONES.teal },
  pesticide: { icon: 'spray-can', tone: TONES.purple },
  labour: { icon: 'users', tone: TONES.blue },
  irrigation: { icon: 'droplets', tone: TONES.cyan },
  machinery: { icon: 'tractor', tone: TONES.orange },
  rent: { icon: 'land-plot', tone: TONES.pink },
  transport: { icon: 'truck', tone: TONES.attention },
  produce_sale: { icon: 'hand-coins', tone: TONES.income },
  other: { icon: 'ellipsis', tone: TONES.slate },
}

export const ADVANCE_STYLES: Record<AdvanceKind, TileStyle> = {
  advance: { icon: 'wallet', tone: TONES.attention },
  repayment: { icon: 'hand-coins', tone: TONES.brand },
  payout: { icon: 'banknote', tone: TONES.blue },
}

export const PAYMENT_STYLE: TileStyle = { icon: 'banknote', tone: TONES.blue }
