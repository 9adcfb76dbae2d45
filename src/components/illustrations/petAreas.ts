import { findNearestRegion, type Region } from './drawing/findNearestRegion';
import { parsePoints, type Point } from './drawing/geometry';

export type PetArea = 'head' | 'ear' | 'neck' | 'torso' | 'groin' | 'leg' | 'foot' | 'tail';

const WIDTH = 320;
const HEIGHT = 240;
/** Width divided by height. */
export const PET_ASPECT_RATIO = WIDTH / HEIGHT;
export const PET_VIEW_BOX = `0 0 ${WIDTH} ${HEIGHT}`;

/** The ear comes first because it overlaps the head and the neck. */
const POLYGONS: [PetArea, string][] = [
  ['ear', '72,22 96,22 108,50 102,80 80,80 70,50'],
  ['head', '8,36 56,12 96,14 102,40 90,70 66,86 8,80'],
  ['neck', '102,40 132,82 110,112 70,128 66,86 90,70'],
  [
    'torso',
    '132,82 250,80 260,110 266,128 222,124 206,120 192,128 186,160 142,161 118,157 76,150 70,128 110,112',
  ],
  ['groin', '192,128 206,120 222,124 220,146 224,160 200,160 186,160'],
  ['leg', '76,150 118,157 142,161 140,208 80,208'],
  ['leg', '222,124 266,128 286,208 204,208 200,160 224,160 220,146'],
  ['foot', '74,208 140,208 140,232 74,232'],
  ['foot', '204,208 286,208 286,232 204,232'],
  ['tail', '250,80 286,26 314,30 304,100 260,110'],
];
const REGIONS: Region<PetArea>[] = POLYGONS.map(([value, pointList]) => ({
  value,
  polygon: parsePoints(pointList),
}));

/** Returns the area nearest to `x`, `y`, which run from 0 to 1 from the top left of the figure. */
export function getPetAreaAt(x: number, y: number): PetArea {
  return findNearestRegion(REGIONS, { x: x * WIDTH, y: y * HEIGHT });
}

export function getPetAreaPolygons(area: PetArea): Point[][] {
  return REGIONS.filter(({ value }) => value === area).map(({ polygon }) => polygon);
}
