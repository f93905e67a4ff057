import { globSync, readFileSync } from 'node:fs';

import { i18n } from '../src/i18n';

function listEntries(resources, keyPrefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${name}`, value]]
      : listEntries(value, `${keyPrefix}${name}.`),
  );
}

/** Returns a Map from each full key of `language`, such as "common.save", to its text. */
export function getTexts(language) {
  return new Map(listEntries(i18n.getResourceBundle(language, 'translation')));
}

/** Returns each distinct first group of `pattern` in the files of `fileGlob`, tests excluded. */
export function searchSources(fileGlob, pattern) {
  const matches = globSync(fileGlob)
    .filter((path) => !path.includes('__tests__'))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)]);
  if (matches.length === 0) throw new Error(`No file of ${fileGlob} matches ${pattern}.`);
  return [...new Set(matches.map((match) => match[1]))];
}
