/** Converts records with an `id` and a `name`, such as units or channels, to a picker's options. */
export function buildNameOptions(records = []) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
