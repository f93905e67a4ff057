from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.api.common.access import CanEditGuests, CanManageRegistration
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.billing.tourist_tax import editing
from keyrack.billing.tourist_tax.categories import TaxCategory
from keyrack.billing.tourist_tax.editing import DEFAULT_PARTIAL_PCT, TaxRateInput
from keyrack.billing.tourist_tax.schemas import RateAmount, TaxRateResponse
from keyrack.core.fields import CalendarDate
from keyrack.core.schemas import Schema
from keyrack.models.guests import Guest
from keyrack.models.tax_rates import TaxRate
from keyrack.reservations.commands import guests

router = APIRouter(tags=["tourist tax"], route_class=IdempotentRoute)


class TaxRateFields(Schema):
    amount: RateAmount = Field(description="EUR per person and night, without the promotion tax.")
    partial_pct: int = Field(
        default=DEFAULT_PARTIAL_PCT, ge=0, le=100, description="The share of category 15."
    )


class TaxRateCreate(TaxRateFields):
    property_id: UUID
    valid_from: CalendarDate


@allow_omitted_fields
class TaxRateUpdate(TaxRateFields):
    pass


class TaxCategoryUpdate(Schema):
    tax_category: TaxCategory | None = Field(description="Null follows the age on arrival.")


@router.put("/tax-rates", dependencies=[RUN_ONCE])
async def save_tax_rate(body: TaxRateCreate, access: CanManageRegistration) -> TaxRateResponse:
    """Set the rate of the nights from `validFrom` until the next rate, except checked-out ones."""
    async with access.change_property(body.property_id) as scope:
        rate = await editing.save_tax_rate(scope, build_input(TaxRateInput, body))
    return TaxRateResponse.model_validate(rate)


@router.put("/tax-rates/{id}", dependencies=[RUN_ONCE])
async def update_tax_rate(
    rate_id: RecordId, body: TaxRateUpdate, access: CanManageRegistration
) -> TaxRateResponse:
    """Edit a rate, whose `validFrom` is fixed. Owner only."""
    async with access.change_record(TaxRate, rate_id) as (scope, rate):
        values = build_input(TaxRateInput, body, rate, valid_from=rate.valid_from)
        await editing.save_tax_rate(scope, values)
    return TaxRateResponse.model_validate(rate)


@router.delete("/tax-rates/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_tax_rate(rate_id: RecordId, access: CanManageRegistration) -> None:
    """Give the rate's nights the previous rate or no tax, except checked-out ones."""
    async with access.change_record(TaxRate, rate_id) as (scope, rate):
        await editing.delete_tax_rate(scope, rate)


@router.put("/guests/{id}/tax-category", status_code=204, dependencies=[RUN_ONCE])
async def set_tax_category(
    guest_id: RecordId, body: TaxCategoryUpdate, access: CanEditGuests
) -> None:
    async with access.change_record(Guest, guest_id) as (scope, guest):
        await guests.set_tax_category(scope, guest, body.tax_category)
