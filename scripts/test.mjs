// Runs every check, in two parallel lanes and then end to end, and fails if any one fails.
import { concurrently } from 'concurrently';

import { getPythonPath, rootDirectory } from './environment.mjs';

// The end-to-end tests run alone, since a busy machine would make them time out.
const STAGES = [
  ['test:app', 'test:server', 'lint:app', 'lint:server', 'check:api'],
  ['test:e2e'],
];

const runStage = scriptNames =>
  concurrently(
    scriptNames.map(name => ({ name, command: `npm run --silent ${name}` })),
    { cwd: rootDirectory, maxProcesses: 2, group: true, raw: true },
  ).result.catch(closeEvents => closeEvents);

getPythonPath();
const results = [];
for (const scriptNames of STAGES) {
  results.push(...(await runStage(scriptNames)));
}

console.log();
for (const { command, exitCode, timings } of results) {
  const seconds = Math.round(timings.durationSeconds);
  const outcome = exitCode === 0 ? 'ok' : 'FAILED';
  console.log(`${command.name.padEnd(12)} ${outcome} (${seconds} s)`);
}
process.exit(results.every(({ exitCode }) => exitCode === 0) ? 0 : 1);
