import type { ReactElement } from 'react';
import { GENERA, type Genus } from '../data/sightings/contract/genera';
import { ChoiceTiles, PICTURE_SIZE } from './ChoiceTiles';
import { TickIllustration } from './illustrations/TickIllustration';

/** Fits "Haemaphysalis". */
const MIN_TILE_WIDTH = 108;

const options = GENERA.map((genus) => ({
  value: genus,
  label: genus,
  picture: <TickIllustration genus={genus} size={PICTURE_SIZE} />,
}));

interface GenusTilesProps {
  label: string;
  unknownLabel: string;
  value: Genus | null;
  onChange(genus: Genus | null): void;
}

export function GenusTiles(props: GenusTilesProps): ReactElement {
  return <ChoiceTiles isItalic options={options} minTileWidth={MIN_TILE_WIDTH} {...props} />;
}
