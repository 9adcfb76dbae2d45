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
    '132,82 246,80 264,108 262,128 222,124 192,128 186,160 134,164 130,152 76,152 70,128 110,112',
  ],
  ['groin', '192,128 222,124 216,146 222,164 186,160'],
  ['leg', '76,152 130,152 134,164 138,208 80,208'],
  ['leg', '222,124 262,128 286,208 204,208 200,162 222,164 216,146'],
  ['foot', '74,208 138,208 138,232 74,232'],
  ['foot', '204,208 286,208 286,232 204,232'],
  ['tail', '246,80 286,26 314,30 304,92 264,108'],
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
