import { useEffect, type ReactNode } from 'react'

import { useServices } from '@/services/AppServices'
import { selectIsForeground, selectIsOnline } from '@/store/connectivitySlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { selectBanner, selectPushStatus } from '../notificationsSlice'
import { connectLiveUpdates, receiveNotification } from '../notificationThunks'
import { NotificationBanner } from './NotificationBanner'
import { PermissionSheet } from './PermissionSheet'

/** Receives and shows the signed-in user's events. */
export function NotificationHost(): ReactNode {
  const dispatch = useAppDispatch()
  const { pushGateway } = useServices()
  const canConnect = useAppSelector((state) => selectIsOnline(state) && selectIsForeground(state))
  const pushStatus = useAppSelector(selectPushStatus)
  const banner = useAppSelector(selectBanner)

  useEffect(() => (canConnect ? dispatch(connectLiveUpdates()) : undefined), [canConnect, dispatch])
  useEffect(() => pushGateway.onReceive((payload) => dispatch(receiveNotification(payload))), [dispatch, pushGateway])

  return (
    <>
      {banner && <NotificationBanner payload={banner} />}
      {pushStatus === 'unasked' && <PermissionSheet />}
    </>
  )
}
