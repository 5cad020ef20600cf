import { DISPLAYS } from './displays.js';
import { test } from './fixtures.js';
import { SCENARIOS } from './scenarios/index.js';

const LONGEST_ANIMATION_MS = 1000;
const HIDE_DEV_TOOLS_CSS = '[data-testid=dev-tools] { display: none; }';

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    test.use({ ...display, deviceScaleFactor: 2 });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, ({ app, page }) =>
        runScenario(app, async (stateName, expectedText) => {
          await app.getText(expectedText).scrollIntoViewIfNeeded();
          await page.waitForTimeout(LONGEST_ANIMATION_MS);
          await page.screenshot({ path: `screenshots/${displayName}/${stateName}.png`, style: HIDE_DEV_TOOLS_CSS });
        }),
      );
    }
  });
}
