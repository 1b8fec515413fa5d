// Writes the OpenAPI file, and the app's types and engine thresholds.
// With --check, fails instead if one of them is out of date.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import openapiTypescript, { COMMENT_HEADER, astToString } from 'openapi-typescript';

import { API_DIRECTORY, ROOT_DIRECTORY, requirePythonPath } from './paths.mjs';

function runPython(...pythonArguments) {
  return execFileSync(requirePythonPath(), pythonArguments, { cwd: API_DIRECTORY, encoding: 'utf8' });
}

const schemaText = runPython(
  'manage.py',
  'spectacular',
  '--validate',
  '--fail-on-warn',
  '--settings',
  'dev.settings',
);
const thresholdsJson = runPython('-m', 'dev.engine_thresholds');

const generatedFiles = {
  'apps/api/openapi.yaml': schemaText,
  'apps/mobile/src/api/generated/schema.ts':
    COMMENT_HEADER + astToString(await openapiTypescript(schemaText)),
  'apps/mobile/src/api/generated/engineThresholds.ts':
    '// Generated from apps/api/dev/engine_thresholds.py by `npm run generate:api`. Do not edit.\n' +
    `export const ENGINE_THRESHOLDS = ${thresholdsJson} as const;\n`,
};

for (const [relativePath, content] of Object.entries(generatedFiles)) {
  const filePath = join(ROOT_DIRECTORY, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is out of date. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
