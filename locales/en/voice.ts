export const voice = {
  title: 'Speak to add',
  listening: 'Listening…',
  example: 'For example: “{{sentence}}”',
  exampleSentence: '5000 fertiliser for cotton',
  stop: 'Done',
  speakAgain: 'Speak again',
  speakHindi: 'Speak in Hindi',
  typeSentence: 'Type the sentence',
  continue: 'Continue',
  manualEntry: 'Fill in the form instead',
  sentenceRequired: 'Type what was spent or sold.',
  readAloud: 'Read aloud',
  readAloudFailed: 'The phone could not read this aloud.',
  draftNumber: 'Entry {{number}} of {{total}}',
  removeDraft: 'Remove entry {{number}}',
  saveAll: 'Save {{entryCount}}',
  failure: {
    permission_denied:
      "The microphone is not allowed. Allow it in the phone's settings to add entries by speaking.",
    no_speech: 'Nothing was heard. Hold the phone closer and speak again.',
    offline:
      'The speech service could not be reached. For this language it needs a good connection. Type the sentence instead.',
    language_unavailable:
      'This phone does not understand speech in this language. Type the sentence instead.',
    service_unavailable:
      "This phone's speech service is missing or switched off. Type the sentence instead.",
    interrupted: 'Listening was interrupted. Speak again.',
  },
}
