export const home = {
  choosePeriod: 'Which season?',
  crops: 'Crops',
  otherCrops: 'Open crops of other seasons',
  speakForCrop: 'Speak to add: {{crop}}',
  noFields: 'Your account book starts with a field.',
  addFirstField: 'Add your first field',
  noCrops: 'Add a crop. Every expense and sale belongs to one.',
}
