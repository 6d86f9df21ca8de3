import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins'

import { LOGO_PATHS } from '../../constants/logo'

const VECTOR_DRAWABLE = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="100" android:viewportHeight="100">
  <path android:fillColor="#FFFFFF" android:pathData="${LOGO_PATHS.pages}${LOGO_PATHS.sprout}" />
</vector>
`

/** Android draws a notification's icon as a silhouette; the launcher icon would be a plain disc. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/drawable')
      mkdirSync(directory, { recursive: true })
      writeFileSync(join(directory, 'notification_icon.xml'), VECTOR_DRAWABLE)
      return modConfig
    },
  ])

export default withNotificationIcon
