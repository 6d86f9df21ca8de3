import type { voice as english } from '../en/voice'

export const voice: typeof english = {
  title: 'बोलकर लिखें',
  listening: 'बोलिए, सुन रहे हैं…',
  example: 'जैसे: “{{sentence}}”',
  exampleSentence: 'गेहूं में पांच हजार की खाद',
  stop: 'बोल लिया',
  speakAgain: 'फिर बोलें',
  speakHindi: 'हिन्दी में बोलें',
  typeSentence: 'वाक्य लिखें',
  continue: 'आगे बढ़ें',
  manualEntry: 'खुद एंट्री भरें',
  sentenceRequired: 'क्या खर्च किया या बेचा, वह लिखें।',
  readAloud: 'पढ़कर सुनाएं',
  readAloudFailed: 'फोन पढ़कर सुना नहीं पाया।',
  draftNumber: 'एंट्री {{number}} / {{total}}',
  removeDraft: 'एंट्री {{number}} हटाएं',
  saveAll: '{{entryCount}} सेव करें',
  failure: {
    permission_denied: 'माइक की अनुमति नहीं है। बोलकर लिखने के लिए फोन की सेटिंग में माइक चालू करें।',
    no_speech: 'कुछ सुनाई नहीं दिया। फोन पास रखकर फिर बोलें।',
    offline: 'बोली समझने की सेवा तक नहीं पहुंच पाए। इस भाषा के लिए अच्छा इंटरनेट चाहिए। अभी वाक्य लिख दें।',
    language_unavailable: 'यह फोन इस भाषा में बोला हुआ नहीं समझता। वाक्य लिख दें।',
    service_unavailable: 'इस फोन में बोलकर लिखने की सेवा नहीं है या बंद है। वाक्य लिख दें।',
    interrupted: 'सुनने में रुकावट आई। फिर बोलें।',
  },
}
