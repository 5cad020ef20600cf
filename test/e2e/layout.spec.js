import { expect } from '@playwright/test';
import { DISPLAYS } from './displays.js';
import { test } from './fixtures.js';
import { findLayoutFaults } from './layoutFaults.js';
import { SCENARIOS } from './scenarios/index.js';

for (const displayName of ['dark', 'large-text', 'landscape']) {
  test.describe(displayName, () => {
    test.use(DISPLAYS[displayName]);

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(`${scenarioName} has no clipped text and no small tap target`, ({ app, page }) =>
        runScenario(app, async (stateName, expectedText) => {
          await app.waitForText(expectedText);
          await expect
            .configure({ soft: true })
            .poll(() => page.evaluate(findLayoutFaults), { message: stateName, timeout: 3000 })
            .toEqual([]);
        }));
    }
  });
}

test.describe('the large-text display', () => {
  test.use(DISPLAYS['large-text']);

  test('doubles the line height', async ({ app }) => {
    await app.openApp();

    await expect(app.getText('New match')).toHaveJSProperty('offsetHeight', 42);
  });
});

test.describe('findLayoutFaults', () => {
  const FAULTY_PAGES = [
    { html: '<div style="width: 20px">Heimerdinger</div>', fault: '"Heimerdinger" overflows' },
    { html: '<div style="height: 4px; overflow: hidden">Jinx</div>', fault: '"Jinx" overflows' },
    { html: '<div style="width: 20px; overflow-wrap: anywhere">Soraka</div>', fault: '"Soraka" is split across lines' },
    { html: '<div role="button" style="width: 90px; height: 43px">Done</div>', fault: '"Done" is 90×43 pt' },
  ];

  for (const { html, fault } of FAULTY_PAGES) {
    test(`reports that ${fault}`, async ({ page }) => {
      await page.setContent(html);

      expect(await page.evaluate(findLayoutFaults)).toEqual([fault]);
    });
  }
});
