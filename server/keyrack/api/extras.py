from decimal import Decimal
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.api.common.access import CanEditCharges, CanManageRates
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.billing.charges.building import NO_VAT_PCT
from keyrack.core.fields import Name
from keyrack.core.money import Amount, Percentage
from keyrack.core.schemas import ItemList, Schema
from keyrack.inventory.channels import MAX_CHANNELS_PER_PROPERTY
from keyrack.models.extras import Extra, ExtraCategory, ExtraIcon, PricingUnit
from keyrack.models.units import MAX_UNITS_PER_PROPERTY
from keyrack.pricing import extras
from keyrack.pricing.extras import ExtraInput

router = APIRouter(prefix="/extras", tags=["bills"], route_class=IdempotentRoute)


class ExtraFields(Schema):
    name: Name
    icon: ExtraIcon = ExtraIcon.TAG
    price: Amount = Field(description="Includes VAT.")
    vat_pct: Percentage = NO_VAT_PCT
    pricing_unit: PricingUnit = PricingUnit.PER_ITEM
    counts_children: bool = Field(default=True, description="False charges only adults per guest.")
    category: ExtraCategory = ExtraCategory.OTHER
    is_automatic: bool = Field(
        default=False, description="Charge each new reservation in `unitIds` and `channelIds`."
    )
    unit_ids: list[UUID] | None = Field(
        default=None, min_length=1, max_length=MAX_UNITS_PER_PROPERTY, description="Null means all."
    )
    channel_ids: list[UUID] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_CHANNELS_PER_PROPERTY,
        description="Null means all.",
    )


@allow_omitted_fields
class ExtraUpdate(ExtraFields):
    """An omitted field keeps its stored value."""


class ExtraCreate(ExtraFields):
    property_id: UUID


class ExtraResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    icon: ExtraIcon
    price: Decimal
    vat_pct: Decimal
    pricing_unit: PricingUnit
    counts_children: bool
    category: ExtraCategory
    is_automatic: bool
    unit_ids: list[UUID] | None
    channel_ids: list[UUID] | None


@router.get("")
async def list_extras(property_id: PropertyId, access: CanEditCharges) -> ItemList[ExtraResponse]:
    """List the price list by name."""
    records = await extras.list_extras(access.get_scope(property_id))
    return ItemList(items=[ExtraResponse.model_validate(extra) for extra in records])


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_extra(body: ExtraCreate, access: CanManageRates) -> ExtraResponse:
    async with access.change_property(body.property_id) as scope:
        extra = await extras.create_extra(scope, build_input(ExtraInput, body))
    return ExtraResponse.model_validate(extra)


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_extra(
    extra_id: RecordId, body: ExtraUpdate, access: CanManageRates
) -> ExtraResponse:
    """Edit an extra, which changes no bill."""
    async with access.change_record(Extra, extra_id) as (scope, extra):
        await extras.update_extra(scope, extra, build_input(ExtraInput, body, extra))
    return ExtraResponse.model_validate(extra)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_extra(extra_id: RecordId, access: CanManageRates) -> None:
    """Remove an extra from the price list. Its charges stay."""
    async with access.change_record(Extra, extra_id) as (scope, extra):
        await extras.delete_extra(scope, extra)
