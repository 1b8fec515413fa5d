// Starts the API, Metro and the browser preview. If one of them exits, the others are stopped.
import concurrently from 'concurrently';

import { API_DIRECTORY, ROOT_DIRECTORY, requirePythonPath } from './paths.mjs';

// On older versions Metro starts, and then fails on the first reload.
const MIN_NODE_MAJOR_VERSION = 22;

if (Number.parseInt(process.versions.node, 10) < MIN_NODE_MAJOR_VERSION) {
  console.error(`Node ${process.versions.node} is too old. Install the version in .nvmrc.`);
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'api', command: `"${requirePythonPath()}" -u -m dev`, cwd: API_DIRECTORY, prefixColor: 'green' },
    { name: 'metro', command: 'npm run --silent dev:metro', cwd: ROOT_DIRECTORY, prefixColor: 'blue' },
    { name: 'preview', command: 'npm run --silent dev:preview', cwd: ROOT_DIRECTORY, prefixColor: 'magenta' },
  ],
  { prefix: 'name', killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
