import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'

import { App } from '@/app/App'
import { createNativeAdapters } from '@/platform/native/createNativeAdapters'

const adapters = createNativeAdapters()

void preventAutoHideAsync()
registerRootComponent(() => createElement(App, { adapters }))
