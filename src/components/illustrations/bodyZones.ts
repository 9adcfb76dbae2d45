import { findNearestRegion, type Region } from './drawing/findNearestRegion';
import { mirrorPoints, parsePoints, type Point } from './drawing/geometry';

export type BodyView = 'front' | 'back';
export type BodyArea = 'head' | 'neck' | 'arm' | 'torso' | 'groin' | 'leg' | 'foot';

export interface BodyZone {
  area: BodyArea;
  /** The person's own side. Only arms, legs and feet have one. */
  side: 'left' | 'right' | null;
}

const WIDTH = 200;
const HEIGHT = 400;
/** Width divided by height. */
export const BODY_ASPECT_RATIO = WIDTH / HEIGHT;
export const BODY_VIEW_BOX = `${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`;

const CENTRAL_POLYGONS: [BodyArea, string][] = [
  ['head', '-25,2 25,2 25,44 12,54 6,58 0,59 -6,58 -12,54 -25,44'],
  ['neck', '-22,47 -12,54 -6,58 0,59 6,58 12,54 22,47 22,72 12,80 0,83 -12,80 -22,72'],
  ['torso', '-22,72 -12,80 0,83 12,80 22,72 34,76 33,114 35,180 0,184 -35,180 -33,114 -34,76'],
  ['groin', '-35,180 0,184 35,180 41,218 0,226 -41,218'],
];
/** The limbs on the right of the picture. */
const LIMB_POLYGONS: [BodyArea, string][] = [
  ['arm', '34,76 50,80 94,206 90,240 62,240 38,150 33,114'],
  ['leg', '0,226 41,218 33,366 0,366'],
  ['foot', '0,366 33,366 33,398 0,398'],
];

function getRegions(view: BodyView): Region<BodyZone>[] {
  const rightOfPicture = view === 'front' ? 'left' : 'right';
  const leftOfPicture = view === 'front' ? 'right' : 'left';
  return [
    ...CENTRAL_POLYGONS.map(([area, pointList]) => ({
      value: { area, side: null },
      polygon: parsePoints(pointList),
    })),
    ...LIMB_POLYGONS.flatMap(([area, pointList]): Region<BodyZone>[] => [
      { value: { area, side: rightOfPicture }, polygon: parsePoints(pointList) },
      { value: { area, side: leftOfPicture }, polygon: mirrorPoints(parsePoints(pointList)) },
    ]),
  ];
}

/** Returns the zone nearest to `x`, `y`, which run from 0 to 1 from the top left of the figure. */
export function getBodyZoneAt(view: BodyView, x: number, y: number): BodyZone {
  return findNearestRegion(getRegions(view), { x: (x - 0.5) * WIDTH, y: y * HEIGHT });
}

/** Returns the polygons that cover `zone`. A limb whose `side` is null covers both sides. */
export function getBodyZonePolygons(view: BodyView, zone: BodyZone): Point[][] {
  return getRegions(view)
    .filter(({ value }) => value.area === zone.area)
    .filter(({ value }) => zone.side === null || value.side === null || value.side === zone.side)
    .map(({ polygon }) => polygon);
}
