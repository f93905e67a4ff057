"""The steps that all versioned changes of a reservation share."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from decimal import Decimal

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.stay_changes import get_billed_stay, update_bill
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.nights import (
    apply_allocation,
    build_night_rows,
    load_allocation,
    write_allocation,
)
from keyrack.inventory.restrictions import Violation
from keyrack.models.channels import Channel
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.pricing.prices import apply_night_prices
from keyrack.reservations.departure import refresh_actual_departure
from keyrack.reservations.events import FieldChange, ReservationChanged

# A change of one of these attributes is listed in the history entry.
RECORDED_FIELDS = (
    "external_reference",
    "unit_id",
    "channel_id",
    "arrival",
    "departure",
    "adults",
    "children",
    "main_guest_name",
    "guest_country",
    "phone",
    "email",
    "total_price",
    "price_estimated",
    "channel_collects",
    "note",
    "cleaning_note",
    "is_pinned",
    "arrival_time",
    "status",
    "nights_released",
    "created_at",
)
VERSIONED_FIELDS = (
    *RECORDED_FIELDS,
    "child_ages",
    "contact_id",
    "group_id",
    "hold_until",
    "requested_deposit",
    "rebooked_as_id",
    "discount_pct",
    "discount_reason",
)
PRICED_FIELDS = ("arrival", "departure", "total_price")
MODELS_BY_FOREIGN_KEY: dict[str, type[Unit | Channel]] = {"unit_id": Unit, "channel_id": Channel}


@dataclass
class Revision:
    """The parts of a change that are not attributes of the Reservation."""

    allocation: Allocation
    # One for each night of `allocation`. They are scaled to the reservation's `total_price`.
    night_prices: Sequence[Decimal]
    overridden_violations: list[Violation] = field(default_factory=list)
    history_details: dict[str, str] = field(default_factory=dict)
    # True if another unit must not add or void automatic extras.
    keeps_bill: bool = False


@asynccontextmanager
async def revise_reservation(
    scope: LockedScope, reservation: Reservation, action: HistoryAction
) -> AsyncIterator[Revision]:
    """Run the block, then store the nights, the bill and the next version, and publish the event.

    A block that changes nothing keeps the version and publishes no event.
    """
    previous_values = get_versioned_values(reservation)
    previous_allocation = await load_allocation(scope.session, reservation)
    previous_night_rows = build_night_rows(reservation, previous_allocation)
    previous_stay = get_billed_stay(reservation)
    revision = Revision(previous_allocation, reservation.night_prices)

    yield revision

    apply_allocation(reservation, revision.allocation)
    values = get_versioned_values(reservation)
    if values == previous_values and revision.allocation == previous_allocation:
        return
    if action is not HistoryAction.CHECKED_OUT:
        refresh_actual_departure(reservation, scope.property.time_zone)
    # A move at the same price, such as a free upgrade, leaves each night's price as it is.
    if any(values[name] != previous_values[name] for name in PRICED_FIELDS):
        apply_night_prices(reservation, revision.night_prices)
    reservation.version += 1
    reservation.updated_at = scope.get_current_time()
    if build_night_rows(reservation, revision.allocation) != previous_night_rows:
        await write_allocation(scope, reservation, revision.allocation)
    if not revision.keeps_bill:
        await update_bill(scope, reservation, previous_stay)
    changes = [
        await build_field_change(scope.session, name, previous_values[name], values[name])
        for name in RECORDED_FIELDS
        if values[name] != previous_values[name]
    ]
    await scope.publish_event(
        ReservationChanged(
            reservation,
            action,
            changes,
            revision.overridden_violations,
            revision.history_details,
            previous_allocation,
            revision.allocation,
        )
    )


def get_versioned_values(reservation: Reservation) -> dict[str, object]:
    return {name: getattr(reservation, name) for name in VERSIONED_FIELDS}


async def build_field_change(
    session: AsyncSession, name: str, before: object, after: object
) -> FieldChange:
    """`unit_id` and `channel_id` are recorded as names, which outlive their records."""
    if model := MODELS_BY_FOREIGN_KEY.get(name):
        rows = await session.execute(
            select(model.id, model.name).where(model.id.in_([before, after]))
        )
        names_by_id = {row.id: row.name for row in rows}
        name, before, after = name.replace("_id", "_name"), names_by_id[before], names_by_id[after]
    return FieldChange(
        field=to_camel(name), before=to_jsonable_python(before), after=to_jsonable_python(after)
    )
