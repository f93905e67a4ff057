function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function splitWords(text) {
  return normalizeText(text).split(/[\s,()/-]+/);
}

/** Tests whether each word of `searchText` starts a word of `text`, ignoring case and accents. */
export function matchesSearchText(text, searchText) {
  const words = splitWords(text);
  return splitWords(searchText).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns the first letters of the first and the last word: "Tom de Vries" gives "TV". */
export function getInitials(name) {
  const [firstLetter, ...otherLetters] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [firstLetter, otherLetters.at(-1)].join('').toUpperCase();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter((part) => part || part === 0).join(' · ');
}
