import type { settings as english } from '../en/settings'

export const settings: typeof english = {
  title: 'સેટિંગ',
  profile: 'તમારું નામ અને ગામ',
  profileHint: 'આ રિપોર્ટ અને સમજૂતીમાં છપાશે.',
  farmerName: 'તમારું નામ',
  village: 'ગામ',
  languageGroup: 'ભાષા અને અવાજ',
  language: 'ભાષા',
  speechLanguage: 'બોલવાની ભાષા',
  sameAsInterface: 'એપની ભાષા પ્રમાણે',
  offlineSpeech: 'ઇન્ટરનેટ વગર બોલવું',
  offlineModel: {
    downloadable: 'ભાષા ડાઉનલોડ કરવા દબાવો',
    requested: 'ડાઉનલોડ માટે કહ્યું છે',
    installed: 'ભાષા આ ફોનમાં છે',
  },
  downloadFailed: 'ડાઉનલોડ થયું નહીં. ઇન્ટરનેટ તપાસીને ફરી કરો.',
  measuresGroup: 'માપ-તોલ',
  areaUnit: 'જમીનનું માપ',
  maundWeight: 'એક મણનું વજન',
  dataGroup: 'તમારો હિસાબ',
  safetyGroup: 'સલામતી',
}
