import { buildCalendar, buildUnit, buildUnitGroup, STAY } from './calendarFixtures';
import { buildGridModel, listMinStayRuns } from '../gridModel';

const MEMBER = { ...STAY, groupId: 'group-1' };

/** Returns the bars of a grid that has one of `stays` in each row. Null leaves a row empty. */
function listBars(stays) {
  const units = stays.map((stay) => buildUnit({ stays: stay ? [stay] : [] }));
  return buildGridModel(buildCalendar({ units })).rows.flatMap((row) => row.stays);
}

test('units sit under their group', () => {
  const units = [
    buildUnit({ name: 'Double 1', unitGroupId: 'doubles' }),
    buildUnit({ name: 'Attic' }),
    buildUnit({ name: 'Double 2', unitGroupId: 'doubles' }),
  ];
  const unitGroups = [buildUnitGroup({ id: 'doubles' }), buildUnitGroup()];

  const { rows } = buildGridModel(buildCalendar({ units, unitGroups }));

  expect(rows.map((row) => row.unit.name)).toEqual(['Double 1', 'Double 2', 'Attic']);
});

test('a group without a free unit is full only on a night with a stay', () => {
  const unitGroups = [buildUnitGroup({ freeUnitCounts: Array(14).fill(0) })];
  const units = [buildUnit({ stays: [STAY] })];

  const { groups } = buildGridModel(buildCalendar({ units, unitGroups }));

  expect(groups[0].fullColumns).toEqual([3, 4]);
});

test('a reservation group has one dot, on its first unpaid member', () => {
  const unpaidMember = { ...MEMBER, isUnpaid: true };

  const bars = listBars([MEMBER, unpaidMember, unpaidMember]);

  expect(bars.map((bar) => bar.hasUnpaidDot)).toEqual([false, true, false]);
});

test('members in adjacent rows are joined, and any other has a link of its own', () => {
  const bars = listBars([MEMBER, MEMBER, null, MEMBER, STAY]);

  expect(bars.map((bar) => bar.link)).toEqual(['below', 'above', 'alone', undefined]);
});

test('a minimum-stay run ends at another minimum, a gap or a closed night', () => {
  const cells = [
    { column: 0, minStay: 3 },
    { column: 1, minStay: 3 },
    { column: 2, minStay: 2 },
    { column: 4, minStay: 2 },
    { column: 5, minStay: 2, open: false },
    { column: 6, minStay: 1 },
  ].map((cell) => ({ open: true, price: '90.00', ...cell }));

  expect(listMinStayRuns(cells)).toEqual([
    { minStay: 3, firstColumn: 0, lastColumn: 1 },
    { minStay: 2, firstColumn: 2, lastColumn: 2 },
    { minStay: 2, firstColumn: 4, lastColumn: 4 },
  ]);
});
