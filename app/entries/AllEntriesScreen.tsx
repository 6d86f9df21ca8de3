import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EntryFilterBar } from '@/components/entries/EntryFilterBar'
import { useEntryRowProps } from '@/components/entries/useEntryRowProps'
import { AppText } from '@/components/ui/AppText'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { PageList } from '@/components/ui/PageList'
import { Screen } from '@/components/ui/Screen'
import { TextField } from '@/components/ui/TextField'
import { COLORS } from '@/constants/theme'
import type { EntryFilter } from '@/db/entrySearch'
import { MAX_NAME_LENGTH } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useLedgerQuery } from '@/hooks/useLedger'
import { useToday } from '@/hooks/useToday'
import { createEntryPager } from '@/services/entrySearch'

interface Search {
  filter: EntryFilter
  query: string
  pageCount: number
}

const EMPTY_SEARCH: Search = { filter: {}, query: '', pageCount: 1 }

export function AllEntriesScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const { formatRecentDate } = useFormatter()
  const buildRowProps = useEntryRowProps()
  const [search, setSearch] = useState(EMPTY_SEARCH)
  // The typed character is drawn before the query runs.
  const { filter, query, pageCount } = useDeferredValue(search)
  const loadPages = useLedgerQuery((ledger) => createEntryPager(ledger, filter, query))
  const { entries, hasMore } = loadPages(pageCount)
  const rows = entries.map((entry, index) => ({
    id: entry.id,
    entry,
    startsDate: entry.date !== entries[index - 1]?.date,
  }))

  const isNarrowed = query !== '' || Object.values(filter).some(Boolean)
  const emptyState = isNarrowed ? (
    <EmptyState
      icon="search"
      message={t('history.noMatch')}
      action={{ icon: 'list', label: t('history.clear'), onPress: () => setSearch(EMPTY_SEARCH) }}
    />
  ) : (
    <EmptyState
      icon="notebook-pen"
      message={t('history.empty')}
      action={{
        icon: 'mic',
        label: t('voice.title'),
        onPress: () => navigation.navigate('VoiceEntry', {}),
      }}
    />
  )

  return (
    <Screen
      title={t('history.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="archive-restore"
          label={t('history.deletedTitle')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      }
    >
      <PageList
        header={
          <>
            <TextField
              label={t('history.search')}
              placeholder={t('history.searchPlaceholder')}
              inputMode="search"
              maxLength={MAX_NAME_LENGTH}
              value={search.query}
              onChangeText={(text) => setSearch({ ...search, query: text, pageCount: 1 })}
            />
            <EntryFilterBar
              filter={search.filter}
              onChange={(nextFilter) => setSearch({ ...search, filter: nextFilter, pageCount: 1 })}
            />
          </>
        }
        items={rows}
        renderItem={({ entry, startsDate }) => (
          <>
            {startsDate && (
              <AppText role="heading" variant="label" color={COLORS.brandDark}>
                {formatRecentDate(entry.date, today)}
              </AppText>
            )}
            <ListRow
              {...buildRowProps(entry)}
              onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
            />
          </>
        )}
        onEndReached={
          hasMore ? () => setSearch({ ...search, pageCount: pageCount + 1 }) : undefined
        }
        footer={entries.length === 0 && emptyState}
      />
    </Screen>
  )
}
