import axios from 'axios';
import { computeSha256 } from './checksum.js';
import { parseJsonBytes } from './sourceReader.js';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const MAX_FILE_BYTES = 50_000_000;

/** Returns the bytes at `url` once they parse as JSON and match the optional `expectedSha256`. Errors name `url`. */
export const downloadJson = async (url, { expectedSha256, timeoutMs = DOWNLOAD_TIMEOUT_MS }) => {
  try {
    const { data: bytes } = await axios.get(url, {
      responseType: 'arraybuffer',
      maxContentLength: MAX_FILE_BYTES,
      // The `timeout` option stops counting at the response headers; a signal also covers the body.
      signal: AbortSignal.timeout(timeoutMs),
    });
    parseJsonBytes(bytes);
    const actualSha256 = computeSha256(bytes);
    if (expectedSha256 && actualSha256 !== expectedSha256) {
      throw new Error(`SHA-256 mismatch: expected ${expectedSha256}, received ${actualSha256}`);
    }
    return bytes;
  } catch (error) {
    const detail = axios.isCancel(error) ? `timeout after ${timeoutMs} ms` : error.message;
    throw new Error(`${url}: ${detail}`, { cause: error });
  }
};
