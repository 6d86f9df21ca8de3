import { create } from 'zustand'

import type { NotificationProblem } from '@/services/reminders/scheduler'

export const useNotificationStore = create<{ problem: NotificationProblem | null }>(() => ({
  problem: null,
}))
