import type { credit as english } from '../en/credit'

export const credit: typeof english = {
  title: 'ઉધાર',
  empty: 'કંઈ ઉધાર નથી. એન્ટ્રીમાં “ઉધાર” બોલો અથવા પસંદ કરો.',
  accountsHeading: 'દુકાન અને વેપારી',
  addPayment: 'ચુકવણી લખો',
  payment: 'ચુકવણી',
  direction: {
    paid: 'પૈસા ચૂકવ્યા',
    received: 'પૈસા મળ્યા',
  },
  runningBalance: {
    payable: 'આપવાના બાકી {{amount}}',
    receivable: 'લેવાના બાકી {{amount}}',
    nothingOwed: 'બાકી {{amount}}',
  },
  rename: 'નામ સુધારો',
  name: 'દુકાન કે વેપારી',
  nameTaken: 'આ નામનું બીજું ખાતું છે.',
  statementTitle: 'ઉધારનો હિસાબ',
  farmer: 'ખેડૂત',
  farmerOwes: 'ખેડૂતે આપવાના',
  farmerIsOwed: 'ખેડૂતે લેવાના',
}
