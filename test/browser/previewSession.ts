import { execFileSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import type { TFunction } from 'i18next';
import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type CDPSession,
  type Locator,
  type Page,
} from 'playwright-core';
import { createI18n, initializeI18n } from '../../src/data/content/i18n/createI18n';
import type { TabRootName } from '../../src/Navigation/routes';

export interface AppOptions extends BrowserContextOptions {
  /** Null is a first launch. */
  scenario?: string | null;
  fontScale?: number;
  now?: string | Date;
}

export interface OpenApp {
  page: Page;
  context: BrowserContext;
  devtools: CDPSession;
  errors: Error[];
  requestUrls: string[];
  t: TFunction;
  /** Presses the control whose label contains `name`, preferring an exact match. */
  tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  /** Presses a control that has no label. */
  tapElement(element: Locator): Promise<void>;
  openTab(name: TabRootName): Promise<void>;
}

/** How long a tap holds the control down, and how long it waits afterwards. */
interface TapTiming {
  pressMs: number;
  pauseMs: number;
}

export interface PreviewSession {
  url: string;
  /** Opens the app in a new browser profile. */
  openApp(options?: AppOptions): Promise<OpenApp>;
  close(): Promise<void>;
}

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

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

async function createTranslator(locale: string): Promise<TFunction> {
  const i18n = createI18n();
  await initializeI18n(i18n, locale);
  return i18n.t;
}

async function openApp(
  browser: Browser,
  url: string,
  { pressMs, pauseMs }: TapTiming,
  {
    scenario = 'entitled',
    locale = 'en-GB',
    fontScale = 1,
    now,
    ...contextOptions
  }: AppOptions = {},
): Promise<OpenApp> {
  const context = await browser.newContext({
    locale,
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const errors: Error[] = [];
  const requestUrls: string[] = [];
  page.on('pageerror', (error) => errors.push(error));
  context.on('request', (request) => requestUrls.push(request.url()));
  if (now) await page.clock.setSystemTime(now);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
  await page.goto(scenario ? `${url}?scenario=${scenario}` : url);
  await page.getByRole('button').first().waitFor();
  await page.evaluate((tag) => (document.documentElement.lang = tag), locale);

  const t = await createTranslator(locale);
  const tapElement: OpenApp['tapElement'] = async (element) => {
    await element.click({ delay: pressMs });
    await setTimeout(pauseMs);
  };
  const tap: OpenApp['tap'] = async (name, role = 'button') => {
    const matches = page.getByRole(role, { name });
    await matches.first().waitFor();
    // The last match is the topmost one when a sheet is open.
    const exactMatches = page.getByRole(role, { name, exact: true });
    await tapElement((await exactMatches.count()) > 0 ? exactMatches.last() : matches.first());
  };
  const openTab: OpenApp['openTab'] = (name) => tap(t(`tabs.${name}`), 'tab');
  return { page, context, devtools, errors, requestUrls, t, tap, tapElement, openTab };
}

/** Serves the output of `npm run build:preview`, with the in-memory API, and launches Chromium. */
export async function startPreviewSession(
  tapTiming: TapTiming = { pressMs: 0, pauseMs: 0 },
): Promise<PreviewSession> {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: 'dev/vite.config.mts',
    preview: { port: 0 },
    logLevel: 'error',
  });
  const url = server.resolvedUrls!.local[0]!;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: chromiumArguments,
  });
  return {
    url,
    openApp: (options) => openApp(browser, url, tapTiming, options),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
