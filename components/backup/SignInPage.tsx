import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { FarmIllustration } from '@/components/ui/FarmIllustration'
import { Screen } from '@/components/ui/Screen'
import { TextField } from '@/components/ui/TextField'
import { useSignIn } from '@/hooks/useSignIn'
import { useSettingsStore } from '@/store/useSettingsStore'

import { LedgerChoiceSheet } from './LedgerChoiceSheet'

interface SignInPageProps {
  onBack: () => void
  onSignedIn: () => void
  /** Given during onboarding, where backup is optional. */
  onSkip?: () => void
}

export function SignInPage({ onBack, onSignedIn, onSkip }: SignInPageProps): ReactNode {
  const { t } = useTranslation()
  const signIn = useSignIn(onSignedIn)
  const [email, setEmail] = useState(useSettingsStore((settings) => settings.email))
  const [code, setCode] = useState('')
  const error = signIn.error === null ? undefined : t(`backup.signInError.${signIn.error}`)

  function submitStep(): void {
    if (signIn.codeEmail !== null) return signIn.verifyCode(code)
    setCode('')
    signIn.sendCode(email)
  }

  return (
    <Screen
      title={t('backup.title')}
      onBack={onBack}
      footer={
        <Button
          icon={signIn.codeEmail === null ? 'mail' : 'log-in'}
          label={t(signIn.codeEmail === null ? 'backup.sendCode' : 'backup.verify')}
          isBusy={signIn.isBusy}
          onPress={submitStep}
        />
      }
    >
      <FarmIllustration icon="cloud-check" />
      <AppText variant="sectionTitle" isCentered>
        {t('backup.promise')}
      </AppText>
      {signIn.codeEmail === null ? (
        <Card key="email">
          <TextField
            label={t('backup.email')}
            hint={t('backup.emailHint')}
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={submitStep}
            error={error}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
          />
        </Card>
      ) : (
        <Card key="code">
          <TextField
            label={t('backup.code')}
            hint={t('backup.codeSent', { email: signIn.codeEmail })}
            value={code}
            onChangeText={setCode}
            onSubmitEditing={submitStep}
            error={error}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <Button
            variant="text"
            icon="rotate-ccw"
            label={t('backup.changeEmail')}
            onPress={signIn.restart}
          />
        </Card>
      )}
      {onSkip && (
        <Button variant="secondary" icon="arrow-right" label={t('backup.skip')} onPress={onSkip} />
      )}
      {signIn.isLedgerChoicePending && <LedgerChoiceSheet signIn={signIn} />}
    </Screen>
  )
}
