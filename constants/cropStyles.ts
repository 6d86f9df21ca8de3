import type { CropKey } from '@/domain/cropCatalog'

import type { TileStyle } from './categoryStyles'
import { TONES } from './theme'

const DEFAULT_CROP_STYLE: TileStyle = { icon: 'sprout', tone: TONES.brand }

// prettier-ignore
const CROP_GROUPS: (TileStyle & { keys: CropKey[] })[] = [
  { icon: 'flower', tone: TONES.teal, keys: ['cotton'] },
  { icon: 'nut', tone: TONES.orange, keys: ['groundnut'] },
  { icon: 'flower-2', tone: TONES.purple, keys: ['cumin', 'fennel', 'ajwain', 'psyllium', 'mustard', 'sesame', 'linseed'] },
  { icon: 'wheat', tone: TONES.attention, keys: ['wheat', 'paddy', 'maize', 'pearl_millet', 'sorghum', 'barley'] },
  { icon: 'bean', tone: TONES.blue, keys: ['soybean', 'chickpea', 'pigeon_pea', 'green_gram', 'black_gram', 'lentil', 'pea', 'moth_bean', 'cowpea', 'cluster_bean'] },
  { icon: 'leaf', tone: TONES.olive, keys: ['castor', 'coriander', 'fenugreek', 'tobacco', 'mint', 'fodder'] },
  { icon: 'carrot', tone: TONES.orange, keys: ['garlic', 'onion', 'turmeric', 'ginger', 'potato'] },
  { icon: 'leafy-green', tone: TONES.olive, keys: ['chilli', 'brinjal', 'okra', 'cabbage', 'cauliflower'] },
  { icon: 'apple', tone: TONES.pink, keys: ['tomato', 'watermelon', 'mango', 'pomegranate', 'lime', 'papaya'] },
  { icon: 'tree-palm', tone: TONES.cyan, keys: ['sugarcane', 'banana', 'coconut'] },
]

export function getCropStyle(cropName: string): TileStyle {
  const { icon, tone } =
    CROP_GROUPS.find((group) => group.keys.some((key) => key === cropName)) ?? DEFAULT_CROP_STYLE
  return { icon, tone }
}
