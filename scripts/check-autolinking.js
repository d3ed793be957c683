// Fails unless every dependency with native code is autolinked on each platform
// for which react-native.config.js does not disable it.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { readdirSync } = require('node:fs');
const { dependencies } = require('../package.json');
const projectConfig = require('../react-native.config');

function hasNativeCode(packageName) {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

const resolvedConfig = JSON.parse(execSync('npx react-native config'));
const nativePackageNames = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasNativeCode(packageName),
);

for (const platform of ['android', 'ios']) {
  assert(resolvedConfig.project[platform], `No ${platform} project was found.`);
  for (const packageName of nativePackageNames) {
    const isDisabled =
      projectConfig.dependencies[packageName]?.platforms[platform] === null;
    const linkConfig =
      resolvedConfig.dependencies[packageName]?.platforms[platform];
    assert(
      isDisabled || linkConfig,
      `${packageName} is not autolinked on ${platform}.`,
    );
  }
}
