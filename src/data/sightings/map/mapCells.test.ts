import { getCountBand, getMapCells, listVisibleCells } from './mapCells';

const freiburgCell = { cellId: '4799_525', count: 3, genera: ['Ixodes'] };
const ownReport = { cellCentreLat: 47.995, cellCentreLon: 7.852713, date: '2027-05-14' };
const createSnapshot = (cells, query) => ({ query: { gridLevel: 0, ...query }, cells });

test('counts fall into 1, 2 to 4, and 5 or more', () => {
  expect([1, 2, 4, 5].map(getCountBand)).toEqual(['single', 'few', 'few', 'many']);
});

test('a coarse cell is drawn at the mean position of its reports', () => {
  const cell = { cellId: '74_8', count: 2, genera: [], meanLat: 47.9, meanLon: 7.8 };
  const [{ position }] = getMapCells(createSnapshot([cell], { gridLevel: 3 }), []);
  expect(position).toEqual({ latitude: 47.9, longitude: 7.8 });
});

test("the user's own report is added to a reply that lacks its cell", () => {
  expect(getMapCells(createSnapshot([]), [ownReport])).toMatchObject([
    { cellId: '4799_525', count: 1 },
  ]);
});

test("the user's own report is not counted twice", () => {
  expect(getMapCells(createSnapshot([freiburgCell]), [ownReport])).toMatchObject([{ count: 3 }]);
});

test("the user's own report follows the genus filter", () => {
  expect(getMapCells(createSnapshot([], { genus: 'Hyalomma' }), [ownReport])).toEqual([]);
});

test.each([
  { west: 170, east: -170 },
  { west: 170, east: 190 },
  { west: -190, east: -170 },
])('a view from $west to $east includes both sides of the antimeridian', (longitudes) => {
  const cells = [175, 0, -175].map((longitude) => ({
    count: 1,
    position: { latitude: 0, longitude },
  }));
  expect(listVisibleCells(cells, { south: -1, north: 1, ...longitudes })).toEqual([
    cells[0],
    cells[2],
  ]);
});
