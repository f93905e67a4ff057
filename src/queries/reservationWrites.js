import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import { createGroup, sendGroupAction } from '../services/groups';
import {
  acceptRequest,
  cancelReservation,
  checkInReservation,
  checkOutReservation,
  confirmOption,
  declineRequest,
  extendHold,
  markNoShow,
  moveReservation,
  rebookReservation,
  releaseNights,
  undoCheckIn,
  undoCheckOut,
} from '../services/reservationActions';
import { createReservation, fetchReservation, updateReservation } from '../services/reservations';

const REQUESTS_BY_ACTION = {
  accept: acceptRequest,
  decline: declineRequest,
  confirm: confirmOption,
  check_in: checkInReservation,
  check_out: checkOutReservation,
  cancel: cancelReservation,
  no_show: markNoShow,
  release_nights: releaseNights,
  undo_check_in: undoCheckIn,
  undo_check_out: undoCheckOut,
  rebook: rebookReservation,
};

async function loadVersion(reservation) {
  return reservation.version ?? (await fetchReservation(reservation.id)).version;
}

async function sendStatusChange({ actionName, reservation, fields }, key) {
  const version = await loadVersion(reservation);
  return REQUESTS_BY_ACTION[actionName](reservation.id, { version, ...fields }, key);
}

function sendProposedMove({ proposal, targetUnit }, { version, totalPrice }, key) {
  const { reservation, arrival, departure, fromDate, toDate, violations } = proposal;
  const { id, adults, mainGuestName } = reservation;
  const overrideRestrictions = violations.length > 0;
  const fields = { version, unitId: targetUnit.id, totalPrice, overrideRestrictions };
  return arrival === reservation.arrival
    ? moveReservation(id, { ...fields, fromDate, toDate }, key)
    : updateReservation(id, { ...fields, arrival, departure, adults, mainGuestName }, key);
}

/** A body with `reservations` adds them to the group `groupId`, or else to a new group. */
export function buildReservationCreation(propertyId, groupId) {
  return buildCreation(resources.RESERVATION_VIEWS, (body, key) => {
    if (!body.reservations) return createReservation(body, key);
    if (groupId) return sendGroupAction(groupId, 'reservations', body, key);
    return createGroup({ ...body, propertyId }, key);
  });
}

export function buildReservationUpdate(reservationId) {
  return buildWrite(resources.RESERVATION_VIEWS, (values, key) =>
    updateReservation(reservationId, values, key),
  );
}

export function buildReservationMove(reservationId) {
  return {
    ...buildWrite(resources.RESERVATION_VIEWS, (values, key) =>
      moveReservation(reservationId, values, key),
    ),
    // A second move would keep the first one's price, and its unit for any earlier nights.
    keepsFirstResult: () => true,
  };
}

export function buildHoldExtension(reservationId) {
  return buildWrite(resources.DETAIL_VIEWS, (values, key) =>
    extendHold(reservationId, values, key),
  );
}

/** The write takes `{ actionName, reservation, fields }`. */
export function buildStatusChange() {
  return {
    ...buildWrite(resources.RESERVATION_VIEWS, sendStatusChange),
    getSubject: ({ actionName, reservation }) => `${actionName} ${reservation.id}`,
    // The same action on a later version is a new change, such as after an undo. The result of
    // "rebook" is another reservation, whose version is not comparable.
    keepsFirstResult: async ({ actionName, reservation }, firstResult) =>
      actionName === 'rebook' || (await loadVersion(reservation)) <= firstResult.version,
  };
}

/** The write takes `{ version, totalPrice }`. A null `totalPrice` keeps the agreed one. */
export function buildProposedMove(move) {
  return {
    ...buildWrite(resources.RESERVATION_VIEWS, (values, key) =>
      sendProposedMove(move, values, key),
    ),
    getSubject: () => `move ${move.proposal.reservation.id}`,
    // A proposal that is based on the first result is a new drag.
    keepsFirstResult: ({ version }, firstResult) => version < firstResult.version,
  };
}
