import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { clsx } from 'clsx'
import { useState, type ReactNode } from 'react'
import { Modal, Platform, Pressable, Text, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'

import { READABLE_WIDTH } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

// On iOS, a Modal that is mounted or unmounted during a transition can leave a view that blocks every touch.
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade'

type Props = {
  title: string
  message?: string
  trailing?: ReactNode
  /** Whether a swipe or a tap outside closes the sheet. Android back always calls `onClose`. */
  isDismissible?: boolean
  onClose: () => void
  children: ReactNode
}

/** Open while it is rendered. The Modal supplies Android back handling and confines screen reader focus. */
export function Sheet(props: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={ANIMATION_TYPE}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <SheetContent {...props} />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

function SheetContent({ title, message, trailing, isDismissible = true, onClose, children }: Props): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const [containerHeight, setContainerHeight] = useState(height)
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dismiss"
        disabled={!isDismissible}
        onPress={onClose}
        onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
        className="flex-1 bg-black/50"
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={isDismissible}
        enableContentPanningGesture={false}
        onClose={onClose}
        // With topInset, a full-height sheet has position 0, which BottomSheet ignores when its container shrinks.
        maxDynamicContentSize={containerHeight - insets.top - 8}
        handleComponent={isDismissible ? SheetHandle : null}
        backgroundComponent={null}
        style={{
          marginHorizontal: Math.max(insets.left, insets.right, (width - READABLE_WIDTH) / 2),
          backgroundColor: colors.surface,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
          overflow: 'hidden',
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className={clsx('gap-4 px-5', !isDismissible && 'pt-6')} style={{ paddingBottom: insets.bottom + 16 }}>
            <View className="gap-1">
              <View className="flex-row items-center gap-2">
                <Text role="heading" className="flex-1 text-title font-bold text-textPrimary">
                  {title}
                </Text>
                {trailing}
              </View>
              {message !== undefined && (
                <Text aria-live="polite" className="text-secondary text-textSecondary">
                  {message}
                </Text>
              )}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  )
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-borderStrong" />
    </View>
  )
}
