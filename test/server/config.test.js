import { parseConfig } from '../../server/config.js';

it.each([
  ['unset', {}],
  ['empty', { PORT: '', TRUSTED_PROXY_COUNT: '' }],
])('uses the defaults for %s variables', (_, environment) => {
  expect(parseConfig(environment)).toEqual({ port: 8787, trustedProxyCount: 0 });
});

it('reads both variables as numbers, ignoring surrounding whitespace', () => {
  expect(parseConfig({ PORT: ' 9000\r', TRUSTED_PROXY_COUNT: '2' })).toEqual({ port: 9000, trustedProxyCount: 2 });
});

it.each([
  [{ PORT: 'http' }, 'PORT must be a number, received "http"'],
  [{ PORT: '65536' }, 'PORT must be less than or equal to 65535'],
  [{ TRUSTED_PROXY_COUNT: 'true' }, 'TRUSTED_PROXY_COUNT must be a number, received "true"'],
  [{ TRUSTED_PROXY_COUNT: '-1' }, 'TRUSTED_PROXY_COUNT must be greater than or equal to 0'],
])('rejects %j', (environment, expectedMessage) => {
  expect(() => parseConfig(environment)).toThrow(expectedMessage);
});
