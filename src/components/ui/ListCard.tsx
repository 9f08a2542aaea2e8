import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card that draws a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="px-3">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
