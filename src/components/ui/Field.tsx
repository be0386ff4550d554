import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'

import { FirstLineIcon } from './FirstLineIcon'

export type FieldProps = { label: string; hint?: string; error?: string; children: ReactNode }

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-end justify-between gap-x-2">
        <Text className="max-w-full text-secondary font-bold text-textPrimary">{label}</Text>
        {hint !== undefined && <Text className="max-w-full text-caption text-textMuted">{hint}</Text>}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  )
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message)
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <FirstLineIcon name="alert-circle" color="errorText" />
      <Text className="flex-1 text-caption text-errorText">{message}</Text>
    </View>
  )
}
