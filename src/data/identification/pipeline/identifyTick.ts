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
  const getWeight = (view: View): number => getTickScore(view) + 0.05;
  const totalWeight = views.reduce((sum, view) => sum + getWeight(view), 0);
  return createScores(
    (label) =>
      views.reduce((sum, view) => sum + view.scores[label] * getWeight(view), 0) / totalWeight,
  );
}

/**
 * Classifies three candidate crops, then two more rotations of the most tick-like one, and
 * averages the five views. Control returns to the event loop before each inference.
 */
export async function identifyTick(
  image: RgbImage,
  runModel: RunModel,
  establishedGenera?: readonly Genus[],
): Promise<Identification> {
  assertValidImage(image);
  const candidateSquares = [
    getCentreSquare(image, 1),
    getCentreSquare(image, 0.55),
    locateDarkSpot(image) ?? getCentreSquare(image, 0.3),
  ];

  const views: View[] = [];
  for (const square of candidateSquares) {
    views.push(await classifyView(image, runModel, square, 0));
  }
  const bestView = views.reduce((best, view) =>
    getTickScore(view) > getTickScore(best) ? view : best,
  );
  for (const quarterTurnCount of [1, 2]) {
    views.push(await classifyView(image, runModel, bestView.square, quarterTurnCount));
  }
  return rankGenera(averageViews(views), establishedGenera);
}
