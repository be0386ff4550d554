import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useColors } from '@/theme/useColors'

/** The spinner shows only for a pull by the user, not for background polling. */
export function useRefreshControl(refetch: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useColors()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true)
    await refetch()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brandText}
      colors={[colors.brand]}
    />
  )
}
