import openApi from '../../../server/openapi.json';
import { STORED_FIELDS, STORED_MAP_FIELDS, WITHHELD_FIELDS } from '../offlineCacheFields';
import { pickStoredFields } from '../offlineCacheFormat';

// No query with PERSISTED_QUERY reads these. Every other GET response counts as persisted.
const UNPERSISTED_PATHS = [
  '/account',
  '/account/deletion',
  '/availability',
  '/availability/alternatives',
  '/availability/full-nights',
  '/availability/surcharges',
  '/billing-profile',
  '/blocks/affected-reservations',
  '/booking-page',
  '/bulk-edit',
  '/calendar-feeds/{id}',
  '/calendar/move-proposal',
  '/calendar/swap-proposal',
  '/contacts/{id}/duplicates',
  '/contacts/{id}/erasure',
  '/contacts/{id}/export',
  '/document-copies',
  '/document-copies/{id}',
  '/double-bookings/{id}/alternatives',
  '/gaps',
  '/guests/{id}',
  '/health',
  '/host-profile',
  '/imports/progress',
  '/locale-options',
  '/message-settings',
  '/message-templates',
  '/properties/{id}',
  '/properties/{id}/deletion',
  '/pushes',
  '/registration/monthly-report',
  '/registration/retention',
  '/registration/settings',

  '/reservations/{id}/bill-details',
  '/reservations/{id}/check-out-preview',
  '/reservations/{id}/guest-link',
  '/reservations/{id}/guest-submissions',
  '/reservations/{id}/messages',
  '/reservations/{id}/move-quotes',
  '/reservations/{id}/registration-cancellations',
  '/reservations/{id}/proposed-charges',
  '/reservations/{id}/returning-guests',
  '/reservations/{id}/tax-correction',
  '/seasons',
  '/settlements',
  '/settlements/preview',
  '/stay-discounts',
  '/stats/properties',
  '/stats/rows',
  '/team/invites/received',
  '/unit-groups',
];

/** Returns `{ name, location, isMap }` for each field of a JSON schema, at any depth. */
function listFields(schema, location) {
  if (schema.$ref) {
    const schemaName = schema.$ref.split('/').at(-1);
    return listFields(openApi.components.schemas[schemaName], location);
  }
  const ownFields = Object.entries(schema.properties ?? {}).flatMap(([name, fieldSchema]) => [
    { name, location: `${location}.${name}`, isMap: isMapSchema(fieldSchema) },
    ...listFields(fieldSchema, `${location}.${name}`),
  ]);
  const subschemas = [schema.items, schema.anyOf, schema.oneOf].flat().filter(Boolean);
  return [...ownFields, ...subschemas.flatMap((subschema) => listFields(subschema, location))];
}

function isMapSchema(schema) {
  return (schema.anyOf ?? [schema]).some((variant) => variant.additionalProperties);
}

function listPersistedFields() {
  return Object.entries(openApi.paths)
    .filter(([path]) => !UNPERSISTED_PATHS.includes(path))
    .flatMap(([path, { get }]) => {
      const schema = get?.responses[200]?.content?.['application/json']?.schema;
      return schema ? listFields(schema, `GET ${path}: body`) : [];
    });
}

function getListName({ isMap }) {
  return isMap ? 'STORED_MAP_FIELDS' : 'STORED_FIELDS';
}

function isListed({ name, isMap }) {
  return WITHHELD_FIELDS.has(name) || (isMap ? STORED_MAP_FIELDS : STORED_FIELDS).has(name);
}

test('each field of a persisted response is listed as stored or as withheld', () => {
  const problems = listPersistedFields()
    .filter((field) => !isListed(field))
    .map(
      (field) =>
        `${field.location} is dropped offline. Add '${field.name}' to ${getListName(field)} or ` +
        'WITHHELD_FIELDS in src/services/offlineCacheFields.js, or, if no query persists this ' +
        'response, its path to UNPERSISTED_PATHS in this test.',
    );

  expect(problems).toEqual([]);
});

test('each stored field is in a persisted response', () => {
  const knownNames = [...listPersistedFields().map(({ name }) => name), 'pageParams', 'pages'];

  expect([...STORED_FIELDS].filter((name) => !knownNames.includes(name))).toEqual([]);
});

test('no field is in two lists', () => {
  const names = [...WITHHELD_FIELDS, ...STORED_MAP_FIELDS, ...STORED_FIELDS];

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('a map keeps all its entries', () => {
  const data = { attentionItems: [{ balances: { 'reservation-1': '120.00' } }] };

  expect(pickStoredFields(data)).toEqual(data);
});

test('an infinite query keeps its pages and cursors', () => {
  const data = { pages: [{ items: [{ id: 'contact-1' }], nextCursor: null }], pageParams: [null] };

  expect(pickStoredFields(data)).toEqual(data);
});
