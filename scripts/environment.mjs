// Paths, `.env` and prerequisite checks that the npm scripts share.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
export const serverDirectory = path.join(rootDirectory, 'server');

const envFile = path.join(rootDirectory, '.env');
if (existsSync(envFile)) {
  process.loadEnvFile(envFile);
}

export const apiPort = Number(process.env.API_PORT || 5050);
export const previewPort = Number(process.env.PREVIEW_PORT || 5173);
export const metroPort = Number(process.env.METRO_PORT || 8081);

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function getPythonPath() {
  const executable =
    process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(serverDirectory, '.venv', executable);
  if (!existsSync(pythonPath)) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  return pythonPath;
}
