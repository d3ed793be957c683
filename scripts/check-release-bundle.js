// Usage: node scripts/check-release-bundle.js SOURCE_MAP
// The paths in SOURCE_MAP must be relative to the project root.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));

assert(
  sources.includes('App.tsx'),
  'The source map has no App.tsx, so its paths are not relative to the project root.',
);
assert.deepEqual(
  sources.filter(sourcePath => /^(dev|test)\//.test(sourcePath)),
  [],
  'The release bundle contains modules from dev/ or test/.',
);
