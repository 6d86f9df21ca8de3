import type { settings as english } from '../en/settings'

export const settings: typeof english = {
  title: 'सेटिंग',
  profile: 'आपका नाम और गांव',
  profileHint: 'ये रिपोर्ट और सहमति पत्र पर छपेंगे।',
  farmerName: 'आपका नाम',
  village: 'गांव',
  languageGroup: 'भाषा और आवाज',
  language: 'भाषा',
  speechLanguage: 'बोलने की भाषा',
  sameAsInterface: 'ऐप की भाषा के अनुसार',
  offlineSpeech: 'बिना इंटरनेट बोलना',
  offlineModel: {
    downloadable: 'भाषा डाउनलोड करने के लिए दबाएं',
    requested: 'डाउनलोड के लिए कहा है',
    installed: 'भाषा इस फोन में है',
  },
  downloadFailed: 'डाउनलोड नहीं हुआ। इंटरनेट देखकर फिर से करें।',
  measuresGroup: 'नाप-तौल',
  areaUnit: 'रकबे की इकाई',
  maundWeight: 'एक मन का वजन',
  dataGroup: 'आपका हिसाब',
  safetyGroup: 'सुरक्षा',
}
