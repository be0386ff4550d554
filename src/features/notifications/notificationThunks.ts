import { selectUser } from '@/features/auth/sessionSlice'
import { syncSession } from '@/features/auth/sessionThunks'
import { baseApi } from '@/services/api/baseApi'
import type { NotificationPayload } from '@/services/api/generated'
import { getReportTags } from '@/services/api/reportTags'
import { serverConnected } from '@/store/connectivitySlice'
import type { AppThunk } from '@/store/createStore'
import { destinationRequested } from '@/store/destinationSlice'

import { bannerDismissed, notificationReceived } from './notificationsSlice'

export function receiveNotification(payload: NotificationPayload): AppThunk<void> {
  return (dispatch, getState) => {
    // A push can be delayed until after another user has signed in on this device.
    if (payload.recipientId !== selectUser(getState())?.id) return
    dispatch(notificationReceived(payload))
    if (payload.reportId) dispatch(refreshReport(payload.reportId))
    if (payload.event === 'registration') dispatch(baseApi.util.invalidateTags(['User']))
    if (payload.event === 'escalation') dispatch(baseApi.util.invalidateTags(['ReportList']))
  }
}

export function openNotification({ id, event, reportId }: NotificationPayload): AppThunk<void> {
  return (dispatch) => {
    dispatch(bannerDismissed(id))
    if (reportId) dispatch(destinationRequested({ screen: 'report', reportId }))
    else if (event === 'registration') dispatch(destinationRequested({ screen: 'requests' }))
    else if (event === 'escalation') dispatch(destinationRequested({ screen: 'unacknowledged' }))
  }
}

/** Returns the function that disconnects. */
export function connectLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, { services, apiClient }) =>
    services.liveUpdates.connect({
      getAccessToken: () => apiClient.getTokens()?.accessToken,
      onRejected: () => dispatch(syncSession()),
      onConnected() {
        // Events that were sent while the socket was down are not replayed.
        dispatch(baseApi.util.invalidateTags(['ReportList', 'Report', 'User']))
        dispatch(serverConnected())
      },
      onNotification: (payload) => dispatch(receiveNotification(payload)),
      onReportChanged: ({ reportId }) => dispatch(refreshReport(reportId)),
    })
}

function refreshReport(reportId: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(baseApi.util.invalidateTags(getReportTags(reportId)))
  }
}
