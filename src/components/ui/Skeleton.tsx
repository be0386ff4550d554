import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** Groups placeholder shapes, which screen readers then announce once. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {children}
    </View>
  )
}

export function SkeletonShape({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-xl bg-neutralFill', className)} />
}

/** Each has the shape of a CardHeading: an icon, a title and a subtitle. */
export function SkeletonHeadings({ count = 1 }: { count?: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} className="flex-row items-center gap-3">
      <SkeletonShape className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <SkeletonShape className="h-4 w-1/2" />
        <SkeletonShape className="h-3 w-3/4" />
      </View>
    </View>
  ))
}

export function SkeletonParagraph({ lineCount }: { lineCount: number }): ReactNode {
  return Array.from({ length: lineCount }, (_, index) => (
    <SkeletonShape key={index} className={index === lineCount - 1 ? 'h-3 w-2/3' : 'h-3'} />
  ))
}
