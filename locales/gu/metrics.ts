import type { metrics as english } from '../en/metrics'

export const metrics: typeof english = {
  heading: 'આયોજન માટે આંકડા',
  costPerArea: '{{unit}} દીઠ ખર્ચ',
  profitPerArea: '{{unit}} દીઠ નફો',
  yield: '{{unit}} દીઠ ઉતારો',
  yieldCaption: 'વેચેલા જથ્થા પ્રમાણે',
  averagePrice: '{{unit}} દીઠ સરેરાશ ભાવ',
  averagePriceCaption: 'કપાત બાદ કરીને',
  breakEvenPrice: '{{unit}} દીઠ પડતર',
  breakEvenCaption: 'આથી ઓછા ભાવે નુકસાન',
  lastYear: 'ગયા વર્ષે આ પાક',
  needsArea: '{{unit}} દીઠ આંકડા જોવા વાવેતરનું માપ લખો.',
  needsSale: 'ઉતારો અને ભાવ પહેલા વેચાણ પછી દેખાશે.',
  needsQuantity: 'ઉતારો અને ભાવ જોવા દરેક વેચાણમાં વજન લખો.',
}
