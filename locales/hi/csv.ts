import type { csv as english } from '../en/csv'

export const csv: typeof english = {
  export: 'सारी एंट्री की फाइल',
  exportHint: 'एक्सेल में खुलने वाली CSV फाइल',
  amount: 'रकम (₹)',
  quantity: 'मात्रा',
  maundKg: 'मन में किलो',
  unitPrice: 'भाव (₹)',
  counterparty: 'उधार किसका',
  handler: 'बटाईदार के हाथ से',
}
