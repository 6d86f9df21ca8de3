import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { FarmIllustration } from '@/components/ui/FarmIllustration'
import { Screen } from '@/components/ui/Screen'

interface FailurePageProps {
  messages: string[]
  onRetry: () => void
}

export function FailurePage({ messages, onRetry }: FailurePageProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen
      title={t('errors.title')}
      footer={<Button icon="rotate-ccw" label={t('common.retry')} onPress={onRetry} />}
    >
      <FarmIllustration icon="circle-alert" />
      {messages.map((message) => (
        <AlertRow key={message} severity="error" message={message} />
      ))}
    </Screen>
  )
}
