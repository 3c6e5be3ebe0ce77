import * as Haptics from 'expo-haptics';

const patterns = {
  action: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  choice: () => Haptics.selectionAsync(),
  danger: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  done: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type Feeling = keyof typeof patterns;

export function feel(feeling: Feeling): void {
  // Some phones have no motor, and nothing depends on the buzz.
  patterns[feeling]().catch(() => undefined);
}
