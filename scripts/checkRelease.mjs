// Tests of the release's native configuration and server address. No native toolchain is needed.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, rmSync } from 'node:fs';
import { test } from 'node:test';

const PREBUILD_DIRECTORY = 'build/prebuild';

function readNativeConfiguration() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
  return JSON.parse(output)._internal.modResults;
}

/** Runs `expo prebuild` on a copy, which leaves a developer's own `android/` as it is. */
function generateAndroidProject() {
  rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, `${PREBUILD_DIRECTORY}/${path}`, { recursive: true });
  }
  const options = ['--platform', 'android', '--no-install'];
  execFileSync('npx', ['expo', 'prebuild', PREBUILD_DIRECTORY, ...options], { stdio: 'pipe' });
}

function readAndroidFile(pattern) {
  const [path] = globSync(`${PREBUILD_DIRECTORY}/android/${pattern}`);
  return readFileSync(path, 'utf8');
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
generateAndroidProject();

test('Android asks for exactly the permissions that docs/deployment.md explains', () => {
  const permissions = listAndroidPermissions(android.manifest);

  assert.deepEqual(permissions.sort(), listDocumentedPermissions('Android'));
});

test('iOS asks for exactly the permissions that docs/deployment.md explains', () => {
  const permissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(permissions.sort(), listDocumentedPermissions('iOS'));
});

test('R8 keeps the constructor of the Room database that WorkManager opens at launch', () => {
  const rules = readAndroidFile('app/proguard-rules.pro').split('\n');

  assert(rules.includes('-keep class * extends androidx.room.RoomDatabase { <init>(); }'));
});

test('Gradle looks for Notifee only in its npm package', () => {
  assert.match(
    readAndroidFile('build.gradle'),
    /exclusiveContent \{.*@notifee\/react-native\/android\/libs.*includeGroup "app\.notifee"/s,
  );
});

test('a launch from Recents drops its old link before the modules read it', () => {
  assert.match(
    readAndroidFile('app/src/main/**/MainActivity.kt'),
    /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate/s,
  );
});

test('expo-task-manager is at least 58.0.16, before which Android tasks can hang', () => {
  const { version } = JSON.parse(readFileSync('node_modules/expo-task-manager/package.json'));

  assert(version.localeCompare('58.0.16', 'en', { numeric: true }) >= 0, `Found ${version}.`);
});

test('the phone commands of the README leave port 8081 to `npm run dev`', () => {
  const commands = listMatches(readFileSync('README.md', 'utf8'), /`npx expo (run:[^`]+)`/g);

  assert.deepEqual(commands, [
    'run:android --device --no-bundler',
    'run:ios --device --no-bundler',
  ]);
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
