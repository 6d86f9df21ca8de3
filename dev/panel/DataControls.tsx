import type { ReactNode } from 'react'

import { openLedger } from '@/db/ledger'
import { LANGUAGES, type Language } from '@/domain/language'

import type { PanelProps } from './PanelProps'
import { addExtremeValues } from '../sampleFarm/addExtremeValues'
import { addSampleFarm } from '../sampleFarm/addSampleFarm'

export function DataControls({ adapters, restartApp }: PanelProps): ReactNode {
  function resetApp(): void {
    adapters.databaseFile.remove()
    restartApp()
  }

  async function loadSampleFarm(language: Language): Promise<void> {
    adapters.databaseFile.remove()
    addSampleFarm(await openLedger(adapters), language)
    restartApp()
  }

  async function loadExtremeValues(): Promise<void> {
    addExtremeValues(await openLedger(adapters))
    restartApp()
  }

  return (
    <fieldset>
      <legend>Data</legend>
      {LANGUAGES.map((language) => (
        <button key={language} onClick={() => loadSampleFarm(language)}>
          Sample farm ({language})
        </button>
      ))}
      <button onClick={loadExtremeValues}>Extreme values</button>
      <button onClick={restartApp}>Restart</button>
      <button onClick={resetApp}>Reset</button>
    </fieldset>
  )
}
