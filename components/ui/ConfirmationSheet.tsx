import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { answerConfirmation, useConfirmationStore } from '@/store/useConfirmationStore'

import { AppText } from './AppText'
import { Button } from './Button'
import { ButtonRow } from './ButtonRow'
import { Sheet } from './Sheet'

/** Shows the question that `requestConfirmation` asked. */
export function ConfirmationSheet(): ReactNode {
  const { t } = useTranslation()
  const confirmation = useConfirmationStore((state) => state.confirmation)
  if (confirmation === null) return null

  const { title, message, confirmLabel, confirmIcon, cancelLabel, isDestructive } = confirmation
  return (
    <Sheet
      title={title}
      onClose={() => answerConfirmation(false)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="x"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answerConfirmation(false)}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            icon={confirmIcon ?? (isDestructive ? 'trash' : 'check')}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </ButtonRow>
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  )
}
