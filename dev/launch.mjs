import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import express from 'express';
import { createStandInHost } from './host/standInHost.mjs';
import { createOcrFilesRouter } from './launcher/ocrFiles.mjs';
import { assertPortIsFree, LOOPBACK_ADDRESS, readPort, startServer } from './launcher/ports.mjs';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PARENT_POLL_INTERVAL_MS = 500;

const startExpo = (port, hostUrl) =>
  spawn(process.execPath, [EXPO_CLI_PATH, 'start', import.meta.dirname, '--localhost', '--port', String(port)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Skips the download of React Native DevTools, which a browser does not use.
      EXPO_UNSTABLE_HEADLESS: '1',
      // The dev server adds this to each bundle that it serves, so it never enters Metro's shared transform cache.
      EXPO_PUBLIC_DATA_HOST_URL: hostUrl,
    },
  });

const addParentExitListener = (listener) => {
  const parentPid = process.ppid;
  setInterval(() => process.ppid !== parentPid && listener(), PARENT_POLL_INTERVAL_MS);
};

try {
  await assertPortIsFree('PORT');
  await startServer('DATA_HOST_PORT', express().use('/ocr', createOcrFilesRouter()).use(createStandInHost()));
} catch (error) {
  console.error(`The preview failed to start. ${error.message}`);
  process.exit(1);
}

const previewPort = readPort('PORT');
const dataHostUrl = `http://${LOOPBACK_ADDRESS}:${readPort('DATA_HOST_PORT')}`;
const expoProcess = startExpo(previewPort, dataHostUrl);
const stopExpo = () => expoProcess.kill();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopExpo);
// npm sends SIGTERM only to the script's shell, and dash exits without forwarding it.
if (process.env.npm_lifecycle_event === 'dev') addParentExitListener(stopExpo);

console.log(`
  Snappick:  http://localhost:${previewPort}
  Data host: ${dataHostUrl}

  The first page load builds the app, which can take a minute. Ctrl-C stops both servers.
`);

const [exitCode] = await once(expoProcess, 'exit');
process.exit(exitCode ?? 0);
