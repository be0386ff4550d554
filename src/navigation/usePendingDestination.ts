import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { destinationOpened, selectPendingDestination } from '@/store/destinationSlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

/** Opens the pending destination, once. */
export function usePendingDestination(): void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { role } = useCurrentUser()
  const destination = useAppSelector(selectPendingDestination)

  useEffect(() => {
    if (destination === null) return
    dispatch(destinationOpened())
    if (destination.screen === 'report') navigation.navigate('ReportDetail', { reportId: destination.reportId })
    if (destination.screen === 'requests' && role === 'admin')
      navigation.navigate('Tabs', { screen: 'Requests' }, { pop: true })
    if (destination.screen === 'unacknowledged' && isStaff({ role }))
      navigation.navigate(
        'Tabs',
        { screen: 'Incidents', params: { filters: { isUnacknowledged: true } } },
        { pop: true },
      )
  }, [destination, dispatch, navigation, role])
}
