// Tests of the release's native configuration and server address. No native toolchain is needed.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

function readNativeConfiguration() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
  return JSON.parse(output)._internal.modResults;
}

function readLibraryManifests() {
  // Notifee's manifest is inside its Android archive.
  const [archivePath] = globSync('node_modules/@notifee/react-native/android/libs/**/*.aar');
  execFileSync('python3', ['-m', 'zipfile', '--extract', archivePath, 'build/notifee']);
  return globSync([
    'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
    'build/notifee/AndroidManifest.xml',
  ]).map((path) => readFileSync(path, 'utf8'));
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Merges the manifests as Gradle does: the app's and the libraries' entries, less the blocked. */
function listAndroidPermissions({ manifest }) {
  const libraryEntry = /<uses-permission[^>]*android:name="([^"]+)"/g;
  const names = new Set(listMatches(readLibraryManifests().join('\n'), libraryEntry));
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', ''));
}

function listDocumentedPermissions(platform) {
  const rows = readFileSync('docs/deployment.md', 'utf8').split('\n');
  const platformRows = rows.filter((row) => row.startsWith(`| ${platform} `));
  return listMatches(platformRows.join('\n'), /`(\w+)`/g).sort();
}

const { android, ios } = readNativeConfiguration();

test('Android asks for exactly the permissions that docs/deployment.md explains', () => {
  const permissions = listAndroidPermissions(android.manifest);

  assert.deepEqual(permissions.sort(), listDocumentedPermissions('Android'));
});

test('iOS asks for exactly the permissions that docs/deployment.md explains', () => {
  const permissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(permissions.sort(), listDocumentedPermissions('iOS'));
});

for (const apiUrl of ['', 'http://keyrack.example']) {
  test(`a release with the server address "${apiUrl}" is not bundled`, () => {
    const { status, stderr } = spawnSync(
      'npx',
      ['expo', 'export', '--output-dir', 'build/refused'],
      {
        env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
        encoding: 'utf8',
      },
    );

    assert.notEqual(status, 0);
    assert.match(stderr, /https:\/\/ address in EXPO_PUBLIC_API_URL/);
  });
}
