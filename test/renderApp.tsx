import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../src/App';

const ANIMATION_MS = 500;

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs timers and promises. It does not move the app's clock: use `services.clock` for that. */
export async function advanceTimers(milliseconds = ANIMATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function renderApp(services) {
  render(<App services={services} />);
  await advanceTimers();
}

/** Terminates the app and launches it again on the same storage. */
export async function relaunchApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTimers();
}

export async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/** Jest runs as iOS, where a tab has the role of a button. */
export function openTab(name) {
  return press(name);
}

/** Answers the open date or time picker, for example with `{ day: 11 }`. */
export async function pickDateTime(fields) {
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', fields);
  await advanceTimers();
}
