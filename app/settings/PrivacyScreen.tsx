import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { IconTile } from '@/components/ui/IconTile'
import { layout } from '@/components/ui/layout'
import { Screen } from '@/components/ui/Screen'
import { TONES } from '@/constants/theme'

const TOPICS = [
  { name: 'backup', icon: 'cloud', tone: TONES.blue },
  { name: 'voice', icon: 'mic', tone: TONES.purple },
  { name: 'location', icon: 'map-pin', tone: TONES.orange },
  { name: 'photos', icon: 'id-card', tone: TONES.teal },
  { name: 'promise', icon: 'shield-check', tone: TONES.brand },
] as const

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.summary')} onBack={navigation.goBack}>
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <View style={layout.row}>
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="rowTitle" style={layout.fill}>
              {t(`privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText>{t(`privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  )
}
