from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.api.common.access import CanEditCharges
from keyrack.api.common.bodies import VoidRequest
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.billing.charges import editing
from keyrack.billing.charges.editing import ChargeInput
from keyrack.core.database import match_any
from keyrack.core.fields import Name
from keyrack.core.money import Amount, Percentage
from keyrack.core.schemas import ItemList, Schema
from keyrack.models.charges import Charge
from keyrack.models.extras import ExtraCategory
from keyrack.models.reservations import Reservation
from keyrack.pricing.extras import MAX_EXTRAS_PER_PROPERTY
from keyrack.reports.bills.records import ChargeResponse, load_charges

router = APIRouter(
    prefix="/charges", tags=["bills"], dependencies=[RUN_ONCE], route_class=IdempotentRoute
)

MAX_QUANTITY = 100_000

Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY)]


class ChargeFields(Schema):
    """Needs `extraId`, or `description` with `unitPrice`. Null takes the extra's value."""

    extra_id: UUID | None = None
    description: Name | None = None
    unit_price: Amount | None = Field(default=None, description="Includes VAT.")
    quantity: Quantity | None = Field(
        default=None, description="Null counts the stay's nights and guests, and follows them."
    )
    category: ExtraCategory | None = None
    vat_pct: Percentage | None = None


class ChargeCreate(ChargeFields):
    reservation_id: UUID


class ChargeBatch(Schema):
    reservation_id: UUID
    items: list[ChargeFields] = Field(min_length=1, max_length=MAX_EXTRAS_PER_PROPERTY)


class ChargeUpdate(Schema):
    quantity: Quantity


@router.post("", status_code=201)
async def add_charge(body: ChargeCreate, access: CanEditCharges) -> ChargeResponse:
    batch = ChargeBatch(reservation_id=body.reservation_id, items=[body])
    [response] = (await add_charges(batch, access)).items
    return response


@router.post("/batch", status_code=201)
async def add_charges(body: ChargeBatch, access: CanEditCharges) -> ItemList[ChargeResponse]:
    """Add all of `items` or none."""
    async with access.change_record(Reservation, body.reservation_id) as (scope, reservation):
        inputs = [build_input(ChargeInput, item) for item in body.items]
        charges = await editing.add_charges(scope, reservation, inputs)
    is_added = match_any(Charge.id, [charge.id for charge in charges])
    return ItemList(items=await load_charges(scope.session, is_added))


@router.put("/{id}")
async def update_charge(
    charge_id: RecordId, body: ChargeUpdate, access: CanEditCharges
) -> ChargeResponse:
    """Set the quantity, which then no longer follows the stay."""
    async with access.change_record(Charge, charge_id) as (scope, charge):
        await editing.edit_quantity(scope, charge, body.quantity)
    [response] = await load_charges(scope.session, Charge.id == charge.id)
    return response


@router.post("/{id}/void")
async def void_charge(
    charge_id: RecordId, body: VoidRequest, access: CanEditCharges
) -> ChargeResponse:
    """Take a charge or a fee off the bill. Voiding it again changes nothing."""
    async with access.change_record(Charge, charge_id) as (scope, charge):
        await editing.void_charge(scope, charge, body.reason)
    [response] = await load_charges(scope.session, Charge.id == charge.id)
    return response
