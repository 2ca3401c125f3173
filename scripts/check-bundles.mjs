// Fails if a production bundle in dist/ contains a module from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_SOURCE = /^\/(dev|test)\//;

function listBundleSources(platform) {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  // If source maps named their files in another form, the next assertion would always pass.
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source maps lack /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains modules from dev/ or test/`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
