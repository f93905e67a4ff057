function getPriceKey({ minOldPrice, maxOldPrice, minNewPrice, maxNewPrice }) {
  return [minOldPrice, maxOldPrice, minNewPrice, maxNewPrice].join();
}

function combinePrices(prices) {
  const pick = (choose, name) => choose(...prices.map((price) => Number(price[name])));
  return {
    oldPrices: [pick(Math.min, 'minOldPrice'), pick(Math.max, 'maxOldPrice')],
    newPrices: [pick(Math.min, 'minNewPrice'), pick(Math.max, 'maxNewPrice')],
    unroundedPrice: pick(Math.min, 'minUnroundedPrice'),
  };
}

/**
 * Returns one row, in the order of `units`, for each unit group and for each set of other units with
 * equal `prices`. A row has `groupName` only if it covers its whole group.
 */
export function groupPreviewPrices(prices, units, unitGroups) {
  const pricesByUnitId = new Map(prices.map((price) => [price.unitId, price]));
  const pricesByKey = new Map();
  for (const unit of units) {
    const price = pricesByUnitId.get(unit.id);
    if (!price) continue;
    const key = unit.unitGroupId ?? getPriceKey(price);
    pricesByKey.set(key, [...(pricesByKey.get(key) ?? []), price]);
  }
  return [...pricesByKey].map(([key, rowPrices]) => ({
    unitIds: rowPrices.map((price) => price.unitId),
    groupName: unitGroups.find(
      (group) => group.id === key && group.unitIds.length === rowPrices.length,
    )?.name,
    ...combinePrices(rowPrices),
  }));
}
