import type { reports as english } from '../en/reports'

export const reports: typeof english = {
  title: 'રિપોર્ટ',
  documentTitle: 'ખેતીના હિસાબનો રિપોર્ટ',
  send: 'મોકલો',
  sendTitle: 'રિપોર્ટ મોકલો',
  period: 'સમયગાળો',
  allCrops: 'બધા પાક',
  empty: 'આ સમયગાળામાં કોઈ એન્ટ્રી નથી, એટલે રિપોર્ટ નથી.',
  net: 'નફો / નુકસાન',
  byCrop: 'પાક પ્રમાણે હિસાબ',
  byMonth: 'મહિના પ્રમાણે',
  chartTitle: 'પાક પ્રમાણે વેચાણ અને ખર્ચ',
  missingAreas: 'સરખામણી માટે માપ લખો: {{crops}}',
  quantitySold: 'વેચેલો જથ્થો',
  includeEntries: 'એન્ટ્રીની યાદી',
  includeBalances: 'ભાગિયાની બાકી',
  balancesNote: 'દરેક બાકી આખા ખાતાની છે, આ રિપોર્ટની તારીખ પ્રમાણે.',
  beforeSharesNote: 'નફો ભાગિયાનો ભાગ બાદ કર્યા પહેલાંનો છે.',
  unsoldNote: '* આ સમયગાળામાં આ પાકનું વેચાણ થયું નથી.',
}
