import { buildFeed, getMinutesAgo } from '../../../../jest/feedFixtures';
import { describeOverallStatus } from '../feedStatus';

function describeFeeds(...fieldSets) {
  return describeOverallStatus(fieldSets.map(buildFeed), Date.now());
}

test.each([
  [0, 'Synced just now'],
  [1, 'Synced 1 min ago'],
  [150, 'Synced 2 h ago'],
  [2 * 24 * 60, 'Synced on 8 Jun'],
])('a feed read %i minutes ago is described as %p', (minuteCount, expected) => {
  expect(describeFeeds({ lastImportedAt: getMinutesAgo(minuteCount) })).toBe(expected);
});

test('the feed that was read longest ago stands for all', () => {
  expect(describeFeeds({}, { lastImportedAt: getMinutesAgo(4) })).toBe('Synced 4 min ago');
});

test('a problem takes the place of the time', () => {
  expect(describeFeeds({}, { status: 'failing' })).toBe('1 needs attention');
});

test('a property without feeds is not connected', () => {
  expect(describeFeeds()).toBe('Not connected');
});
