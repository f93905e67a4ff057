import { hashKey } from '@tanstack/react-query';

import { createCacheSerializer, deserializeCache, MAX_DATA_AGE_MS } from '../offlineCacheFormat';

const ONE_MEGABYTE_TEXT = 'a'.repeat(1_000_000);

function buildQuery(name, data, ageMs = 0) {
  const queryKey = [name];
  return {
    queryKey,
    queryHash: hashKey(queryKey),
    state: { data, dataUpdatedAt: Date.now() - ageMs },
  };
}

function serializeQueries(queries, serializeCache = createCacheSerializer()) {
  return serializeCache({ buster: 'user-1', timestamp: Date.now(), clientState: { queries } });
}

function listStoredNames(text) {
  return deserializeCache(text).clientState.queries.map((query) => query.queryKey[0]);
}

test('the oldest data is dropped when the cache exceeds its size limit', () => {
  const text = serializeQueries([
    buildQuery('older', ONE_MEGABYTE_TEXT, 2000),
    buildQuery('newer', ONE_MEGABYTE_TEXT, 1000),
  ]);

  expect(listStoredNames(text)).toEqual(['newer']);
});

test('the property list is kept before newer data', () => {
  const text = serializeQueries([
    buildQuery('newer', ONE_MEGABYTE_TEXT),
    { ...buildQuery('properties', ONE_MEGABYTE_TEXT, 1000), meta: { isEssential: true } },
  ]);

  expect(listStoredNames(text)).toEqual(['properties']);
});

test('a speculative query does not displace older data', () => {
  const text = serializeQueries([
    { ...buildQuery('next page', ONE_MEGABYTE_TEXT), meta: { isSpeculative: true } },
    buildQuery('visible page', ONE_MEGABYTE_TEXT, 1000),
  ]);

  expect(listStoredNames(text)).toEqual(['visible page']);
});

test('the size limit counts bytes, not characters', () => {
  const text = serializeQueries([buildQuery('accented', 'č'.repeat(1_000_000))]);

  expect(listStoredNames(text)).toEqual([]);
});

test('an oversized query does not displace older ones', () => {
  const text = serializeQueries([
    buildQuery('oversized', ONE_MEGABYTE_TEXT.repeat(2)),
    buildQuery('small', 'text', 1000),
  ]);

  expect(listStoredNames(text)).toEqual(['small']);
});

test('data expires by its own age, although the cache was saved recently', () => {
  const text = serializeQueries([
    buildQuery('old', 'text', MAX_DATA_AGE_MS),
    buildQuery('recent', 'text'),
  ]);

  jest.advanceTimersByTime(1);

  expect(listStoredNames(text)).toEqual(['recent']);
});

test('document data is not stored', () => {
  const guest = {
    lastName: 'Hoffmann',
    birthDate: '1988-03-14',
    documentType: 'passport',
    documentNumber: 'C01X00T47',
    documentNumberSuffix: '0T47',
  };

  const text = serializeQueries([buildQuery('reservation', { guests: [guest] })]);

  const [query] = deserializeCache(text).clientState.queries;
  expect(query.state.data).toEqual({ guests: [{ lastName: 'Hoffmann' }] });
});

test('a field that the app does not list is not stored', () => {
  const guest = { lastName: 'Hoffmann', visaNumber: 'D12345678' };

  const text = serializeQueries([buildQuery('reservation', { guests: [guest] })]);

  const [query] = deserializeCache(text).clientState.queries;
  expect(query.state.data).toEqual({ guests: [{ lastName: 'Hoffmann' }] });
});

test('changed data replaces the JSON of the previous save', () => {
  const serializeCache = createCacheSerializer();
  serializeQueries([buildQuery('reservation', { note: 'first' })], serializeCache);

  const text = serializeQueries(
    [buildQuery('reservation', { note: 'second\nline' })],
    serializeCache,
  );

  expect(deserializeCache(text).clientState.queries[0].state.data.note).toBe('second\nline');
});
