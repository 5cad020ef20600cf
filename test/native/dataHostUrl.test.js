import { parseDataHostUrl } from '../../src/native/dataHostUrl.js';

describe('parseDataHostUrl', () => {
  it.each(['http://192.168.1.20:8787', 'https://data.example.com/'])('accepts %s', (value) => {
    expect(parseDataHostUrl(value)).toBe(value);
  });

  it('trims surrounding whitespace', () => {
    expect(parseDataHostUrl(' https://data.example.com\r')).toBe('https://data.example.com');
  });

  it('names the variable and the fix when the value is missing', () => {
    expect(() => parseDataHostUrl(undefined)).toThrow(
      'EXPO_PUBLIC_DATA_HOST_URL must be an http:// or https:// URL, received "". Set it in .env.local',
    );
  });

  it.each(['192.168.1.20:8787', 'http://', 'ftp://data.example.com', 'http://data host'])('rejects %s', (value) => {
    expect(() => parseDataHostUrl(value)).toThrow(`received "${value}"`);
  });
});
