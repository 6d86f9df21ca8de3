import type { lock as english } from '../en/lock'

export const lock: typeof english = {
  title: 'એપ લોક',
  hint: 'ફોનની ફિંગરપ્રિન્ટ કે પિનથી',
  locked: 'હિસાબ લોક કરેલો છે.',
  unlock: 'લોક ખોલો',
  noScreenLock: 'પહેલાં ફોનના સેટિંગમાં પિન કે ફિંગરપ્રિન્ટ રાખો.',
  failed: 'ફોન લોક તપાસી શક્યો નહીં. ફરી કરો.',
  off: 'બંધ',
}
