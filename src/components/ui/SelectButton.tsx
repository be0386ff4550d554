import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, Text } from 'react-native'

import { Icon, type IconName } from './Icon'

type Props = { label: string; value: string; icon: IconName; isInvalid?: boolean; onPress: () => void }

/** Looks like an input and opens a picker. */
export function SelectButton({ label, value, icon, isInvalid = false, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}. Change`}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border bg-surface px-3.5 py-2 active:opacity-75',
        isInvalid ? 'border-errorText' : 'border-borderStrong',
      )}
    >
      <Icon name={icon} />
      <Text className="flex-1 text-control text-textPrimary">{value}</Text>
      <Text className="text-secondary font-bold text-brandText">Change</Text>
    </Pressable>
  )
}
