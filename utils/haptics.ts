import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

type HapticKind = keyof typeof FEEDBACK;

const ANDROID_EFFECTS: Record<HapticKind, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Confirm,
  warning: Haptics.AndroidHaptics.Reject,
};

function playFeedback(kind: HapticKind): Promise<void> {
  if (Platform.OS !== "android") return FEEDBACK[kind]();
  // `Confirm` and `Reject` are unavailable before Android 11, where `FEEDBACK` uses the vibrator.
  return Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[kind]).catch(FEEDBACK[kind]);
}

export function playHaptic(kind: HapticKind): void {
  // A phone without a vibration motor rejects; the action that asked for feedback still counts.
  playFeedback(kind).catch(() => undefined);
}
