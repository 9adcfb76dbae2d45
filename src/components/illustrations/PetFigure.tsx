import { memo, type ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { Canvas, type IllustrationProps } from './drawing/Canvas';
import { Dog, DogEar, GOLDEN_COAT } from './drawing/Dog';
import { Highlight } from './drawing/Highlight';
import { getPetAreaPolygons, PET_ASPECT_RATIO, PET_VIEW_BOX, type PetArea } from './petAreas';

const LIGHT_SELECTION = { coat: '#2B7450', shade: '#1F5A3D', chest: '#4A9169' };
const DARK_SELECTION = { coat: '#3F9464', shade: '#2B7450', chest: '#66B588' };

interface PetFigureProps extends IllustrationProps {
  width: number;
  selectedArea?: PetArea | null;
}

export const PetFigure = memo(function PetFigure({
  width,
  selectedArea,
  label,
}: PetFigureProps): ReactElement {
  const selection = useTheme().isDark ? DARK_SELECTION : LIGHT_SELECTION;
  return (
    <Canvas width={width} height={width / PET_ASPECT_RATIO} viewBox={PET_VIEW_BOX} label={label}>
      <Dog colors={GOLDEN_COAT} />
      {selectedArea && selectedArea !== 'ear' && (
        <Highlight key={selectedArea} polygons={getPetAreaPolygons(selectedArea)}>
          <Dog colors={selection} />
        </Highlight>
      )}
      <DogEar color={selectedArea === 'ear' ? selection.coat : GOLDEN_COAT.shade} />
    </Canvas>
  );
});
