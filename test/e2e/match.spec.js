import { expect } from '@playwright/test';
import { test } from './fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.startMatch();
});

test('records a round in three taps', async ({ app }) => {
  await app.tapControl('Scan augments');
  await app.tapControl(/^Top pick/, 'radio');
  await app.tapControl('Done');

  await expect(app.getText('Round 1 · Followed top pick')).toBeVisible();
});

test('replaces the round after a reroll', async ({ app }) => {
  await app.tapControl('Scan augments');
  const leftCard = app.getControl(/Left card/, 'radio');
  const textBeforeReroll = await leftCard.textContent();

  await app.tapControl('Rerolled');
  await app.tapControl('Reroll card 1');

  await expect(leftCard).not.toHaveText(textBeforeReroll);
  await expect(app.getControl('Round 1', 'heading')).toBeVisible();
});

test('resumes the match after a restart with the data host unreachable', async ({ app, page }) => {
  await app.playRound();
  await app.waitForText('Followed top pick');
  await page.route('**/manifest.json', (route) => route.abort());

  await page.reload();
  await app.tapControl('Resume match');

  await expect(app.getText('Round 1 · Followed top pick')).toBeVisible();
});

test('counts a finished match in History', async ({ app }) => {
  await app.playRound();
  await app.tapControl('End match');
  await app.tapControl('Win');
  await app.tapControl('Yes');

  await app.tapControl(/^History/);

  await expect(app.getText('1 win in 1 game')).toBeVisible();
});

test('ranks the offer in a screenshot through real OCR', async ({ app, page, browser }) => {
  const monitorPage = await browser.newPage({ viewport: { width: 1600, height: 900 }, isMobile: false });
  await monitorPage.setContent(`
    <body style="display: grid; grid: 880px / repeat(3, 320px); place-content: center; place-items: center;
                 background: black; color: white; font: bold 26px sans-serif">
      <div>Dual Wield</div><div>Giant Slayer</div><div>Jeweled Gauntlet</div>
    </body>`);
  const screenshot = { name: 'offer.png', mimeType: 'image/png', buffer: await monitorPage.screenshot() };
  await monitorPage.close();
  page.once('filechooser', (fileChooser) => fileChooser.setFiles(screenshot));

  await app.tapControl('Dev tools');
  await app.tapControl('Open screenshot');
  await app.tapControl('Scan augments');

  await expect(app.getControl(/Giant Slayer, Middle card/, 'radio')).toBeVisible();
});
