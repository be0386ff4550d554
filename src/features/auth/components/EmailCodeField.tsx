import { useState, type ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Text, View } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { TextInputField, type TextInputFieldProps } from '@/components/form/TextInputField'
import { TextButton } from '@/components/ui/TextButton'
import { useAsyncAction } from '@/hooks/useAsyncAction'

type Props<Values extends FieldValues> = Omit<TextInputFieldProps<Values>, 'label'> & {
  requestCode: () => Promise<unknown>
}

export function EmailCodeField<Values extends FieldValues>({ requestCode, ...fieldProps }: Props<Values>): ReactNode {
  const [hasResent, setHasResent] = useState(false)
  const resend = useAsyncAction(async () => {
    setHasResent(false)
    await requestCode()
    setHasResent(true)
  })
  return (
    <View>
      <TextInputField
        label="Code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...fieldProps}
      />
      <View className="flex-row flex-wrap items-center justify-between">
        <Text aria-live="polite" className="text-secondary text-textSecondary">
          {hasResent ? 'A new code is on its way.' : 'No email? Check your spam.'}
        </Text>
        <TextButton label={resend.isRunning ? 'Sending…' : 'Send again'} onPress={resend.run} />
      </View>
      <ErrorBanner error={resend.error} />
    </View>
  )
}
