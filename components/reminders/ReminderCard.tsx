import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Row } from '@/components/ui/ListRow'
import { COLORS, SPACING, TONES } from '@/constants/theme'
import type { NamedReminder } from '@/db/reminders'
import { formatRupees } from '@/domain/money'
import { useFormatter } from '@/hooks/useFormatter'
import { useToday } from '@/hooks/useToday'
import { joinFacts } from '@/locales/formatter'
import { describeReminder } from '@/services/reminders/notifications'

import { describeDueDate } from './describeDueDate'

interface ReminderCardProps {
  reminder: NamedReminder
  onOpen: () => void
  onToggleDone: () => void
}

export function ReminderCard({ reminder, onOpen, onToggleDone }: ReminderCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = useToday()
  const { done, dueDate, amountPaise } = reminder
  const openStripeColor = dueDate < today ? TONES.expense.color : COLORS.attentionEdge

  return (
    <View
      style={[
        layout.card,
        styles.card,
        { borderLeftColor: done ? COLORS.outline : openStripeColor },
      ]}
    >
      <Row
        title={describeReminder(reminder, t)}
        caption={joinFacts(formatDate(dueDate), !done && describeDueDate(dueDate, today, t))}
        amount={amountPaise === null ? undefined : { text: formatRupees(amountPaise) }}
        onPress={onOpen}
      />
      <View style={styles.action}>
        <Button
          variant="text"
          icon={done ? 'rotate-ccw' : 'circle-check'}
          label={t(done ? 'reminders.markOpen' : 'reminders.markDone')}
          onPress={onToggleDone}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4 },
  action: {
    marginHorizontal: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.cardEdge,
  },
})
