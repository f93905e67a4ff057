// Writes server/openapi.json and src/services/schema.d.ts. With --check, verifies them instead.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const openApiJson = execFileSync('poetry', ['-C', 'server', 'run', 'keyrack', 'openapi'], {
  encoding: 'utf8',
  maxBuffer: Infinity,
});
const types = await generateTypes(JSON.parse(openApiJson), {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
});
const contentsByPath = {
  'server/openapi.json': openApiJson,
  'src/services/schema.d.ts': COMMENT_HEADER + astToString(types),
};

for (const [path, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, contents);
  } else if (readFileSync(path, 'utf8') !== contents) {
    console.error(`${path} is out of date: run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
