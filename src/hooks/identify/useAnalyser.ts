import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  analysePhoto,
  analyseStill,
  type Analysis,
  type AnalysisOptions,
  type AnalysisProblem,
} from '../../data/identification/analysis';
import { PICKED_PHOTO_SIDE } from '../../data/identification/image/decodePhoto';
import type { RgbImage } from '../../data/identification/pipeline/rgbImage';
import { pickPhoto } from '../../data/photos/pickPhoto';
import { useAsyncAction } from '../useAsyncAction';
import { useRegion } from '../useRegion';
import type { ModelState } from './useModel';

/** Resolves to undefined when the user cancels. */
type Attempt = (options: AnalysisOptions) => Promise<Analysis | AnalysisProblem | undefined>;

export interface Analyser {
  /** The photo picker is open. */
  isPicking: boolean;
  isAnalysing: boolean;
  problem: AnalysisProblem | undefined;
  analyseCapture(captureStill: () => Promise<RgbImage>): void;
  analyseLibraryPhoto(): void;
  clearProblem(): void;
}

/** Lets the analysing state reach the screen before pixel work blocks the thread. */
function waitForPaint(): Promise<unknown> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(() => resolve(undefined))),
  );
}

export function useAnalyser(model: ModelState, onResult: (analysis: Analysis) => void): Analyser {
  const services = useServices();
  const { establishedGenera } = useRegion();
  const [stage, setStage] = useState<'idle' | 'picking' | 'analysing'>('idle');
  const [problem, setProblem] = useState<AnalysisProblem>();

  const action = useAsyncAction(async (attempt: Attempt) => {
    if (model.status !== 'ready') return;
    setProblem(undefined);
    const options = { runModel: model.runModel, establishedGenera };
    const result = await attempt(options).catch(() => 'failed' as const);
    setStage('idle');
    if (typeof result === 'object') onResult(result);
    else setProblem(result);
  });

  const pickAndAnalyse: Attempt = async (options) => {
    setStage('picking');
    const pick = await pickPhoto(services, 'library', PICKED_PHOTO_SIDE);
    if (pick.status !== 'picked') return pick.status === 'cancelled' ? undefined : 'unreadable';
    setStage('analysing');
    await waitForPaint();
    return analysePhoto(pick.photo, options);
  };

  return {
    isPicking: stage === 'picking',
    isAnalysing: stage === 'analysing',
    problem,
    analyseCapture: (captureStill) =>
      action.run(async (options) => {
        setStage('analysing');
        await waitForPaint();
        return analyseStill(await captureStill(), options);
      }),
    analyseLibraryPhoto: () => action.run(pickAndAnalyse),
    clearProblem: () => setProblem(undefined),
  };
}
