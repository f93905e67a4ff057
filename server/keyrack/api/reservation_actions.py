from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import LockedScope
from keyrack.api.common.access import CanEditReservations
from keyrack.api.common.bodies import PaymentFields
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
from keyrack.core.fields import (
    CalendarDate,
)
from keyrack.core.money import Amount
from keyrack.models.reservations import Reservation
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reservations.commands import check_out, editing, transitions
from keyrack.reservations.commands.check_out import CheckOutInput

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


class MoveRequest(VersionedRequest):
    unit_id: UUID
    from_date: CalendarDate = Field(description="The first night in the new unit.")
    total_price: Amount | None = Field(default=None, description="Null keeps the price.")
    override_restrictions: bool = False


@router.post("/move")
async def move_reservation(
    reservation_id: RecordId, body: MoveRequest, access: CanEditReservations
) -> ReservationDetail:
    """Put the nights from `fromDate` in another unit. Earlier nights keep their unit."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        authorize_override(scope, body.override_restrictions)
        await editing.move_reservation(
            scope,
            reservation,
            body.unit_id,
            body.from_date,
            total_price=body.total_price,
            override_restrictions=body.override_restrictions,
        )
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


async def add_payments(
    scope: LockedScope, reservation: Reservation, bodies: Sequence[PaymentFields | None]
) -> None:
    for body in filter(None, bodies):
        scope.require_permission(Permission.RECORD_PAYMENTS)
        await payments.add_payment(scope, reservation, build_input(PaymentInput, body))
