import { apiMock } from '../../../../jest/apiMock';

export const UNITS = [
  { id: 'unit-1', name: 'Room 1', active: true, unitGroupId: 'group-1' },
  { id: 'unit-2', name: 'Room 2', active: true, unitGroupId: 'group-1' },
  { id: 'unit-3', name: 'Attic', active: true, unitGroupId: null },
  { id: 'unit-4', name: 'Old Annex', active: false, unitGroupId: null },
];
export const UNIT_GROUPS = [{ id: 'group-1', name: 'Doubles', unitIds: ['unit-1', 'unit-2'] }];
export const UNDO_RESULT = { restoredUnitDayCount: 4, skippedUnitDayCount: 0, skippedDays: [] };

export function buildRateEdit(fields) {
  return {
    id: 'edit-1',
    unitIds: ['unit-2'],
    ranges: [{ from: '2027-07-12', to: '2027-07-15' }],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    changes: { minStay: 3 },
    unitDayCount: 4,
    restoredUnitDayCount: 0,
    userName: 'Maja Zupan',
    createdAt: '2027-06-10T08:52:00Z',
    undoneAt: null,
    ...fields,
  };
}

/** Returns the preview of a unit whose every price goes from `oldPrice` to `newPrice`. */
export function buildUnitPrices(unitId, oldPrice, newPrice, unroundedPrice = newPrice) {
  return {
    unitId,
    minOldPrice: oldPrice,
    maxOldPrice: oldPrice,
    minNewPrice: newPrice,
    maxNewPrice: newPrice,
    minUnroundedPrice: unroundedPrice,
  };
}

export function mockRateResources({ edits = [], lastPricedDate = null, seasons = [] } = {}) {
  apiMock.onGet('/units').reply(200, { items: UNITS });
  apiMock.onGet('/unit-groups').reply(200, { items: UNIT_GROUPS, proposals: [] });
  apiMock.onGet('/bulk-edit').reply(200, { items: edits, lastPricedDate });
  apiMock.onGet('/seasons').reply(200, { items: seasons });
  apiMock.onGet('/gaps').reply(200, { items: [] });
}
