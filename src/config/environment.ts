import * as z from 'zod'

const apiUrlSchema = z.url({ protocol: /^https?$/ })

export function getApiUrl(): string {
  const result = apiUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL)
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL=${process.env.EXPO_PUBLIC_API_URL} is not an http or https URL`)
  }
  return result.data
}
