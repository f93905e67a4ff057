import { buildQuote } from './quoteFixtures';
import { proposeQuote } from '../reservationForm';

test('a blocked unit is not proposed', () => {
  const quote = buildQuote({ isFree: false, isHeld: false, violations: [{ code: 'blocked' }] });

  expect(proposeQuote([quote])).toBeUndefined();
});

test('the identical unit that leaves the fewest gaps is proposed', () => {
  const quotes = [
    buildQuote({ unitId: 'unit-1', unitGroupId: 'group-1', gapCount: 2 }),
    buildQuote({ unitId: 'unit-2', gapCount: 0 }),
    buildQuote({ unitId: 'unit-3', unitGroupId: 'group-1', gapCount: 1 }),
  ];

  expect(proposeQuote(quotes).unitId).toBe('unit-3');
});
