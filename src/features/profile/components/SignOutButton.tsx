import { useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { signOut } from '@/features/auth/sessionThunks'
import { selectHasSaveFailed, selectUnsentDraftIds } from '@/features/drafts/draftsSlice'
import type { RootState } from '@/store/createStore'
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

const UNSAVED_WARNING = {
  title: 'Sign out and lose your draft?',
  message: 'It has not been sent, and this device couldn’t save it.',
}

function selectWarning(state: RootState): typeof DEFAULT_WARNING {
  if (selectUnsentDraftIds(state).length === 0) return DEFAULT_WARNING
  return selectHasSaveFailed(state) ? UNSAVED_WARNING : UNSENT_WARNING
}

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch()
  const warning = useAppSelector(selectWarning)
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button label="Sign out" icon="log-out-outline" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...warning}
          confirmLabel="Yes, sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
