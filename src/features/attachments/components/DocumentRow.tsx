import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { IconBadge } from '@/components/ui/IconBadge'
import type { Attachment } from '@/services/api/types'
import { formatFileSize, joinDetails } from '@/utils/text'

import { KIND_APPEARANCES } from '../fileTypes'

export function DocumentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const { label, icon, tone } = KIND_APPEARANCES[attachment.kind]
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-border bg-surfaceMuted p-2.5">
      <IconBadge icon={icon} tone={tone} size={36} />
      <View className="flex-1">
        <Text numberOfLines={2} className="text-secondary font-semibold text-textPrimary">
          {attachment.fileName}
        </Text>
        <Text className="text-caption text-textMuted">{joinDetails(label, formatFileSize(attachment.sizeBytes))}</Text>
      </View>
    </View>
  )
}
