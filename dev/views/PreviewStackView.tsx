import type { CSSProperties, ReactElement } from 'react';
import type { StackViewProps } from '../../src/context/ServicesContext';

const routeStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};
/** As on a phone, a covered screen keeps its layout and its scroll position. */
const coveredStyle: CSSProperties = { ...routeStyle, contentVisibility: 'hidden' };

export function PreviewStackView({ routes }: StackViewProps): ReactElement[] {
  return routes.map(({ key, content }, index) => {
    const isCovered = index < routes.length - 1;
    return (
      <div key={key} aria-hidden={isCovered} style={isCovered ? coveredStyle : routeStyle}>
        {content}
      </div>
    );
  });
}
