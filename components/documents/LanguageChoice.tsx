import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldGroup } from '@/components/ui/FieldGroup'
import type { ChoiceProps } from '@/components/ui/option'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { LANGUAGES, LANGUAGE_NAMES, type Language } from '@/domain/language'

export function LanguageChoice(props: Omit<ChoiceProps<Language>, 'options'>): ReactNode {
  const { t } = useTranslation()
  return (
    <FieldGroup label={t('documents.language')}>
      <SegmentedControl
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        {...props}
      />
    </FieldGroup>
  )
}
