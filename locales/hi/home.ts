import type { home as english } from '../en/home'

export const home: typeof english = {
  choosePeriod: 'कौन सा सीजन?',
  crops: 'फसलें',
  otherCrops: 'दूसरे सीजन की चालू फसलें',
  speakForCrop: 'बोलकर लिखें: {{crop}}',
  noFields: 'हिसाब शुरू करने के लिए खेत जोड़ें।',
  addFirstField: 'पहला खेत जोड़ें',
  noCrops: 'फसल जोड़ें। हर खर्च और बिक्री फसल के नाम लिखी जाएगी।',
}
