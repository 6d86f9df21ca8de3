import { LanguageScreen } from './LanguageScreen'

export const onboardingScreens = { Language: LanguageScreen }
