"""Groups, which link reservations under one name and payer."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.payments import PaymentInput, add_payment
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import distribute_amount, validate_amount
from keyrack.inventory.allocations import Allocation
from keyrack.models.history import HistoryAction
from keyrack.models.payments import PaymentKind
from keyrack.models.reservations import EXPECTED_STATUSES, Reservation, ReservationGroup
from keyrack.models.units import MAX_UNITS_PER_PROPERTY
from keyrack.reservations.commands.editing import change_allocation, move_reservation
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.status import InvalidTransitionError

MAX_MEMBER_COUNT = MAX_UNITS_PER_PROPERTY


async def load_members(scope: PropertyScope, group: ReservationGroup) -> Sequence[Reservation]:
    """The first member's main guest and bill details are the payer."""
    query = select(Reservation).filter_by(group_id=group.id)
    members = await scope.session.scalars(query.order_by(Reservation.created_at, Reservation.id))
    return sorted(members, key=lambda member: member.id != group.payer_reservation_id)


async def create_group(scope: LockedScope, name: str) -> ReservationGroup:
    group = ReservationGroup(property_id=scope.property.id, name=name)
    scope.session.add(group)
    await scope.session.flush()
    return group


def rename_group(_scope: LockedScope, group: ReservationGroup, name: str) -> None:
    group.name = name


async def link_members(
    scope: LockedScope, group: ReservationGroup, reservations: Sequence[Reservation]
) -> None:
    """The payer stays the same, even if one of `reservations` was booked earlier."""
    if members := await load_members(scope, group):
        group.payer_reservation_id = members[0].id
    for reservation in reservations:
        if reservation.group_id not in (None, group.id):
            raise InvalidFieldError(
                "reservationIds",
                "stay_in_other_group",
                f"Reservation {reservation.id} is in group {reservation.group_id}.",
            )
        async with revise_reservation(scope, reservation, HistoryAction.LINKED):
            reservation.group_id = group.id
    if not 1 <= len({*members, *reservations}) <= MAX_MEMBER_COUNT:
        raise InvalidFieldError(
            "reservations", "invalid_group_size", f"A group has 1 to {MAX_MEMBER_COUNT} members."
        )


async def unlink_members(
    scope: LockedScope, group: ReservationGroup, members: Sequence[Reservation]
) -> None:
    """A group without members is deleted."""
    for member in members:
        async with revise_reservation(scope, member, HistoryAction.UNLINKED):
            member.group_id = None
    if not await load_members(scope, group):
        await scope.session.delete(group)


async def move_members(
    scope: LockedScope, members: Sequence[Reservation], arrival: date, override_restrictions: bool
) -> None:
    """Shift all by the days that put the earliest on `arrival`. Each keeps its units and prices."""
    shift = arrival - min(member.arrival for member in members)
    # The member that is furthest in the direction of `shift` frees its nights first.
    for member in sorted(members, key=lambda item: item.arrival, reverse=shift.days > 0):
        if member.status not in EXPECTED_STATUSES:
            raise InvalidTransitionError(f"Reservation {member.id} has the status {member.status}.")
        async with revise_reservation(scope, member, HistoryAction.EDITED) as revision:
            nights = revision.allocation.unit_ids_by_night.items()
            allocation = Allocation({night + shift: unit_id for night, unit_id in nights})
            await change_allocation(scope, member, revision, allocation, override_restrictions)
            revision.night_prices = member.night_prices


async def change_member_units(
    scope: LockedScope, unit_ids: dict[Reservation, UUID], override_restrictions: bool
) -> None:
    """Put each member's remaining nights in its unit of `unit_ids`, at its agreed price."""
    for member, unit_id in unit_ids.items():
        from_date = min(max(scope.get_today(), member.arrival), member.departure - ONE_DAY)
        await move_reservation(
            scope, member, unit_id, from_date, override_restrictions=override_restrictions
        )


async def add_group_payment(
    scope: LockedScope, group: ReservationGroup, values: PaymentInput
) -> None:
    """Split a payment in proportion to what each member owes, or a refund to what each is owed."""
    sign = -1 if values.kind is PaymentKind.REFUND else 1
    open_amount = Reservation.balance * sign
    rows = await scope.session.execute(
        select(Reservation, open_amount)
        .where(Reservation.group_id == group.id, open_amount > 0, ~Reservation.payments_unknown)
        .order_by(Reservation.created_at, Reservation.id)
    )
    open_amounts = dict(rows.all())
    amount = validate_amount(values.amount, scope.property.currency, field="amount")
    if amount > (total := sum(open_amounts.values())):
        raise InvalidFieldError(
            "amount", "amount_exceeds_balance", f"amount ({amount}) exceeds the open sum ({total})."
        )
    shares = distribute_amount(amount, list(open_amounts.values()), scope.property.currency)
    for member, share in zip(open_amounts, shares, strict=True):
        if share:
            await add_payment(scope, member, replace(values, amount=share))
