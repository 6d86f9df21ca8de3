import type { backupFile as english } from '../en/backupFile'

export const backupFile: typeof english = {
  share: 'બેકઅપ ફાઇલ મોકલો',
  shareHint: 'આખો હિસાબ, ઓળખપત્રના ફોટા વગર',
  restore: 'ફાઇલમાંથી હિસાબ પાછો લાવો',
  restoreHint: 'આ ફોનની નવી એન્ટ્રી રહેશે',
  restored: 'પાછી આવેલી નોંધ: {{recordCount}}',
  nothingNew: 'ફાઇલમાં છે તે બધું આ ફોનમાં પહેલેથી છે.',
  failed: 'ફાઇલ વાંચી કે સાચવી શકાઈ નહીં. કંઈ બદલાયું નથી.',
  problem: {
    too_large: 'ફાઇલ 100 MB થી મોટી છે. કંઈ બદલાયું નથી.',
    foreign: 'આ ખેતવહીની બેકઅપ ફાઇલ નથી. કંઈ બદલાયું નથી.',
    damaged: 'બેકઅપ ફાઇલ અધૂરી કે બગડેલી છે. ફરી મેળવો. કંઈ બદલાયું નથી.',
    newer_version: 'આ ફાઇલ નવી ખેતવહીની છે. પહેલાં એપ અપડેટ કરો. કંઈ બદલાયું નથી.',
  },
  confirmTitle: 'આ ફાઇલ તમારા હિસાબમાં ઉમેરવી છે?',
  confirmMessage:
    'ખેડૂત: {{farmerName}}. ફાઇલની {{entryCount}} એન્ટ્રી આ ફોનના હિસાબમાં ભળી જશે. પછી અલગ નહીં થાય.',
  confirm: 'પાછો લાવો',
}
