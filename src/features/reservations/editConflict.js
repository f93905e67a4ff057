import { getEditReservationValues, STAY_FIELD_NAMES } from './reservationForm';

// The values of one input are merged together, so that a merge cannot reverse the dates or link a
// name to another person. `labelKey` is a key of the `reservationForm` translations.
const INPUTS = [
  { labelKey: 'dates', names: ['arrival', 'departure'] },
  { labelKey: 'adults', names: ['adults'] },
  { labelKey: 'children', names: ['children'] },
  { labelKey: 'childAges', names: ['childAges'] },
  { labelKey: 'arrivalTime', names: ['arrivalTime'] },
  { labelKey: 'unit', names: ['unitId'] },
  { labelKey: 'isPinned', names: ['isPinned'] },
  { labelKey: 'name', names: ['mainGuestName', 'contactId'] },
  { labelKey: 'country', names: ['guestCountry'] },
  { labelKey: 'phone', names: ['phone'] },
  { labelKey: 'email', names: ['email'] },
  { labelKey: 'channel', names: ['channelId'] },
  { labelKey: 'externalReference', names: ['externalReference'] },
  { labelKey: 'totalPrice', names: ['totalPrice'] },
  { labelKey: 'note', names: ['note'] },
];

function listChangedInputs(before, after) {
  return INPUTS.filter(({ names }) =>
    names.some((name) => String(before[name]) !== String(after[name])),
  );
}

function isStayInput({ names }) {
  return names.some((name) => STAY_FIELD_NAMES.includes(name));
}

/** A three-way merge of the form's `values` and `latestReservation`, from `baseReservation`. */
export function mergeEdit(baseReservation, values, latestReservation) {
  const changedInputs = listChangedInputs(getEditReservationValues(baseReservation), values);
  const keptInputs = changedInputs.filter(
    (input) => !latestReservation.isCancelled || !isStayInput(input),
  );
  const remotelyChangedInputs = listChangedInputs(baseReservation, latestReservation);
  const keptEntries = keptInputs.flatMap(({ names }) => names.map((name) => [name, values[name]]));

  return {
    values: { ...getEditReservationValues(latestReservation), ...Object.fromEntries(keptEntries) },
    keptInputs,
    conflictingInputs: keptInputs.filter((input) => remotelyChangedInputs.includes(input)),
    dropsStayChanges: keptInputs.length < changedInputs.length,
  };
}
