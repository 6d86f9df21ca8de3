import type { voice as english } from '../en/voice'

export const voice: typeof english = {
  title: 'બોલીને લખો',
  listening: 'બોલો, સાંભળું છું…',
  example: 'જેમ કે: “{{sentence}}”',
  exampleSentence: 'કપાસમાં પાંચ હજારનું ખાતર',
  stop: 'બોલી લીધું',
  speakAgain: 'ફરી બોલો',
  speakHindi: 'હિન્દીમાં બોલો',
  typeSentence: 'વાક્ય લખો',
  continue: 'આગળ વધો',
  manualEntry: 'જાતે એન્ટ્રી ભરો',
  sentenceRequired: 'શું ખર્ચ્યું કે વેચ્યું તે લખો.',
  readAloud: 'વાંચી સંભળાવો',
  readAloudFailed: 'ફોન વાંચી સંભળાવી શક્યો નહીં.',
  draftNumber: 'એન્ટ્રી {{number}} / {{total}}',
  removeDraft: 'એન્ટ્રી {{number}} કાઢી નાખો',
  saveAll: '{{entryCount}} સાચવો',
  failure: {
    permission_denied: 'માઇકની મંજૂરી નથી. બોલીને લખવા ફોનના સેટિંગમાં માઇક ચાલુ કરો.',
    no_speech: 'કંઈ સંભળાયું નહીં. ફોન નજીક રાખીને ફરી બોલો.',
    offline: 'બોલેલું સમજવાની સેવા સુધી પહોંચાયું નહીં. આ ભાષા માટે સારું ઇન્ટરનેટ જોઈએ. અત્યારે વાક્ય લખી દો.',
    language_unavailable: 'આ ફોન આ ભાષામાં બોલેલું સમજતો નથી. વાક્ય લખી દો.',
    service_unavailable: 'આ ફોનમાં બોલીને લખવાની સેવા નથી કે બંધ છે. વાક્ય લખી દો.',
    interrupted: 'સાંભળવામાં અડચણ આવી. ફરી બોલો.',
  },
}
