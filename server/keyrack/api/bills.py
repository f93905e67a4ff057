from decimal import Decimal
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import Field

from keyrack.api.common.access import (
    CanEditCharges,
    CanEditReservations,
    CanManageRegistration,
    CanRecordPayments,
)
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import (
    BalanceExpectation,
    CheckOutOptions,
    VersionedRequest,
    change_reservation,
)
from keyrack.billing.balance import check_balance
from keyrack.billing.charges.editing import replace_bill_with_fee
from keyrack.billing.tourist_tax import corrections
from keyrack.billing.tourist_tax.corrections import TaxCorrection
from keyrack.core.fields import Reason, ShortNote
from keyrack.core.money import Amount, Percentage
from keyrack.core.schemas import ItemList, Schema
from keyrack.models.reservations import Reservation
from keyrack.pricing.prices import DiscountInput
from keyrack.reports.bills import proposals
from keyrack.reports.bills.proposals import ProposedCharge
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reservations.commands import check_out, price_changes
from keyrack.reservations.commands.check_out import CheckOutInput

router = APIRouter(prefix="/reservations/{id}", tags=["bills"], route_class=IdempotentRoute)


class DiscountUpdate(VersionedRequest):
    amount: Amount = Field(default=Decimal(0), description="0 without `pct` removes the discount.")
    pct: Percentage | None = Field(
        default=None, description="Replaces `amount` with this share of the nights' prices."
    )
    reason: ShortNote = ""


class FeeUpdate(BalanceExpectation):
    fee_amount: Amount = Field(description="0 removes the fee.")
    reason: ShortNote = Field(default="", description="Why the previous fee is voided.")


class ChannelCollectionUpdate(VersionedRequest):
    channel_collects: bool


class TaxCorrectionRequest(Schema):
    reason: Reason


@router.get("/proposed-charges")
async def list_proposed_charges(
    reservation_id: RecordId, access: CanEditCharges
) -> ItemList[ProposedCharge]:
    """List the price list with each extra's quantity for this stay."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return ItemList(items=await proposals.list_proposed_charges(scope, reservation))


@router.put("/discount", dependencies=[RUN_ONCE])
async def set_discount(
    reservation_id: RecordId, body: DiscountUpdate, access: CanEditReservations
) -> ReservationDetail:
    """Replace the discount on the accommodation, which changes `totalPrice`."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await price_changes.set_discount(scope, reservation, build_input(DiscountInput, body))
    return await load_detail(scope, reservation)


@router.put("/fee", dependencies=[RUN_ONCE])
async def set_fee(
    reservation_id: RecordId, body: FeeUpdate, access: CanEditCharges
) -> ReservationDetail:
    """Replace the fee of a cancellation or a no-show."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        await replace_bill_with_fee(scope, reservation, body.fee_amount, body.reason)
        await check_balance(scope, reservation, body.expected_balance)
    return await load_detail(scope, reservation)


@router.put("/channel-collection", dependencies=[RUN_ONCE])
async def set_channel_collection(
    reservation_id: RecordId, body: ChannelCollectionUpdate, access: CanRecordPayments
) -> ReservationDetail:
    """Set whether the guest pays this reservation's accommodation to its channel."""
    async with change_reservation(access, reservation_id, body) as (scope, reservation):
        await price_changes.set_channel_collection(scope, reservation, body.channel_collects)
    return await load_detail(scope, reservation)


@router.get("/tax-correction")
async def propose_tax_correction(
    reservation_id: RecordId, access: CanManageRegistration
) -> TaxCorrection:
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return await corrections.propose_tax_correction(scope, reservation)


@router.post("/tax-correction", dependencies=[RUN_ONCE])
async def correct_tax(
    reservation_id: RecordId, body: TaxCorrectionRequest, access: CanManageRegistration
) -> ReservationDetail:
    """Recalculate the tourist tax that check-out stored, and record it in the history."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        await corrections.correct_tax(scope, reservation, body.reason)
    return await load_detail(scope, reservation)


@router.get("/check-out-preview")
async def preview_check_out(
    reservation_id: RecordId,
    query: Annotated[CheckOutOptions, Query()],
    access: CanEditReservations,
) -> ReservationDetail:
    """Return the reservation as a check-out would leave it. Nothing is stored."""
    async with access.preview_record_change(Reservation, reservation_id) as (scope, reservation):
        await check_out.check_out_reservation(scope, reservation, build_input(CheckOutInput, query))
        return await load_detail(scope, reservation)
