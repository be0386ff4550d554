import { useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { signOut } from '@/features/auth/sessionThunks'
import { useAppDispatch } from '@/store/hooks'

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button label="Sign out" icon="log-out-outline" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="You’ll need your password and a connection before you can use Flareline in an emergency."
          confirmLabel="Yes, sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
