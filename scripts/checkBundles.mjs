// Exports the iOS and Android bundles, and verifies that they hold the app and nothing from dev/.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

execSync('expo export --platform ios --platform android --source-maps --output-dir build/native', {
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://keyrack.example' },
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const [sourceMapPath] = globSync(`build/native/_expo/static/js/${platform}/*.map`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));

  assert(
    projectSources.some((source) => source.endsWith('src/App.jsx')),
    `The ${platform} bundle lacks src/App.jsx.`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)dev\//.test(source)),
    [],
  );
  console.log(
    `The ${platform} bundle has ${projectSources.length} project modules, none from dev/.`,
  );
}
