import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startLoopbackServer } from '../support/loopbackServer.js';

const runLauncher = (env) => promisify(execFile)(process.execPath, ['dev/launch.mjs'], { env });

it('names a port that is in use', async () => {
  const { origin } = await startLoopbackServer(() => {});
  const { port } = new URL(origin);

  await expect(runLauncher({ PORT: port })).rejects.toMatchObject({
    code: 1,
    stderr: `The preview failed to start. Port ${port} is in use. Set PORT to a free port.\n`,
  });
});

it.each(['abc', '0', '70000'])('rejects PORT=%s', async (port) => {
  await expect(runLauncher({ PORT: port })).rejects.toMatchObject({
    code: 1,
    stderr: `The preview failed to start. PORT must be an integer from 1 to 65535, received "${port}".\n`,
  });
});
