import { spawn } from 'node:child_process';

import { getPythonPath, serverDirectory } from './environment.mjs';

// Runs the server's Python with `args` in `cwd`, and exits with its status.
export function runPython(args, cwd) {
  const child = spawn(getPythonPath(), args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, PYTHONPATH: serverDirectory },
  });
  // Ctrl-C reaches the child through the process group, so only wait for it.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('exit', code => process.exit(code ?? 1));
}
