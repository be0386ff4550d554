import { addMinutes } from 'date-fns/addMinutes'
import * as z from 'zod'

import { LIMITS, OCCURRED_AT_MAX_FUTURE_MINUTES } from '@/config/limits'
import type { ReportDraftValues } from '@/storage/draft'
import { countCodePoints } from '@/utils/text'
import { createTextSchema } from '@/utils/textSchema'

import { REPORT_STATUSES, REPORT_TYPES } from './appearances'

export function createReportSchema(getCurrentTime: () => Date): z.ZodType<ReportDraftValues, ReportDraftValues> {
  return z.object({
    type: z.enum(REPORT_TYPES).nullable().refine(Boolean, 'Choose what happened.'),
    occurredAt: z
      .string()
      .refine(
        (occurredAt) => new Date(occurredAt) <= addMinutes(getCurrentTime(), OCCURRED_AT_MAX_FUTURE_MINUTES),
        'The time can’t be in the future.',
      ),
    location: createTextSchema(LIMITS.locationMaxLength),
    description: createTextSchema(LIMITS.descriptionMaxLength).refine(
      (description) => countCodePoints(description) >= LIMITS.descriptionMinLength,
      `Describe what happened in at least ${LIMITS.descriptionMinLength} characters.`,
    ),
  })
}

export const updateSchema = z
  .object({
    statusChange: z.object({ fromStatus: z.enum(REPORT_STATUSES), toStatus: z.enum(REPORT_STATUSES) }).nullable(),
    action: createTextSchema(LIMITS.actionMaxLength),
    note: createTextSchema(LIMITS.noteMaxLength),
  })
  .refine(({ statusChange, note }) => statusChange !== null || note !== '', {
    path: ['note'],
    error: 'Write a note, or choose a new status.',
  })
