export const csv = {
  export: 'Export all entries',
  exportHint: 'A CSV file for Excel',
  amount: 'Amount (₹)',
  quantity: 'Quantity',
  maundKg: 'Kg per man',
  unitPrice: 'Rate (₹)',
  counterparty: 'On credit with',
  handler: 'Paid or received by share-cropper',
}
