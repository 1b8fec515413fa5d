// Starts the API, Metro and the browser preview. If one of them exits, the others are stopped.
import concurrently from 'concurrently';

import { API_DIRECTORY, ROOT_DIRECTORY, requirePythonPath } from './paths.mjs';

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
