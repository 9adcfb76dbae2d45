import type { Genus } from '../../sightings/contract/genera';
import { locateDarkSpot } from './locateDarkSpot';
import {
  createScores,
  MODEL_INPUT_SIZE,
  parseModelOutput,
  type RunModel,
  type Scores,
} from './model';
import { rankGenera, type Identification } from './rankGenera';
import { resampleSquare } from './resampleSquare';
import { assertValidImage, getCentreSquare, type RgbImage, type Square } from './rgbImage';

/** The sides of the centred crops, relative to the shorter side of the image. */
const CENTRE_CROP_FRACTIONS = [1, 0.6, 0.35];
const ROTATED_VIEW_COUNT = 3;
/** The weight of a view in which the model sees no tick. */
const MINIMUM_VIEW_WEIGHT = 0.1;

interface View {
  square: Square;
  scores: Scores;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function classifyView(
  image: RgbImage,
  runModel: RunModel,
  square: Square,
  quarterTurnCount: number,
): Promise<View> {
  await yieldToEventLoop();
  const input = resampleSquare(image, square, MODEL_INPUT_SIZE, quarterTurnCount);
  return { square, scores: parseModelOutput(await runModel(input.pixels)) };
}

function getTickScore({ scores }: View): number {
  return 1 - scores.not_a_tick;
}

/** Weights each view by its tick score, so that a crop that missed the tick counts for little. */
function averageViews(views: readonly View[]): Scores {
  const getWeight = (view: View): number => getTickScore(view) ** 2 + MINIMUM_VIEW_WEIGHT;
  const totalWeight = views.reduce((sum, view) => sum + getWeight(view), 0);
  return createScores(
    (label) =>
      views.reduce((sum, view) => sum + view.scores[label] * getWeight(view), 0) / totalWeight,
  );
}

function getCandidateSquares(image: RgbImage): Square[] {
  const centreSquares = CENTRE_CROP_FRACTIONS.map((fraction) => getCentreSquare(image, fraction));
  const darkSpotSquare = locateDarkSpot(image);
  return darkSpotSquare ? [...centreSquares, darkSpotSquare] : centreSquares;
}

/**
 * Classifies up to four candidate crops, then the three most tick-like of them again rotated, and
 * averages the views. Control returns to the event loop before each inference.
 */
export async function identifyTick(
  image: RgbImage,
  runModel: RunModel,
  establishedGenera?: readonly Genus[],
): Promise<Identification> {
  assertValidImage(image);
  const views: View[] = [];
  for (const square of getCandidateSquares(image)) {
    views.push(await classifyView(image, runModel, square, 0));
  }

  views.sort((first, second) => getTickScore(second) - getTickScore(first));
  for (const [index, { square }] of views.slice(0, ROTATED_VIEW_COUNT).entries()) {
    views.push(await classifyView(image, runModel, square, index + 1));
  }
  return rankGenera(averageViews(views), establishedGenera);
}
