import { useRef, useState, type ComponentRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FormScrollContext } from './FormScrollContext'
import { Screen, type ScreenProps } from '../ui/Screen'
import { ScreenFooter } from '../ui/ScreenFooter'

const FIELD_CLEARANCE = 24

type Props = ScreenProps & {
  /** Blocks edits, which a request that is already in flight would not include. */
  isLocked?: boolean
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ children, footer, isLocked = false, ...screenProps }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
  const [footerHeight, setFooterHeight] = useState(0)

  const stickyFooter = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <ScreenFooter>{footer}</ScreenFooter>
    </KeyboardStickyView>
  )

  return (
    <Screen {...screenProps} footer={stickyFooter}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <FormScrollContext value={scrollViewRef}>
          <View
            className="w-full max-w-readable gap-4 self-center p-4"
            style={{ pointerEvents: isLocked ? 'none' : 'auto' }}
          >
            {children}
          </View>
        </FormScrollContext>
      </KeyboardAwareScrollView>
    </Screen>
  )
}
