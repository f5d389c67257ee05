// Runs the server's Python in server/ with this script's arguments.
import { serverDirectory } from './environment.mjs';
import { runPython } from './runPython.mjs';

runPython(process.argv.slice(2), serverDirectory);
