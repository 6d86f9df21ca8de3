import { ProfileScreen } from './ProfileScreen'
import { SettingsScreen } from './SettingsScreen'

export const settingsScreens = { Profile: ProfileScreen, Settings: SettingsScreen }
