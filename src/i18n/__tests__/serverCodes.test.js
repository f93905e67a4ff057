import { getTexts, searchSources } from '../../../jest/translations';

const SERVER_FILES = 'server/keyrack/**/*.py';

// The app reacts to these with its offline state, a form, or a message built from their details.
const SEPARATELY_HANDLED_CODES = [
  'database_unavailable',
  'guest_required',
  'report_not_accepted',
  'restriction_violation',
  'unit_has_future_stays',
];

// These refuse requests that the app does not send.
const MALFORMED_REQUEST_CODES = [
  'conflicting_price_changes',
  'date_in_future',
  'invalid_columns',
  'invalid_cursor',
  'month_not_ended',
  'no_changes',
  'retention_not_ended',
];

const englishTexts = getTexts('en');

function listUntranslatedCodes(codes, groupNames) {
  return codes
    .filter((code) => ![...SEPARATELY_HANDLED_CODES, ...MALFORMED_REQUEST_CODES].includes(code))
    .filter((code) => !groupNames.some((groupName) => englishTexts.has(`${groupName}.${code}`)));
}

test('each ApiError code has a text', () => {
  const codes = searchSources(SERVER_FILES, /^ {4}code = "(\w+)"/gm);

  expect(listUntranslatedCodes(codes, ['errors', 'imports.fileErrors'])).toEqual([]);
});

test('each field error code has a text', () => {
  const codes = searchSources(SERVER_FILES, /InvalidFieldError\(\s*[^,()]+,\s*"(\w+)"/g);

  expect(listUntranslatedCodes(codes, ['fieldErrors'])).toEqual([]);
});

test('each error code of an imported row has a text', () => {
  const codes = searchSources(
    'server/keyrack/integrations/imports/**/*.py',
    /(?:InvalidCellError|Problem)\("(\w+)"/g,
  );

  expect(listUntranslatedCodes(codes, ['imports.rowErrors', 'imports.rowWarnings'])).toEqual([]);
});

test.each([
  ['FeedErrorCode', 'feeds.errors'],
  ['RegistrationProblem', 'registration.problems'],
])('each %s has a text in %s', (enumName, groupName) => {
  const classPattern = new RegExp(`^class ${enumName}\\(StrEnum\\):((?:\\n+ .*)+)`, 'gm');
  const [classBody] = searchSources(SERVER_FILES, classPattern);
  const codes = classBody.match(/[A-Z_]+(?= = )/g).map((memberName) => memberName.toLowerCase());

  expect(listUntranslatedCodes(codes, [groupName])).toEqual([]);
});
