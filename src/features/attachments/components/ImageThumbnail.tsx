import type { ReactNode } from 'react'
import { Image, Pressable, StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import type { Attachment } from '@/services/api/types'

import { useGetAttachmentUriQuery } from '../fileApi'

export function ImageThumbnail({ attachment, onPress }: { attachment: Attachment; onPress: () => void }): ReactNode {
  const { data: uri, isError, refetch } = useGetAttachmentUriQuery({ attachment, size: 'thumbnail' })

  function handlePress(): void {
    if (isError) void refetch()
    onPress()
  }

  return (
    <Pressable
      role="button"
      aria-label={`Open ${attachment.fileName}`}
      onPress={handlePress}
      className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-xl bg-neutralFill active:opacity-75"
    >
      {uri === undefined ? (
        <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} size={24} />
      ) : (
        <Image testID="thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  )
}
