import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native'
import { Platform } from 'react-native'

import { COLORS } from '@/constants/theme'
import { escapeHtml } from '@/domain/text'
import { i18n } from '@/locales/i18n'

import type { Notifier } from '../Notifier'

const CHANNEL_ID = 'reminders'

async function scheduleNotification(
  id: string,
  when: Date,
  title: string,
  body: string,
): Promise<void> {
  // Creating the channel again renames it in the current language. iOS ignores the call.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('reminders.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  })
  await notifee.createTriggerNotification(
    {
      id,
      // Android parses the title as HTML.
      title: Platform.OS === 'android' ? escapeHtml(title) : title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'notification_icon',
        color: COLORS.brand,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: when.getTime(),
      // An exact alarm is silently dropped without a permission that Android 14 denies.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  )
}

/** Call it from the entry file, where notifee requires its background handler to be registered. */
export function createNotifier(): Notifier {
  let pressListener: ((id: string) => void) | null = null
  let undeliveredId: string | undefined

  function deliverPress(id: string | undefined): void {
    if (id === undefined) return
    undeliveredId = pressListener === null ? id : undefined
    pressListener?.(id)
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) deliverPress(detail.notification?.id)
  }

  notifee.onBackgroundEvent(handleEvent)
  notifee.onForegroundEvent(handleEvent)

  return {
    schedule: scheduleNotification,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings()
      return (
        authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID))
      )
    },

    async requestPermission() {
      await notifee.requestPermission()
    },

    subscribeToPress(listener) {
      pressListener = listener
      if (undeliveredId !== undefined) deliverPress(undeliveredId)
      // iOS reports a tap that launched the app as an ordinary event.
      else if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then((initial) => deliverPress(initial?.notification.id))
      }
      return () => {
        pressListener = null
      }
    },
  }
}
