import { defineTask } from 'expo-task-manager'

import { registerBackgroundTask } from './backgroundTask'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}))

it.each([
  [true, 'success'],
  [false, 'failed'],
])(
  'defines the task synchronously, and reports its outcome %p as %s',
  async (outcome, expectedResult) => {
    void registerBackgroundTask(async () => outcome)
    const [, runTask] = defineTask.mock.lastCall

    expect(await runTask()).toBe(expectedResult)
  },
)
