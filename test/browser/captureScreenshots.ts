// Usage: npm run screenshots -- [--only <regexp>] [--variants light,dark,large] [--locale de-DE] [--full]
import { parseArgs } from 'node:util';
import { startPreviewSession } from './previewSession';
import { listScreenStates, openScreenState } from './screenStates';

const smallViewport = { width: 320, height: 640 };
const variants = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  large: { colorScheme: 'light', viewport: smallViewport, fontScale: 2 },
  'large-dark': { colorScheme: 'dark', viewport: smallViewport, fontScale: 2 },
  small: { colorScheme: 'light', viewport: smallViewport },
};

/** Makes the viewport as tall as the screen's scrolling content. */
async function expandViewport(page) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, 6000) });
  await page.waitForTimeout(200);
}

async function captureScreenshots() {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      variants: { type: 'string', default: 'light,dark,large,large-dark' },
      locale: { type: 'string' },
      full: { type: 'boolean', default: false },
      scale: { type: 'string', default: '1' },
    },
  });
  const states = (await listScreenStates()).filter(({ name }) =>
    new RegExp(values.only).test(name),
  );
  const session = await startPreviewSession();
  for (const state of states) {
    for (const variant of values.variants.split(',')) {
      const path = `build/screenshots/${values.locale ?? 'default'}/${state.name}.${variant}.png`;
      const options = {
        ...variants[variant],
        ...(values.locale && { locale: values.locale }),
        deviceScaleFactor: Number(values.scale),
      };
      try {
        const { page, context, errors } = await openScreenState(session, state, options);
        if (values.full) await expandViewport(page);
        await page.screenshot({ path });
        await context.close();
        if (errors.length > 0) throw errors[0];
        console.log(path);
      } catch (error) {
        console.error(`Failed to capture ${path}: ${error.message}`);
        process.exitCode = 1;
      }
    }
  }
  await session.close();
}

void captureScreenshots();
