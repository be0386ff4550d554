// These are written before the consonant that they follow in speech, so they are never an initial.
const THAI_LEADING_VOWEL = /^[เแโใไ]/

export function countCodePoints(text: string): number {
  return [...text].length
}

export function getInitials(fullName: string): string {
  const initials = fullName
    .trim()
    .split(/\s+/)
    .map((word) => [...word.replace(THAI_LEADING_VOWEL, '')][0])
  const firstAndLast = initials.length > 1 ? [initials[0], initials.at(-1)] : initials
  return firstAndLast.join('').toUpperCase()
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1024))
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`
}

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ')
}

/** Accepts the full-width digits of Japanese keyboards. Returns null for any other text. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.normalize('NFKC').trim()
  return /^\d+$/.test(digits) ? Number(digits) : null
}

export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1)
}
