import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { useWindowLayout } from '@/theme/useWindowLayout'

import { Icon, type IconName } from './Icon'
import { IconBadge } from './IconBadge'

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 py-2.5'

type Props = { icon: IconName; label: string; value?: string; trailing?: ReactNode; onPress?: () => void }

export function DetailRow({ icon, label, value, trailing, onPress }: Props): ReactNode {
  const { isNarrow } = useWindowLayout()
  const content = (
    <>
      {!isNarrow && <IconBadge icon={icon} tone="neutral" size={36} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="max-w-full text-body font-semibold text-textPrimary">{label}</Text>
        {value !== undefined && <Text className="max-w-full text-secondary text-textSecondary">{value}</Text>}
      </View>
      {trailing}
    </>
  )
  if (onPress === undefined) return <View className={ROW_CLASS_NAME}>{content}</View>
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS_NAME} active:opacity-50`}>
      {content}
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  )
}
