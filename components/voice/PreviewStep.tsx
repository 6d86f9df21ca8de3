import type { ReactNode } from 'react'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EntryFields } from '@/components/entries/EntryFields'
import { createEntryFormSchema } from '@/components/entries/entryFormSchema'
import { type EntryFormValues, createDraftValues } from '@/components/entries/entryFormValues'
import { AlertRow } from '@/components/ui/AlertRow'
import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { layout } from '@/components/ui/layout'
import { Screen } from '@/components/ui/Screen'
import { TONES } from '@/constants/theme'
import type { EntryChoices } from '@/hooks/useEntryChoices'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import type { ParsedTranscript } from '@/services/voiceDrafts'

import { DraftOverview } from './DraftOverview'

interface PreviewStepProps extends ParsedTranscript {
  choices: EntryChoices
  onSave: (values: EntryFormValues) => void
  /** Undefined when there is no speech language. */
  onSpeakAgain: (() => void) | undefined
  onType: () => void
  onBack: () => void
}

export function PreviewStep({
  transcript,
  drafts,
  choices,
  onSave,
  onSpeakAgain,
  onType,
  onBack,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation()
  const { form, submitForm } = useSchemaForm<EntryFormValues>(createEntryFormSchema(t, choices), {
    entries: drafts.map((draft) => createDraftValues(choices, draft, transcript)),
  })
  const { fields: cards, remove: removeCard } = useFieldArray({
    control: form.control,
    name: 'entries',
  })
  const hasSeveralCards = cards.length > 1

  return (
    <Screen
      title={t('voice.title')}
      onBack={onBack}
      headerActions={
        <IconButton icon="keyboard" label={t('voice.typeSentence')} onPress={onType} />
      }
      footer={
        <ButtonRow>
          {onSpeakAgain && (
            <Button
              variant="secondary"
              icon="mic"
              label={t('voice.speakAgain')}
              onPress={onSpeakAgain}
            />
          )}
          <Button
            icon="check"
            label={
              hasSeveralCards ? t('voice.saveAll', { entryCount: cards.length }) : t('common.save')
            }
            onPress={() => submitForm(onSave)}
          />
        </ButtonRow>
      }
    >
      <AlertRow severity="info" icon="audio-lines" message={`“${transcript}”`} />
      {hasSeveralCards && <DraftOverview control={form.control} choices={choices} />}
      {cards.map((card, index) => (
        // A card remounts when its index changes, because its fields are bound by index.
        <Card key={`${card.id}/${index}`}>
          {hasSeveralCards && (
            <View style={layout.row}>
              <AppText variant="label" style={layout.fill}>
                {t('voice.draftNumber', { number: index + 1, total: cards.length })}
              </AppText>
              <IconButton
                icon="trash"
                tone={TONES.expense}
                label={t('voice.removeDraft', { number: index + 1 })}
                onPress={() => removeCard(index)}
              />
            </View>
          )}
          <EntryFields form={form} index={index} choices={choices} isPreview />
        </Card>
      ))}
    </Screen>
  )
}
