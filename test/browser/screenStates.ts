import { readdirSync } from 'node:fs';
import type { AppOptions, OpenApp, PreviewSession } from './previewSession';

export interface ScreenState {
  name: string;
  options?: AppOptions;
  /** Brings the opened app to this state. */
  reach?(app: OpenApp): Promise<void>;
}

/** Each file in states/ exports `screenStates`. */
export async function listScreenStates(): Promise<ScreenState[]> {
  const fileNames = readdirSync('test/browser/states');
  const modules = await Promise.all(fileNames.map((fileName) => import(`./states/${fileName}`)));
  return modules.flatMap((module) => module.screenStates);
}

const SETTLE_MS = 300;

/** Opens the app and brings it to `state`. `options` override those of the state. */
export async function openScreenState(
  session: PreviewSession,
  state: ScreenState,
  options: AppOptions = {},
): Promise<OpenApp> {
  const app = await session.openApp({ ...state.options, ...options });
  await state.reach?.(app);
  await app.page.evaluate(() => document.fonts.ready);
  await app.page.waitForTimeout(SETTLE_MS);
  return app;
}
