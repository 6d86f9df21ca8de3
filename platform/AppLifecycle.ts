export interface AppLifecycle {
  /** Reports each move between foreground and background. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void
}
