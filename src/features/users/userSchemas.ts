import * as z from 'zod'

import { LIMITS } from '@/config/limits'
import { createTextSchema } from '@/utils/textSchema'

export const rejectionSchema = z.object({ reason: createTextSchema(LIMITS.rejectReasonMaxLength) })
