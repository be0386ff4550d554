import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Icon } from './Icon'
import type { Appearance } from './Pill'

export type Choice<Value> = Appearance & { value: Value }

type Props<Value> = { label: string; choices: Choice<Value>[]; value: Value; onChange: (value: Value) => void }

export function ChoiceTiles<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <Pressable
          key={choice.label}
          role="radio"
          aria-label={choice.label}
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          className={clsx(
            'min-w-16 max-w-full grow items-center justify-center gap-1 rounded-2xl active:opacity-75',
            choice.value === value
              ? 'border-2 border-brandText bg-brandTint p-[9px]'
              : 'border border-borderStrong bg-surface p-2.5',
          )}
        >
          <Icon name={choice.icon} size={24} color={`${choice.tone}Text`} />
          <Text className="text-center text-caption font-semibold text-textPrimary">{choice.label}</Text>
        </Pressable>
      ))}
    </View>
  )
}

export function createChoices<Value extends string>(
  values: readonly Value[],
  appearances: Record<Value, Appearance>,
): Choice<Value>[] {
  return values.map((value) => ({ value, ...appearances[value] }))
}
