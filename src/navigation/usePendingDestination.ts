import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { destinationOpened, selectPendingDestination } from '@/store/destinationSlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

/** Opens the pending destination, once. */
export function usePendingDestination(): void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const destination = useAppSelector(selectPendingDestination)

  useEffect(() => {
    if (destination === null) return
    dispatch(destinationOpened())
    navigation.navigate('ReportDetail', { reportId: destination.reportId })
  }, [destination, dispatch, navigation])
}
