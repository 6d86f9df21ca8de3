export const documents = {
  failed: 'The file could not be made or sent. Try again.',
  language: 'Language of the PDF',
  madeOn: 'Made with Khetvahi on {{date}}',
  ownRecords: "These figures come from the farmer's own records. Nobody has audited them.",
  details: 'Details',
  owner: 'Owner',
  signature: 'Signature or thumb mark',
  settlementTitle: "Share-cropper's statement",
  fullCost: 'Full cost',
  changedAfterSettling:
    'An entry changed after settling. The sum above is the settled one; the lists below are as they stand today.',
  sendStatement: 'Send statement',
  send: 'Make and send PDF',
  making: 'Making the PDF…',
}
