"""Editing a reservation and moving it to another unit. A `total_price` of None keeps the price."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.inventory.allocations import (
    Allocation,
    move_allocation,
    revise_allocation,
    validate_move_date,
)
from keyrack.inventory.availability import check_availability, check_capacity
from keyrack.inventory.channels import load_channel
from keyrack.models.channels import Channel
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import ARRIVED_STATUSES, CANCELLED_STATUSES, Reservation
from keyrack.models.units import Unit
from keyrack.pricing.default_prices import Party
from keyrack.pricing.prices import (
    apply_entered_price,
    get_agreed_prices,
    price_revised_nights,
    reprice_for_party,
)
from keyrack.reservations.commands.creation import (
    PLAIN_FIELDS,
    ReservationInput,
    apply_stay_details,
    set_main_guest_name,
)
from keyrack.reservations.commands.revisions import Revision, revise_reservation
from keyrack.reservations.contacts.main_guests import relink_main_guest
from keyrack.reservations.contacts.storage import get_main_guest_details
from keyrack.reservations.status import InvalidTransitionError, ReservationAction, require_action


async def update_reservation(
    scope: LockedScope,
    reservation: Reservation,
    values: ReservationInput,
    *,
    total_price: Decimal | None = None,
    override_restrictions: bool = False,
) -> None:
    async with revise_reservation(scope, reservation, HistoryAction.EDITED) as revision:
        unit = await scope.load_referenced_record(Unit, values.unit_id, field="unitId")
        previous_party = Party(reservation.adults, reservation.children)
        if values.channel_id != reservation.channel_id:
            change_channel(reservation, await load_channel(scope, values.channel_id))
        await change_guest_fields(scope, reservation, values)
        apply_stay_details(reservation, values)
        apply_entered_price(reservation, total_price)

        allocation = revise_allocation(
            revision.allocation, unit.id, values.arrival, values.departure
        )
        if reservation.party_size > previous_party.size:
            await check_remaining_units_fit(scope, allocation, reservation.party_size)
        if reservation.party_size < previous_party.size:
            check_guest_list_fits(reservation)
        await reprice_changed_party(scope, reservation, revision, previous_party)
        await change_allocation(scope, reservation, revision, allocation, override_restrictions)


async def move_reservation(
    scope: LockedScope,
    reservation: Reservation,
    unit_id: UUID,
    from_date: date,
    *,
    to_date: date | None = None,
    total_price: Decimal | None = None,
    override_restrictions: bool = False,
) -> None:
    """Put the nights from `from_date` to `to_date`, or to the last one, in `unit_id`."""
    async with revise_reservation(scope, reservation, HistoryAction.MOVED) as revision:
        require_action(reservation, ReservationAction.MOVE, scope.get_today())
        validate_move_date(revision.allocation, from_date)
        to_date = to_date or revision.allocation.last_night
        if not from_date <= to_date < reservation.departure:
            message = f"toDate ({to_date}) is not a night of the stay on or after fromDate."
            raise InvalidFieldError("toDate", "date_outside_stay", message)
        apply_entered_price(reservation, total_price)
        allocation = move_allocation(revision.allocation, unit_id, from_date, to_date)
        await change_allocation(scope, reservation, revision, allocation, override_restrictions)
        revision.history_details["fromDate"] = from_date.isoformat()
        if to_date < allocation.last_night:
            # The entry's changes name only the unit of the last night, which stays.
            unit = await scope.load_referenced_record(Unit, unit_id, field="unitId")
            revision.history_details |= {
                "kind": "part",
                "toDate": to_date.isoformat(),
                "unitName": unit.name,
            }


async def reprice_changed_party(
    scope: PropertyScope, reservation: Reservation, revision: Revision, previous_party: Party
) -> None:
    if Party(reservation.adults, reservation.children) == previous_party:
        return
    unit_ids = set(revision.allocation.unit_ids_by_night.values())
    units = {unit_id: await scope.session.get_one(Unit, unit_id) for unit_id in unit_ids}
    agreed_prices = get_agreed_prices(revision.allocation, revision.night_prices)
    revision.night_prices = reprice_for_party(units, agreed_prices, previous_party, reservation)


async def check_remaining_units_fit(
    scope: PropertyScope, allocation: Allocation, party_size: int
) -> None:
    """Check the units of the nights from today on, and the unit of the last night."""
    today = scope.get_today()
    unit_ids = {
        unit_id for night, unit_id in allocation.unit_ids_by_night.items() if night >= today
    }
    for unit_id in unit_ids | {allocation.departure_unit_id}:
        check_capacity(await scope.session.get_one(Unit, unit_id), party_size)


def check_guest_list_fits(reservation: Reservation) -> None:
    listed_count = reservation.listed_guest_count
    if reservation.party_size < listed_count:
        raise InvalidFieldError(
            "adults",
            "fewer_than_listed_guests",
            f"adults + children must be at least the number of listed guests ({listed_count}).",
        )


async def change_guest_fields(
    scope: LockedScope, reservation: Reservation, values: ReservationInput
) -> None:
    previous_details = get_main_guest_details(reservation)
    for name in PLAIN_FIELDS:
        setattr(reservation, name, getattr(values, name))
    await rename_main_guest(scope, reservation, values.main_guest_name)
    await relink_main_guest(scope, reservation, previous_details, values.contact_id)


async def rename_main_guest(scope: LockedScope, reservation: Reservation, name: str | None) -> None:
    if name != reservation.main_guest_name:
        set_main_guest_name(reservation, name, await load_channel(scope, reservation.channel_id))


def change_channel(reservation: Reservation, channel: Channel) -> None:
    """The values copied from the channel stay as booked while the channel is the same."""
    if channel.id != reservation.channel_id:
        reservation.channel_id = channel.id
        reservation.commission_pct = channel.commission_pct
        reservation.channel_collects = channel.collects_payment


async def change_allocation(
    scope: LockedScope,
    reservation: Reservation,
    revision: Revision,
    allocation: Allocation,
    override_restrictions: bool,
) -> None:
    if allocation == revision.allocation:
        return
    if reservation.status in CANCELLED_STATUSES:
        raise InvalidTransitionError(
            f"The dates and unit of a reservation with status {reservation.status} are final."
        )
    arrival = allocation.arrival
    is_postponed = arrival != revision.allocation.arrival and arrival > scope.get_today()
    if is_postponed and reservation.status in ARRIVED_STATUSES:
        raise InvalidFieldError(
            "arrival",
            "arrival_after_check_in",
            f"arrival ({arrival}) is in the future, but the status is {reservation.status}.",
        )
    rates, revision.overridden_violations = await check_availability(
        scope,
        allocation,
        party_size=reservation.party_size,
        previous_allocation=revision.allocation,
        override_restrictions=override_restrictions,
    )
    agreed_prices = get_agreed_prices(revision.allocation, revision.night_prices)
    revision.night_prices = price_revised_nights(
        scope.property, rates, agreed_prices, allocation, reservation
    )
    revision.allocation = allocation
