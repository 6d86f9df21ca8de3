import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAreaUnitChoice } from '@/components/area/AreaUnitControl'
import { BighaSizeSheet, describeBighaSize } from '@/components/area/BighaSizeSheet'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { Row } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { SelectRow } from '@/components/ui/SelectRow'
import { TONES } from '@/constants/theme'
import { saveFarmSetting } from '@/db/settings'
import { MAUND_SIZES_KG } from '@/domain/quantity'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedger } from '@/hooks/useLedger'
import { useSettingsStore } from '@/store/useSettingsStore'

export function MeasureSettings(): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const { formatQuantity } = useFormatter()
  const { bighaM2, maundKg } = useSettingsStore()
  const areaUnitChoice = useAreaUnitChoice()
  const [isBighaSheetOpen, setIsBighaSheetOpen] = useState(false)

  return (
    <>
      <RowGroup title={t('settings.measuresGroup')}>
        <SelectRow
          icon="land-plot"
          tone={TONES.olive}
          title={t('settings.areaUnit')}
          {...areaUnitChoice}
        />
        <Row
          icon="ruler"
          tone={TONES.teal}
          title={t('area.bighaSize')}
          caption={describeBighaSize(t, bighaM2)}
          onPress={() => setIsBighaSheetOpen(true)}
        />
        <SelectRow<number>
          icon="scale"
          tone={TONES.orange}
          title={t('settings.maundWeight')}
          options={MAUND_SIZES_KG.map((value) => ({ value, label: formatQuantity(value, 'kg') }))}
          value={maundKg}
          onChange={(weightKg) => attemptWrite(() => saveFarmSetting(ledger, 'maundKg', weightKg))}
        />
      </RowGroup>
      {isBighaSheetOpen && <BighaSizeSheet onClose={() => setIsBighaSheetOpen(false)} />}
    </>
  )
}
