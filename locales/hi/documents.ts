import type { documents as english } from '../en/documents'

export const documents: typeof english = {
  failed: 'फाइल बन या जा नहीं पाई। फिर से करें।',
  language: 'PDF की भाषा',
  madeOn: 'खेतवही में {{date}} को बनाया',
  ownRecords: 'ये आंकड़े किसान के खुद लिखे हिसाब से हैं। इनका ऑडिट नहीं हुआ है।',
  details: 'विवरण',
  owner: 'खेत मालिक',
  signature: 'हस्ताक्षर या अंगूठे का निशान',
  settlementTitle: 'बटाईदार का हिसाब',
  fullCost: 'पूरा खर्च',
  changedAfterSettling:
    'हिसाब चुकता होने के बाद एंट्री बदली है। ऊपर का जोड़ चुकता होने के समय का है; नीचे की सूची आज की है।',
  sendStatement: 'हिसाब भेजें',
  send: 'PDF बनाकर भेजें',
  making: 'PDF बन रही है…',
}
