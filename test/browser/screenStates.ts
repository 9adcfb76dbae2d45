import { readdirSync } from 'node:fs';

/** Each file in states/ exports `screenStates`: `{ name, options?, reach? }` for each state. */
export async function listScreenStates() {
  const fileNames = readdirSync('test/browser/states');
  const modules = await Promise.all(fileNames.map((fileName) => import(`./states/${fileName}`)));
  return modules.flatMap((module) => module.screenStates);
}

const SETTLE_MS = 300;

/** Opens the app and brings it to `state`. `options` override those of the state. */
export async function openScreenState(session, state, options = {}) {
  const app = await session.openApp({ ...state.options, ...options });
  await state.reach?.(app);
  await app.page.evaluate(() => document.fonts.ready);
  await app.page.waitForTimeout(SETTLE_MS);
  return app;
}
