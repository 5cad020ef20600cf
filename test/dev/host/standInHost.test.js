import { jest } from '@jest/globals';
import { createStandInHost } from '../../../dev/host/standInHost.mjs';
import { startHost } from '../../server/hostFixture.js';
import { createDevice, runUpdate } from '../../services/updateFixture.js';

let host;
let scheduleCallback;

beforeEach(async () => {
  scheduleCallback = jest.fn((callback) => callback());
  host = await startHost({ scheduleCallback }, createStandInHost);
});

const setSwitches = (switches) => host.sendJson('PUT', '/dev/faults', switches);

describe('switches', () => {
  it('starts with no fault and no new patch', async () => {
    expect(await host.getJson('/dev/faults')).toEqual({ fault: 'none', hasNewPatch: false });
  });

  it('keeps the switch that a PUT omits', async () => {
    await setSwitches({ fault: 'delay' });
    await setSwitches({ hasNewPatch: true });

    expect(await host.getJson('/dev/faults')).toEqual({ fault: 'delay', hasNewPatch: true });
  });

  it.each([{ fault: 'timeout' }, { hasNewPatch: 'yes' }, { delay: true }])('answers 400 for %j', async (switches) => {
    expect((await setSwitches(switches)).status).toBe(400);
  });

  it.each([
    ['serverError', 'network'],
    ['wrongChecksum', 'invalidData'],
  ])('makes an update under the fault %s fail with %s', async (fault, failure) => {
    await setSwitches({ fault });

    await expect(runUpdate(createDevice(), host)).rejects.toMatchObject({ failure });
  });

  it('delays an update once, by 4 seconds', async () => {
    await setSwitches({ fault: 'delay' });

    await runUpdate(createDevice(), host);

    expect(scheduleCallback.mock.calls).toEqual([[expect.any(Function), 4000]]);
  });

  it('serves the same data as the next version with hasNewPatch', async () => {
    const device = createDevice();
    const { gameData } = await runUpdate(device, host);
    const [major, minor] = gameData.version.split('.');
    await setSwitches({ hasNewPatch: true });

    const nextData = await runUpdate(device, host);

    expect(nextData.gameData).toMatchObject({ version: `${major}.${Number(minor) + 1}`, augments: gameData.augments });
  });
});

it('keeps the bundle out of the browser cache', async () => {
  const { bundleUrl } = await host.getJson('/manifest.json');

  const response = await host.sendRequest(bundleUrl, { method: 'HEAD' });

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

it('logs events through the real host', async () => {
  await host.postEvent({ event: 'app_opened', props: {} });

  expect(host.logLines).toEqual([expect.stringContaining('"event":"app_opened"')]);
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://127.0.0.1:8081', 'http://127.0.0.1:8081'],
  ['http://localhost.example.test', null],
])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await host.sendRequest('/events', { method: 'OPTIONS', headers: { Origin: origin } });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});
