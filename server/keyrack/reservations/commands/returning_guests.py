"""Listing a returning guest and their companions with the details of an earlier stay."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.models.guests import Guest
from keyrack.models.reservations import ARRIVED_STATUSES, Reservation
from keyrack.reservations.commands.guests import add_guest, read_guest_input
from keyrack.reservations.contacts.storage import select_reservation_ids

MAX_RETURNING_GUEST_COUNT = 12


class ReturningGuestsChangedError(ApiError):
    code = "returning_guests_changed"
    status_code = 409


async def list_returning_guests(scope: PropertyScope, reservation: Reservation) -> Sequence[Guest]:
    """Return the latest entry of each person from the main guest's earlier stays.

    The main guest comes first, then the latest party. People who are already listed are left out.
    """
    if reservation.contact_id is None:
        return []
    listed_contact_ids = select(Guest.contact_id).where(
        Guest.reservation_id == reservation.id, Guest.contact_id.is_not(None)
    )
    latest_entries = (
        select(Guest.id, Reservation.arrival)
        .join_from(Guest, Reservation)
        .where(
            Reservation.id.in_(select_reservation_ids(reservation.contact_id)),
            Reservation.status.in_(ARRIVED_STATUSES),
            Reservation.departure <= reservation.arrival,
            Guest.contact_id.is_not(None),
            Guest.contact_id.not_in(listed_contact_ids),
        )
        .ext(distinct_on(Guest.contact_id))
        .order_by(Guest.contact_id, Reservation.arrival.desc())
        .subquery()
    )
    guests = await scope.session.scalars(
        select(Guest)
        .join(latest_entries, latest_entries.c.id == Guest.id)
        .order_by(
            Guest.contact_id != reservation.contact_id,
            latest_entries.c.arrival.desc(),
            Guest.sort_index,
        )
        .limit(MAX_RETURNING_GUEST_COUNT)
    )
    return guests.all()


async def add_returning_guests(
    scope: LockedScope, reservation: Reservation, guest_ids: Sequence[UUID]
) -> list[Guest]:
    """Copy `guest_ids`, which `list_returning_guests` has offered, to `reservation`."""
    offered_guests = await list_returning_guests(scope, reservation)
    if missing_ids := set(guest_ids) - {guest.id for guest in offered_guests}:
        raise ReturningGuestsChangedError(
            f"guestIds has {len(missing_ids)} guests who are not offered or are already listed."
        )
    return [
        await add_guest(scope, reservation, read_guest_input(scope, guest))
        for guest in offered_guests
        if guest.id in guest_ids
    ]
