import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'
import type * as z from 'zod'

import { useAsyncAction } from '@/hooks/useAsyncAction'
import { getErrorCode, getErrorMessage, type AppErrorData } from '@/services/AppError'
import { useServices } from '@/services/AppServices'
import type { AppErrorCode } from '@/services/errorMessages'

type Options<Values extends FieldValues> = {
  schema: z.ZodType<Values, Values>
  defaultValues: NoInfer<DefaultValues<Values>>
  /** Errors of `onSubmit` that are shown under a field instead of as `error`. */
  fieldsByErrorCode?: Partial<Record<AppErrorCode, Path<Values>>>
  onSubmit: (values: Values) => Promise<unknown>
}

export type SubmitState = { submit: () => Promise<void>; isSubmitting: boolean; error: AppErrorData | null }

export type SubmitForm<Values extends FieldValues> = UseFormReturn<Values> & SubmitState

export function useSubmitForm<Values extends FieldValues>(options: Options<Values>): SubmitForm<Values> {
  const { haptics } = useServices()
  const form = useForm<Values>({ resolver: zodResolver(options.schema), defaultValues: options.defaultValues })

  async function submitValidValues(values: Values): Promise<void> {
    Keyboard.dismiss()
    try {
      await options.onSubmit(values)
    } catch (error) {
      const fieldName = options.fieldsByErrorCode?.[getErrorCode(error)]
      if (fieldName === undefined) throw error
      haptics.signalError()
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true })
    }
  }

  const { run, isRunning, error } = useAsyncAction(() => form.handleSubmit(submitValidValues, haptics.signalError)())

  return { ...form, submit: run, isSubmitting: isRunning, error }
}
