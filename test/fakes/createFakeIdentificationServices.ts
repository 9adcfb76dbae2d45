let modelRequest;

/** Runs the shipped model. It loads on first use, once per test file. */
async function loadRealModel() {
  modelRequest ??= import('../../tools/classifier/loadModel').then(({ loadModel }) => loadModel());
  return modelRequest;
}

export function createFakeIdentificationServices() {
  return { classifier: { loadModel: jest.fn(loadRealModel) } };
}
