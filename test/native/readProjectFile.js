import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/**
 * @param {string} relativePath A path from the project's root.
 * @returns {string} The file's text.
 */
export const readProjectFile = relativePath =>
  readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
