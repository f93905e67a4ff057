import { i18n } from '../../i18n';

export function moveUnitId(unitIds, unitId, targetIndex) {
  const otherIds = unitIds.filter((id) => id !== unitId);
  return [...otherIds.slice(0, targetIndex), unitId, ...otherIds.slice(targetIndex)];
}

/** Compares numbers by value, so "Room 2" precedes "Room 10". */
export function listUnitIdsByName(units) {
  const collator = new Intl.Collator(i18n.language, { numeric: true });
  return [...units]
    .sort((first, second) => collator.compare(first.name, second.name))
    .map((unit) => unit.id);
}
