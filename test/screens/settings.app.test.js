import { screen } from '@testing-library/react-native';
import { updateAnalyticsEnabled } from '../../src/database/flags';
import { ACTIVE_MATCH } from '../factories/storedMatch';
import { advanceTime, device, launchApp, publishBundle, relaunchApp } from '../support/device';
import {
  endMatch,
  getButton,
  listTexts,
  openAugmentScan,
  openMatchHub,
  openSettings,
  playFirstRound,
  scanOffer,
  showCards,
  tapControl,
} from '../support/player';

const toggleAnalytics = () => tapControl(/Share usage data/, 'switch');
const listEventNames = () => device.dataHost.events.map(({ event }) => event);

it('shows the patch, its download date, the privacy summary, the notice and the statistics credit', async () => {
  await openSettings();

  expect(listTexts(/^(Patch|Downloaded)/)).toEqual(['Patch 26.24', 'Downloaded Dec 15, 2026']);
  expect(screen.getByText(/ML Kit.*usage metrics/)).toBeOnTheScreen();
  expect(screen.getByText(/isn't endorsed by Riot Games/)).toBeOnTheScreen();
  expect(screen.getByText(/aramhex-data.*CC BY-NC 4\.0/)).toBeOnTheScreen();
});

it.each([
  [/^Checking…/, () => device.dataHost.holdResponses()],
  [/^Up to date/, () => publishBundle({ version: '26.24' })],
  [/^Updated to patch 26\.25/, () => publishBundle({ version: '26.25' })],
  [/^Update failed\. Check your connection/, () => device.dataHost.setOffline(true)],
  [/^Update failed\. This patch needs a newer version/, () => publishBundle({ schemaVersion: 99 })],
])('shows %s after "Check for data update"', async (expectedResult, prepareHost) => {
  await openSettings();
  prepareHost();

  await tapControl(/Check for data update/);

  expect(screen.getByText(expectedResult)).toBeOnTheScreen();
});

describe('Clear history', () => {
  it.each([
    ['Delete all games', 'History, 0 games'],
    ['Cancel', 'History, 2 games'],
  ])('answered with %s leaves "%s" and the active match on Home', async (answer, expectedLabel) => {
    await openSettings([{ result: 'win' }, { result: 'loss' }, ACTIVE_MATCH]);

    await tapControl(/Clear history/);
    await tapControl(answer);
    await tapControl('Back');

    expect(getButton(expectedLabel)).toBeOnTheScreen();
    expect(getButton('Resume match')).toBeOnTheScreen();
  });

  it('is disabled with no games', async () => {
    await openSettings();

    expect(getButton(/Clear history/)).toBeDisabled();
  });
});

describe('analytics', () => {
  it('is off by default, so a whole match posts nothing', async () => {
    await launchApp();

    await playFirstRound();
    await endMatch('Win');
    await tapControl('Yes');
    await tapControl(/^Settings/);

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(device.dataHost.requests.map(({ url }) => url)).toEqual(['/manifest.json', '/bundles/26.24.json']);
  });

  it('stays on after a relaunch', async () => {
    await openSettings();

    await toggleAnalytics();
    await relaunchApp();

    expect(listEventNames()).toEqual(['app_opened']);
  });

  it('stops as soon as it is turned off', async () => {
    await updateAnalyticsEnabled(device.database, true);
    await openSettings();

    await toggleAnalytics();
    await tapControl('Back');
    await playFirstRound();

    expect(listEventNames()).toEqual(['app_opened']);
  });

  it('reports a scan timeout once, with the number of cards read', async () => {
    await updateAnalyticsEnabled(device.database, true);
    await openAugmentScan();

    await showCards(['Zealot', 'Deft', null]);
    await advanceTime(20_000);

    expect(device.dataHost.events.slice(1)).toEqual([{ event: 'augment_scan_timed_out', props: { readCount: 2 } }]);
  });

  it('drops a failed post without a message or a retry', async () => {
    await updateAnalyticsEnabled(device.database, true);
    await openMatchHub();
    device.dataHost.setErrorStatus(500);

    await scanOffer();
    await advanceTime(5000);

    expect(screen.queryByText('Retry')).toBeNull();
    expect(device.dataHost.requests.filter(({ body }) => body?.event === 'offer_ranked')).toHaveLength(1);
  });
});
