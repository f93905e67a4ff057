"""Editing a reservation and moving it to another unit."""

from keyrack.access.scope import PropertyScope
from keyrack.channels.service import load_channel
from keyrack.contacts.main_guests import relink_main_guest
from keyrack.contacts.storage import get_main_guest_details
from keyrack.core.errors import InvalidFieldError
from keyrack.guests.queries import list_guests
from keyrack.history.models import HistoryAction
from keyrack.reservations.actions import require_action
from keyrack.reservations.availability import check_availability, check_capacity
from keyrack.reservations.creation import PLAIN_FIELDS
from keyrack.reservations.errors import InvalidTransitionError
from keyrack.reservations.models import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.reservations.pricing import apply_entered_price
from keyrack.reservations.revisions import Revision, revise_reservation
from keyrack.reservations.schemas import MoveRequest, ReservationAction, ReservationUpdate
from keyrack.reservations.stay import Stay, move_stay, revise_stay, validate_move_date
from keyrack.units.models import Unit


async def update_reservation(
    scope: PropertyScope, reservation: Reservation, request: ReservationUpdate
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.EDITED, expected_version=request.version
    ) as revision:
        unit = await scope.load_referenced_record(Unit, request.unit_id, field="unitId")
        previous_guest_count = count_guests(reservation)
        await change_plain_fields(scope, reservation, request)
        apply_entered_price(reservation, request.total_price)
        if (
            "channel_id" in request.model_fields_set
            and request.channel_id != reservation.channel_id
        ):
            await change_channel(scope, reservation, request)

        stay = revise_stay(revision.stay, unit.id, request.arrival, request.departure)
        if count_guests(reservation) > previous_guest_count:
            check_capacity(await load_remaining_units(scope, stay), count_guests(reservation))
        if count_guests(reservation) < previous_guest_count:
            await check_guest_list_fits(scope, reservation)
        await change_stay(scope, reservation, revision, stay, request.override_restrictions)


async def move_reservation(
    scope: PropertyScope, reservation: Reservation, request: MoveRequest
) -> None:
    async with revise_reservation(
        scope, reservation, HistoryAction.MOVED, expected_version=request.version
    ) as revision:
        require_action(reservation, ReservationAction.MOVE, scope.get_today())
        validate_move_date(revision.stay, request.from_date)
        apply_entered_price(reservation, request.total_price)
        stay = move_stay(revision.stay, request.unit_id, request.from_date)
        await change_stay(scope, reservation, revision, stay, request.override_restrictions)
        revision.history_details["fromDate"] = request.from_date.isoformat()


def count_guests(reservation: Reservation) -> int:
    return reservation.adults + reservation.children


async def load_remaining_units(scope: PropertyScope, stay: Stay) -> list[Unit]:
    """Load the units of the nights from today, and the unit of the last night."""
    today = scope.get_today()
    unit_ids = {unit_id for night, unit_id in stay.unit_ids_by_night.items() if night >= today}
    unit_ids.add(stay.departure_unit_id)
    return [await scope.session.get_one(Unit, unit_id) for unit_id in unit_ids]


async def check_guest_list_fits(scope: PropertyScope, reservation: Reservation) -> None:
    listed_count = len(await list_guests(scope.session, reservation.id))
    if count_guests(reservation) < listed_count:
        raise InvalidFieldError(
            "adults",
            "fewer_than_listed_guests",
            f"adults + children must be at least the number of listed guests ({listed_count}).",
        )


async def change_plain_fields(
    scope: PropertyScope, reservation: Reservation, request: ReservationUpdate
) -> None:
    previous_main_guest = get_main_guest_details(reservation)
    for name in PLAIN_FIELDS & request.model_fields_set:
        setattr(reservation, name, getattr(request, name))
    has_contact_id = "contact_id" in request.model_fields_set
    contact_id = request.contact_id if has_contact_id else reservation.contact_id
    await relink_main_guest(scope, reservation, previous_main_guest, contact_id)


async def change_channel(
    scope: PropertyScope, reservation: Reservation, request: ReservationUpdate
) -> None:
    channel = await load_channel(scope, request.channel_id)
    # The booked commission is kept while the channel stays the same.
    if channel.id != reservation.channel_id:
        reservation.channel_id = channel.id
        reservation.commission_pct = channel.commission_pct


async def change_stay(
    scope: PropertyScope,
    reservation: Reservation,
    revision: Revision,
    stay: Stay,
    override_restrictions: bool,
) -> None:
    if stay == revision.stay:
        return
    if reservation.status not in SOLD_STATUSES:
        raise InvalidTransitionError(
            f"The dates and unit of a reservation with status {reservation.status} are final."
        )
    has_arrived = reservation.status is not ReservationStatus.CONFIRMED
    if has_arrived and stay.arrival != revision.stay.arrival and stay.arrival > scope.get_today():
        raise InvalidFieldError(
            "arrival",
            "arrival_after_check_in",
            f"arrival ({stay.arrival}) is in the future, but the status is {reservation.status}.",
        )
    _, revision.overridden_violations = await check_availability(
        scope,
        stay,
        guest_count=count_guests(reservation),
        previous_stay=revision.stay,
        override_restrictions=override_restrictions,
    )
    revision.stay = stay
