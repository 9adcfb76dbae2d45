import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { spacing } from '../data/theme/layout';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset={spacing.lg} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
