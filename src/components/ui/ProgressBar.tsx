import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-2"
    >
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-borderStrong">
        <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text className="min-w-9 text-right text-caption text-textMuted">{percent}%</Text>
    </View>
  )
}
