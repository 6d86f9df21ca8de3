import * as Haptics from 'expo-haptics'

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  listening: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
}

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A phone with no vibrator rejects the call, and nothing depends on the effect.
  HAPTIC_EFFECTS[effect]().catch(() => {})
}
