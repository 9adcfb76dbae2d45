import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { advanceTimers, openTab, press, renderApp } from './renderApp';

export const FREIBURG_CELL = { cellCentreLat: 47.995, cellCentreLon: 7.852713 };

export function createMapServices(options = {}) {
  return createTestServices({ locale: 'en-DE', timeZone: 'Europe/Berlin', ...options });
}

/** Lets the in-memory API answer. It needs real turns of the event loop. */
export async function settleRequests({ server }) {
  await act(() => Promise.allSettled(server.fetch.mock.results.map(({ value }) => value)));
  await advanceTimers();
}

export async function openMap(services) {
  await renderApp(services);
  await openTab('Map');
  await settleRequests(services);
}

/** From the map to the preview of a report at the device's position. */
export async function previewReport(genus) {
  await press('Report a tick');
  // The first match is the map's filter, behind the sheet.
  if (genus) fireEvent.press(screen.getAllByRole('radio', { name: genus }).at(-1));
  await press('Use my location');
}

export async function sendReport(services, genus) {
  await previewReport(genus);
  await press('Send report');
  await settleRequests(services);
}

export async function setOnline(services, isOnline) {
  await act(async () => services.connectivity.setOnline(isOnline));
  await settleRequests(services);
}

/** The topmost map: the report sheet's when it has one. */
export function getMapView() {
  return screen.getAllByTestId('map-view', { includeHiddenElements: true }).at(-1);
}

export async function fireMapEvent(name, value) {
  fireEvent(getMapView(), name, value);
  await advanceTimers();
}
