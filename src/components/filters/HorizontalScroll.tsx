import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'

type Props = { contentClassName: string; children: ReactNode }

export function HorizontalScroll({ contentClassName, children }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={contentClassName}
    >
      {children}
    </ScrollView>
  )
}
