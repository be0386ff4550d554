import type { ReactNode } from 'react'
import { Text } from 'react-native'

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" className="text-heading font-bold text-textPrimary">
      {title}
    </Text>
  )
}
