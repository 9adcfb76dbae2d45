let modelRequest;

/** Loads on first use, once per test file. */
export async function loadShippedModel() {
  modelRequest ??= import('../tools/classifier/loadModel').then(({ loadModel }) => loadModel());
  return modelRequest;
}
