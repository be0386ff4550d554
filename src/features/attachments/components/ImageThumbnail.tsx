import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import type { Attachment } from '@/services/api/types'

import { useGetAttachmentUriQuery } from '../fileApi'

export function ImageThumbnail({ attachment }: { attachment: Attachment }): ReactNode {
  const { data: uri, isError } = useGetAttachmentUriQuery({ attachment, size: 'thumbnail' })
  return (
    <View className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-xl bg-neutralFill">
      {uri === undefined ? (
        <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} size={24} />
      ) : (
        <Image source={{ uri }} accessible accessibilityLabel={attachment.fileName} style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}
