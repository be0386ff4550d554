import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Attachment } from '@/services/api/types'

import { DocumentRow } from './DocumentRow'
import { ImageThumbnail } from './ImageThumbnail'

export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactNode {
  if (attachments.length === 0) return null
  const images = attachments.filter(({ kind }) => kind === 'image')
  const documents = attachments.filter(({ kind }) => kind !== 'image')
  return (
    <View className="gap-2">
      {images.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {images.map((attachment) => (
            <ImageThumbnail key={attachment.path} attachment={attachment} />
          ))}
        </View>
      )}
      {documents.map((attachment) => (
        <DocumentRow key={attachment.path} attachment={attachment} />
      ))}
    </View>
  )
}
