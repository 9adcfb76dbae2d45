import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  analyseImage,
  type Analysis,
  type AnalysisProblem,
} from '../../data/identification/analyseImage';
import { decodePhoto, PICKED_PHOTO_SIDE } from '../../data/identification/image/decodePhoto';
import type { RgbImage } from '../../data/identification/pipeline/rgbImage';
import { useAsyncAction } from '../useAsyncAction';
import { useRegion } from '../useRegion';
import type { ModelState } from './useModel';

/** Resolves to null when the user cancels. */
type ImageSource = () => Promise<RgbImage | AnalysisProblem | null>;

export interface Analyser {
  /** The photo picker is open. */
  isPicking: boolean;
  isAnalysing: boolean;
  problem: AnalysisProblem | undefined;
  analyseStill(captureStill: () => Promise<RgbImage>): void;
  analyseLibraryPhoto(): void;
  clearProblem(): void;
}

export function useAnalyser(model: ModelState, onResult: (analysis: Analysis) => void): Analyser {
  const { photoPicker } = useServices();
  const { establishedGenera } = useRegion();
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<AnalysisProblem>();

  const analysis = useAsyncAction(async (getImage: ImageSource) => {
    if (model.status !== 'ready') return;
    setProblem(undefined);
    try {
      const image = await getImage();
      if (image === null) return;
      if (typeof image === 'string') return setProblem(image);
      const result = await analyseImage(image, model.runModel, establishedGenera);
      if (typeof result === 'string') return setProblem(result);
      onResult(result);
    } catch {
      setProblem('failed');
    }
  });

  const pickImage: ImageSource = async () => {
    setIsPicking(true);
    const bytes = await PICK(photoPicker, PICKED_PHOTO_SIDE).finally(() => setIsPicking(false));
    // The analysing state must reach the screen before decoding blocks the thread.
    await new Promise((resolve) => setTimeout(resolve, 0));
    return bytes && decodePhoto(bytes);
  };

  return {
    isPicking,
    isAnalysing: analysis.isPending && !isPicking,
    problem,
    analyseStill: analysis.run,
    analyseLibraryPhoto: () => analysis.run(pickImage),
    clearProblem: () => setProblem(undefined),
  };
}
