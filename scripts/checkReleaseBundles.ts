/** Fails when a release bundle in dist/ is missing or holds a module from dev/ or from a test. */

import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev\/|src\/(.*\/)?testing\/)/;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc.map'));
  if (!sourceMapName) throw new Error(`No Hermes source map in ${bundleDirectory}.`);

  const sourceMapText = readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8');
  const sources: string[] = JSON.parse(sourceMapText).sources;
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} bundle lacks /src/App.tsx.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/.`);
}
