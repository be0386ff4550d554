import * as z from 'zod'

import { LIMITS } from '@/config/limits'
import { countCodePoints } from '@/utils/text'
import { createTextSchema } from '@/utils/textSchema'

const emailSchema = createTextSchema(LIMITS.emailMaxLength).regex(
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  'Enter an email address, like name@company.com.',
)

const newPasswordSchema = z
  .string()
  .refine(
    (text) => countCodePoints(text) >= LIMITS.passwordMinLength,
    `Use at least ${LIMITS.passwordMinLength} characters.`,
  )
  .refine(
    (text) => countCodePoints(text) <= LIMITS.passwordMaxLength,
    `Use at most ${LIMITS.passwordMaxLength} characters.`,
  )

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') })

export const companySchema = z.object({
  companyName: createTextSchema(LIMITS.companyNameMaxLength).min(1, 'Enter the company name.'),
  supplierCode: createTextSchema(LIMITS.supplierCodeMaxLength),
})

export const registerSchema = companySchema.extend({
  fullName: createTextSchema(LIMITS.fullNameMaxLength).min(1, 'Enter your full name.'),
  email: emailSchema,
  password: newPasswordSchema,
})

export type SignInValues = z.infer<typeof signInSchema>
export type RegisterValues = z.infer<typeof registerSchema>
export type CompanyValues = z.infer<typeof companySchema>
