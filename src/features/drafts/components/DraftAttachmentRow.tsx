import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactNode } from 'react'
import { Image, Text, View } from 'react-native'

import { IconBadge } from '@/components/ui/IconBadge'
import { useGetDraftFileUriQuery } from '@/features/attachments/fileApi'
import { KIND_APPEARANCES } from '@/features/attachments/fileTypes'
import type { DraftAttachment } from '@/storage/draft'

type Props = { attachment: DraftAttachment; trailing?: ReactNode; children: ReactNode }

/** A wide `trailing` moves to a line of its own. */
export function DraftAttachmentRow({ attachment, trailing, children }: Props): ReactNode {
  const { data: uri } = useGetDraftFileUriQuery(attachment.kind === 'image' ? attachment.localPath : skipToken)
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={`Preview of ${attachment.fileName}`}
          className="h-11 w-11 rounded-xl"
        />
      ) : (
        <IconBadge {...KIND_APPEARANCES[attachment.kind]} />
      )}
      <View className="grow basis-32">
        <Text numberOfLines={1} ellipsizeMode="middle" className="text-body font-semibold text-textPrimary">
          {attachment.fileName}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  )
}
