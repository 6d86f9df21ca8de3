import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'

import { App } from '@/app/App'
import { registerBackgroundTask } from '@/platform/native/backgroundTask'
import { createNativeAdapters } from '@/platform/native/createNativeAdapters'
import { runBackgroundTask } from '@/services/appServices'

const adapters = createNativeAdapters()

void preventAutoHideAsync()
void registerBackgroundTask(() => runBackgroundTask(adapters))
registerRootComponent(() => createElement(App, { adapters }))
