import { AppState } from 'react-native'

import type { AppLifecycle } from '../AppLifecycle'

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS is "inactive" under a permission or Face ID prompt, which is still the foreground.
    let wasForeground = AppState.currentState !== 'background'
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background'
      if (isForeground === wasForeground) return
      wasForeground = isForeground
      listener(isForeground)
    })
    return () => subscription.remove()
  },
}
