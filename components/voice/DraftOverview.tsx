import type { ReactNode } from 'react'
import { type Control, useWatch } from 'react-hook-form'

import type { EntryFormValues } from '@/components/entries/entryFormValues'
import { useEntryDescriber } from '@/components/entries/useEntryDescriber'
import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import type { EntryChoices } from '@/hooks/useEntryChoices'

interface DraftOverviewProps {
  control: Control<EntryFormValues>
  choices: EntryChoices
}

/** One line for each draft, because only the first card is on the screen when Save is tapped. */
export function DraftOverview({ control, choices }: DraftOverviewProps): ReactNode {
  const { describeBriefly } = useEntryDescriber(choices)
  const entries = useWatch({ control, name: 'entries' })
  const lines = entries.map((values, index) => `${index + 1}. ${describeBriefly(values)}`)
  return (
    <Card>
      <AppText variant="label">{lines.join('\n')}</AppText>
    </Card>
  )
}
