import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/Icon'
import type { AttachmentSource } from '@/storage/draft'

const SOURCES: { source: AttachmentSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'images-outline' },
  { source: 'document', label: 'Document', icon: 'document-attach-outline' },
]

type Props = { isDisabled: boolean; onPress: (source: AttachmentSource) => void }

export function AttachmentSourceButtons({ isDisabled, onPress }: Props): ReactNode {
  return (
    <View className={clsx('flex-row flex-wrap gap-2', isDisabled && 'opacity-50')}>
      {SOURCES.map(({ source, label, icon }) => (
        <Pressable
          key={source}
          role="button"
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress(source)}
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-xl border border-borderStrong bg-surface px-1 active:opacity-75"
        >
          <Icon name={icon} size={18} color="textPrimary" />
          <Text className="text-secondary font-bold text-textPrimary">{label}</Text>
        </Pressable>
      ))}
    </View>
  )
}
