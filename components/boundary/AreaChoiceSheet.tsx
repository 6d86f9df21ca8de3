import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { OptionSheet } from '@/components/ui/OptionSheet'
import { useFormatter } from '@/hooks/useFormatter'
import type { AreaChoice } from '@/services/boundary'

interface AreaChoiceSheetProps {
  measuredAreaM2: number
  typedAreaM2: number
  onChoose: (choice: AreaChoice) => void
  onClose: () => void
}

export function AreaChoiceSheet({
  measuredAreaM2,
  typedAreaM2,
  onChoose,
  onClose,
}: AreaChoiceSheetProps): ReactNode {
  const { t } = useTranslation()
  const { formatArea } = useFormatter()
  return (
    <OptionSheet<AreaChoice>
      title={t('boundary.areaQuestion')}
      value={null}
      options={[
        {
          value: 'measured',
          icon: 'land-plot',
          label: t('boundary.aboutArea', { area: formatArea(measuredAreaM2) }),
          caption: t('boundary.measuredArea'),
        },
        {
          value: 'typed',
          icon: 'pencil',
          label: formatArea(typedAreaM2),
          caption: t('boundary.typedArea'),
        },
      ]}
      onChange={onChoose}
      onClose={onClose}
    />
  )
}
