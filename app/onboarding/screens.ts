import { BackupOfferScreen } from './BackupOfferScreen'
import { LanguageScreen } from './LanguageScreen'

export const onboardingScreens = { Language: LanguageScreen, BackupOffer: BackupOfferScreen }
