import { screen } from '@testing-library/react-native';
import { createSightingsApi } from '../../src/data/sightings/createSightingsApi';
import { listStoredBites } from '../biteLog';
import { chooseLocation } from '../biteScreens';
import { capture, createIdentifyServices, preloadShippedModel } from '../identifyTab';
import { sendReport, settleRequests } from '../mapSteps';
import { advanceTimers, openTab, press, renderApp, resumeApp } from '../renderApp';

const API_URL = 'https://api.test';
const ONE_HOUR_MS = 3_600_000;

beforeAll(preloadShippedModel);

async function runEveryFeature(services) {
  await renderApp(services);
  await press('I understand');
  await press('Start free week');
  await openTab('Diseases');

  await openTab('Map');
  await settleRequests(services);
  await sendReport(services);
  await press('Done');

  await openTab('Bites');
  await press('Add bite');
  await chooseLocation('Left leg');
  await press('Choose photo');
  await press('Save');
  expect(listStoredBites(services)).toHaveLength(1);

  await openTab('Identify');
  await capture();
  expect(screen.getByRole('button', { name: 'Attach to bite' })).toBeOnTheScreen();

  await openTab('Guide');
  await press('Settings');
  await resumeApp();
  await advanceTimers(ONE_HOUR_MS);
}

test('a full run requests nothing but the two API routes', async () => {
  const services = await createIdentifyServices({ scenario: null });
  const { fetch } = services.server;
  const XMLHttpRequest = jest.fn();
  const WebSocket = jest.fn();
  Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket });
  services.sightingsApi = createSightingsApi(API_URL);

  await runEveryFeature(services);

  const routes = fetch.mock.calls.map(([url, { method }]) => `${method} ${url.split('?')[0]}`);
  expect(new Set(routes)).toEqual(new Set([`GET ${API_URL}/cells`, `POST ${API_URL}/reports`]));
  expect(XMLHttpRequest).not.toHaveBeenCalled();
  expect(WebSocket).not.toHaveBeenCalled();
});
