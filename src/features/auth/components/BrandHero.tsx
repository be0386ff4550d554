import { clsx } from 'clsx'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { Image, Text, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { BrandGradient } from '@/components/ui/BrandGradient'
import { SHADOWS } from '@/theme/tokens'

import logo from '../../../../assets/logo.png'

const RING_DIAMETERS = [180, 300, 430]
const FULL_HERO_MIN_WINDOW_HEIGHT = 700
const FULL_HERO_HEIGHT_FRACTION = 0.32

export function BrandHero(): ReactNode {
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const isFullSize = height >= FULL_HERO_MIN_WINDOW_HEIGHT
  const logoSize = isFullSize ? 52 : 36
  return (
    <View
      className="justify-center overflow-hidden bg-brandTint"
      style={{ paddingTop: insets.top, minHeight: isFullSize ? height * FULL_HERO_HEIGHT_FRACTION : 0 }}
    >
      <StatusBar style="auto" />
      <View className={clsx('items-center justify-center gap-4 px-6', isFullSize ? 'pb-9 pt-16' : 'flex-row py-2.5')}>
        <View className="items-center justify-center">
          {RING_DIAMETERS.map((diameter) => (
            <View
              key={diameter}
              className="absolute rounded-full bg-brand opacity-[0.04]"
              style={{ width: diameter, height: diameter }}
            />
          ))}
          <View
            className={clsx(
              'items-center justify-center overflow-hidden',
              isFullSize ? 'h-20 w-20 rounded-3xl' : 'h-14 w-14 rounded-2xl',
            )}
            style={SHADOWS.brand}
          >
            <BrandGradient />
            <Image source={logo} alt="" style={{ width: logoSize, height: logoSize }} />
          </View>
        </View>
        <View className={clsx('shrink', isFullSize && 'items-center')}>
          <Text role="heading" maxFontSizeMultiplier={1.2} className="text-wordmark font-bold text-textPrimary">
            Flareline
          </Text>
          <Text
            maxFontSizeMultiplier={1.2}
            className={clsx('text-secondary text-textSecondary', isFullSize && 'text-center')}
          >
            One line from your site to the monitoring team
          </Text>
        </View>
      </View>
    </View>
  )
}
