import { i18n, SUPPORTED_LANGUAGES } from '..';
import { expo as appConfig } from '../../../app.json';
import { getTexts, searchSources } from '../../../jest/translations';

const APP_FILES = 'src/**/*.{js,jsx}';
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

const englishTexts = getTexts('en');
const englishKeys = [...englishTexts.keys()];

/** Returns the English keys, with the plural forms of `language` in place of the English ones. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishKeys.flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)];
}

function joinPlaceholders(text = '') {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

/** `key` may lack its plural or context suffix, or name a group of texts. */
function isDefined(key) {
  return englishKeys.some(
    (fullKey) => fullKey === key || fullKey.startsWith(`${key}_`) || fullKey.startsWith(`${key}.`),
  );
}

describe.each(SUPPORTED_LANGUAGES)('language %s', (language) => {
  const texts = getTexts(language);
  const expectedKeys = listExpectedKeys(language);

  test('no key or plural form is missing or empty', () => {
    expect(expectedKeys.filter((key) => !texts.get(key))).toEqual([]);
  });

  test('there is no extra key or plural form', () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });
});

describe.each(SUPPORTED_LANGUAGES.filter((code) => code !== 'en'))('translation %s', (language) => {
  test('each text has the placeholders of the English text', () => {
    const mismatches = [...getTexts(language)].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return joinPlaceholders(text) !== joinPlaceholders(englishText);
    });

    expect(mismatches).toEqual([]);
  });

  test('app.json has the iOS permission texts', () => {
    expect(appConfig.locales[language].ios).toEqual({
      NSCameraUsageDescription: expect.any(String),
      NSFaceIDUsageDescription: expect.any(String),
      NSPhotoLibraryUsageDescription: expect.any(String),
    });
  });
});

test('app.json declares the supported languages', () => {
  expect(appConfig.plugins).toContainEqual([
    'expo-localization',
    { supportedLocales: SUPPORTED_LANGUAGES },
  ]);
});

test('each literal key passed to t is defined', () => {
  const keys = searchSources(APP_FILES, /\bt\(\s*'([^']+)'/g);

  expect(keys.filter((key) => !isDefined(key))).toEqual([]);
});

test('each literal key in a table or a conditional expression is defined', () => {
  const groupNames = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');
  const keys = searchSources(
    APP_FILES,
    new RegExp(`['"]((?:${groupNames})\\.[a-z][\\w.]*)['"]`, 'g'),
  );

  expect(keys.filter((key) => !isDefined(key))).toEqual([]);
});
