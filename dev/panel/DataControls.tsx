import { openLedger } from '@/db/ledger'
import { LANGUAGES, type Language } from '@/domain/language'
import type { ReactNode } from 'react'

import type { PanelProps } from './PanelProps'
import { addSampleFarm } from '../sampleFarm/addSampleFarm'

export function DataControls({ adapters, restartApp }: PanelProps): ReactNode {
  async function resetApp(): Promise<void> {
    await adapters.databaseFile.remove()
    restartApp()
  }

  async function loadSampleFarm(language: Language): Promise<void> {
    await adapters.databaseFile.remove()
    addSampleFarm(await openLedger(adapters), language)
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
      <button onClick={restartApp}>Restart</button>
      <button onClick={resetApp}>Reset</button>
    </fieldset>
  )
}
