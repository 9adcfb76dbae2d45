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

function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useAnalyser(model: ModelState, onResult: (analysis: Analysis) => void): Analyser {
  const services = useServices();
  const { establishedGenera } = useRegion();
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<AnalysisProblem>();

  const action = useAsyncAction(async (attempt: Attempt) => {
    if (model.status !== 'ready') return;
    setProblem(undefined);
    const options = { runModel: model.runModel, establishedGenera };
    const result = await attempt(options).catch(() => 'failed' as const);
    if (typeof result === 'object') onResult(result);
    else setProblem(result);
  });

  const pickAndAnalyse: Attempt = async (options) => {
    setIsPicking(true);
    const pick = await pickPhoto(services, 'library', PICKED_PHOTO_SIDE);
    setIsPicking(false);
    if (pick.status !== 'picked') return pick.status === 'cancelled' ? undefined : 'unreadable';
    // The analysing state must reach the screen before decoding blocks the thread.
    await waitForNextFrame();
    return analysePhoto(pick.photo, options);
  };

  return {
    isPicking,
    isAnalysing: action.isPending && !isPicking,
    problem,
    analyseCapture: (captureStill) =>
      action.run(async (options) => analyseStill(await captureStill(), options)),
    analyseLibraryPhoto: () => action.run(pickAndAnalyse),
    clearProblem: () => setProblem(undefined),
  };
}
