import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** On iOS and in Node, `timeout` restarts with each received chunk. The signal limits the whole request. */
const addTimeoutSignal = (config) => ({ ...config, signal: AbortSignal.timeout(config.timeout) });

export const createHttpClient = (baseURL) => {
  // React Native sends cookies by default, and a cookie from a CDN would link one phone's requests.
  const httpClient = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS, withCredentials: false });
  httpClient.interceptors.request.use(addTimeoutSignal);
  return httpClient;
};
