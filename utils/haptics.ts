import * as Haptics from "expo-haptics";

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof FEEDBACK): void {
  // A phone without a vibration motor rejects; the action that asked for feedback still counts.
  FEEDBACK[kind]().catch(() => undefined);
}
