import type { RunModel } from './pipeline/model';

export interface Classifier {
  /** Loads the bundled model. Rejects when the runtime or the file cannot be loaded. */
  loadModel(): Promise<RunModel>;
}
