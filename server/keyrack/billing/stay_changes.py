"""Keeps a bill in step with its reservation's dates, party, unit and channel."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.charges.building import (
    build_automatic_charges,
    calculate_quantity,
    clamp_to_stay,
    copy_charge,
)
from keyrack.billing.charges.editing import (
    insert_charges,
    list_charges,
    replace_bill_with_fee,
    set_quantity,
    void_charge,
)
from keyrack.billing.tourist_tax.storage import recalculate_taxes
from keyrack.models.charges import Charge
from keyrack.models.extras import Extra
from keyrack.models.reservations import (
    ACTIVE_STATUSES,
    ARRIVED_STATUSES,
    EXPECTED_STATUSES,
    Reservation,
)
from keyrack.pricing.extras import filter_automatic_extras, list_extras


@dataclass(frozen=True)
class BilledStay:
    """The values of a reservation that its charges and its tax depend on."""

    is_active: bool
    arrival: date
    counts: tuple[int, ...]
    unit_id: UUID
    channel_id: UUID


def get_billed_stay(reservation: Reservation) -> BilledStay:
    return BilledStay(
        is_active=reservation.status in ACTIVE_STATUSES,
        arrival=reservation.arrival,
        counts=(
            reservation.night_count,
            reservation.spent_night_count,
            reservation.adults,
            reservation.children,
            *reservation.child_ages,
        ),
        unit_id=reservation.unit_id,
        channel_id=reservation.channel_id,
    )


async def update_bill(scope: LockedScope, reservation: Reservation, previous: BilledStay) -> None:
    """Check-out is the last change that quantities and the tax follow, unless it is undone."""
    current = get_billed_stay(reservation)
    is_reopened = current.is_active and not previous.is_active
    if is_reopened:
        previous = replace(previous, is_active=True)
    if is_reopened or (current.arrival, current.counts) != (previous.arrival, previous.counts):
        await fit_charges_to_stay(scope, reservation, previous)
        if previous.is_active:
            await recalculate_taxes(scope, [reservation])
    is_reassigned = (current.unit_id, current.channel_id) != (previous.unit_id, previous.channel_id)
    if is_reassigned and reservation.status in EXPECTED_STATUSES:
        await replace_automatic_charges(scope, reservation, previous)


async def cancel_bill(
    scope: LockedScope, reservation: Reservation, fee_amount: Decimal | None
) -> None:
    """Make `fee_amount` the whole bill of a new cancellation or no-show."""
    await recalculate_taxes(scope, [reservation])
    await replace_bill_with_fee(scope, reservation, fee_amount or Decimal(0))


async def restore_bill(scope: LockedScope, original: Reservation, reservation: Reservation) -> None:
    """Void the fee of `original`, and give `reservation` the lines that `cancel_bill` removed."""
    await replace_bill_with_fee(scope, original, Decimal(0))
    query = select(Charge).filter_by(reservation_id=original.id, voided_with_stay=True)
    charges = await scope.session.scalars(query.order_by(Charge.sequence_number))
    copies = [copy_charge(scope, reservation, charge) for charge in charges]
    scope.session.add_all(copies)
    reservation.charge_amount = sum((charge.amount for charge in copies), Decimal(0))
    await recalculate_taxes(scope, [reservation])


async def fit_charges_to_stay(
    scope: LockedScope, reservation: Reservation, previous: BilledStay
) -> None:
    """Until check-in, the service dates move with the arrival. They always stay within the stay."""
    has_arrived = reservation.status in ARRIVED_STATUSES
    offset = timedelta(0) if has_arrived else reservation.arrival - previous.arrival
    for charge in await list_charges(scope, reservation):
        charge.service_date = clamp_to_stay(charge.service_date + offset, reservation)
        if charge.follows_stay and previous.is_active:
            set_quantity(reservation, charge, calculate_quantity(charge, reservation))


async def replace_automatic_charges(
    scope: LockedScope, reservation: Reservation, previous: BilledStay
) -> None:
    """Add and void the extras that a new unit or channel starts or stops making automatic."""
    extras = await list_extras(scope)
    if not any(extra.is_automatic for extra in extras):
        return
    charges = await list_charges(scope, reservation)
    ended_charges, new_extras = plan_automatic_charges(extras, charges, previous, reservation)
    for charge in ended_charges:
        await void_charge(scope, charge)
    if new_extras:
        new_charges = build_automatic_charges(scope, reservation, new_extras)
        await insert_charges(scope, reservation, new_charges)


def plan_automatic_charges(
    extras: Sequence[Extra],
    charges: Sequence[Charge],
    previous: BilledStay,
    reservation: Reservation,
) -> tuple[list[Charge], list[Extra]]:
    """Return the `charges` to void, and the `extras` to charge."""
    previous_extras = filter_automatic_extras(extras, previous.unit_id, previous.channel_id)
    current_extras = filter_automatic_extras(extras, reservation.unit_id, reservation.channel_id)
    ended_extra_ids = {extra.id for extra in previous_extras if extra not in current_extras}
    ended_charges = [
        charge for charge in charges if charge.is_automatic and charge.extra_id in ended_extra_ids
    ]
    charged_extra_ids = {charge.extra_id for charge in charges}
    new_extras = [
        extra
        for extra in current_extras
        if extra not in previous_extras and extra.id not in charged_extra_ids
    ]
    return ended_charges, new_extras
