const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/i;

/** Validates the value of EXPO_PUBLIC_DATA_HOST_URL, which Expo inlines when it builds the JavaScript bundle. */
export const parseDataHostUrl = (value = '') => {
  const dataHostUrl = value.trim();
  if (!HTTP_URL_PATTERN.test(dataHostUrl)) {
    throw new Error(
      `EXPO_PUBLIC_DATA_HOST_URL must be an http:// or https:// URL, received "${value}". ` +
        'Set it in .env.local (see .env.example) and restart the bundler.',
    );
  }
  return dataHostUrl;
};
