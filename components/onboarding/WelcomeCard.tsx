import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { AppText } from '@/components/ui/AppText'
import { HeroCard } from '@/components/ui/HeroCard'
import { LOGO_PATHS } from '@/constants/logo'
import { COLORS } from '@/constants/theme'
import { LANGUAGES } from '@/domain/language'
import { joinFacts } from '@/locales/formatter'

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation()
  return (
    <HeroCard>
      <View aria-hidden>
        <Svg width="100%" height={210} viewBox="-40 -12 180 124">
          <Circle cx={50} cy={50} r={60} fill={COLORS.onDarkTile} />
          <G stroke={COLORS.lime} strokeWidth={3.5} strokeLinecap="round">
            <Path d="M-35 45v10M-27 36v28M-19 42v16M119 42v16M127 36v28M135 45v10" />
          </G>
          <Path d={LOGO_PATHS.pages} fill={COLORS.onDark} />
          <Path d={LOGO_PATHS.sprout} fill={COLORS.lime} />
        </Svg>
      </View>
      <AppText variant="sectionTitle" color={COLORS.onDark} isCentered>
        {joinFacts(...LANGUAGES.map((language) => t('settings.language', { lng: language })))}
      </AppText>
    </HeroCard>
  )
}
