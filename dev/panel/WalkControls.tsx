import type { ReactNode } from 'react'

import type { PanelProps } from './PanelProps'

export function WalkControls(_props: PanelProps): ReactNode {
  return (
    <fieldset>
      <legend>Walk</legend>
    </fieldset>
  )
}
