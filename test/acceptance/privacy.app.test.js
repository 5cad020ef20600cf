import AsyncStorage from '@react-native-async-storage/async-storage';
import { updateAnalyticsEnabled } from '../../src/database/flags';
import { ALLY_NAMES, ENEMY_NAMES } from '../factories/bundle';
import { createLoadingLines, createOfferLines } from '../factories/scanLines';
import { FRAME_BASE64 } from '../fakes/camera';
import { device, launchApp } from '../support/device';
import { OFFER_TITLES, openLoadingScan, playFirstRound, tapControl } from '../support/player';

const RECOGNIZED_LINES = [...createLoadingLines(ALLY_NAMES, ENEMY_NAMES), ...createOfferLines(OFFER_TITLES)];
const PRIVATE_TEXTS = ['data:image', FRAME_BASE64, ...RECOGNIZED_LINES.map(({ text }) => text)];

const findPrivateTexts = (records) => PRIVATE_TEXTS.filter((text) => JSON.stringify(records).includes(text));

/** Runs both scans with analytics on. Recording starts after the download, because the bundle holds every name. */
const recordScans = async () => {
  const { bundleStore, database, dataHost } = device;
  await updateAnalyticsEnabled(database, true);
  await launchApp();
  dataHost.requests.length = 0;
  bundleStore.writes.length = 0;
  const databaseMethods = [jest.spyOn(database, 'runAsync'), jest.spyOn(database, 'execAsync')];

  await playFirstRound();

  return {
    requests: dataHost.requests,
    fileWrites: bundleStore.writes,
    storedValues: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    databaseWrites: databaseMethods.flatMap((method) => method.mock.calls),
  };
};

it('sends only counts and fixed words during both scans', async () => {
  const { requests } = await recordScans();

  expect(requests).toEqual([
    { method: 'POST', url: '/events', body: { event: 'loading_scan_finished', props: { readCount: 10 } } },
    { method: 'POST', url: '/events', body: { event: 'match_started', props: { source: 'scan' } } },
    { method: 'POST', url: '/events', body: { event: 'offer_ranked', props: { source: 'scan' } } },
  ]);
});

it('writes no file during both scans', async () => {
  const { fileWrites } = await recordScans();

  expect(fileWrites).toEqual([]);
});

it.each(['storedValues', 'databaseWrites'])('puts no image and no recognized text in %s', async (recordName) => {
  const records = (await recordScans())[recordName];

  expect(records).not.toEqual([]);
  expect(findPrivateTexts(records)).toEqual([]);
});

it('reports a recognizer error without its message, which can quote the image', async () => {
  await updateAnalyticsEnabled(device.database, true);
  device.textRecognizer.recognize.mockImplementation(({ uri }) => Promise.reject(new Error(`Cannot load ${uri}`)));
  await openLoadingScan();

  await tapControl('Take photo');

  expect(device.dataHost.events).toContainEqual({ event: 'app_error', props: { source: 'recognizer' } });
  expect(findPrivateTexts(device.dataHost.requests)).toEqual([]);
});
