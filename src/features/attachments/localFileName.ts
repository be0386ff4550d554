import type { Attachment } from '@/services/api/types'

import { EXTENSIONS_BY_MIME_TYPE } from './fileTypes'

const FILE_NAME_MAX_BYTES = 255
const RESERVED_CHARACTERS = /[\x00-\x1f\x7f-\x9f/\\:*?"<>|]/gu

/** The attachment's name, made valid for the file system and given the extension by which viewers know its type. */
export function getLocalFileName({ fileName, mimeType }: Pick<Attachment, 'fileName' | 'mimeType'>): string {
  const extensions = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? []
  const matchingExtension = extensions.find((extension) => fileName.toLowerCase().endsWith(extension)) ?? ''
  const stemLength = fileName.length - matchingExtension.length
  const extension = fileName.slice(stemLength) || (extensions[0] ?? '')
  const stem = fileName.slice(0, stemLength).replace(RESERVED_CHARACTERS, '_')
  return truncateToBytes(stem, FILE_NAME_MAX_BYTES - extension.length) + extension
}

function truncateToBytes(text: string, maxBytes: number): string {
  const codePoints = [...text]
  while (new TextEncoder().encode(codePoints.join('')).length > maxBytes) codePoints.pop()
  return codePoints.join('')
}
