/** What an owner can assign to a column, the most common first. */
export const ASSIGNABLE_FIELDS = [
  'mainGuestName',
  'arrival',
  'departure',
  'unit',
  'totalPrice',
  'adults',
  'children',
  'guestCount',
  'nightCount',
  'status',
  'channel',
  'guestCountry',
  'phone',
  'email',
  'note',
  'lastName',
  'bookerName',
  'externalReference',
  'createdAt',
  'cancelledAt',
  'nightlyPrice',
  'currency',
  'commissionPct',
  'commissionAmount',
  'roomCount',
];

// A file needs one field of each group.
const REQUIRED_FIELD_GROUPS = [
  ['mainGuestName', 'lastName', 'bookerName'],
  ['arrival'],
  ['departure', 'nightCount'],
];

export function listColumnFields(preview) {
  return preview.columns.map((column) => column.field);
}

export function listMissingFields(fields) {
  const isMissing = (group) => !group.some((field) => fields.includes(field));
  return REQUIRED_FIELD_GROUPS.filter(isMissing).map(([field]) => field);
}

/** Gives `field` to one column, and takes it from the column that had it, unless it is the note. */
export function assignField(fields, columnIndex, field) {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && field !== 'note' ? null : currentField;
  });
}
