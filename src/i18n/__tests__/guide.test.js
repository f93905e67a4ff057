import { getTexts, searchSources } from '../../../jest/translations';

test('each bold label of the owner’s guide is a text of the app', () => {
  const appTexts = new Set(getTexts('en').values());
  const labels = searchSources('docs/guide/*.md', /\*\*([^*]+)\*\*/g);

  const unknownLabels = labels.filter((label) => !appTexts.has(label.replace(/\s+/g, ' ')));

  expect(unknownLabels).toEqual([]);
});
