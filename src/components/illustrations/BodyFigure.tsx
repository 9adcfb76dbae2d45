import { memo, type ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import {
  BODY_ASPECT_RATIO,
  BODY_VIEW_BOX,
  getBodyZonePolygons,
  type BodyView,
  type BodyZone,
} from './bodyZones';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { Highlight } from './drawing/Highlight';
import { Person } from './drawing/Person';

const LIGHT_PALETTE = {
  normal: { skin: '#CBD8C8', hair: '#6F8875', clothes: '#A9BDA9', contour: '#8AA08E' },
  selected: { skin: '#2B7450', hair: '#123524', clothes: '#1F5A3D', contour: '#BFE0CA' },
};
const DARK_PALETTE = {
  normal: { skin: '#4F6657', hair: '#31443A', clothes: '#3E5346', contour: '#809888' },
  selected: { skin: '#9BDAB1', hair: '#3F8059', clothes: '#7BC396', contour: '#2F6A47' },
};

interface BodyFigureProps extends IllustrationProps {
  view: BodyView;
  width: number;
  selectedZone?: BodyZone | null;
}

export const BodyFigure = memo(function BodyFigure({
  view,
  width,
  selectedZone,
  label,
}: BodyFigureProps): ReactElement {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <Canvas width={width} height={width / BODY_ASPECT_RATIO} viewBox={BODY_VIEW_BOX} label={label}>
      <Person view={view} colors={palette.normal} />
      {selectedZone && (
        <Highlight
          key={`${view}-${selectedZone.area}-${selectedZone.side}`}
          polygons={getBodyZonePolygons(view, selectedZone)}
        >
          <Person view={view} colors={palette.selected} />
        </Highlight>
      )}
    </Canvas>
  );
});
