import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { spacing } from '../data/theme/layout';
import { Card } from './Card';
import { Deferred } from './Deferred';
import { Divider } from './Divider';

interface ListGroupProps {
  /** How many rows the first frame has. By default, enough to fill a screen. */
  initialRowCount?: number;
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function ListGroup({ initialRowCount = 12, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).map((child, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider inset={spacing.lg} />}
      {child}
    </Fragment>
  ));
  return (
    <Card isFlush>
      {rows.slice(0, initialRowCount)}
      {rows.length > initialRowCount && <Deferred>{rows.slice(initialRowCount)}</Deferred>}
    </Card>
  );
}
