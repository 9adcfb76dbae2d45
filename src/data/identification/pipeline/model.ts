import { GENERA } from '../../sightings/contract/genera';

/** The side of the model's square uint8 RGB input, in pixels. */
export const MODEL_INPUT_SIZE = 224;

/** The model's output classes, in tensor order. */
export const LABELS = [...GENERA, 'not_a_tick'] as const;

export type Label = (typeof LABELS)[number];

/** A probability for each label. The values sum to 1. */
export type Scores = Record<Label, number>;

/** Runs one inference on `MODEL_INPUT_SIZE`² RGB pixels and resolves to the softmax over `LABELS`. */
export type RunModel = (input: Uint8Array) => Promise<Float32Array>;

export function createScores(getScore: (label: Label, index: number) => number): Scores {
  return Object.fromEntries(
    LABELS.map((label, index) => [label, getScore(label, index)]),
  ) as Scores;
}

export function parseModelOutput(output: Float32Array): Scores {
  if (output.length !== LABELS.length || !output.every(Number.isFinite)) {
    throw new RangeError(`Expected ${LABELS.length} finite scores, received [${output.join()}]`);
  }
  return createScores((_, index) => output[index]!);
}
