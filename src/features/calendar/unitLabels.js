// Shortens the names of units and unit groups so that they stay distinct. Every function takes
// `fits`, which tests whether a text fits on one line.

const ELLIPSIS = '…';
// In the order of preference. Each takes the words after the first line and the count of leading
// words that all names with that first line share.
const SECOND_LINE_BUILDERS = [
  (words, _sharedCount, fits) => keepEnd(words, fits),
  (words, sharedCount, fits) => cutEnd(words.slice(sharedCount).join(' '), fits),
  (words, sharedCount, fits) => cutMiddle(words.slice(sharedCount), fits),
];

/** Returns the one or two lines of each of `names`, by name. */
export function shortenUnitNames(names, fits) {
  const linesByName = new Map();
  const longNamesByFirstLine = new Map();
  for (const name of names) {
    const [firstLine, words] = splitFirstLine(name, fits);
    if (words.length === 0) linesByName.set(name, [firstLine]);
    else if (longNamesByFirstLine.has(firstLine))
      longNamesByFirstLine.get(firstLine).set(name, words);
    else longNamesByFirstLine.set(firstLine, new Map([[name, words]]));
  }
  for (const [firstLine, wordsByName] of longNamesByFirstLine) {
    const secondLines = buildDistinctLines([...wordsByName.values()], fits);
    [...wordsByName.keys()].forEach((name, index) => {
      linesByName.set(name, [firstLine, secondLines[index]]);
    });
  }
  return linesByName;
}

/** Returns one line for each of `names`, by name. It keeps their start unless they differ later. */
export function shortenGroupNames(names, fits) {
  const namesByStart = new Map();
  for (const name of names) {
    const start = cutEnd(name, fits);
    namesByStart.set(start, [...(namesByStart.get(start) ?? []), name]);
  }
  return new Map(
    [...namesByStart].flatMap(([start, similarNames]) => {
      const wordLists = similarNames.map((name) => name.split(/\s+/));
      const lines = similarNames.length === 1 ? [start] : buildDistinctLines(wordLists, fits);
      return similarNames.map((name, index) => [name, lines[index]]);
    }),
  );
}

/** Returns the first line and the remaining words. A single long word continues on line two. */
function splitFirstLine(name, fits) {
  if (fits(name)) return [name, []];
  const words = name.split(/\s+/);
  const fittingCount = words.findIndex((_, index) => !fits(words.slice(0, index + 1).join(' ')));
  if (fittingCount > 0) return [words.slice(0, fittingCount).join(' '), words.slice(fittingCount)];
  const firstLine = cutEnd(words[0], fits);
  const restOfWord = ELLIPSIS + words[0].slice(firstLine.length - ELLIPSIS.length);
  return [firstLine, words.length > 1 ? words.slice(1) : [restOfWord]];
}

function buildDistinctLines(wordLists, fits) {
  const [firstWords] = wordLists;
  const differsAt = (_, index) =>
    wordLists.some((words) => words[index] !== firstWords[index] || index === words.length - 1);
  const sharedCount = firstWords.findIndex(differsAt);
  let lines;
  for (const buildLine of SECOND_LINE_BUILDERS) {
    lines = wordLists.map((words) => buildLine(words, sharedCount, fits));
    if (new Set(lines).size === lines.length) break;
  }
  return lines;
}

function cutEnd(text, fits) {
  if (fits(text)) return text;
  const characters = [...text];
  while (characters.length > 1 && !fits(characters.join('') + ELLIPSIS)) characters.pop();
  return characters.join('').trimEnd() + ELLIPSIS;
}

/** Keeps as many of the last words as fit, or else the end of the last word. */
function keepEnd(words, fits) {
  if (fits(words.join(' '))) return words.join(' ');
  const endings = words.map((_, index) => words.slice(index).join(' '));
  const ending = endings.find(fits);
  if (ending) return fits(ELLIPSIS + ending) ? ELLIPSIS + ending : ending;
  const characters = [...words.at(-1)];
  while (characters.length > 1 && !fits(ELLIPSIS + characters.join(''))) characters.shift();
  return ELLIPSIS + characters.join('');
}

/** Keeps the start of the first word and the whole last word. */
function cutMiddle(words, fits) {
  if (words.length === 1) return keepEnd(words, fits);
  const ending = ` ${words.at(-1)}`;
  return cutEnd(words.slice(0, -1).join(' '), (start) => fits(start + ending)) + ending;
}
