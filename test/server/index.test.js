import { spawn } from 'node:child_process';
import { once } from 'node:events';

let hostProcess;

const spawnHost = (port) => {
  const output = { stdout: '', stderr: '' };
  // Without Jest's NODE_ENV=test, under which Express logs no errors.
  hostProcess = spawn(process.execPath, ['server/index.js'], { env: { PORT: port } });
  hostProcess.stdout.on('data', (chunk) => (output.stdout += chunk));
  hostProcess.stderr.on('data', (chunk) => (output.stderr += chunk));
  return output;
};

afterEach(() => {
  hostProcess.kill();
});

it('prints the accepted event and nothing about a malformed body', async () => {
  const output = spawnHost('0');
  await once(hostProcess.stderr, 'data');
  const [origin] = output.stderr.match(/http:\S+/);

  for (const body of ['{"event": malformed}', '{"event":"app_opened","props":{}}']) {
    await fetch(`${origin}/events`, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
  }
  hostProcess.kill();
  await once(hostProcess, 'close');

  expect(output).toEqual({
    stdout: expect.stringMatching(/^{"time":"[^"]+","event":"app_opened","props":{}}\n$/),
    stderr: `Data host listening on ${origin}\n`,
  });
});

it('exits with code 1 and names an invalid PORT', async () => {
  const output = spawnHost('http');

  const [exitCode] = await once(hostProcess, 'close');

  expect([exitCode, output.stderr]).toEqual([1, 'Data host failed to start: PORT must be a number, received "http"\n']);
});
