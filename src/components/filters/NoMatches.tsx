import type { ReactNode } from 'react'

import { StateMessage } from '../ui/StateMessage'

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <StateMessage
      icon="search"
      title="No matches"
      message="Nothing fits this search and these filters."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  )
}
