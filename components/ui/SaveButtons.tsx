import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { ButtonRow } from './ButtonRow'

interface SaveButtonsProps {
  onSave: () => void
  /** Given when the form edits a record that can be deleted. */
  onDelete?: () => void
}

/** The footer of a form. */
export function SaveButtons({ onSave, onDelete }: SaveButtonsProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ButtonRow>
      {onDelete && (
        <Button variant="danger" icon="trash" label={t('common.delete')} onPress={onDelete} />
      )}
      <Button icon="check" label={t('common.save')} onPress={onSave} />
    </ButtonRow>
  )
}
