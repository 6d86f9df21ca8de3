export interface Notifier {
  /** Replaces any scheduled notification with the same `id`. `when` must be in the future. */
  schedule(id: string, when: Date, title: string, body: string): Promise<void>
  cancel(id: string): Promise<void>
  /** Cancels scheduled notifications and removes displayed ones. */
  cancelAll(): Promise<void>
  listScheduledIds(): Promise<string[]>
  hasPermission(): Promise<boolean>
  requestPermission(): Promise<void>
  /** Reports each tap, including one that launched the app. Returns the unsubscribe function. */
  subscribeToPress(listener: (id: string) => void): () => void
}
