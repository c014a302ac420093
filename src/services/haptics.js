import * as Haptics from 'expo-haptics';

// A device without a motor refuses, and nothing depends on the buzz.
const ignore = () => {};

export const haptics = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore),
  arrival: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
};
