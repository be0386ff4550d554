import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'

import { FormSheet } from '@/components/form/FormSheet'
import { useSubmitForm } from '@/components/form/useSubmitForm'
import { companySchema } from '@/features/auth/accountSchemas'
import { CompanyFields } from '@/features/auth/components/CompanyFields'
import type { User } from '@/services/api/types'

import { useUpdateUser } from '../useUpdateUser'

export function EditCompanySheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const updateUser = useUpdateUser(user.id)
  const form = useSubmitForm({
    schema: companySchema,
    defaultValues: { companyName: user.companyName, supplierCode: user.supplierCode ?? '' },
    onSubmit: (changes) => updateUser(changes).then(onClose),
  })
  return (
    <FormSheet
      title="Edit company"
      message="Reports already filed keep the name they were filed under."
      submitLabel="Save company"
      form={form}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <CompanyFields onSubmit={form.submit} />
      </FormProvider>
    </FormSheet>
  )
}
