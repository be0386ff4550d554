import * as z from 'zod'

import { LIMITS } from '@/config/limits'
import { isPhoneNumber } from '@/utils/phoneNumber'
import { countCodePoints } from '@/utils/text'
import { createTextSchema } from '@/utils/textSchema'

const emailSchema = createTextSchema(LIMITS.emailMaxLength).regex(
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  'Enter an email address, like name@company.com.',
)

// The server can send mail only to an address whose local part is ASCII.
const newEmailSchema = emailSchema.regex(/^[!-~]+@/, 'Use an address with no accents or other scripts before the @.')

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

const currentPasswordSchema = z.string().min(1, 'Enter your password.')

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema })
export const forgotPasswordSchema = z.object({ email: emailSchema })
export const emailCodeSchema = z.object({
  code: createTextSchema(LIMITS.emailCodeMaxLength).min(1, 'Enter the code from the email.'),
})
export const resetPasswordSchema = emailCodeSchema.extend({ newPassword: newPasswordSchema })
export const changePasswordSchema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
export const deleteAccountSchema = z.object({ password: currentPasswordSchema })

export const profileSchema = z.object({
  fullName: createTextSchema(LIMITS.fullNameMaxLength).min(1, 'Enter your full name.'),
  phoneNumber: createTextSchema(LIMITS.phoneNumberMaxLength).refine(
    (text) => text === '' || isPhoneNumber(text),
    'Enter a phone number, like +44 20 7946 0000.',
  ),
})

export const companySchema = z.object({
  companyName: createTextSchema(LIMITS.companyNameMaxLength).min(1, 'Enter the company name.'),
  supplierCode: createTextSchema(LIMITS.supplierCodeMaxLength),
})

export const registerSchema = z.object({
  ...profileSchema.shape,
  ...companySchema.shape,
  email: newEmailSchema,
  password: newPasswordSchema,
})

export type SignInValues = z.infer<typeof signInSchema>
export type RegisterValues = z.infer<typeof registerSchema>
export type CompanyValues = z.infer<typeof companySchema>
export type ResetPasswordValues = z.infer<typeof resetPasswordSchema>
