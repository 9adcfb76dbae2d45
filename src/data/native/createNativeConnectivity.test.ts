import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from './createNativeConnectivity';

const mockListeners = new Set();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

function emitState(state) {
  mockListeners.forEach((listener) => listener(state));
}

beforeEach(() => mockListeners.clear());

test('the reachability probe is off', () => {
  createNativeConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('a new listener replaces the previous one', () => {
  const connectivity = createNativeConnectivity();
  const [previousListener, listener] = [jest.fn(), jest.fn()];
  connectivity.subscribe(previousListener);
  connectivity.subscribe(listener);

  emitState({ isConnected: true });

  expect(previousListener).not.toHaveBeenCalled();
  expect(listener).toHaveBeenCalledTimes(1);
});
