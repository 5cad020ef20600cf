import { createHash } from 'node:crypto';
import { AxiosError } from 'axios';
import { createHttpClient } from '../../src/api/client.js';
import { analyticsEventSchema } from '../../src/domain/analyticsEvents.js';

export const computeChecksum = (text) => `sha256:${createHash('sha256').update(text).digest('hex')}`;

/** Returns what a host serves for `bundle`. */
export const createPublication = (bundle, manifestOverrides) => {
  const { version } = bundle;
  const bundleText = JSON.stringify(bundle);
  const manifest = { version, checksum: computeChecksum(bundleText), bundleUrl: `/bundles/${version}.json` };
  return { manifest: { ...manifest, ...manifestOverrides }, bundleText };
};

/**
 * An in-memory data host behind the app's own axios client. `requests` lists every attempted `{ method, url, body }`,
 * and `events` lists each `{ event, props }` that the real host would accept.
 */
export const createFakeDataHost = (bundle) => {
  const requests = [];
  const events = [];
  let publication = createPublication(bundle);
  let isOffline = false;
  let errorStatus = null;
  let hold = null;

  const receiveEvent = (body) => {
    if (!analyticsEventSchema.isValidSync(body)) return { status: 400 };
    events.push(body);
    return { status: 204 };
  };

  const routeRequest = ({ url, body }) => {
    if (errorStatus) return { status: errorStatus };
    if (url === '/manifest.json') return { status: 200, data: JSON.stringify(publication.manifest) };
    if (url === publication.manifest.bundleUrl) return { status: 200, data: publication.bundleText };
    return url === '/events' ? receiveEvent(body) : { status: 404 };
  };

  const httpClient = createHttpClient('https://data.test');
  httpClient.defaults.adapter = async (config) => {
    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    if (hold && request.url.startsWith(hold.urlPrefix)) await hold.released;
    if (isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { ...routeRequest(request), headers: {}, config };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(`Unexpected status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    httpClient,
    requests,
    events,
    publish: (nextBundle, manifestOverrides) => {
      publication = createPublication(nextBundle, manifestOverrides);
    },
    setOffline: (nextIsOffline) => {
      isOffline = nextIsOffline;
    },
    /** Every response has `status` until it is set to null. */
    setErrorStatus: (status) => {
      errorStatus = status;
    },
    /** Suspends the responses under `urlPrefix`, such as '/bundles', until the returned function is called. */
    holdResponses: (urlPrefix = '/') => {
      let releaseResponses;
      const released = new Promise((resolve) => {
        releaseResponses = resolve;
      });
      hold = { urlPrefix, released };
      return releaseResponses;
    },
  };
};
