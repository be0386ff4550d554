import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

type Props = {
  leading: ReactNode
  title: string
  /** Omit to show the whole title. */
  titleLineCount?: number
  subtitle: string
  /** Omit to show the whole subtitle. */
  subtitleLineCount?: number
  trailing?: ReactNode
}

/** `trailing` moves under the title when both do not fit, so neither is truncated. */
export function CardHeading({
  leading,
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  trailing,
}: Props): ReactNode {
  return (
    <View className="flex-row items-start gap-3">
      {leading}
      <View className="min-h-11 flex-1 justify-center gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Text numberOfLines={titleLineCount} className="max-w-full text-heading font-bold text-textPrimary">
            {title}
          </Text>
          {trailing}
        </View>
        {subtitle !== '' && (
          <Text numberOfLines={subtitleLineCount} className="text-secondary text-textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  )
}
