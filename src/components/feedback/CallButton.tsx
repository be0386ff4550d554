import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useServices } from '@/services/AppServices'
import { createTelUrl } from '@/utils/phoneNumber'

import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'

type Props = { label: string; phoneNumber: string; className?: string }

/** Shows the number on a device that cannot make calls, such as a tablet. */
export function CallButton({ label, phoneNumber, className }: Props): ReactNode {
  const { links } = useServices()
  const nonBreakingNumber = phoneNumber.replaceAll(' ', '\u00A0')
  const call = useAsyncAction(() => links.openUrl(createTelUrl(phoneNumber)))
  return (
    <>
      {call.error && (
        <View className="w-full">
          <Banner
            isAnnounced
            tone="info"
            icon="call"
            message={`The call didn’t start. Dial ${nonBreakingNumber} on a phone.`}
          />
        </View>
      )}
      <Button label={label} icon="call" variant="danger" onPress={call.run} className={className} />
    </>
  )
}
