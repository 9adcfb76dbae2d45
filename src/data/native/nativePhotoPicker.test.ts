import { readDir, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readDir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const scaledCopyPath = '/tmp/0A1B2C3D-0000-4000-8000-000000000001.jpg';
const originalCopyPath = '/tmp/0A1B2C3D-0000-4000-8000-000000000002.jpg';
const uri = `file://${scaledCopyPath}`;

function pickWithResponse(response, temporaryPaths = [scaledCopyPath]) {
  readDir.mockResolvedValue(temporaryPaths.map((path) => ({ path, name: path.split('/').pop() })));
  launchImageLibrary.mockResolvedValueOnce(response);
  return nativePhotoPicker.pickImage('library', 1600);
}

beforeEach(() => jest.clearAllMocks());

test('the picker’s copy is read from its decoded path', async () => {
  readFile.mockResolvedValueOnce('base64');

  expect(await pickWithResponse({ assets: [{ uri: 'file:///tmp/a%20b.jpg' }] })).toBe('base64');
  expect(readFile).toHaveBeenCalledWith('/tmp/a b.jpg', 'base64');
});

test('every copy that the picker wrote is deleted, and no other file', async () => {
  await pickWithResponse({ assets: [{ uri }] }, [scaledCopyPath, originalCopyPath, '/tmp/a.jpg']);

  expect(unlink.mock.calls).toEqual([[scaledCopyPath], [originalCopyPath]]);
});

test('a failed deletion does not lose the photo', async () => {
  readFile.mockResolvedValueOnce('base64');
  unlink.mockRejectedValueOnce(new Error('EIO'));

  expect(await pickWithResponse({ assets: [{ uri }] })).toBe('base64');
});

test('an oversized copy is deleted without being read', async () => {
  const picking = pickWithResponse({ assets: [{ uri, fileSize: 50_000_000 }] });

  await expect(picking).rejects.toThrow('exceeds the limit');
  expect(readFile).not.toHaveBeenCalled();
  expect(unlink).toHaveBeenCalledWith(scaledCopyPath);
});

test('a cancelled pick resolves to null', async () => {
  expect(await pickWithResponse({ didCancel: true })).toBeNull();
});

test('an error code rejects', async () => {
  await expect(pickWithResponse({ errorCode: 'others' })).rejects.toThrow('errorCode others');
});
