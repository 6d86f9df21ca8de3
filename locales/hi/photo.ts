import type { photo as english } from '../en/photo'

export const photo: typeof english = {
  title: 'पहचान पत्र',
  empty: 'बटाईदार की सहमति से पहचान पत्र का फोटो यहां रखें।',
  staysOnPhone: 'यह फोटो इसी फोन में रहता है। बैकअप में नहीं जाता।',
  take: 'फोटो खींचें',
  retake: 'नया फोटो',
  gallery: 'गैलरी',
  remove: 'फोटो हटाएं',
  removeMessage: '{{name}} के पहचान पत्र का फोटो इस फोन से मिट जाएगा।',
  cameraDenied: 'कैमरे की अनुमति नहीं है। फोन की सेटिंग में चालू करें, या गैलरी से लें।',
  failed: 'फोटो नहीं बदला। फिर से करें।',
}
