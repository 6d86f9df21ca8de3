import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins'

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles
const TEXT_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' }

/**
 * Android 15 breaks lines by glyph bounds, while React Native measures by advance width. A label
 * with overhanging vowel marks can then lose its last word. This restores the earlier behaviour.
 */
const withAdvanceTextWidth: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    const styles = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: TEXT_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    })
    stylesConfig.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_STYLE.name}`,
    })
    return stylesConfig
  })

export default withAdvanceTextWidth
