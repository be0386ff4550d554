import { saveUser } from '@/features/auth/sessionThunks'
import type { UpdateUserRequest } from '@/services/api/generated'
import { useAppDispatch } from '@/store/hooks'

import { usersApi } from './usersApi'

export function useUpdateUser(userId: string): (changes: UpdateUserRequest) => Promise<void> {
  const dispatch = useAppDispatch()
  const [updateUser] = usersApi.useUpdateUserMutation()
  return async (updateUserRequest) => {
    const user = await updateUser({ userId, updateUserRequest }).unwrap()
    // Administrators can edit their own account. saveUser ignores anyone else.
    await dispatch(saveUser(user))
  }
}
