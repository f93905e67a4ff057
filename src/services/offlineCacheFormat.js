// The stored form of the offline cache: bounded in size and age, and with only the listed fields.

import { STORED_FIELDS, STORED_MAP_FIELDS } from './offlineCacheFields';

export const MAX_DATA_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value that exceeds SQLite's 2 MB cursor window.
const MAX_BYTE_COUNT = 1_800_000;

/** Returns a deep copy of `data` with only the fields that the cache may store. */
export function pickStoredFields(data) {
  if (Array.isArray(data)) return data.map(pickStoredFields);
  if (data === null || typeof data !== 'object') return data;
  const storedData = {};
  for (const [name, value] of Object.entries(data)) {
    if (STORED_MAP_FIELDS.has(name)) storedData[name] = value;
    else if (STORED_FIELDS.has(name)) storedData[name] = pickStoredFields(value);
  }
  return storedData;
}

// Checks `dataUpdatedAt` of each query, because each save renews the timestamp of the whole cache.
function isUnexpired(query) {
  return Date.now() - query.state.dataUpdatedAt <= MAX_DATA_AGE_MS;
}

/** `meta.isEssential` ranks first and `meta.isSpeculative` last. The others rank by recency. */
function getPriority({ meta, state }) {
  if (meta?.isEssential) return Infinity;
  return meta?.isSpeculative ? 0 : state.dataUpdatedAt;
}

/** Stores the query as stale and successful, even if its last refetch failed. */
function serializeQuery(query) {
  const state = {
    ...query.state,
    data: pickStoredFields(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  const json = JSON.stringify({ ...query, state });
  return { state: query.state, json, byteCount: new TextEncoder().encode(json).length };
}

/** Returns a function that serializes a cache, reusing the JSON of queries whose data is unchanged. */
export function createCacheSerializer() {
  let previousEntries = new Map();

  function getEntry(query) {
    const entry = previousEntries.get(query.queryHash);
    const isUnchanged =
      entry?.state.data === query.state.data &&
      entry.state.dataUpdatedAt === query.state.dataUpdatedAt;
    return isUnchanged ? entry : serializeQuery(query);
  }

  return function serializeCache({ clientState, ...header }) {
    const queries = clientState.queries
      .filter(isUnexpired)
      .sort((first, second) => getPriority(second) - getPriority(first));
    const entries = new Map(queries.map((query) => [query.queryHash, getEntry(query)]));
    previousEntries = entries;

    const lines = [JSON.stringify(header)];
    let freeByteCount = MAX_BYTE_COUNT;
    for (const { json, byteCount } of entries.values()) {
      if (byteCount > freeByteCount) continue;
      lines.push(json);
      freeByteCount -= byteCount;
    }
    return lines.join('\n');
  };
}

/** `text` is JSON Lines: a header, then one query per line. */
export function deserializeCache(text) {
  const [header, ...queries] = text.split('\n').map((line) => JSON.parse(line));
  return { ...header, clientState: { queries: queries.filter(isUnexpired), mutations: [] } };
}
