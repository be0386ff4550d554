import { clsx } from 'clsx'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useWindowLayout } from '@/theme/useWindowLayout'

import { IconButton } from './IconButton'

export type ScreenHeaderProps = {
  title: string
  overline?: string
  leading?: ReactNode
  trailing?: ReactNode
  onBack?: () => void
  onClose?: () => void
}

export function ScreenHeader({ title, overline, leading, trailing, onBack, onClose }: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { isCompact } = useWindowLayout()
  const hasButton = onBack !== undefined || onClose !== undefined
  return (
    <View
      className="bg-header"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StatusBar style="light" />
      <View
        className={clsx(
          'flex-row items-center pr-5',
          hasButton ? 'gap-1 pl-2' : 'gap-3 pl-5',
          isCompact ? 'min-h-11' : 'min-h-[72px] py-2',
        )}
      >
        {onBack && <IconButton icon="arrow-back" label="Back" color="onBrand" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" color="onBrand" onPress={onClose} />}
        {!isCompact && leading}
        <View className="flex-1">
          {!isCompact && overline !== undefined && (
            <Text numberOfLines={1} maxFontSizeMultiplier={1.4} className="text-caption text-onBrand">
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
            className="text-title font-bold text-onBrand"
          >
            {title}
          </Text>
        </View>
        {trailing}
      </View>
    </View>
  )
}
