from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter
from pydantic import AwareDatetime, Field

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import LockedScope
from keyrack.api.common.access import CanEditReservations
from keyrack.api.common.bodies import PaymentFields
from keyrack.api.common.bookings import HoldFields
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import (
    DESCRIBE_OVERLAP,
    BalanceExpectation,
    CheckOutOptions,
    VersionedRequest,
    authorize_override,
    change_reservation,
)
from keyrack.billing import payments
from keyrack.billing.balance import check_balance
from keyrack.billing.payments import PaymentInput
from keyrack.core.fields import CalendarDate
from keyrack.core.money import Amount
from keyrack.models.reservations import Reservation
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reservations.commands import check_out, editing, options, rebooking, transitions
from keyrack.reservations.commands.check_out import CheckOutInput
from keyrack.reservations.commands.options import HoldInput

router = APIRouter(
    prefix="/reservations/{id}",
    tags=["reservations"],
    dependencies=[RUN_ONCE, DESCRIBE_OVERLAP],
    route_class=IdempotentRoute,
)


class CheckOutRequest(CheckOutOptions, BalanceExpectation, VersionedRequest):
    payment: PaymentFields | None = Field(default=None, description="Recorded with the check-out.")
    additional_payments: list[PaymentFields] = Field(
        default=[], max_length=10, description="For a bill that is paid by several methods."
    )


class CancelRequest(BalanceExpectation, VersionedRequest):
    fee_amount: Amount | None = Field(default=None, description="Becomes the whole bill.")
    payment: PaymentFields | None = Field(default=None, description="A refund, or the paid fee.")


class NoShowRequest(CancelRequest):
    release_nights: bool = False


class ExtendHoldRequest(HoldFields, VersionedRequest):
    """An omitted `requestedDeposit` keeps its stored value."""

    hold_until: AwareDatetime


class RebookRequest(VersionedRequest):
    override_restrictions: bool = False


class MoveRequest(VersionedRequest):
    unit_id: UUID
    from_date: CalendarDate = Field(description="The first night in the new unit.")
    to_date: CalendarDate | None = Field(
        default=None, description="The last night in the new unit. Null means the stay's last."
    )
    total_price: Amount | None = Field(default=None, description="Null keeps the price.")
    override_restrictions: bool = False


@router.post("/move")
async def move_reservation(
    reservation_id: RecordId, body: MoveRequest, access: CanEditReservations
) -> ReservationDetail:
    """Put the nights from `fromDate` to `toDate` in another unit. The others keep their unit."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        authorize_override(scope, body.override_restrictions)
        await editing.move_reservation(
            scope,
            reservation,
            body.unit_id,
            body.from_date,
            to_date=body.to_date,
            total_price=body.total_price,
            override_restrictions=body.override_restrictions,
        )
    return await load_detail(scope, reservation)


@router.post("/confirm")
async def confirm_option(
    reservation_id: RecordId, body: VersionedRequest, access: CanEditReservations
) -> ReservationDetail:
    """Make an option `confirmed`, as a payment does too."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await options.confirm_option(scope, reservation)
    return await load_detail(scope, reservation)


@router.post("/extend-hold")
async def extend_hold(
    reservation_id: RecordId, body: ExtendHoldRequest, access: CanEditReservations
) -> ReservationDetail:
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await options.extend_hold(scope, reservation, build_input(HoldInput, body, reservation))
    return await load_detail(scope, reservation)


@router.post("/check-in")
async def check_in_reservation(
    reservation_id: RecordId, body: VersionedRequest, access: CanEditReservations
) -> ReservationDetail:
    """Check in, on or after the arrival day. The reservation needs at least one guest."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await transitions.check_in_reservation(scope, reservation)
    return await load_detail(scope, reservation)


@router.post("/check-out")
async def check_out_reservation(
    reservation_id: RecordId, body: CheckOutRequest, access: CanEditReservations
) -> ReservationDetail:
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await check_out.check_out_reservation(scope, reservation, build_input(CheckOutInput, body))
        await add_payments(scope, reservation, [body.payment, *body.additional_payments])
        await check_balance(scope, reservation, body.expected_balance)
    return await load_detail(scope, reservation)


@router.post("/cancel")
async def cancel_reservation(
    reservation_id: RecordId, body: CancelRequest, access: CanEditReservations
) -> ReservationDetail:
    """Cancel, which voids the stay's charges."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await transitions.cancel_reservation(scope, reservation, fee_amount=body.fee_amount)
        await add_payments(scope, reservation, [body.payment])
        await check_balance(scope, reservation, body.expected_balance)
    return await load_detail(scope, reservation)


@router.post("/no-show")
async def mark_no_show(
    reservation_id: RecordId, body: NoShowRequest, access: CanEditReservations
) -> ReservationDetail:
    """Mark a no-show, on or after the arrival day. It keeps its nights unless they are released."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await transitions.mark_no_show(
            scope, reservation, release_nights=body.release_nights, fee_amount=body.fee_amount
        )
        await add_payments(scope, reservation, [body.payment])
        await check_balance(scope, reservation, body.expected_balance)
    return await load_detail(scope, reservation)


@router.post("/release-nights")
async def release_nights(
    reservation_id: RecordId, body: VersionedRequest, access: CanEditReservations
) -> ReservationDetail:
    """Put the nights of a no-show back on sale."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await transitions.release_nights(scope, reservation)
    return await load_detail(scope, reservation)


@router.post("/undo-check-in")
async def undo_check_in(
    reservation_id: RecordId, body: VersionedRequest, access: CanEditReservations
) -> ReservationDetail:
    """Make a checked-in stay `confirmed` again, and cancel its guests' registrations."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await transitions.undo_check_in(scope, reservation)
    return await load_detail(scope, reservation)


@router.post("/undo-check-out")
async def undo_check_out(
    reservation_id: RecordId, body: VersionedRequest, access: CanEditReservations
) -> ReservationDetail:
    """Until the end of the next day, restore the dates, price and party. Payments stay."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await check_out.undo_check_out(scope, reservation)
    return await load_detail(scope, reservation)


@router.post("/rebook", status_code=201)
async def rebook_reservation(
    reservation_id: RecordId, body: RebookRequest, access: CanEditReservations
) -> ReservationDetail:
    """Restore a cancellation or a no-show, with its guests and bill. Return the new reservation."""
    async with change_reservation(access, reservation_id, body) as (scope, original):
        authorize_override(scope, body.override_restrictions)
        reservation = await rebooking.rebook_reservation(
            scope, original, override_restrictions=body.override_restrictions
        )
    return await load_detail(scope, reservation)


async def add_payments(
    scope: LockedScope, reservation: Reservation, bodies: Sequence[PaymentFields | None]
) -> None:
    for body in filter(None, bodies):
        scope.require_permission(Permission.RECORD_PAYMENTS)
        await payments.add_payment(scope, reservation, build_input(PaymentInput, body))
