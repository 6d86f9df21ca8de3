import type { FakeDevice } from '@/dev/fakes/fakeDevice'
import type { Notifier } from '@/platform/Notifier'

interface ScheduledNotification {
  id: string
  when: Date
  title: string
  body: string
}

export interface FakeNotifier extends Notifier {
  scheduled: Map<string, ScheduledNotification>
  /** The name of each method called that changes something, in order. */
  calls: string[]
  /** Lists the notifications that the phone would have shown by `instant`. */
  listDelivered(instant: Date): ScheduledNotification[]
  pressNotification(id: string): void
}

export function createFakeNotifier(device: FakeDevice): FakeNotifier {
  const scheduled = new Map<string, ScheduledNotification>()
  const calls: string[] = []
  const pressListeners = new Set<(id: string) => void>()
  return {
    scheduled,
    calls,
    listDelivered: (instant) => [...scheduled.values()].filter(({ when }) => when <= instant),
    pressNotification: (id) => pressListeners.forEach((listener) => listener(id)),
    listScheduledIds: async () => [...scheduled.keys()],
    hasPermission: async () => device.getState().areNotificationsAllowed,
    async schedule(id, when, title, body) {
      calls.push('schedule')
      scheduled.set(id, { id, when, title, body })
    },
    async cancel(id) {
      calls.push('cancel')
      scheduled.delete(id)
    },
    async cancelAll() {
      calls.push('cancelAll')
      scheduled.clear()
    },
    async requestPermission() {
      calls.push('requestPermission')
    },
    subscribeToPress(listener) {
      pressListeners.add(listener)
      return () => void pressListeners.delete(listener)
    },
  }
}
