import type { ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'

import { TextInputField } from '@/components/form/TextInputField'

import type { CompanyValues } from '../accountSchemas'

/** The last two fields of the form in the enclosing FormProvider. */
export function CompanyFields({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { control, setFocus } = useFormContext<CompanyValues>()
  return (
    <>
      <TextInputField
        control={control}
        name="companyName"
        label="Company name"
        icon="business-outline"
        autoComplete="organization"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('supplierCode')}
      />
      <TextInputField
        control={control}
        name="supplierCode"
        label="Supplier code"
        hint="Optional"
        icon="barcode-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  )
}
