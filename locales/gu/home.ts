import type { home as english } from '../en/home'

export const home: typeof english = {
  choosePeriod: 'કઈ સીઝન?',
  crops: 'પાક',
  otherCrops: 'બીજી સીઝનના ચાલુ પાક',
  speakForCrop: 'બોલીને લખો: {{crop}}',
  noFields: 'હિસાબ શરૂ કરવા ખેતર ઉમેરો.',
  addFirstField: 'પહેલું ખેતર ઉમેરો',
  noCrops: 'પાક ઉમેરો. દરેક ખર્ચ અને વેચાણ પાકના નામે લખાશે.',
}
