import { useWindowDimensions } from 'react-native'

const COMPACT_MAX_HEIGHT = 500

type WindowLayout = {
  /** The window is short, as on a phone in landscape. */
  isCompact: boolean
}

export function useWindowLayout(): WindowLayout {
  const { height } = useWindowDimensions()
  return { isCompact: height < COMPACT_MAX_HEIGHT }
}
