"""Completes a stay from a calendar feed, which knows its dates but neither guest nor price."""

from keyrack.access.scope import PropertyScope
from keyrack.contacts.main_guests import relink_main_guest
from keyrack.contacts.storage import get_main_guest_details
from keyrack.guests.queries import list_guests
from keyrack.history.models import HistoryAction
from keyrack.imports.models import ImportedRow
from keyrack.imports.rows import ImportRow
from keyrack.reservations.models import Reservation
from keyrack.reservations.revisions import revise_reservation

HISTORY_DETAILS = {"kind": "import"}
# A value that a user has already entered in one of these fields is kept.
FILLED_FIELDS = ("guest_country", "phone", "email", "external_reference", "note")


async def complete_feed_stay(scope: PropertyScope, row: ImportRow) -> None:
    reservation = await scope.session.get_one(Reservation, row.stored_reservation_id)
    previous_details = get_main_guest_details(reservation)
    async with revise_reservation(
        scope, reservation, HistoryAction.EDITED, expected_version=reservation.version
    ) as revision:
        revision.history_details = HISTORY_DETAILS
        reservation.main_guest_name = row.main_guest_name
        listed_guests = await list_guests(scope.session, reservation.id)
        if row.adults + row.children >= len(listed_guests):
            reservation.adults, reservation.children = row.adults, row.children
        for name in FILLED_FIELDS:
            setattr(reservation, name, getattr(reservation, name) or getattr(row, name))
        if row.total_price is not None and reservation.price_estimated:
            reservation.total_price = row.total_price
            reservation.price_estimated = row.price_estimated
            reservation.price_is_payout = row.price_is_payout
            if row.commission_pct is not None and row.channel_id == reservation.channel_id:
                reservation.commission_pct = row.commission_pct
        await relink_main_guest(scope, reservation, previous_details, reservation.contact_id)
        if row.created_at:
            # The feed only knows when Keyrack first saw the booking.
            reservation.created_at = min(reservation.created_at, row.created_at)
    scope.session.add(ImportedRow(reservation_id=reservation.id, fingerprint=row.fingerprint))
