// The patched variant of the fake recognizer is valid only while these hold.
import { readFileSync } from 'node:fs';

function readLibraryFile(relativePath) {
  const filePath = require.resolve(
    `react-native-vision-camera-ocr-plus/${relativePath}`,
  );
  return readFileSync(filePath, 'utf8');
}

test('the installed Kotlin recognizer clears its result on read', () => {
  const source = readLibraryFile(
    'android/src/main/java/com/margelo/nitro/visioncameraocrplus/HybridTextRecognizer.kt',
  );

  expect(source).toMatch(/var lastResult.*\s+get\(\) = .*getAndSet\(null\)/);
});

test('the installed Swift recognizer clears its result on read', () => {
  const source = readLibraryFile('ios/HybridTextRecognizer.swift');

  expect(source).toMatch(/result = lastResult\s+lastResult = nil\s+return/);
});
