export function createFakeConnectivity() {
  const listeners = [];
  const connectivity = {
    isOnline: true,
    subscribe(listener) {
      listeners.push(listener);
      listener(connectivity.isOnline);
    },
    /** Notifies the latest launch only, since a terminated app receives nothing. */
    setOnline(isOnline) {
      connectivity.isOnline = isOnline;
      listeners.at(-1)?.(isOnline);
    },
  };
  return connectivity;
}

/** The server's real routes, in memory. Mock `server.fetch` to change a response. */
export function createFakeServer(clock) {
  let apiPromise;
  async function getApi() {
    // Fastify loads only in the tests that send a request.
    const { createInMemoryApi } = await import('../../dev/api/createInMemoryApi');
    return (apiPromise ??= createInMemoryApi({ getNow: () => clock.getNow().toUTC() }));
  }
  const server = {
    fetch: jest.fn(async (url, options) => (await getApi()).fetch(url, options)),
    listStoredReports: async () => (await getApi()).store.reports,
    listPostedBodies: () =>
      server.fetch.mock.calls
        .filter(([, options]) => options.method === 'POST')
        .map(([, options]) => JSON.parse(options.body)),
  };
  return server;
}
