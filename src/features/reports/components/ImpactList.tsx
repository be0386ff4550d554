import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { lowercaseFirstLetter } from '@/utils/text'

import type { ImpactItem } from '../impact'

type Props = {
  items: ImpactItem[]
  /** The unanswered questions, which share one line. */
  unknownLabels?: string[]
}

export function ImpactList({ items, unknownLabels = [] }: Props): ReactNode {
  if (items.length === 0 && unknownLabels.length === 0) return null
  return (
    <View className="gap-1.5 rounded-xl border border-border bg-surfaceMuted px-3 py-2.5">
      {items.map(({ label, value }) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="text-secondary text-textSecondary">{label}</Text>
          <Text className="max-w-full text-secondary font-semibold text-textPrimary">{value}</Text>
        </View>
      ))}
      {unknownLabels.length > 0 && (
        <Text className="text-caption text-textMuted">
          <Text className="font-bold">Unknown: </Text>
          {unknownLabels.map(lowercaseFirstLetter).join(', ')}
        </Text>
      )}
    </View>
  )
}
