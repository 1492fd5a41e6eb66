import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Reads the source maps that `npm run check:bundles` has exported.
for (const platform of ['ios', 'android', 'web']) {
  const bundleDirectory = path.join('output/bundles/_expo/static/js', platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );

  assert.ok(
    sources.includes('/src/App.tsx'),
    `the ${platform} source maps do not list /src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|scripts)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
