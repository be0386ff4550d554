import { Children, Fragment, type ReactNode } from 'react'

import { Card } from './Card'
import { Divider } from './Divider'

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
