import { parseArgs } from 'node:util';
import { buildBundle } from './bundle.js';
import { publishBundle } from './publish.js';

const { values } = parseArgs({
  options: {
    source: { type: 'string', default: 'game-sources' },
    output: { type: 'string', default: 'server/public' },
  },
});
const manifest = publishBundle(buildBundle(values.source), values.output);
console.log(`Published patch ${manifest.version} as ${manifest.bundleUrl}`);
