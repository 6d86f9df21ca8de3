/** An unknown state counts as online, so that the request decides. */
export interface NetworkStatus {
  isOnline(): Promise<boolean>
  /** Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}
