import * as Haptics from 'expo-haptics';

const HAPTICS = {
  select: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects, which needs no handling.
  HAPTICS[kind]().catch(() => undefined);
}
