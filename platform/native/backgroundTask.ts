import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'backup'
const MINIMUM_INTERVAL_MINUTES = 60

/** Call it from the entry file: the system may start the task without rendering the app. */
export async function registerBackgroundTask(runTask: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  )
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}
