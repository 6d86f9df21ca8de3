import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@/hooks/useAdapters'
import { showErrorToast } from '@/store/useToastStore'

import { Button } from './Button'

/** Leads to the page where a denied permission can be granted. */
export function SystemSettingsButton(): ReactNode {
  const { t } = useTranslation()
  const { openSystemSettings } = useAdapters()
  return (
    <Button
      variant="secondary"
      icon="settings"
      label={t('common.openSettings')}
      onPress={() => openSystemSettings().catch(() => showErrorToast(t('errors.settingsFailed')))}
    />
  )
}
