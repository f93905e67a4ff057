from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter
from pydantic import AwareDatetime, Field

from keyrack.accounts.access.caller import PropertyAccess
from keyrack.accounts.access.scope import LockedScope
from keyrack.api.common.access import CanEditReservations, CanRecordPayments, CanViewReservations
from keyrack.api.common.bodies import PaymentFields
from keyrack.api.common.bookings import ReservationCreate, book_reservation
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import (
    DESCRIBE_OVERLAP,
    VersionedRequest,
    authorize_override,
    check_version,
)
from keyrack.billing.payments import PaymentInput
from keyrack.core.errors import InvalidFieldError
from keyrack.core.fields import CalendarDate, Name
from keyrack.core.schemas import Schema
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import Reservation
from keyrack.reports.reservations.groups import GroupDetail, load_group_detail
from keyrack.reservations.commands import groups, options, transitions
from keyrack.reservations.commands.groups import MAX_MEMBER_COUNT
from keyrack.reservations.commands.options import HoldInput

router = APIRouter(
    prefix="/reservation-groups",
    tags=["reservations"],
    dependencies=[DESCRIBE_OVERLAP],
    route_class=IdempotentRoute,
)


class NewMembers(Schema):
    reservations: list[ReservationCreate] = Field(default=[], max_length=50)
    reservation_ids: list[UUID] = Field(
        default=[], max_length=MAX_MEMBER_COUNT, description="Existing stays to link."
    )


class GroupUpdate(Schema):
    name: Name


class GroupCreate(NewMembers, GroupUpdate):
    property_id: UUID


class ChosenMember(VersionedRequest):
    reservation_id: UUID


class GroupAction(Schema):
    """The action succeeds for all of `members` or for none."""

    members: list[ChosenMember] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)


class GroupMove(GroupAction):
    arrival: CalendarDate = Field(description="The new arrival of the earliest of `members`.")
    override_restrictions: bool = False


class GroupHoldExtension(GroupAction):
    hold_until: AwareDatetime


class MovedMember(ChosenMember):
    unit_id: UUID


class GroupUnitChange(Schema):
    """All of `members` move or none. A member can take the unit that another one leaves."""

    members: list[MovedMember] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)
    override_restrictions: bool = False


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_group(body: GroupCreate, access: CanEditReservations) -> GroupDetail:
    """Book and link all of the stays, or none."""
    async with access.change_property(body.property_id) as scope:
        group = await groups.create_group(scope, body.name)
        await add_members(scope, group, body)
    return await load_group_detail(scope, group)


@router.get("/{id}")
async def get_group(group_id: RecordId, access: CanViewReservations) -> GroupDetail:
    scope, group = await access.load_record(ReservationGroup, group_id)
    return await load_group_detail(scope, group)


@router.put("/{id}", dependencies=[RUN_ONCE])
async def rename_group(
    group_id: RecordId, body: GroupUpdate, access: CanEditReservations
) -> GroupDetail:
    async with access.change_record(ReservationGroup, group_id) as (scope, group):
        groups.rename_group(scope, group, body.name)
    return await load_group_detail(scope, group)


@router.post("/{id}/reservations", dependencies=[RUN_ONCE])
async def add_group_members(
    group_id: RecordId, body: NewMembers, access: CanEditReservations
) -> GroupDetail:
    async with access.change_record(ReservationGroup, group_id) as (scope, group):
        await add_members(scope, group, body)
    return await load_group_detail(scope, group)


@router.post("/{id}/payments", dependencies=[RUN_ONCE])
async def add_group_payment(
    group_id: RecordId, body: PaymentFields, access: CanRecordPayments
) -> GroupDetail:
    """Record a payment or a refund, split over the members in proportion to their balances."""
    async with access.change_record(ReservationGroup, group_id) as (scope, group):
        await groups.add_group_payment(scope, group, build_input(PaymentInput, body))
    return await load_group_detail(scope, group)


@router.post("/{id}/confirm", status_code=204, dependencies=[RUN_ONCE])
async def confirm_group(group_id: RecordId, body: GroupAction, access: CanEditReservations) -> None:
    async with change_members(access, group_id, body) as (scope, _group, members):
        for member in members:
            await options.confirm_option(scope, member)


@router.post("/{id}/extend-hold", status_code=204, dependencies=[RUN_ONCE])
async def extend_group_hold(
    group_id: RecordId, body: GroupHoldExtension, access: CanEditReservations
) -> None:
    """Give options one `holdUntil`. Each keeps its requested deposit."""
    async with change_members(access, group_id, body) as (scope, _group, members):
        for member in members:
            hold = HoldInput(body.hold_until, member.requested_deposit)
            await options.extend_hold(scope, member, hold)


@router.post("/{id}/check-in", status_code=204, dependencies=[RUN_ONCE])
async def check_in_group(
    group_id: RecordId, body: GroupAction, access: CanEditReservations
) -> None:
    async with change_members(access, group_id, body) as (scope, _group, members):
        for member in members:
            await transitions.check_in_reservation(scope, member)


@router.post("/{id}/undo-check-in", status_code=204, dependencies=[RUN_ONCE])
async def undo_group_check_in(
    group_id: RecordId, body: GroupAction, access: CanEditReservations
) -> None:
    async with change_members(access, group_id, body) as (scope, _group, members):
        for member in members:
            await transitions.undo_check_in(scope, member)


@router.post("/{id}/cancel", status_code=204, dependencies=[RUN_ONCE])
async def cancel_group(group_id: RecordId, body: GroupAction, access: CanEditReservations) -> None:
    """Cancel without a fee. What a member has paid becomes a refund that is due."""
    async with change_members(access, group_id, body) as (scope, _group, members):
        for member in members:
            await transitions.cancel_reservation(scope, member)


@router.post("/{id}/move", status_code=204, dependencies=[RUN_ONCE])
async def move_group(group_id: RecordId, body: GroupMove, access: CanEditReservations) -> None:
    """Shift stays that have not begun by the same number of days, at their agreed prices."""
    async with change_members(access, group_id, body) as (scope, _group, members):
        authorize_override(scope, body.override_restrictions)
        await groups.move_members(scope, members, body.arrival, body.override_restrictions)


@router.post("/{id}/change-units", status_code=204, dependencies=[RUN_ONCE])
async def change_group_units(
    group_id: RecordId, body: GroupUnitChange, access: CanEditReservations
) -> None:
    """Move the nights from today on to other units, at their agreed prices."""
    async with change_members(access, group_id, body) as (scope, _group, members):
        authorize_override(scope, body.override_restrictions)
        members_by_id = {member.id: member for member in members}
        unit_ids = {members_by_id[item.reservation_id]: item.unit_id for item in body.members}
        await groups.change_member_units(scope, unit_ids, body.override_restrictions)


@router.post("/{id}/unlink", status_code=204, dependencies=[RUN_ONCE])
async def unlink_group_members(
    group_id: RecordId, body: GroupAction, access: CanEditReservations
) -> None:
    """The stays keep their bills and payments. A group without members is deleted."""
    async with change_members(access, group_id, body) as (scope, group, members):
        await groups.unlink_members(scope, group, members)


async def add_members(scope: LockedScope, group: ReservationGroup, body: NewMembers) -> None:
    for fields in body.reservations:
        await book_reservation(scope, fields, group.id)
    reservations = [
        await scope.load_referenced_record(Reservation, reservation_id, field="reservationIds")
        for reservation_id in body.reservation_ids
    ]
    await groups.link_members(scope, group, reservations)


@asynccontextmanager
async def change_members(
    access: PropertyAccess, group_id: UUID, body: GroupAction | GroupUnitChange
) -> AsyncIterator[tuple[LockedScope, ReservationGroup, list[Reservation]]]:
    """Run `access.change_record`, provided that each of `body.members` is unchanged."""
    async with access.change_record(ReservationGroup, group_id) as (scope, group):
        versions = {member.reservation_id: member.version for member in body.members}
        members = [item for item in await groups.load_members(scope, group) if item.id in versions]
        if len(members) < len(versions):
            raise InvalidFieldError(
                "members", "not_a_member", f"members lists a stay that is not in group {group.id}."
            )
        for member in members:
            await check_version(scope, member, versions[member.id])
        yield scope, group, members
