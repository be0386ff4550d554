import { randomUUID } from 'expo-crypto'

import type { BaseDraft } from '@/storage/draft'

export function createBaseDraft(): BaseDraft {
  return { id: randomUUID(), recordId: randomUUID(), attachments: [], isEdited: false }
}
