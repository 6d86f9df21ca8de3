export interface ScreenWakeLock {
  acquire(): Promise<void>
  release(): Promise<void>
}
