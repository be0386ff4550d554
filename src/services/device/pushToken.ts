import * as Notifications from 'expo-notifications'
import { isTaskRegisteredAsync } from 'expo-task-manager'
import { Platform } from 'react-native'

/** Registered for as long as FCM has not confirmed a deletion. The registration outlives the process. */
export const TOKEN_DELETION_TASK = 'push-token-deletion'

let lastOperation: Promise<unknown> = Promise.resolve()

/** FCM does not order its calls: during a deletion, it still returns the token that is being deleted. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation)
  lastOperation = result.catch(() => undefined)
  return result
}

async function finishPendingDeletion(): Promise<void> {
  if (Platform.OS !== 'android' || !(await isTaskRegisteredAsync(TOKEN_DELETION_TASK))) return
  await Notifications.unregisterForNotificationsAsync()
  await Notifications.unregisterTaskAsync(TOKEN_DELETION_TASK)
}

export function getPushToken(): Promise<string> {
  return enqueueOperation(async () => {
    // After a failed deletion, the cached token either still receives the previous session's pushes or is invalid.
    await finishPendingDeletion()
    return String((await Notifications.getDevicePushTokenAsync()).data)
  })
}

/** iOS unregisters on the device and cannot fail. Android needs FCM's answer, so it rejects while offline. */
export function deletePushToken(): Promise<void> {
  return enqueueOperation(async () => {
    if (Platform.OS !== 'android') return Notifications.unregisterForNotificationsAsync()
    await Notifications.registerTaskAsync(TOKEN_DELETION_TASK)
    await finishPendingDeletion()
  })
}

export function retryTokenDeletion(): Promise<void> {
  return enqueueOperation(finishPendingDeletion)
}
