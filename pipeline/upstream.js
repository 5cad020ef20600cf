export const DEFAULT_SOURCE_DIRECTORY = 'game-sources';

/** Upstream base URL of each top-level directory in the source directory. */
export const UPSTREAM_URLS = {
  aramhex: 'https://raw.githubusercontent.com/czgreat/aramhex-data/main',
  communitydragon: 'https://raw.communitydragon.org/{patch}/plugins/rcp-be-lol-game-data/global/default',
  ddragon: 'https://ddragon.leagueoflegends.com',
};

/** Maps `sourcePath`, which is relative to the source directory, to the URL that serves it. */
export const getUpstreamUrl = (sourcePath, patch, upstreamUrls = UPSTREAM_URLS) => {
  const [sourceName, ...pathSegments] = sourcePath.split('/');
  const baseUrl = upstreamUrls[sourceName].replace('{patch}', patch).replace(/\/$/, '');
  return [baseUrl, ...pathSegments.map(encodeURIComponent)].join('/');
};
