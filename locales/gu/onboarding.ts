import type { onboarding as english } from '../en/onboarding'

export const onboarding: typeof english = {
  tagline: 'ખર્ચ બોલો, નફો જુઓ',
}
