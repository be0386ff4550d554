import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Card } from '@/components/ui/Card'
import { CardHeading } from '@/components/ui/CardHeading'
import { IconText } from '@/components/ui/IconText'
import { RelativeTime } from '@/components/ui/RelativeTime'
import type { User } from '@/services/api/types'

import { EmailStatusPill } from './EmailStatusPill'

type Props = { user: User; onApprove: (user: User) => void; onReject: (user: User) => void }

export function RegistrationCard({ user, onApprove, onReject }: Props): ReactNode {
  const { fullName, supplierCode } = user
  return (
    <Card className="gap-3">
      <CardHeading
        leading={<Avatar fullName={fullName} />}
        title={fullName}
        subtitle={user.companyName}
        trailing={<RelativeTime instant={user.createdAt} />}
      />
      <View className="gap-2">
        <IconText icon="mail-outline" text={user.email} />
        {user.phoneNumber !== null && <IconText icon="call-outline" text={user.phoneNumber} />}
        <IconText icon="barcode-outline" text={supplierCode ? `Supplier code ${supplierCode}` : 'No supplier code'} />
        <View className="flex-row">
          <EmailStatusPill isConfirmed={user.isEmailConfirmed} />
        </View>
      </View>
      <ButtonRow>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${fullName}`}
          variant="secondary"
          onPress={() => onReject(user)}
          className="grow"
        />
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${fullName}`}
          onPress={() => onApprove(user)}
          className="grow"
        />
      </ButtonRow>
    </Card>
  )
}
