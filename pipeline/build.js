import { parseArgs } from 'node:util';
import { buildBundle } from './bundle.js';
import { publishBundle } from './publish.js';
import { DEFAULT_SOURCE_DIRECTORY } from './upstream.js';

const OPTIONS = {
  source: { type: 'string', default: DEFAULT_SOURCE_DIRECTORY },
  tables: { type: 'string', default: 'pipeline/tables' },
  output: { type: 'string', default: 'server/public' },
};

const reportWarning = (message) => console.warn(`Warning: ${message}`);

try {
  const { source, tables, output } = parseArgs({ options: OPTIONS }).values;
  const bundle = buildBundle({ sourceDirectory: source, tableDirectory: tables, reportWarning });
  publishBundle(bundle, output);
  const rowCounts = ['champions', 'augments', 'ratings', 'items'].map((key) => `${bundle[key].length} ${key}`);
  console.log(`Published patch ${bundle.version} to ${output}: ${rowCounts.join(', ')}`);
} catch (error) {
  console.error(`Build failed: ${error.message}`);
  process.exitCode = 1;
}
