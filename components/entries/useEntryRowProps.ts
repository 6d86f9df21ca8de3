import { useTranslation } from 'react-i18next'

import type { RowProps } from '@/components/ui/ListRow'
import { describeSignedAmount } from '@/components/ui/signedAmount'
import { CATEGORY_STYLES } from '@/constants/categoryStyles'
import { listCrops } from '@/db/cropSeasons'
import type { Entry } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { joinFacts } from '@/locales/formatter'

import { useEntryDetailsText } from './useEntryDetailsText'

/** Returns the function that presents an entry in a list that mixes crops and categories. */
export function useEntryRowProps(): (entry: Entry) => RowProps {
  const { t } = useTranslation()
  const { formatCropWithField } = useFormatter()
  const formatEntryDetails = useEntryDetailsText()
  const crops = useLedgerQuery(listCrops)

  return (entry) => {
    const crop = crops.find(({ id }) => id === entry.cropSeasonId)
    return {
      ...CATEGORY_STYLES[entry.category],
      title: t(`terms.category.${entry.category}`),
      caption: joinFacts(crop && formatCropWithField(crop), formatEntryDetails(entry)),
      amount: describeSignedAmount(entry.type === 'sale' ? entry.amountPaise : -entry.amountPaise),
    }
  }
}
