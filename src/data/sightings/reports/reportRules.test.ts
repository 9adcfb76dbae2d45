import fc from 'fast-check';
import { snapToCell } from '../contract/grid';
import { DIRECTIONS, getAdjacentCell } from './getAdjacentCell';
import { createReport, isReportDateValid } from './reportRules';

const positions = fc.record({
  latitude: fc.double({ min: -80, max: 80, noNaN: true }),
  longitude: fc.double({ min: -179, max: 179, noNaN: true }),
});

test.each([
  ['2027-03-02', false],
  ['2027-03-01', true],
  ['2027-02-15', true],
  ['2027-02-14', false],
])('on 2027-03-01 the validity of %s is %s', (date, expected) => {
  expect(isReportDateValid(date, '2027-03-01')).toBe(expected);
});

test("every position in a cell gives the same report as the cell's centre", () => {
  const property = fc.property(positions, (position) => {
    const expected = createReport(snapToCell(position).centre, '2027-05-14');
    expect(createReport(position, '2027-05-14')).toStrictEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});

test('an adjacent cell shares the edge in its direction', () => {
  const opposites = { north: 'south', south: 'north', east: 'west', west: 'east' };
  const property = fc.property(positions, fc.constantFrom(...DIRECTIONS), (position, direction) => {
    const cell = snapToCell(position);
    const { bounds } = getAdjacentCell(cell, direction);
    expect(bounds[opposites[direction]]).toBeCloseTo(cell.bounds[direction], 9);
  });
  fc.assert(property, { seed: 1 });
});
