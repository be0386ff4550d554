import type { ReactNode } from 'react'

import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useServices } from '@/services/AppServices'
import { createTelUrl } from '@/utils/phoneNumber'

import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'

/** Shows the number on a device that cannot make calls, such as a tablet. */
export function CallButton({ label, phoneNumber }: { label: string; phoneNumber: string }): ReactNode {
  const { links } = useServices()
  const call = useAsyncAction(() => links.openUrl(createTelUrl(phoneNumber)))
  return (
    <>
      {call.error && (
        <Banner tone="info" icon="call" message={`The call didn’t start. Dial ${phoneNumber} on a phone.`} />
      )}
      <Button label={label} icon="call" variant="danger" onPress={call.run} />
    </>
  )
}
