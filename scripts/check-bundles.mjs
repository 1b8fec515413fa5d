// Fails if an exported iOS or Android bundle contains a module from dev/ or test/.
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './paths.mjs';

const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(dev|test)\/|\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const [sourceMapPath] = globSync(join(ROOT_DIRECTORY, `apps/mobile/dist/**/${platform}/*.hbc.map`));
  if (sourceMapPath === undefined) {
    throw new Error(`apps/mobile/dist holds no Hermes source map for platform "${platform}".`);
  }
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const projectModules = sources.filter((source) => !source.includes('node_modules/'));
  const developmentModules = projectModules.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${projectModules.length} project modules, none from dev/ or test/`);
}
