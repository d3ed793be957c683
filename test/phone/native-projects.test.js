import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function readProjectFile(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

const fontFileNames = readdirSync(
  path.join(ROOT_DIRECTORY, 'assets/fonts'),
).filter(fileName => fileName.endsWith('.ttf'));

describe('Android', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('requests only the network state, the camera and the vibrator', () => {
    const matches = manifest.matchAll(/"android\.permission\.(\w+)" \/>/g);

    expect(Array.from(matches, match => match[1])).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'VIBRATE',
    ]);
  });

  test('removes INTERNET from the release build', () => {
    expect(
      readProjectFile('android/app/src/release/AndroidManifest.xml'),
    ).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  test('opts out of backup and device transfer', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('"@xml/data_extraction_rules"');
  });

  test('does not sign the release build with the debug key', () => {
    expect(readProjectFile('android/app/build.gradle')).not.toMatch(
      /release \{[^}]*signingConfigs\.debug/,
    );
  });
});

describe('iOS', () => {
  const infoPlist = readProjectFile('ios/Doorlight/Info.plist');
  const project = readProjectFile('ios/Doorlight.xcodeproj/project.pbxproj');

  test('has a usage description for the camera only', () => {
    expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  test.each(fontFileNames)('registers the font %s', fileName => {
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  });

  test.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app bundle',
    fileName => {
      expect(project).toContain(`/* ${fileName} in Resources */,`);
    },
  );
});
