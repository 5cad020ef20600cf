import { parseArgs } from 'node:util';
import { downloadSources } from './sourceDownload.js';
import { DEFAULT_SOURCE_DIRECTORY, UPSTREAM_URLS } from './upstream.js';

const OPTIONS = {
  output: { type: 'string', default: DEFAULT_SOURCE_DIRECTORY },
  aramhex: { type: 'string', default: UPSTREAM_URLS.aramhex },
  communitydragon: { type: 'string', default: UPSTREAM_URLS.communitydragon },
  ddragon: { type: 'string', default: UPSTREAM_URLS.ddragon },
};

try {
  const { output, ...upstreamUrls } = parseArgs({ options: OPTIONS }).values;
  const { version } = await downloadSources({ outputDirectory: output, upstreamUrls });
  console.log(`Downloaded patch ${version} to ${output}`);
} catch (error) {
  console.error(`Download failed: ${error.message}`);
  process.exitCode = 1;
}
