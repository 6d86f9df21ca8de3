import { SEASON_NAMES, type SeasonName } from './seasons'

/** In each language, the first name is displayed and the others are synonyms. */
export interface CatalogCrop {
  key: string
  en: readonly string[]
  gu: readonly string[]
  hi: readonly string[]
  /** The seasons in which the crop is usually sown, main season first. */
  seasons: readonly SeasonName[]
}

// prettier-ignore
export const CROP_CATALOG = [
  { key: 'cotton', en: ['Cotton'], gu: ['કપાસ'], hi: ['कपास', 'नरमा'], seasons: ['kharif'] },
  { key: 'groundnut', en: ['Groundnut', 'Peanut'], gu: ['મગફળી', 'માંડવી', 'શીંગ'], hi: ['मूंगफली'], seasons: ['kharif', 'summer'] },
  { key: 'castor', en: ['Castor'], gu: ['એરંડા', 'એરંડો', 'દિવેલા'], hi: ['अरंडी'], seasons: ['kharif'] },
  { key: 'sesame', en: ['Sesame'], gu: ['તલ', 'તલી'], hi: ['तिल', 'तिल्ली'], seasons: ['kharif', 'summer'] },
  { key: 'soybean', en: ['Soybean'], gu: ['સોયાબીન'], hi: ['सोयाबीन'], seasons: ['kharif'] },
  { key: 'mustard', en: ['Mustard'], gu: ['રાયડો', 'રાઈ'], hi: ['सरसों', 'राई', 'लाही'], seasons: ['rabi'] },
  { key: 'linseed', en: ['Linseed'], gu: ['અળસી'], hi: ['अलसी'], seasons: ['rabi'] },
  { key: 'wheat', en: ['Wheat'], gu: ['ઘઉં'], hi: ['गेहूं', 'गेहूँ'], seasons: ['rabi'] },
  { key: 'paddy', en: ['Paddy', 'Rice'], gu: ['ડાંગર'], hi: ['धान'], seasons: ['kharif', 'summer'] },
  { key: 'maize', en: ['Maize', 'Corn'], gu: ['મકાઇ', 'મકાઈ'], hi: ['मक्का', 'मकई'], seasons: ['kharif', 'rabi'] },
  { key: 'pearl_millet', en: ['Pearl millet', 'Bajra'], gu: ['બાજરી', 'બાજરો'], hi: ['बाजरा'], seasons: ['kharif', 'summer'] },
  { key: 'sorghum', en: ['Sorghum', 'Jowar'], gu: ['જુવાર'], hi: ['ज्वार'], seasons: ['kharif', 'rabi'] },
  { key: 'barley', en: ['Barley'], gu: ['જવ'], hi: ['जौ'], seasons: ['rabi'] },
  { key: 'chickpea', en: ['Chickpea', 'Chana'], gu: ['ચણા'], hi: ['चना'], seasons: ['rabi'] },
  { key: 'pigeon_pea', en: ['Pigeon pea', 'Tur'], gu: ['તુવેર'], hi: ['अरहर', 'तुअर'], seasons: ['kharif'] },
  { key: 'green_gram', en: ['Green gram', 'Moong'], gu: ['મગ'], hi: ['मूंग'], seasons: ['kharif', 'summer'] },
  { key: 'black_gram', en: ['Black gram', 'Urad'], gu: ['અડદ'], hi: ['उड़द'], seasons: ['kharif'] },
  { key: 'lentil', en: ['Lentil'], gu: ['મસૂર'], hi: ['मसूर'], seasons: ['rabi'] },
  { key: 'pea', en: ['Pea'], gu: ['વટાણા'], hi: ['मटर'], seasons: ['rabi'] },
  { key: 'moth_bean', en: ['Moth bean'], gu: ['મઠ'], hi: ['मोठ'], seasons: ['kharif'] },
  { key: 'cowpea', en: ['Cowpea'], gu: ['ચોળી', 'ચોળા'], hi: ['लोबिया'], seasons: ['kharif', 'summer'] },
  { key: 'cluster_bean', en: ['Cluster bean', 'Guar'], gu: ['ગુવાર'], hi: ['ग्वार'], seasons: ['kharif'] },
  { key: 'cumin', en: ['Cumin', 'Jeera'], gu: ['જીરું', 'જીરૂ'], hi: ['जीरा'], seasons: ['rabi'] },
  { key: 'coriander', en: ['Coriander'], gu: ['ધાણા', 'ધાણી'], hi: ['धनिया'], seasons: ['rabi'] },
  { key: 'fennel', en: ['Fennel'], gu: ['વરિયાળી'], hi: ['सौंफ'], seasons: ['rabi'] },
  { key: 'fenugreek', en: ['Fenugreek'], gu: ['મેથી'], hi: ['मेथी'], seasons: ['rabi'] },
  { key: 'psyllium', en: ['Psyllium', 'Isabgol'], gu: ['ઇસબગુલ'], hi: ['इसबगोल'], seasons: ['rabi'] },
  { key: 'ajwain', en: ['Ajwain'], gu: ['અજમો'], hi: ['अजवाइन'], seasons: ['kharif', 'rabi'] },
  { key: 'chilli', en: ['Chilli'], gu: ['મરચાં', 'મરચી'], hi: ['मिर्च'], seasons: ['kharif'] },
  { key: 'garlic', en: ['Garlic'], gu: ['લસણ'], hi: ['लहसुन'], seasons: ['rabi'] },
  { key: 'onion', en: ['Onion'], gu: ['ડુંગળી', 'કાંદા'], hi: ['प्याज', 'कांदा'], seasons: ['kharif', 'rabi'] },
  { key: 'turmeric', en: ['Turmeric'], gu: ['હળદર'], hi: ['हल्दी'], seasons: ['kharif'] },
  { key: 'ginger', en: ['Ginger'], gu: ['આદુ'], hi: ['अदरक'], seasons: ['kharif'] },
  { key: 'potato', en: ['Potato'], gu: ['બટાટા', 'બટાકા', 'બટેટા'], hi: ['आलू'], seasons: ['rabi'] },
  { key: 'tomato', en: ['Tomato'], gu: ['ટામેટાં', 'ટમેટા'], hi: ['टमाटर'], seasons: ['kharif', 'rabi'] },
  { key: 'brinjal', en: ['Brinjal'], gu: ['રીંગણ'], hi: ['बैंगन'], seasons: ['kharif', 'rabi'] },
  { key: 'okra', en: ['Okra'], gu: ['ભીંડા'], hi: ['भिंडी'], seasons: ['kharif', 'summer'] },
  { key: 'cabbage', en: ['Cabbage'], gu: ['કોબી'], hi: ['पत्ता गोभी'], seasons: ['rabi'] },
  { key: 'cauliflower', en: ['Cauliflower'], gu: ['ફુલાવર'], hi: ['फूल गोभी'], seasons: ['rabi'] },
  { key: 'watermelon', en: ['Watermelon'], gu: ['તરબૂચ'], hi: ['तरबूज'], seasons: ['summer'] },
  { key: 'sugarcane', en: ['Sugarcane'], gu: ['શેરડી'], hi: ['गन्ना', 'ईख'], seasons: SEASON_NAMES },
  { key: 'tobacco', en: ['Tobacco'], gu: ['તમાકુ'], hi: ['तंबाकू'], seasons: ['kharif', 'rabi'] },
  { key: 'mint', en: ['Mint'], gu: ['ફુદીનો'], hi: ['मेंथा', 'पिपरमेंट'], seasons: ['summer'] },
  { key: 'banana', en: ['Banana'], gu: ['કેળ', 'કેળાં'], hi: ['केला'], seasons: SEASON_NAMES },
  { key: 'mango', en: ['Mango'], gu: ['કેરી', 'આંબા'], hi: ['आम'], seasons: SEASON_NAMES },
  { key: 'pomegranate', en: ['Pomegranate'], gu: ['દાડમ'], hi: ['अनार'], seasons: SEASON_NAMES },
  { key: 'lime', en: ['Lime', 'Lemon'], gu: ['લીંબુ'], hi: ['नींबू'], seasons: SEASON_NAMES },
  { key: 'papaya', en: ['Papaya'], gu: ['પપૈયા'], hi: ['पपीता'], seasons: SEASON_NAMES },
  { key: 'coconut', en: ['Coconut'], gu: ['નાળીયેર', 'નાળિયેરી'], hi: ['नारियल'], seasons: SEASON_NAMES },
  { key: 'fodder', en: ['Fodder'], gu: ['ઘાસચારો', 'રજકો'], hi: ['चारा', 'बरसीम', 'चरी'], seasons: SEASON_NAMES },
] as const satisfies readonly CatalogCrop[]

export type CropKey = (typeof CROP_CATALOG)[number]['key']
