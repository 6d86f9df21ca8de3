import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native'
import validateNotification from '@notifee/react-native/dist/validators/validateNotification'
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger'

import { createNotifier } from './notifier'

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'))

const FUTURE_TIME = new Date('2099-01-08T09:00:00+05:30')

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null))

async function scheduleNotification(title) {
  await createNotifier().schedule('reminder/date', FUTURE_TIME, title, 'Body')
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall
  return { notification: validateNotification(notification), trigger: validateTrigger(trigger) }
}

it('sets an inexact alarm, which needs no permission', async () => {
  const { trigger } = await scheduleNotification('Rent')

  expect(trigger).toMatchObject({
    timestamp: FUTURE_TIME.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  })
})

it('posts to the channel that it created, and opens the app on a tap', async () => {
  const { notification } = await scheduleNotification('Rent')

  expect(notification.android).toMatchObject({
    channelId: notifee.createChannel.mock.lastCall[0].id,
    pressAction: { launchActivity: 'default' },
  })
})

it('keeps markup in a title as text', async () => {
  expect((await scheduleNotification('<b>&')).notification.title).toBe('&#60;b&#62;&#38;')
})

it.each([
  [AuthorizationStatus.AUTHORIZED, false, true],
  [AuthorizationStatus.AUTHORIZED, true, false],
  [AuthorizationStatus.DENIED, false, false],
])(
  'with status %p and channel blocked %p reports the permission as %p',
  async (authorizationStatus, isBlocked, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus })
    notifee.isChannelBlocked.mockResolvedValue(isBlocked)

    expect(await createNotifier().hasPermission()).toBe(expected)
  },
)

it('delivers a tap that arrived before the screens were ready', async () => {
  const notifier = createNotifier()
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall
  await handleBackgroundEvent({ type: EventType.PRESS, detail: { notification: { id: 'tapped' } } })

  expect(await new Promise(notifier.subscribeToPress)).toBe('tapped')
})

it('delivers the tap that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'initial' } })

  expect(await new Promise(createNotifier().subscribeToPress)).toBe('initial')
})
