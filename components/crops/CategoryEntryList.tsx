import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useEntryDetailsText } from '@/components/entries/useEntryDetailsText'
import { ListRow } from '@/components/ui/ListRow'
import { PageList } from '@/components/ui/PageList'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SPACING } from '@/constants/theme'
import { listEntries } from '@/db/entrySearch'
import type { Category } from '@/domain/categories'
import { toggleItem } from '@/domain/lists'
import { formatRupees } from '@/domain/money'
import type { CategoryTotal } from '@/domain/profit'
import type { Entry } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'
import type { ProfitSummary } from '@/services/cropProfits'

import { CategoryTotalRow } from './CategoryTotalRow'

type ListItem =
  | { id: string; kind: 'heading'; title: string }
  | { id: string; kind: 'category'; total: CategoryTotal; fraction: number }
  | { id: string; kind: 'entry'; entry: Entry }

/** `totals` must be sorted largest first. */
function buildSection(title: string, totals: CategoryTotal[], entries: Entry[]): ListItem[] {
  if (totals.length === 0) return []
  const categoryItems = totals.flatMap((total): ListItem[] => [
    {
      id: total.category,
      kind: 'category',
      total,
      fraction: total.amountPaise / totals[0].amountPaise,
    },
    ...entries
      .filter((entry) => entry.category === total.category)
      .map((entry): ListItem => ({ id: entry.id, kind: 'entry', entry })),
  ])
  return [{ id: title, kind: 'heading', title }, ...categoryItems]
}

interface CategoryEntryListProps {
  summary: ProfitSummary
  header: ReactNode
  footer: ReactNode
  onOpenEntry: (entryId: string) => void
}

/** Lists category totals, each of which expands to its entries. */
export function CategoryEntryList({
  summary,
  header,
  footer,
  onOpenEntry,
}: CategoryEntryListProps): ReactNode {
  const { t } = useTranslation()
  const { formatRecentDate } = useFormatter()
  const formatEntryDetails = useEntryDetailsText()
  const today = useToday()
  const [expandedCategories, setExpandedCategories] = useState<Category[]>([])
  const { crops } = summary
  const entries = useLedgerQuery((ledger) =>
    listEntries(ledger, {
      cropSeasonIds: crops.map((crop) => crop.id),
      categories: expandedCategories,
    }),
  )

  const saleTotals = summary.categoryTotals.filter((total) => total.category === 'produce_sale')
  const expenseTotals = summary.categoryTotals.filter((total) => total.category !== 'produce_sale')
  const items = [
    ...buildSection(t('crops.salesHeading'), saleTotals, entries),
    ...buildSection(t('crops.expensesHeading'), expenseTotals, entries),
  ]

  function renderItem(item: ListItem): ReactNode {
    if (item.kind === 'heading') return <SectionHeader title={item.title} />
    if (item.kind === 'category') {
      const { category } = item.total
      const expansion = {
        isExpanded: expandedCategories.includes(category),
        onToggle: () => setExpandedCategories(toggleItem(expandedCategories, category)),
      }
      return <CategoryTotalRow total={item.total} fraction={item.fraction} expansion={expansion} />
    }

    const { entry } = item
    const fieldName =
      crops.length > 1 && crops.find((crop) => crop.id === entry.cropSeasonId)?.fieldName
    return (
      <View style={styles.entry}>
        <ListRow
          title={formatRecentDate(entry.date, today)}
          caption={joinFacts(fieldName, formatEntryDetails(entry))}
          amount={{ text: formatRupees(entry.amountPaise) }}
          onPress={() => onOpenEntry(entry.id)}
        />
      </View>
    )
  }

  return (
    <PageList
      items={items}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      header={header}
      footer={footer}
    />
  )
}

const styles = StyleSheet.create({
  entry: { paddingLeft: SPACING.lg },
})
