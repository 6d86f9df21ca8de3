import type { backupFile as english } from '../en/backupFile'

export const backupFile: typeof english = {
  share: 'बैकअप फाइल भेजें',
  shareHint: 'पूरा हिसाब, पहचान पत्र के फोटो के बिना',
  restore: 'फाइल से हिसाब वापस लाएं',
  restoreHint: 'इस फोन की नई एंट्री बनी रहेंगी',
  restored: 'वापस आए रिकॉर्ड: {{recordCount}}',
  nothingNew: 'फाइल में जो है, वह सब इस फोन में पहले से है।',
  failed: 'फाइल पढ़ी या सेव नहीं हो पाई। कुछ नहीं बदला है।',
  problem: {
    too_large: 'फाइल 100 MB से बड़ी है। कुछ नहीं बदला है।',
    foreign: 'यह खेतवही की बैकअप फाइल नहीं है। कुछ नहीं बदला है।',
    damaged: 'बैकअप फाइल अधूरी या खराब है। फिर से मंगाएं। कुछ नहीं बदला है।',
    newer_version: 'यह फाइल नई खेतवही की है। पहले ऐप अपडेट करें। कुछ नहीं बदला है।',
  },
  confirmTitle: 'यह फाइल अपने हिसाब में जोड़नी है?',
  confirmMessage:
    'किसान: {{farmerName}}। फाइल की {{entryCount}} एंट्री इस फोन के हिसाब में मिल जाएंगी। फिर अलग नहीं होंगी।',
  confirm: 'वापस लाएं',
}
