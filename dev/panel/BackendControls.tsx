import { type ReactNode, useEffect, useState } from 'react'

import type { DevState, Switches } from '../backend/devProtocol'

const POLL_INTERVAL_MS = 1_000
const REFUSAL_STATUSES = [400, 401, 429, 503]
const DELAYS_MS = [0, 2_000, 11_000]

export function BackendControls({ url }: { url: string }): ReactNode {
  const [state, setState] = useState<DevState | null>(null)

  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${url}/dev/state`)
        .then((response) => response.json())
        .then(setState, () => setState(null))
    }, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [url])

  if (state === null) {
    return (
      <fieldset>
        <legend>Fake backend</legend>Not reachable at {url}
      </fieldset>
    )
  }
  const { switches, latestCode } = state

  function changeSwitches(changes: Partial<Switches>): void {
    const nextSwitches = { ...switches, ...changes }
    setState({ latestCode, switches: nextSwitches })
    void fetch(`${url}/dev/switches`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(nextSwitches),
    })
  }

  return (
    <fieldset>
      <legend>Fake backend</legend>
      <div>
        Sign-in code: <output aria-label="Sign-in code">{latestCode?.code}</output>{' '}
        {latestCode?.email}
      </div>
      <label>
        <input
          type="checkbox"
          checked={switches.isOffline}
          onChange={({ target }) => changeSwitches({ isOffline: target.checked })}
        />
        Server down
      </label>{' '}
      <select
        aria-label="Delay"
        value={switches.delayMs}
        onChange={({ target }) => changeSwitches({ delayMs: Number(target.value) })}
      >
        {DELAYS_MS.map((delayMs) => (
          <option key={delayMs} value={delayMs}>
            Delay {delayMs / 1000} s
          </option>
        ))}
      </select>{' '}
      <select
        aria-label="Refusal"
        value={switches.refusalStatus ?? ''}
        onChange={({ target }) => changeSwitches({ refusalStatus: Number(target.value) || null })}
      >
        <option value="">No refusal</option>
        {REFUSAL_STATUSES.map((status) => (
          <option key={status} value={status}>
            Refuse: {status}
          </option>
        ))}
      </select>
    </fieldset>
  )
}
