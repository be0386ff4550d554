import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react'
import { View } from 'react-native'

import { FormScrollContext } from './FormScrollContext'
import { Field, type FieldProps } from '../ui/Field'

const SCROLL_MARGIN = 16

type Props = FieldProps & { ref: Ref<{ focus: () => void }> }

/** A field without a text input. The form focuses its first invalid field, which scrolls this one into view. */
export function PickerField({ ref, ...fieldProps }: Props): ReactNode {
  const scrollViewRef = use(FormScrollContext)
  const topOffsetRef = useRef(0)

  useImperativeHandle(ref, () => ({
    focus: () => scrollViewRef.current?.scrollTo({ y: topOffsetRef.current - SCROLL_MARGIN }),
  }))

  return (
    <View
      onLayout={({ nativeEvent }) => {
        topOffsetRef.current = nativeEvent.layout.y
      }}
    >
      <Field {...fieldProps} />
    </View>
  )
}
