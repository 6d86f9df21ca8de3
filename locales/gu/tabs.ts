import type { tabs as english } from '../en/tabs'

export const tabs: typeof english = {
  Home: 'હિસાબ',
  Fields: 'ખેતર',
  Sharecroppers: 'ભાગિયા',
  Reports: 'રિપોર્ટ',
}
