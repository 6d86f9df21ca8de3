import type { history as english } from '../en/history'

export const history: typeof english = {
  title: 'બધી એન્ટ્રી',
  search: 'શોધો',
  searchPlaceholder: 'પાક, નામ, નોંધ કે રકમ',
  all: 'બધું',
  type: 'પ્રકાર',
  category: 'વિભાગ',
  month: 'મહિનો',
  empty: 'હિસાબમાં હજી કોઈ એન્ટ્રી નથી.',
  noMatch: 'આવી કોઈ એન્ટ્રી મળી નહીં.',
  clear: 'બધી એન્ટ્રી બતાવો',
  deletedTitle: 'કાઢી નાખેલી એન્ટ્રી',
  noneDeleted: 'કાઢી નાખેલી એન્ટ્રી કે ઉપાડ અહીંથી પાછા લાવી શકાય.',
  tapToRestore: 'પાછી લાવવા એન્ટ્રી પર દબાવો.',
  restore: 'પાછી લાવો',
  restored: 'પાછી આવી: {{description}}',
  obstacle: {
    account_settled: 'આ હિસાબ ચૂકતે થયેલો છે. પહેલાં ફરી ખોલો.',
    crop_unlinked: 'આ પૈસા ભાગિયા હસ્તક હતા. પહેલાં આ પાક તેમના ખાતામાં ફરી જોડો.',
  },
}
