import { useWindowDimensions } from 'react-native'

const COMPACT_MAX_HEIGHT = 500
const SPLIT_MIN_WIDTH = 840

type WindowLayout = {
  /** The window is short, as on a phone in landscape. */
  isCompact: boolean
  /** A list and its detail fit side by side, as on a tablet in landscape. */
  isSplit: boolean
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions()
  const isCompact = height < COMPACT_MAX_HEIGHT
  return { isCompact, isSplit: !isCompact && width > height && width >= SPLIT_MIN_WIDTH }
}
