import { addMinutes } from 'date-fns/addMinutes'
import * as z from 'zod'

import { LIMITS, OCCURRED_AT_MAX_FUTURE_MINUTES } from '@/config/limits'
import type { ReplyDraftValues, ReportDraftValues } from '@/storage/draft'
import { countCodePoints, parseWholeNumber } from '@/utils/text'
import { createTextSchema } from '@/utils/textSchema'

import { REPORT_STATUSES, REPORT_TYPES } from './appearances'
import { PRODUCTION_STATUSES } from './impact'

const impactSchema = z.object({
  hasInjuries: z.boolean().nullable(),
  productionStatus: z.enum(PRODUCTION_STATUSES).nullable(),
})

export function createReportSchema(getCurrentTime: () => Date): z.ZodType<ReportDraftValues, ReportDraftValues> {
  return impactSchema.extend({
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

export function hasReplyDetails(values: ReplyDraftValues): boolean {
  return Object.values(values).some((value) => value !== null && value !== '')
}

export function createReplySchema(hasAttachments: () => boolean): z.ZodType<ReplyDraftValues, ReplyDraftValues> {
  return impactSchema
    .extend({
      note: createTextSchema(LIMITS.noteMaxLength),
      expectedRecoveryDate: z.string().nullable(),
      affectedParts: createTextSchema(LIMITS.affectedPartsMaxLength),
      stockCoverDays: z
        .string()
        .trim()
        .refine(
          (text) => text === '' || (parseWholeNumber(text) ?? Infinity) <= LIMITS.stockCoverMaxDays,
          `Enter a whole number of days, up to ${LIMITS.stockCoverMaxDays}.`,
        ),
    })
    .refine((values) => hasReplyDetails(values) || hasAttachments(), {
      path: ['note'],
      error: 'Write a message, answer a question or add a file.',
    })
}
