import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import axe from 'axe-core';
import { MIN_TOUCH_SIZE } from '../../src/data/theme/layout';
import { startPreviewSession } from './previewSession';
import { listScreenStates, openScreenState } from './screenStates';

const axeOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // Only browsers need this: a phone's screen reader scrolls any scroll view by itself.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => globalThis.axe.run(options), axeOptions);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

function findSmallTargets(page) {
  const controls = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
    .map((role) => `[role=${role}]`)
    .join();
  return page
    .locator(controls)
    .evaluateAll(
      (elements, minimumSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map((element) => `small target: ${element.ariaLabel}`),
      MIN_TOUCH_SIZE,
    );
}

let session;
before(async () => (session = await startPreviewSession()));
after(() => session.close());

test('accessibility', async (suite) => {
  for (const state of await listScreenStates()) {
    await suite.test(`${state.name} has no violation in either theme`, async () => {
      const { page, context } = await openScreenState(session, state);
      const violations = [...(await findSmallTargets(page)), ...(await findAxeViolations(page))];
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForTimeout(200);
      violations.push(...(await findAxeViolations(page)));
      await context.close();

      assert.deepEqual(violations, []);
    });
  }
});
