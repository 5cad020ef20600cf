const fetchText = async (httpClient, url) => {
  const response = await httpClient.get(url, { responseType: 'text', validateStatus: (status) => status === 200 });
  return response.data;
};

/** Rejects when the body is not JSON, as with a captive portal's sign-in page. */
export const fetchManifest = async (httpClient) => JSON.parse(await fetchText(httpClient, '/manifest.json'));

/** Resolves to the unparsed body, because the checksum covers the exact text. */
export const fetchBundleText = (httpClient, manifest) => fetchText(httpClient, manifest.bundleUrl);
