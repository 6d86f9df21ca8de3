import { inArray } from 'drizzle-orm'

import {
  DEFAULT_SETTINGS,
  type DeviceSettings,
  FARM_SETTING_IDS,
  type FarmSettings,
  type Settings,
} from '@/domain/settings'

import { type Ledger, runTransaction } from './ledger'
import { createRecord, findRecord } from './records'
import { deviceSettings, farmSettings } from './schema'

export function getSettings(ledger: Ledger): Settings {
  const farmRows = ledger.database.select().from(farmSettings).all()
  const deviceRows = ledger.database
    .select()
    .from(deviceSettings)
    .where(inArray(deviceSettings.key, Object.keys(DEFAULT_SETTINGS)))
    .all()
  const farmEntries = Object.entries(FARM_SETTING_IDS).flatMap(([key, id]) =>
    farmRows.filter((row) => row.id === id).map((row) => [key, row.value]),
  )
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(farmEntries),
    ...Object.fromEntries(deviceRows.map((row) => [row.key, row.value])),
  }
}

/** Whether the user has ever chosen the setting, on this phone or another. */
export function hasFarmSetting(ledger: Ledger, key: keyof FarmSettings): boolean {
  return findRecord(ledger, 'setting', FARM_SETTING_IDS[key]) !== null
}

/** Call it only with the user's own choice: a default must never overwrite the backup. */
export function saveFarmSetting<Key extends keyof FarmSettings>(
  ledger: Ledger,
  key: Key,
  value: FarmSettings[Key],
): void {
  createRecord(ledger, 'setting', { value }, FARM_SETTING_IDS[key])
}

export function saveDeviceSettings(ledger: Ledger, changes: Partial<DeviceSettings>): void {
  runTransaction(ledger, () => {
    for (const [key, value] of Object.entries(changes)) {
      ledger.database
        .insert(deviceSettings)
        .values({ key, value })
        .onConflictDoUpdate({ target: deviceSettings.key, set: { value } })
        .run()
    }
  })
}
