import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickWithResponse(response) {
  launchImageLibrary.mockResolvedValueOnce(response);
  return nativePhotoPicker.pickImage('library', 1600);
}

beforeEach(() => jest.clearAllMocks());

test('the picker’s copy is read, then deleted', async () => {
  readFile.mockResolvedValueOnce('base64');

  expect(await pickWithResponse({ assets: [{ uri: 'file:///tmp/a%20b.jpg' }] })).toBe('base64');
  expect(unlink).toHaveBeenCalledWith('/tmp/a b.jpg');
});

test('an oversized copy is deleted without being read', async () => {
  const picking = pickWithResponse({
    assets: [{ uri: 'file:///tmp/a.jpg', fileSize: 50_000_000 }],
  });

  await expect(picking).rejects.toThrow('exceeds the limit');
  expect(readFile).not.toHaveBeenCalled();
  expect(unlink).toHaveBeenCalledWith('/tmp/a.jpg');
});

test('a cancelled pick resolves to null', async () => {
  expect(await pickWithResponse({ didCancel: true })).toBeNull();
});

test('an error code rejects', async () => {
  await expect(pickWithResponse({ errorCode: 'others' })).rejects.toThrow('errorCode others');
});
