const MAX_WIDTH_POINTS = 88;
const METRES_PER_MILE = 1609.344;

export interface ScaleBar {
  /** In kilometres or miles: 1, 2 or 5 times a power of ten. */
  distance: number;
  widthPoints: number;
}

export function getMetresPerUnit(usesMetricSystem: boolean): number {
  return usesMetricSystem ? 1000 : METRES_PER_MILE;
}

export function getScaleBar(metresPerPoint: number, usesMetricSystem: boolean): ScaleBar {
  const unitsPerPoint = metresPerPoint / getMetresPerUnit(usesMetricSystem);
  const maxDistance = MAX_WIDTH_POINTS * unitsPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistance) ?? 1);
  return { distance, widthPoints: distance / unitsPerPoint };
}
