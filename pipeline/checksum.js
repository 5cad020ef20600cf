import { createHash } from 'node:crypto';

export const computeSha256 = (content) => createHash('sha256').update(content).digest('hex');
