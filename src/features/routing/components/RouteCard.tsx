import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { CardHeading } from '@/components/ui/CardHeading'
import { IconBadge } from '@/components/ui/IconBadge'
import { IconButton } from '@/components/ui/IconButton'
import type { NotificationRouteResponse } from '@/services/api/generated'

import { EVENT_APPEARANCES, getRecipientLabel } from '../routeEvents'

export function RouteCard({ route, onRemove }: { route: NotificationRouteResponse; onRemove: () => void }): ReactNode {
  const { label, icon, tone } = EVENT_APPEARANCES[route.event]
  const recipient = getRecipientLabel(route)
  return (
    <Card className="flex-row items-center pr-2">
      <View className="flex-1">
        <CardHeading
          leading={<IconBadge icon={icon} tone={tone} />}
          title={recipient}
          subtitle={`Every ${label.toLowerCase()}`}
        />
      </View>
      <IconButton icon="trash-outline" label={`Remove route to ${recipient}`} onPress={onRemove} />
    </Card>
  )
}
