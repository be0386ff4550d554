import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export type Haptics = { signalSuccess: () => void; signalError: () => void }

export const expoHaptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
}
