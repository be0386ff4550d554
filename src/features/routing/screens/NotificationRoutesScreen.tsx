import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { ActionSheet } from '@/components/feedback/ActionSheet'
import { PagedList } from '@/components/feedback/PagedList'
import { Button } from '@/components/ui/Button'
import { DetailRow } from '@/components/ui/DetailRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { SectionTitle } from '@/components/ui/SectionTitle'
import { StateMessage } from '@/components/ui/StateMessage'
import { useOfflineCache } from '@/features/offline/useOfflineCache'
import type { AppScreenProps } from '@/navigation/types'
import type { NotificationRouteResponse } from '@/services/api/generated'

import { AddRouteSheet } from '../components/AddRouteSheet'
import { RouteCard } from '../components/RouteCard'
import { BUILT_IN_RECIPIENTS, EVENT_APPEARANCES, getRecipientLabel, ROUTE_EVENTS } from '../routeEvents'
import { routingApi } from '../routingApi'

const LIST_HEADER = (
  <View className="gap-3">
    <SectionTitle title="Always notified" />
    <RowGroup>
      {ROUTE_EVENTS.map((event) => (
        <DetailRow key={event} {...EVENT_APPEARANCES[event]} value={BUILT_IN_RECIPIENTS[event]} />
      ))}
    </RowGroup>
    <SectionTitle title="Also notified" />
  </View>
)

export function NotificationRoutesScreen({ navigation }: AppScreenProps<'NotificationRoutes'>): ReactNode {
  const query = useOfflineCache('notificationRoutes', routingApi.useListRoutePagesInfiniteQuery())
  const [deleteRoute] = routingApi.useDeleteNotificationRouteMutation()
  const [isAdding, setIsAdding] = useState(false)
  const [routeToRemove, setRouteToRemove] = useState<NotificationRouteResponse | null>(null)
  const footer = (
    <ScreenFooter>
      <Button label="Add route" icon="add" onPress={() => setIsAdding(true)} />
    </ScreenFooter>
  )
  return (
    <Screen title="Notification Routing" onBack={() => navigation.goBack()} footer={footer}>
      <PagedList
        query={query}
        header={LIST_HEADER}
        renderItem={(route) => <RouteCard route={route} onRemove={() => setRouteToRemove(route)} />}
        errorTitle="Couldn’t load routes"
        emptyState={
          <StateMessage
            icon="git-branch-outline"
            title="No extra routes"
            message="Add one to tell a manager about every update, for example."
          />
        }
      />
      {isAdding && <AddRouteSheet onClose={() => setIsAdding(false)} />}
      {routeToRemove && (
        <ActionSheet
          title="Remove this route?"
          message={`${getRecipientLabel(routeToRemove)} will no longer be notified through it.`}
          confirmLabel="Remove route"
          action={() => deleteRoute({ routeId: routeToRemove.id }).unwrap()}
          onClose={() => setRouteToRemove(null)}
        />
      )}
    </Screen>
  )
}
