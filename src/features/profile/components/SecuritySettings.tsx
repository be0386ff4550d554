import { useState, type ReactNode } from 'react'

import { Banner } from '@/components/ui/Banner'
import { DetailRow } from '@/components/ui/DetailRow'
import { RowGroup } from '@/components/ui/RowGroup'

import { ChangePasswordSheet } from './ChangePasswordSheet'
import { DeleteAccountSheet } from './DeleteAccountSheet'

export function SecuritySettings(): ReactNode {
  const [step, setStep] = useState<'idle' | 'changingPassword' | 'passwordChanged' | 'deletingAccount'>('idle')
  return (
    <>
      {step === 'passwordChanged' && (
        <Banner isAnnounced tone="success" icon="checkmark-circle" message="Your password has been changed." />
      )}
      <RowGroup>
        <DetailRow icon="key-outline" label="Change password" onPress={() => setStep('changingPassword')} />
        <DetailRow icon="trash-outline" label="Delete my account" onPress={() => setStep('deletingAccount')} />
      </RowGroup>
      {step === 'changingPassword' && (
        <ChangePasswordSheet onChanged={() => setStep('passwordChanged')} onClose={() => setStep('idle')} />
      )}
      {step === 'deletingAccount' && <DeleteAccountSheet onClose={() => setStep('idle')} />}
    </>
  )
}
