// Runs the Flask CLI on the dev entry. File arguments resolve from the caller's directory.
import { runPython } from './runPython.mjs';

runPython(
  ['-m', 'flask', '--app', 'dev.app:create_dev_app', ...process.argv.slice(2)],
  process.env.INIT_CWD,
);
