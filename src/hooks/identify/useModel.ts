import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { RunModel } from '../../data/identification/pipeline/model';

export type ModelState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; runModel: RunModel };

/** Loads the model on mount. A tab mounts when it is first opened, so launch does not pay for it. */
export function useModel(): { model: ModelState; reloadModel(): void } {
  const { classifier } = useServices();
  const [model, setModel] = useState<ModelState>({ status: 'loading' });
  const isLoading = model.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    classifier.loadModel().then(
      (runModel) => setModel({ status: 'ready', runModel }),
      () => setModel({ status: 'failed' }),
    );
  }, [classifier, isLoading]);

  return { model, reloadModel: () => setModel({ status: 'loading' }) };
}
