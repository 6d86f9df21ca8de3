/** The phone's own fingerprint, face or PIN check. */
export interface ScreenLock {
  isEnrolled(): Promise<boolean>
  /** Resolves with false when the user cancels or fails the check. */
  authenticateUser(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>
}
