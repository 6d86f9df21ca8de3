import type { permissions as english } from '../en/permissions'

export const permissions: typeof english = {
  microphone: 'બોલીને એન્ટ્રી લખવા માટે ખેતવહી માઇક વાપરે છે.',
  speechRecognition: 'તમે બોલો તેમાંથી ખેતવહી એન્ટ્રી બનાવે છે. અવાજ એપલને મોકલાઈ શકે છે.',
  location: 'ખેતરનો શેઢો માપતી વખતે ખેતવહી તમારું લોકેશન વાપરે છે.',
  camera: 'ભાગિયાના ઓળખપત્રનો ફોટો પાડવા ખેતવહી કેમેરા વાપરે છે.',
  photos: 'ભાગિયાના ઓળખપત્રનો ફોટો પસંદ કરવા ખેતવહી ગેલેરી ખોલે છે.',
  faceId: 'હિસાબનું લોક ખોલવા ખેતવહી ફેસ આઈડી વાપરે છે.',
}
