import * as Haptics from 'expo-haptics';

// Feedback is optional: a device without a vibration motor must not fail the user's action.
function ignoreRejection(promise) {
  promise.catch(() => {});
}

export const haptics = {
  playLift: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  playDrop: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playSuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playError: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
