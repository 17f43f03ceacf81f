import * as Haptics from 'expo-haptics';

// Callers do not await feedback, so a rejection would be reported as an unhandled one.
function ignoreError() {}

export const haptics = {
  notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
  notifySelection: () => Haptics.selectionAsync().catch(ignoreError),
};
