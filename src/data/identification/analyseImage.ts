import type { Genus } from '../sightings/contract/genera';
import type { DecodingProblem } from './image/decodePhoto';
import { encodeJpeg } from './image/encodeJpeg';
import { assessImageQuality, type ImageQuality } from './pipeline/assessImageQuality';
import { identifyTick } from './pipeline/identifyTick';
import type { RunModel } from './pipeline/model';
import type { Identification } from './pipeline/rankGenera';
import type { RgbImage } from './pipeline/rgbImage';

/** The reason why an attempt gave no result. */
export type AnalysisProblem = Exclude<ImageQuality, 'usable'> | DecodingProblem | 'failed';

export interface Analysis {
  identification: Identification;
  /** The still, which exists only in memory until it is attached to a bite. */
  jpegBase64: string;
}

export async function analyseImage(
  image: RgbImage,
  runModel: RunModel,
  establishedGenera: readonly Genus[],
): Promise<Analysis | AnalysisProblem> {
  const quality = assessImageQuality(image);
  if (quality !== 'usable') return quality;
  const identification = await identifyTick(image, runModel, establishedGenera);
  return { identification, jpegBase64: encodeJpeg(image) };
}
