// Starts the server, Metro and the browser preview. Ctrl-C, or the exit of any one, stops all.
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { concurrently } from 'concurrently';

import {
  apiPort,
  exitWithMessage,
  getPythonPath,
  metroPort,
  previewPort,
  rootDirectory,
} from './environment.mjs';

const POLL_INTERVAL_MS = 500;

const isPortFree = port =>
  new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });

const isResponding = url =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

const waitUntilResponding = async url => {
  while (!(await isResponding(url))) {
    await delay(POLL_INTERVAL_MS);
  }
};

const printAddresses = async () => {
  await waitUntilResponding(`http://127.0.0.1:${apiPort}/health`);
  await waitUntilResponding(`http://127.0.0.1:${previewPort}/`);
  console.log(`
Ringwell is running. Ctrl-C stops it.
  Preview  http://localhost:${previewPort}  (the panel beside it signs you in)
  API      http://localhost:${apiPort}
  Phone    npm run android, or npm run ios (see docs/phones.md)
`);
};

getPythonPath();
const ports = {
  API_PORT: apiPort,
  PREVIEW_PORT: previewPort,
  METRO_PORT: metroPort,
};
for (const [variable, port] of Object.entries(ports)) {
  if (!(await isPortFree(port))) {
    exitWithMessage(`Port ${port} is in use: set ${variable} in .env.`);
  }
}

// The phone's bundle takes the API address from this variable.
process.env.RINGWELL_API_URL ??= `http://localhost:${apiPort}`;

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    {
      name: 'metro',
      command: `npm run --silent dev:metro -- --port ${metroPort} --no-interactive`,
    },
    {
      name: 'preview',
      command: 'npm run --silent dev:preview -- --logLevel warn',
    },
  ],
  { cwd: rootDirectory, killOthersOn: ['success', 'failure'] },
);
printAddresses();
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
