import { jest } from '@jest/globals';
import { startHost } from './hostFixture.js';

const EVENT = { event: 'match_started', props: { source: 'scan' } };

const exhaustRateLimit = (host, headers) =>
  Promise.all(Array.from({ length: 60 }, () => host.postEvent(EVENT, headers)));

const spyOnConsoleError = () => jest.spyOn(console, 'error').mockImplementation(() => {});

afterEach(() => jest.restoreAllMocks());

describe('validation', () => {
  it.each([
    [204, 'a declared event', EVENT],
    [400, 'an undeclared event', { event: 'location_changed', props: {} }],
    [400, 'malformed JSON', '{"event":'],
    [400, 'an empty body', ''],
    [204, 'a body of 4096 bytes', JSON.stringify(EVENT).padEnd(4096)],
    [413, 'a body of 4097 bytes', JSON.stringify(EVENT).padEnd(4097)],
  ])('answers %i for %s', async (expectedStatus, _, body) => {
    const host = await startHost();

    const response = await host.postEvent(body);

    expect(response.status).toBe(expectedStatus);
  });

  it('asks for JSON when the body has another content type', async () => {
    const host = await startHost();

    const response = await host.postEvent(EVENT, { 'Content-Type': 'text/plain' });

    expect([response.status, await response.json()]).toEqual([400, { error: 'JSON body is a required field' }]);
  });

  it('names the invalid prop in the response', async () => {
    const host = await startHost();

    const response = await host.postEvent({ event: 'match_started', props: { source: 'voice' } });

    expect(await response.json()).toEqual({ error: 'props.source must be one of the following values: scan, manual' });
  });
});

describe('log', () => {
  it('has one JSON line with only the time, the event and its props', async () => {
    const host = await startHost();

    await host.postEvent(EVENT);

    expect(host.logLines.map((line) => JSON.parse(line))).toEqual([
      { time: expect.any(String), event: 'match_started', props: { source: 'scan' } },
    ]);
  });

  it('has no line for a rejected event', async () => {
    const host = await startHost();

    await host.postEvent({ event: 'app_opened', props: { playerName: 'Jinx' } });

    expect(host.logLines).toEqual([]);
  });

  it('has the type of an internal error but not its message', async () => {
    const writeLogLine = jest.fn().mockImplementationOnce(() => {
      throw new RangeError('Message that quotes the request');
    });
    const host = await startHost({ writeLogLine });

    await host.postEvent(EVENT);

    const [errorLine] = writeLogLine.mock.lastCall;
    expect(JSON.parse(errorLine)).toEqual({ time: expect.any(String), error: 'RangeError', status: 500 });
  });

  it('does not print a client address that a proxy forwards with its port', async () => {
    const consoleError = spyOnConsoleError();
    const host = await startHost({ trustedProxyCount: 1 });

    await host.postEvent(EVENT, { 'X-Forwarded-For': '203.0.113.1:50000' });

    expect(consoleError).not.toHaveBeenCalled();
  });
});

describe('rate limit', () => {
  it('accepts 60 events in a minute and answers 429 for the next', async () => {
    const host = await startHost();
    await exhaustRateLimit(host);

    const response = await host.postEvent(EVENT);

    expect([host.logLines.length, response.status]).toEqual([60, 429]);
  });

  it('does not apply to the manifest', async () => {
    const host = await startHost();
    await exhaustRateLimit(host);

    const response = await host.sendRequest('/manifest.json');

    expect(response.status).toBe(200);
  });

  it.each([
    [204, 'another client', '203.0.113.2'],
    [429, 'the same client', '203.0.113.1'],
    [429, 'the same client with its own X-Forwarded-For', '203.0.113.2, 203.0.113.1'],
  ])('answers %i behind a trusted proxy for %s', async (expectedStatus, _, forwardedFor) => {
    const host = await startHost({ trustedProxyCount: 1 });
    await exhaustRateLimit(host, { 'X-Forwarded-For': '203.0.113.1' });

    const response = await host.postEvent(EVENT, { 'X-Forwarded-For': forwardedFor });

    expect(response.status).toBe(expectedStatus);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const host = await startHost();
    await exhaustRateLimit(host);

    const response = await host.postEvent(EVENT, { 'X-Forwarded-For': '203.0.113.2' });

    expect(response.status).toBe(429);
  });

  it('warns when a request arrives through an undeclared proxy', async () => {
    const consoleError = spyOnConsoleError();
    const host = await startHost();

    await host.postEvent(EVENT, { 'X-Forwarded-For': '203.0.113.1' });

    expect(consoleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ERR_ERL_UNEXPECTED_X_FORWARDED_FOR' }));
  });
});
