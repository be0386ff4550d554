import { useState, type ReactNode } from 'react'
import { Text } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { Banner } from '@/components/ui/Banner'
import { Checkbox } from '@/components/ui/Checkbox'
import { ChoiceTiles } from '@/components/ui/ChoiceTiles'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { Field } from '@/components/ui/Field'
import { isStaff, ROLE_APPEARANCES, ROLE_CHOICES } from '@/features/auth/roles'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import type { Role, User } from '@/services/api/types'

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  supplier: 'Files reports and sees only their own.',
  monitor: 'Sees every supplier’s reports, posts updates and closes incidents.',
  admin: 'Sees every supplier’s reports, closes incidents and manages all accounts.',
}

type Props = {
  user: User
  title: string
  saveLabel: string
  saveRole: (role: Role) => Promise<unknown>
  onClose: () => void
}

/** Chooses a role. Granting a staff role takes a second step. */
export function RoleSheet({ user, title, saveLabel, saveRole, onClose }: Props): ReactNode {
  const [role, setRole] = useState(user.role ?? 'supplier')
  const [isConfirming, setIsConfirming] = useState(false)
  const [isAcknowledged, setIsAcknowledged] = useState(false)
  const save = useAsyncAction(() => saveRole(role).then(onClose))
  const needsConfirmation = isStaff({ role }) && role !== user.role && !isConfirming
  return (
    <ConfirmSheet
      title={isConfirming ? `Give ${user.fullName} staff access?` : title}
      message={`${user.companyName}\n${user.email}`}
      confirmLabel={isConfirming ? 'Yes, give access' : saveLabel}
      isLoading={save.isRunning}
      // Both steps have their button at the same position, so a double tap would otherwise confirm.
      isConfirmDisabled={isConfirming && !isAcknowledged}
      onConfirm={needsConfirmation ? () => setIsConfirming(true) : save.run}
      onClose={onClose}
    >
      {isConfirming ? (
        <Banner {...ROLE_APPEARANCES[role]} title={ROLE_APPEARANCES[role].label} message={ROLE_DESCRIPTIONS[role]} />
      ) : (
        <Field label="Role">
          <ChoiceTiles label="Role" choices={ROLE_CHOICES} value={role} onChange={setRole} />
          <Text className="text-caption text-textSecondary">{ROLE_DESCRIPTIONS[role]}</Text>
        </Field>
      )}
      {isConfirming && !user.isEmailConfirmed && (
        <Banner
          tone="warning"
          icon="warning"
          title="Email not confirmed"
          message="Anyone could have typed this address. Check with the person first."
        />
      )}
      {isConfirming && (
        <Checkbox label="This person is on our staff" isChecked={isAcknowledged} onChange={setIsAcknowledged} />
      )}
      <ErrorBanner error={save.error} />
    </ConfirmSheet>
  )
}
