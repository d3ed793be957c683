// Usage: node scripts/check-release-bundle.js SOURCE_MAP
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const projectRoot = path.join(__dirname, '..');
const sourceMap = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const modulePaths = sourceMap.sources.map(sourcePath =>
  path.relative(projectRoot, sourcePath),
);

assert(
  modulePaths.includes('App.tsx'),
  `The source map does not list App.tsx under ${projectRoot}.`,
);
assert.deepEqual(
  modulePaths.filter(modulePath => /^(dev|test)\//.test(modulePath)),
  [],
  'The release bundle contains modules from dev/ or test/.',
);
