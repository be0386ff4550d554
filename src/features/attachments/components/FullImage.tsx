import { useEffect, useState, type ReactNode } from 'react'
import { Image, useWindowDimensions } from 'react-native'
import { fitContainer } from 'react-native-zoom-toolkit'

import type { Attachment } from '@/services/api/types'

import { useGetAttachmentUriQuery } from '../fileApi'

/** Shows the thumbnail until the full image has arrived. */
export function FullImage({ attachment }: { attachment: Attachment }): ReactNode {
  const { width, height } = useWindowDimensions()
  const thumbnailUri = useGetAttachmentUriQuery({ attachment, size: 'thumbnail' }).data
  const uri = useGetAttachmentUriQuery({ attachment }).data ?? thumbnailUri
  const [aspectRatio, setAspectRatio] = useState<number>()

  useEffect(() => {
    // The gallery limits panning to its child's bounds, so the view must have the image's own shape.
    if (uri) void Image.getSize(uri, (imageWidth, imageHeight) => setAspectRatio(imageWidth / imageHeight))
  }, [uri])

  return (
    <Image
      accessible
      accessibilityLabel={attachment.fileName}
      source={uri ? { uri } : undefined}
      resizeMode="contain"
      resizeMethod="scale"
      style={aspectRatio ? fitContainer(aspectRatio, { width, height }) : { width, height }}
    />
  )
}
