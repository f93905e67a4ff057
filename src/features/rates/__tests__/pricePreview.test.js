import { buildUnitPrices, UNIT_GROUPS, UNITS } from './fixtures';
import { groupPreviewPrices } from '../pricePreview';

function groupPrices(...prices) {
  return groupPreviewPrices(prices, UNITS, UNIT_GROUPS);
}

test('a group with different prices has their range', () => {
  const rows = groupPrices(
    buildUnitPrices('unit-1', '85', '90'),
    buildUnitPrices('unit-2', '100', '105'),
  );

  expect(rows).toMatchObject([
    { groupName: 'Doubles', oldPrices: [85, 100], newPrices: [90, 105] },
  ]);
});

test("a part of a group does not take the group's name", () => {
  expect(groupPrices(buildUnitPrices('unit-1', '85', '90'))[0].groupName).toBeUndefined();
});

test('ungrouped units with equal prices share a row', () => {
  const rows = groupPrices(
    buildUnitPrices('unit-4', '85', '90'),
    buildUnitPrices('unit-3', '85', '90'),
  );

  expect(rows).toMatchObject([{ unitIds: ['unit-3', 'unit-4'] }]);
});
