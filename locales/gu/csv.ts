import type { csv as english } from '../en/csv'

export const csv: typeof english = {
  export: 'બધી એન્ટ્રીની ફાઇલ',
  exportHint: 'એક્સેલમાં ખૂલે એવી CSV ફાઇલ',
  amount: 'રકમ (₹)',
  quantity: 'જથ્થો',
  maundKg: 'મણના કિલો',
  unitPrice: 'ભાવ (₹)',
  counterparty: 'ઉધાર કોનું',
  handler: 'ભાગિયા હસ્તક',
}
