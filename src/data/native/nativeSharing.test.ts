import { AppState } from 'react-native';
import Share from 'react-native-share';
import { nativeSharing } from './nativeSharing';

const mockPaths = new Set();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async (path) => mockPaths.has(path),
  mkdir: async (path) => mockPaths.add(path),
  copyFile: async (_source, path) => mockPaths.add(path),
  unlink: async (directory) =>
    mockPaths.forEach((path) => path.startsWith(directory) && mockPaths.delete(path)),
}));

const photo = { uri: 'file:///photos/a.jpg', fileName: '2027-05-03_1.jpg' };
const content = { subject: 'Tick bite', text: 'Bitten on 3 May', photos: [photo] };
const copyPath = '/cache/shared-summary/2027-05-03_1.jpg';

beforeEach(() => {
  mockPaths.clear();
  Share.open.mockReset();
  AppState.currentState = 'active';
});

test('shares the text with copies of the photos from the cache directory', async () => {
  await nativeSharing.openShareSheet(content);

  expect(Share.open).toHaveBeenCalledWith({
    subject: 'Tick bite',
    message: 'Bitten on 3 May',
    urls: [`file://${copyPath}`],
    failOnCancel: false,
  });
});

test('omits urls when there is no photo', async () => {
  await nativeSharing.openShareSheet({ ...content, photos: [] });

  expect(Share.open.mock.calls[0][0]).not.toHaveProperty('urls');
});

test('removes the copies after the sheet closes', async () => {
  await nativeSharing.openShareSheet(content);

  expect([...mockPaths]).toEqual([]);
});

test('removes the copies when sharing fails', async () => {
  Share.open.mockRejectedValue(new Error('No activity'));

  await expect(nativeSharing.openShareSheet(content)).rejects.toThrow('No activity');
  expect([...mockPaths]).toEqual([]);
});

test('keeps the copies while the receiving app is in the foreground', async () => {
  AppState.currentState = 'background';
  const listenerAdded = new Promise((resolve) =>
    AppState.addEventListener.mockImplementation((_type, listener) => {
      resolve(listener);
      return { remove: jest.fn() };
    }),
  );

  const sharing = nativeSharing.openShareSheet(content);
  const notifyAppState = await listenerAdded;
  expect(mockPaths).toContain(copyPath);

  notifyAppState('active');
  await sharing;
  expect(mockPaths).not.toContain(copyPath);
});
