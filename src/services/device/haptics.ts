import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticKind } from './AppServices';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibration motor rejects the call, and the action itself is unaffected.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
