export const photo = {
  title: 'ID photo',
  empty: "Keep a photo of the ID here, with its holder's consent.",
  staysOnPhone: 'This photo stays on this phone. It is in no backup.',
  take: 'Take photo',
  retake: 'New photo',
  gallery: 'Gallery',
  remove: 'Remove photo',
  removeMessage: 'The ID photo of {{name}} will be erased from this phone.',
  cameraDenied: "The camera is not allowed. Allow it in the phone's settings, or use the gallery.",
  failed: 'The photo was not changed. Try again.',
}
