import { addSnapshot, findSnapshot } from './mapCache';

const bbox = { south: 47, west: 7, north: 49, east: 9 };
const centre = { latitude: 48, longitude: 8 };
const TODAY = '2027-05-14';

function createSnapshot(query, { cellCount = 1, fetchedOn = TODAY } = {}) {
  return {
    fetchedAt: `${fetchedOn}T10:00:00+02:00`,
    query: { bbox, gridLevel: 0, ...query },
    cells: Array(cellCount).fill({ cellId: '0_0', count: 1, genera: [] }),
  };
}

describe('addSnapshot', () => {
  test('replaces the earlier reply to the same query', () => {
    const snapshot = createSnapshot({}, { cellCount: 2 });
    expect(addSnapshot([createSnapshot({})], snapshot)).toEqual([snapshot]);
  });

  test('evicts the oldest snapshots past the cell limit', () => {
    const [oldest, older, newest] = [0, 1, 2].map((gridLevel) =>
      createSnapshot({ gridLevel }, { cellCount: 2500 }),
    );
    expect(addSnapshot([older, oldest], newest).map(({ query }) => query.gridLevel)).toEqual([
      2, 1,
    ]);
  });
});

describe('findSnapshot', () => {
  const query = { bbox, gridLevel: 0 };

  test('prefers the closest grid level', () => {
    const snapshots = [createSnapshot({ gridLevel: 3 }), createSnapshot({ gridLevel: 1 })];
    expect(findSnapshot(snapshots, query, centre, TODAY)).toBe(snapshots[1]);
  });

  test.each([
    ['another genus', createSnapshot({ genus: 'Ixodes' })],
    ['another area', createSnapshot({ bbox: { ...bbox, west: 8.5 } })],
    ['30 days ago', createSnapshot({}, { fetchedOn: '2027-04-14' })],
  ])('ignores a snapshot of %s', (_name, snapshot) => {
    expect(findSnapshot([snapshot], query, centre, TODAY)).toBeUndefined();
  });
});
