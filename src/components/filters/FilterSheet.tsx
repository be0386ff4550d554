import type { ReactNode } from 'react'

import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { TextButton } from '../ui/TextButton'

type Props = { closeLabel: string; onClear: () => void; onClose: () => void; children: ReactNode }

/** Its filters apply as they are chosen. */
export function FilterSheet({ closeLabel, onClear, onClose, children }: Props): ReactNode {
  return (
    <Sheet title="Filters" trailing={<TextButton label="Clear all" onPress={onClear} />} onClose={onClose}>
      {children}
      <Button label={closeLabel} onPress={onClose} />
    </Sheet>
  )
}
