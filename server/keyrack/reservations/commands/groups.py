"""Groups, which link reservations under one name and payer."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.payments import PaymentInput, add_payment
from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import distribute_amount, validate_amount
from keyrack.inventory.allocations import Allocation, move_allocation
from keyrack.inventory.nights import load_allocation
from keyrack.models.history import HistoryAction
from keyrack.models.payments import PaymentKind
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import EXPECTED_STATUSES, Reservation, ReservationStatus
from keyrack.models.units import MAX_UNITS_PER_PROPERTY, Unit
from keyrack.reservations.commands.joint_moves import (
    JointMove,
    apply_joint_moves,
    check_joint_moves,
)
from keyrack.reservations.commands.options import confirm_option
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.status import InvalidTransitionError, ReservationAction, require_action

MAX_MEMBER_COUNT = MAX_UNITS_PER_PROPERTY


async def load_members(scope: PropertyScope, group: ReservationGroup) -> Sequence[Reservation]:
    """The first member is the payer, whose main guest and bill details the group's bill has."""
    query = select(Reservation).filter_by(group_id=group.id)
    members = await scope.session.scalars(query.order_by(Reservation.created_at, Reservation.id))
    members_by_id = {member.id: member for member in members}
    payer_id = find_payer_id(group, members_by_id)
    return sorted(members_by_id.values(), key=lambda member: member.id != payer_id)


def find_payer_id(group: ReservationGroup, members_by_id: dict[UUID, Reservation]) -> UUID | None:
    """A rebooking takes over from the cancelled payer, because it has that stay's bill details."""
    payer_id = group.payer_reservation_id
    if payer_id not in members_by_id:
        payer_id = next(iter(members_by_id), None)
    while payer_id and members_by_id[payer_id].rebooked_as_id in members_by_id:
        payer_id = members_by_id[payer_id].rebooked_as_id
    return payer_id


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
    """The payer stays the same, unless it is one of `members`. An empty group is deleted."""
    previous_members = await load_members(scope, group)
    group.payer_reservation_id = previous_members[0].id
    for member in members:
        async with revise_reservation(scope, member, HistoryAction.UNLINKED):
            member.group_id = None
    if len(members) == len(previous_members):
        await scope.session.flush()
        await scope.session.delete(group)


async def move_members(
    scope: LockedScope, members: Sequence[Reservation], arrival: date, override_restrictions: bool
) -> None:
    """Shift all by the days that put the earliest on `arrival`. Each keeps its units and prices."""
    shift = arrival - min(member.arrival for member in members)
    moves = []
    for member in members:
        if member.status not in EXPECTED_STATUSES:
            raise InvalidTransitionError(f"Reservation {member.id} has the status {member.status}.")
        allocation = await load_allocation(scope.session, member)
        nights = allocation.unit_ids_by_night.items()
        moves.append(
            JointMove(
                reservation=member,
                previous_allocation=allocation,
                allocation=Allocation({night + shift: unit_id for night, unit_id in nights}),
            )
        )
    await check_joint_moves(scope, moves, override_restrictions=override_restrictions)
    await apply_joint_moves(scope, moves, HistoryAction.EDITED)


async def change_member_units(
    scope: LockedScope, unit_ids: dict[Reservation, UUID], override_restrictions: bool
) -> None:
    """Put each member's remaining nights in its unit of `unit_ids`, at its agreed price."""
    today = scope.get_today()
    moves = []
    for member, unit_id in unit_ids.items():
        require_action(member, ReservationAction.MOVE, today)
        unit = await scope.load_referenced_record(Unit, unit_id, field="unitId")
        allocation = await load_allocation(scope.session, member)
        from_date = allocation.get_nearest_night(today)
        moves.append(
            JointMove(
                reservation=member,
                previous_allocation=allocation,
                allocation=move_allocation(allocation, unit.id, from_date),
                history_details={"fromDate": str(from_date)},
            )
        )
    await check_joint_moves(scope, moves, override_restrictions=override_restrictions)
    await apply_joint_moves(scope, moves, HistoryAction.MOVED)


async def add_group_payment(
    scope: LockedScope, group: ReservationGroup, values: PaymentInput
) -> None:
    """Split a payment in proportion to what each member owes, or a refund to what each is owed.

    A payment confirms every option of the group, also one without a share, such as a free room.
    The shares have one `created_at`, which identifies them as one payment.
    """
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
    created_at = scope.get_current_time()
    for member, share in zip(open_amounts, shares, strict=True):
        if share:
            await add_payment(scope, member, replace(values, amount=share), created_at=created_at)
    if values.kind is PaymentKind.PAYMENT:
        for member in await load_members(scope, group):
            if member.status is ReservationStatus.TENTATIVE:
                await confirm_option(scope, member)
