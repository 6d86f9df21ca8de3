import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { FormTextField } from '@/components/ui/formFields'
import { createNameRule } from '@/components/ui/formRules'
import { Screen } from '@/components/ui/Screen'
import { runTransaction } from '@/db/ledger'
import { getSettings, saveFarmSetting } from '@/db/settings'
import { cleanName } from '@/domain/text'
import { useLedger } from '@/hooks/useLedger'
import { useSchemaForm } from '@/hooks/useSchemaForm'

import { useFormExit } from '../navigation/useFormExit'

const PROFILE_KEYS = ['farmerName', 'village'] as const
type ProfileValues = Record<(typeof PROFILE_KEYS)[number], string>

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const [initialSettings] = useState(() => getSettings(ledger))
  const { form, isDirty, submitForm } = useSchemaForm<ProfileValues>(
    object({ farmerName: createNameRule(t), village: createNameRule(t) }),
    { farmerName: initialSettings.farmerName, village: initialSettings.village },
  )
  const writeAndLeave = useFormExit(isDirty)

  function saveProfile(values: ProfileValues): void {
    const changedKeys = PROFILE_KEYS.filter((key) => values[key] !== initialSettings[key])
    writeAndLeave(() =>
      runTransaction(ledger, () =>
        changedKeys.forEach((key) => saveFarmSetting(ledger, key, cleanName(values[key]))),
      ),
    )
  }

  return (
    <Screen
      title={t('settings.profile')}
      onBack={navigation.goBack}
      footer={
        <Button icon="check" label={t('common.save')} onPress={() => submitForm(saveProfile)} />
      }
    >
      <FormTextField
        control={form.control}
        name="farmerName"
        label={t('settings.farmerName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        control={form.control}
        name="village"
        label={t('settings.village')}
        autoCapitalize="words"
      />
      <AlertRow severity="info" message={t('settings.profileHint')} />
    </Screen>
  )
}
