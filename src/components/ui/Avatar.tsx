import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { getInitials } from '@/utils/text'

import { BrandGradient } from './BrandGradient'

const CLASS_NAMES = {
  list: { circle: 'h-11 w-11 bg-neutralFill', text: 'text-body text-neutralText' },
  header: { circle: 'h-11 w-11 bg-black/20', text: 'text-body text-onBrand' },
  profile: { circle: 'h-[68px] w-[68px] bg-brand', text: 'text-count text-onBrand' },
}

type Props = { fullName: string; variant?: keyof typeof CLASS_NAMES }

export function Avatar({ fullName, variant = 'list' }: Props): ReactNode {
  const classNames = CLASS_NAMES[variant]
  return (
    <View aria-hidden className={clsx('items-center justify-center overflow-hidden rounded-full', classNames.circle)}>
      {variant === 'profile' && <BrandGradient />}
      <Text allowFontScaling={false} className={clsx('font-bold', classNames.text)}>
        {getInitials(fullName)}
      </Text>
    </View>
  )
}
