import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { PanelProps } from './PanelProps'
import type { FakeDeviceState } from '../fakes/fakeDevice'

const SWITCHES: [key: keyof FakeDeviceState, label: string][] = [
  ['isOnline', 'Online'],
  ['isForeground', 'In the foreground'],
  ['isMicrophoneAllowed', 'Microphone allowed'],
  ['isLocationAllowed', 'Location allowed'],
  ['isLocationPrecise', 'Location precise'],
  ['isLocationEnabled', 'Location switched on'],
  ['isCameraAllowed', 'Camera allowed'],
  ['areNotificationsAllowed', 'Notifications allowed'],
  ['hasScreenLock', 'Has a screen lock'],
  ['isOwnerPresent', 'Fingerprint matches'],
  ['hasSynthesizerVoices', 'Has voices to read aloud'],
  ['isStorageFull', 'Storage full'],
  ['isDatabaseUnreadable', 'Database fails to open'],
]

export function DeviceControls({ adapters: { device } }: PanelProps): ReactNode {
  const state = useStore(device)
  return (
    <fieldset>
      <legend>Phone</legend>
      {SWITCHES.map(([key, label]) => (
        <label key={key} style={{ display: 'block' }}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={({ target }) => device.setState({ [key]: target.checked })}
          />
          {label}
        </label>
      ))}
    </fieldset>
  )
}
