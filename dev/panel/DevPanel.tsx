import type { CSSProperties, ReactNode } from 'react'

import { BackendControls } from './BackendControls'
import { DataControls } from './DataControls'
import { DeviceControls } from './DeviceControls'
import { FileControls } from './FileControls'
import type { PanelProps } from './PanelProps'
import { SpeechControls } from './SpeechControls'
import { WalkControls } from './WalkControls'

const PANEL_STYLE: CSSProperties = {
  display: 'grid',
  alignContent: 'start',
  gap: 8,
  width: 340,
  maxHeight: 640,
  overflowY: 'auto',
  font: '14px/1.8 sans-serif',
}

export function DevPanel(props: PanelProps): ReactNode {
  return (
    <aside aria-label="Dev panel" style={PANEL_STYLE}>
      <DataControls {...props} />
      <SpeechControls {...props} />
      {props.adapters.backupServer && <BackendControls url={props.adapters.backupServer.url} />}
      <FileControls {...props} />
      <WalkControls {...props} />
      <DeviceControls {...props} />
    </aside>
  )
}
