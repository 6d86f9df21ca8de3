import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { WelcomeCard } from '@/components/onboarding/WelcomeCard'
import { attemptWrite } from '@/components/ui/attemptWrite'
import { ListRow } from '@/components/ui/ListRow'
import { Screen } from '@/components/ui/Screen'
import { saveDeviceSettings } from '@/db/settings'
import { LANGUAGES, LANGUAGE_NAMES, type Language } from '@/domain/language'
import { useAdapters } from '@/hooks/useAdapters'
import { useLedger } from '@/hooks/useLedger'

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const navigation = useNavigation()
  const canOfferBackup = useAdapters().backupServer !== null

  function chooseLanguage(language: Language): void {
    const { isWritten } = attemptWrite(() =>
      saveDeviceSettings(ledger, { language, isOnboarded: !canOfferBackup }),
    )
    if (isWritten && canOfferBackup) navigation.navigate('BackupOffer')
  }

  return (
    <Screen title={t('common.appName')}>
      <WelcomeCard />
      {LANGUAGES.map((language) => (
        <ListRow
          key={language}
          icon="languages"
          title={LANGUAGE_NAMES[language]}
          caption={t('onboarding.tagline', { lng: language })}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </Screen>
  )
}
