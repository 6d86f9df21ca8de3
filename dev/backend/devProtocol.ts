// What the fake backend and the dev panel share. It imports nothing, so the preview can bundle it.

export const FAKE_BACKEND_PORT = 8787

export interface Switches {
  /** How long each request waits before it is handled. */
  delayMs: number
  /** Fails each request at the network level. */
  isOffline: boolean
  /** Answers each request with this HTTP status, from 400 to 599. */
  refusalStatus: number | null
}

/** The response of `GET /dev/state` and `PUT /dev/switches`. */
export interface DevState {
  switches: Switches
  latestCode: { email: string; code: string } | null
}
