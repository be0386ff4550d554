import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { IconBadge } from '@/components/ui/IconBadge'
import { Pill, type Appearance } from '@/components/ui/Pill'
import { AttachmentList } from '@/features/attachments/components/AttachmentList'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import type { ReportUpdate } from '@/services/api/types'
import { joinDetails } from '@/utils/text'

import { ImpactList } from './ImpactList'
import { STATUS_APPEARANCES } from '../appearances'
import { listImpactChanges } from '../impact'
import { getUpdateTitle } from '../updateTitle'

const MARKERS_BY_KIND: Record<ReportUpdate['kind'], Omit<Appearance, 'label'>> = {
  filing: STATUS_APPEARANCES.open,
  staff_update: { icon: 'chatbubble-ellipses', tone: 'neutral' },
  reply: { icon: 'arrow-undo', tone: 'safety' },
  acknowledgement: { icon: 'person', tone: 'info' },
  takeover: { icon: 'swap-horizontal', tone: 'info' },
}

export function TimelineEntry({ update, isLast }: { update: ReportUpdate; isLast: boolean }): ReactNode {
  const { formatDateTime } = useDateTimeFormat()
  const { fromStatus, toStatus } = update
  const { icon, tone } = toStatus ? STATUS_APPEARANCES[toStatus] : MARKERS_BY_KIND[update.kind]
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconBadge icon={icon} tone={tone} size={32} shape="circle" />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={clsx('flex-1 gap-2', !isLast && 'pb-5')}>
        <View>
          <Text className="text-body font-bold text-textPrimary">{getUpdateTitle(update)}</Text>
          <Text className="text-caption text-textMuted">
            {joinDetails(update.authorName, formatDateTime(update.createdAt))}
          </Text>
        </View>
        {fromStatus && toStatus && (
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Pill {...STATUS_APPEARANCES[fromStatus]} />
            <Icon name="arrow-forward" size={14} />
            <Pill {...STATUS_APPEARANCES[toStatus]} />
          </View>
        )}
        {update.note !== null && (
          <Text selectable className="text-body text-textPrimary">
            {update.note}
          </Text>
        )}
        <ImpactList items={listImpactChanges(update)} />
        <AttachmentList attachments={update.attachments} />
      </View>
    </View>
  )
}
