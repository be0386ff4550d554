const MIN_DIGIT_COUNT = 5

export function isPhoneNumber(text: string): boolean {
  const normalizedText = text.normalize('NFKC')
  return /^\+?[0-9 ()./-]+$/.test(normalizedText) && normalizedText.replace(/\D/g, '').length >= MIN_DIGIT_COUNT
}

export function createTelUrl(phoneNumber: string): string {
  // In "+44 (0)20 …" the zero is a trunk prefix, which is not dialled after a country code.
  const dialledNumber = phoneNumber.startsWith('+') ? phoneNumber.replace('(0)', '') : phoneNumber
  return `tel:${dialledNumber.replace(/[^+\d]/g, '')}`
}
