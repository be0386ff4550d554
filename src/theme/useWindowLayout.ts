import { useWindowDimensions } from 'react-native'

const COMPACT_MAX_HEIGHT = 500
const SPLIT_MIN_WIDTH = 840
const NARROW_MAX_SCALED_WIDTH = 240
const WIDE_MIN_SCALED_WIDTH = 640

type WindowLayout = {
  /** The window is short, as on a phone in landscape. */
  isCompact: boolean
  /** A list and its detail fit side by side, as on a tablet in landscape. */
  isSplit: boolean
  /** Only one column of text fits, as on a phone with a very large text size. */
  isNarrow: boolean
  /** A list has its full readable width, as on a phone in landscape or a tablet in portrait. */
  isWide: boolean
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions()
  const isCompact = height < COMPACT_MAX_HEIGHT
  const isSplit = !isCompact && width > height && width >= SPLIT_MIN_WIDTH
  const scaledWidth = width / fontScale
  return {
    isCompact,
    isSplit,
    isNarrow: scaledWidth < NARROW_MAX_SCALED_WIDTH,
    isWide: !isSplit && scaledWidth >= WIDE_MIN_SCALED_WIDTH,
  }
}
