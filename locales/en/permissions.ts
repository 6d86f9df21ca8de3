export const permissions = {
  microphone: 'Khetvahi uses the microphone so that you can speak an entry.',
  speechRecognition: 'Khetvahi turns what you say into an entry. The audio may be sent to Apple.',
  location: "Khetvahi uses your location while you mark a field's boundary.",
  camera: "Khetvahi uses the camera to photograph a share-cropper's ID.",
  photos: "Khetvahi lets you choose a photo of a share-cropper's ID.",
  faceId: 'Khetvahi uses Face ID to unlock your account book.',
}
