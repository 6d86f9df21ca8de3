import type { lock as english } from '../en/lock'

export const lock: typeof english = {
  title: 'ऐप लॉक',
  hint: 'फोन के फिंगरप्रिंट या पिन से',
  locked: 'हिसाब लॉक है।',
  unlock: 'लॉक खोलें',
  noScreenLock: 'पहले फोन की सेटिंग में पिन या फिंगरप्रिंट लगाएं।',
  failed: 'फोन लॉक जांच नहीं पाया। फिर से करें।',
  off: 'बंद',
}
