import * as z from 'zod'

import { LIMITS } from '@/config/limits'
import { ROLES } from '@/features/auth/roles'
import { createTextSchema } from '@/utils/textSchema'

export const roleSchema = z.object({ role: z.enum(ROLES) })

export const rejectionSchema = z.object({ reason: createTextSchema(LIMITS.rejectReasonMaxLength) })
