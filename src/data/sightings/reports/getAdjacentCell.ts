import { snapToCell, type GridCell } from '../contract/grid';

export const DIRECTIONS = ['north', 'south', 'east', 'west'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Columns do not align between rows, so the neighbour is found by position and not by index. */
export function getAdjacentCell({ centre, bounds }: GridCell, direction: Direction): GridCell {
  const axis = direction === 'north' || direction === 'south' ? 'latitude' : 'longitude';
  return snapToCell({ ...centre, [axis]: 2 * bounds[direction] - centre[axis] });
}
