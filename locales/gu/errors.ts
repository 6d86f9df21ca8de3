import type { errors as english } from '../en/errors'

export const errors: typeof english = {
  title: 'કંઈક ગરબડ થઈ',
  saveFailed: 'સચવાયું નથી. ફોનમાં જગ્યા કરીને ફરી કરો.',
  calendarFailed: 'કેલેન્ડર ખૂલ્યું નહીં. ફરી કરો.',
  settingsFailed: 'સેટિંગ ખૂલ્યું નહીં. ફોનના મેનુમાંથી ખોલો.',
  ledgerFailed: 'હિસાબ ખૂલ્યો નહીં. કંઈ ભૂંસાયું નથી. ફોનમાં જગ્યા કરીને ફરી કરો. એપ કાઢી ન નાખશો.',
  screenFailed: 'આ પાનું અટકી ગયું. સાચવેલો હિસાબ સલામત છે.',
  recordMissing: 'આ હવે હિસાબમાં નથી.',
}
