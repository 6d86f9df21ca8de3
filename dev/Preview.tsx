import { type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { App } from '@/app/App'

import type { FakeAdapters } from './fakes/createFakeAdapters'
import { DevPanel } from './panel/DevPanel'

/** The app in a 360 by 640 frame, with the dev panel beside it or, in a narrow window, below. */
export function Preview({ adapters }: { adapters: FakeAdapters }): ReactNode {
  const [launchCount, setLaunchCount] = useState(0)
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {/* A phone draws no focus ring around an input. */}
      <style>{'[data-testid=phone] :is(input, textarea) { outline: none }'}</style>
      <View testID="phone" style={styles.phone}>
        <App key={launchCount} adapters={adapters} />
      </View>
      <DevPanel adapters={adapters} restartApp={() => setLaunchCount((count) => count + 1)} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: '#CBD5E1',
  },
  phone: { width: 360, height: 640, overflow: 'hidden' },
})
