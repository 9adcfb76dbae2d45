const MAX_WIDTH_POINTS = 88;
const METRES_PER_MILE = 1609.344;

export function getMetresPerUnit(usesMetricSystem: boolean): number {
  return usesMetricSystem ? 1000 : METRES_PER_MILE;
}

/** The longest distance that fits the bar and is 1, 2 or 5 times a power of ten in the user's unit. */
export function getScaleBarMetres(metresPerPoint: number, usesMetricSystem: boolean): number {
  const metresPerUnit = getMetresPerUnit(usesMetricSystem);
  const maxUnits = (MAX_WIDTH_POINTS * metresPerPoint) / metresPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxUnits));
  const multiple = [5, 2].find((candidate) => candidate * magnitude <= maxUnits) ?? 1;
  return multiple * magnitude * metresPerUnit;
}
