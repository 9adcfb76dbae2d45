export interface Credit {
  name: string;
  /** An SPDX identifier, or the name of the terms. */
  license: string;
  /** The index in `licenseTexts`. Packages with an identical text share one. */
  textIndex: number;
}

export interface Credits {
  data: Credit[];
  software: Credit[];
  licenseTexts: string[];
}

/** `npm run credits` generates the file. It is large, so it is evaluated on first use. */
export async function loadCredits(): Promise<Credits> {
  return (await import('./credits.generated.json')).default;
}
