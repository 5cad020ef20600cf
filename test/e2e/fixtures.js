import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver.js';

/** Stands in for the system font size, which react-native-web ignores. Artwork and the camera scene keep their size. */
const applyTextScale = (percent) => {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    `body { text-size-adjust: ${percent}%; } svg, [data-testid=stand-in-camera] { text-size-adjust: 100%; }`,
  );
  document.adoptedStyleSheets.push(styleSheet);
};

export const test = baseTest.extend({
  textScalePercent: [100, { option: true }],

  app: async ({ page, textScalePercent }, runTest) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await page.addInitScript(applyTextScale, textScalePercent);

    await runTest(new AppDriver(page));

    expect(uncaughtErrors).toEqual([]);
  },
});
