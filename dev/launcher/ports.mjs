import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const DEFAULT_PORTS = { PORT: 8081, DATA_HOST_PORT: 8787 };
const MAX_PORT = 65_535;

export const readPort = (variableName) => {
  const value = process.env[variableName] || DEFAULT_PORTS[variableName];
  const port = Number(value);
  if (Number.isInteger(port) && port >= 1 && port <= MAX_PORT) return port;
  throw new Error(`${variableName} must be an integer from 1 to ${MAX_PORT}, received "${value}".`);
};

/** Resolves to an HTTP server on the loopback port that the environment variable names. */
export const startServer = async (variableName, handleRequest) => {
  const port = readPort(variableName);
  const server = createServer(handleRequest).listen(port, LOOPBACK_ADDRESS);
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Set ${variableName} to a free port.`, { cause: error });
  }
};

export const assertPortIsFree = async (variableName) => {
  const server = await startServer(variableName);
  await once(server.close(), 'close');
};
