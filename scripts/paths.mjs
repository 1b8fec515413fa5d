import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
export const API_DIRECTORY = join(ROOT_DIRECTORY, 'apps/api');

/** Returns the server's interpreter, or exits with the command that installs it. */
export function requirePythonPath() {
  const pythonPath = join(API_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    console.error("The server's packages are missing. Run: poetry -C apps/api install");
    process.exit(1);
  }
  return pythonPath;
}
