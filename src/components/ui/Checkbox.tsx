import type { ReactNode } from 'react'
import { Pressable, Text } from 'react-native'

import { Icon } from './Icon'

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void }

export function Checkbox({ label, isChecked, onChange }: Props): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-50"
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} color={isChecked ? 'brandText' : 'textMuted'} />
      <Text className="flex-1 text-body text-textPrimary">{label}</Text>
    </Pressable>
  )
}
