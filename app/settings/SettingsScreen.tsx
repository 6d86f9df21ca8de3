import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LanguageSettings } from '@/components/settings/LanguageSettings'
import { MeasureSettings } from '@/components/settings/MeasureSettings'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { joinFacts } from '@/locales/formatter'
import { useSettingsStore } from '@/store/useSettingsStore'

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { farmerName, village } = useSettingsStore()

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ListRow
        icon="user"
        title={t('settings.profile')}
        caption={joinFacts(farmerName, village) || t('common.notSet')}
        onPress={() => navigation.navigate('Profile')}
      />
      <LanguageSettings />
      <MeasureSettings />
    </Screen>
  )
}
