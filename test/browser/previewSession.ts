import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { createI18n, initializeI18n } from '../../src/data/content/i18n/createI18n';

const chromiumArguments = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Only the map needs WebGL. Compositing through the software GPU is several times slower.
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
];

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

async function createTranslator(locale) {
  const i18n = createI18n();
  await initializeI18n(i18n, locale);
  return i18n.t;
}

/** Serves the output of `npm run build:preview`, with the in-memory API, and launches Chromium. */
export async function startPreviewSession() {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: 'dev/vite.config.mts',
    preview: { port: 0 },
    logLevel: 'error',
  });
  const url = server.resolvedUrls.local[0];
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: chromiumArguments,
  });

  /** Opens the app in a new profile. Other options go to Playwright's `newContext`. */
  async function openApp({
    scenario = 'entitled',
    locale = 'en-GB',
    fontScale = 1,
    now,
    ...contextOptions
  } = {}) {
    const context = await browser.newContext({
      locale,
      timezoneId: 'Europe/London',
      viewport: { width: 390, height: 844 },
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    context.setDefaultTimeout(20_000);
    const page = await context.newPage();
    const errors = [];
    const requestUrls = [];
    page.on('pageerror', (error) => errors.push(error));
    context.on('request', (request) => requestUrls.push(request.url()));
    if (now) await page.clock.setSystemTime(now);
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
    await page.goto(scenario ? `${url}?scenario=${scenario}` : url);
    await page.getByRole('button').first().waitFor();
    await page.evaluate((tag) => (document.documentElement.lang = tag), locale);

    /** Presses the topmost control whose label contains `name`, preferring an exact match. */
    async function tap(name, role = 'button') {
      const matches = page.getByRole(role, { name });
      await matches.first().waitFor();
      const exactMatches = page.getByRole(role, { name, exact: true });
      await ((await exactMatches.count()) > 0 ? exactMatches.last() : matches.first()).click();
    }

    const t = await createTranslator(locale);
    const openTab = (name) => tap(t(`tabs.${name}`), 'tab');
    return { page, context, devtools, errors, requestUrls, t, tap, openTab };
  }

  async function close() {
    await browser.close();
    await server.close();
  }

  return { url, openApp, close };
}
