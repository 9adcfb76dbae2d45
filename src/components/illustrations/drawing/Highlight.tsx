import type { ReactElement, ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { createPolygonPath, type Point } from './geometry';
import { useSvgId } from './useSvgId';

interface HighlightProps {
  polygons: Point[][];
  children: ReactNode;
}

/** Draws `children`, a recoloured copy of a figure, only inside `polygons`. */
export function Highlight({ polygons, children }: HighlightProps): ReactElement {
  const clipId = useSvgId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={polygons.map(createPolygonPath).join('')} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
