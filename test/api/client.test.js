import { createHttpClient } from '../../src/api/client.js';

it('times out after 10 seconds', () => {
  expect(createHttpClient('https://data.test').defaults.timeout).toBe(10_000);
});

it('turns off cookies', () => {
  expect(createHttpClient('https://data.test').defaults.withCredentials).toBe(false);
});
