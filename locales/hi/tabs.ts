import type { tabs as english } from '../en/tabs'

export const tabs: typeof english = {
  Home: 'हिसाब',
  Fields: 'खेत',
  Sharecroppers: 'बटाईदार',
  Reports: 'रिपोर्ट',
}
