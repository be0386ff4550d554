import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { Tone } from '@/theme/tokens'
import { useWindowLayout } from '@/theme/useWindowLayout'

import { Button } from './Button'
import type { IconName } from './Icon'
import { IconBadge } from './IconBadge'
import type { Action } from './TextButton'

type Props = { icon: IconName; tone?: Tone; title: string; message?: string; action?: Action }

export function StateMessage({ icon, tone = 'neutral', title, message, action }: Props): ReactNode {
  const { isCompact } = useWindowLayout()
  return (
    <View aria-live="polite" className={clsx('grow items-center justify-center', isCompact ? 'gap-2' : 'gap-3')}>
      <IconBadge icon={icon} tone={tone} size={isCompact ? 56 : 80} shape="circle" />
      <Text role="heading" className="max-w-full text-center text-heading font-bold text-textPrimary">
        {title}
      </Text>
      {message !== undefined && (
        <Text className="w-full max-w-xs text-center text-secondary text-textSecondary">{message}</Text>
      )}
      {action && <Button {...action} className="mt-1 min-w-36" />}
    </View>
  )
}
