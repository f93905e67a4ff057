/** Returns the values of FacilityFields. `facility` is absent in the form of a new one. */
export function getFacilityFormValues(facility) {
  return {
    facilityId: String(facility?.facilityId ?? ''),
    nextSerialNumber: String(facility?.nextSerialNumber ?? ''),
  };
}

/**
 * Omits an unchanged `nextSerialNumber`, which the server can have advanced since the form opened.
 */
export function omitUnchangedSerialNumber(values, facility) {
  const isUnchanged =
    values.facilityId === facility?.facilityId &&
    values.nextSerialNumber === facility.nextSerialNumber;
  return isUnchanged ? { ...values, nextSerialNumber: null } : values;
}
