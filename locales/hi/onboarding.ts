import type { onboarding as english } from '../en/onboarding'

export const onboarding: typeof english = {
  tagline: 'खर्च बोलें, मुनाफा देखें',
}
