import { useRef, useState, type ReactNode } from 'react'
import { Text, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit'

import { IconButton } from '@/components/ui/IconButton'
import type { AppScreenProps } from '@/navigation/types'

import { FullImage } from '../components/FullImage'
import { FullImageStatus } from '../components/FullImageStatus'

export function ImageViewerScreen({ navigation, route }: AppScreenProps<'ImageViewer'>): ReactNode {
  const { images, initialIndex } = route.params
  const galleryRef = useRef<GalleryRefType>(null)
  const [index, setIndex] = useState(initialIndex)
  const image = images[index]

  function showAdjacentImage(offset: number): void {
    galleryRef.current?.setIndex((index + offset + images.length) % images.length)
  }

  return (
    <View className="flex-1 overflow-hidden bg-black">
      <Gallery
        ref={galleryRef}
        data={images}
        initialIndex={initialIndex}
        keyExtractor={({ path }) => path}
        renderItem={(attachment) => <FullImage attachment={attachment} />}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
      />
      <SafeAreaView edges={['top', 'left', 'right']} className="absolute inset-x-0 top-0 bg-black/70">
        <View className="flex-row items-center gap-1 py-1 pl-2 pr-5">
          <IconButton icon="close" label="Close" color="onBrand" onPress={() => navigation.goBack()} />
          <Text role="heading" numberOfLines={1} className="flex-1 text-heading font-bold text-onBrand">
            {image?.fileName}
          </Text>
        </View>
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} className="absolute inset-x-0 bottom-0">
        <View className="w-full max-w-readable gap-3 self-center p-4">
          {image && <FullImageStatus key={image.path} attachment={image} />}
          {images.length > 1 && (
            <View className="flex-row items-center gap-2 self-center rounded-full bg-black/70">
              <IconButton
                icon="chevron-back"
                label="Previous photo"
                color="onBrand"
                onPress={() => showAdjacentImage(-1)}
              />
              <Text aria-live="polite" className="text-secondary font-semibold text-onBrand">
                {index + 1} of {images.length}
              </Text>
              <IconButton
                icon="chevron-forward"
                label="Next photo"
                color="onBrand"
                onPress={() => showAdjacentImage(1)}
              />
            </View>
          )}
        </View>
      </SafeAreaView>
    </View>
  )
}
