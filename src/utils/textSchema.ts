import * as z from 'zod'

import { countCodePoints } from './text'

/** Trims and counts code points, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters.`)
}
