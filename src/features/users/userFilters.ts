import type { Role, UserStatus } from '@/services/api/types'

export type UserFilters = { q?: string; role?: Role; status?: UserStatus }
