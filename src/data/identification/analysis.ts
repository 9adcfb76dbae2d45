import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import type { Genus } from '../sightings/contract/genera';
import { decodePhoto, type DecodingProblem } from './image/decodePhoto';
import { encodeJpeg } from './image/encodeJpeg';
import { assessImageQuality, type ImageQuality } from './pipeline/assessImageQuality';
import { identifyTick } from './pipeline/identifyTick';
import type { RunModel } from './pipeline/model';
import type { Identification } from './pipeline/rankGenera';
import type { RgbImage } from './pipeline/rgbImage';

export interface Analysis {
  identification: Identification;
  photo: UnsavedPhoto;
}

/** The reason why an attempt gave no result. */
export type AnalysisProblem = Exclude<ImageQuality, 'usable'> | DecodingProblem | 'failed';

export interface AnalysisOptions {
  runModel: RunModel;
  establishedGenera: readonly Genus[];
}

async function analyseImage(
  image: RgbImage,
  getPhoto: () => UnsavedPhoto,
  { runModel, establishedGenera }: AnalysisOptions,
): Promise<Analysis | AnalysisProblem> {
  const quality = assessImageQuality(image);
  if (quality !== 'usable') return quality;
  const identification = await identifyTick(image, runModel, establishedGenera);
  return { identification, photo: getPhoto() };
}

export function analyseStill(
  still: RgbImage,
  options: AnalysisOptions,
): Promise<Analysis | AnalysisProblem> {
  return analyseImage(still, () => encodeJpeg(still), options);
}

export async function analysePhoto(
  photo: UnsavedPhoto,
  options: AnalysisOptions,
): Promise<Analysis | AnalysisProblem> {
  const image = decodePhoto(photo);
  return typeof image === 'string' ? image : analyseImage(image, () => photo, options);
}
