import type { FakeAdapters } from '../fakes/createFakeAdapters'

export interface PanelProps {
  adapters: FakeAdapters
  restartApp: () => void
}
