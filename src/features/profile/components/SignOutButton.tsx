import { useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { signOut } from '@/features/auth/sessionThunks'
import { selectUnsentDraftIds } from '@/features/drafts/draftsSlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

const DEFAULT_WARNING = {
  title: 'Sign out?',
  message: 'You’ll need your password and a connection before you can use Flareline in an emergency.',
}
const UNSENT_WARNING = {
  title: 'Sign out without sending?',
  message:
    'You have something that has not been sent. It stays on this device, and can’t be sent until you sign in here again.',
}

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch()
  const hasUnsentDrafts = useAppSelector((state) => selectUnsentDraftIds(state).length > 0)
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button label="Sign out" icon="log-out-outline" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...(hasUnsentDrafts ? UNSENT_WARNING : DEFAULT_WARNING)}
          confirmLabel="Yes, sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
