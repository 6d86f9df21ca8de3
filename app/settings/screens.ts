import { BackupScreen } from './BackupScreen'
import { DeleteDataScreen } from './DeleteDataScreen'
import { PrivacyScreen } from './PrivacyScreen'
import { ProfileScreen } from './ProfileScreen'
import { SettingsScreen } from './SettingsScreen'
import { SignInScreen } from './SignInScreen'

export const settingsScreens = {
  Backup: BackupScreen,
  DeleteData: DeleteDataScreen,
  Privacy: PrivacyScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  SignIn: SignInScreen,
}
