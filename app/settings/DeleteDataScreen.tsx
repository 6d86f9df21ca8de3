import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { TextField } from '@/components/ui/TextField'
import { foldText } from '@/domain/text'
import { useAppContext } from '@/hooks/useAppContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { deleteAllData } from '@/services/backup/account'
import { useSettingsStore } from '@/store/useSettingsStore'
import { showErrorToast, showToast } from '@/store/useToastStore'

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const context = useAppContext()
  const { userId, email, sessionStatus } = useSettingsStore()
  const { isRunning, runAction } = useAsyncAction(t('deletion.phoneFailed'))
  const [typedWord, setTypedWord] = useState('')
  // The English word also counts, because a phone may have no Gujarati or Hindi keyboard.
  const words = [...new Set([t('deletion.word'), t('deletion.word', { lng: 'en' })])]
  const isConfirmed = words.some((word) => foldText(word) === foldText(typedWord))

  async function deleteData(): Promise<void> {
    // Translated first: the deletion also resets the language.
    const doneMessage = t('deletion.done')
    if ((await deleteAllData(context)) === 'deleted') showToast(doneMessage)
    else showErrorToast(t('deletion.serverFailed'))
  }

  if (userId !== null && sessionStatus !== 'signed_in') {
    return (
      <Screen title={t('deletion.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="cloud"
          message={t('deletion.signInFirst', { email })}
          action={{
            icon: 'log-in',
            label: t('backup.signInAgain'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      </Screen>
    )
  }
  return (
    <Screen
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('deletion.confirm')}
          isDisabled={!isConfirmed}
          isBusy={isRunning}
          onPress={() => runAction(deleteData)}
        />
      }
    >
      <AlertRow severity="error" message={t('deletion.phoneOnly')} />
      {userId !== null && (
        <AlertRow severity="error" icon="cloud-off" message={t('deletion.server', { email })} />
      )}
      <TextField
        label={t('deletion.prompt', {
          words: words.map((word) => `“${word}”`).join(` ${t('deletion.or')} `),
        })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  )
}
