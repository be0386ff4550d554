import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Attachment } from '@/services/api/types'

import { DocumentRow } from './DocumentRow'
import { ImageThumbnail } from './ImageThumbnail'

export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactNode {
  const navigation = useNavigation()
  if (attachments.length === 0) return null
  const images = attachments.filter(({ kind }) => kind === 'image')
  const documents = attachments.filter(({ kind }) => kind !== 'image')
  return (
    <View className="gap-2">
      {images.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {images.map((attachment, index) => (
            <ImageThumbnail
              key={attachment.path}
              attachment={attachment}
              onPress={() => navigation.navigate('ImageViewer', { images, initialIndex: index })}
            />
          ))}
        </View>
      )}
      {documents.map((attachment) => (
        <DocumentRow key={attachment.path} attachment={attachment} />
      ))}
    </View>
  )
}
