from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.guests.models import Guest
from keyrack.guests.service import record_guest_change
from keyrack.history.models import HistoryAction
from keyrack.reservations.models import Reservation
from keyrack.tourist_tax import editing
from keyrack.tourist_tax.models import TaxRate
from keyrack.tourist_tax.schemas import (
    PastStaysConfirmation,
    TaxCategoryUpdate,
    TaxRateResponse,
    TaxRateUpdate,
)

router = APIRouter(tags=["tourist tax"])


@router.put("/tax-rates")
async def save_tax_rate(body: TaxRateUpdate, access: RequestAccess) -> TaxRateResponse:
    """Set the rate of the nights from `validFrom` until the next rate. Owner only."""
    scope = access.get_owner_scope(body.property_id)
    await scope.lock_property()
    return TaxRateResponse.model_validate(await editing.save_rate(scope, body))


@router.delete("/tax-rates/{id}", status_code=204)
async def delete_tax_rate(
    rate_id: RecordId, query: Annotated[PastStaysConfirmation, Query()], access: RequestAccess
) -> None:
    """Give the rate's nights the previous rate, or no tax if there is none. Owner only."""
    scope, rate = await access.lock_record(TaxRate, rate_id)
    scope.require_owner()
    await editing.delete_rate(scope, rate, change_past_stays=query.change_past_stays)


@router.put("/guests/{id}/tax-category", status_code=204)
async def set_tax_category(
    guest_id: RecordId, body: TaxCategoryUpdate, access: RequestAccess
) -> None:
    scope, guest = await access.lock_record(Guest, guest_id)
    if guest.tax_category != body.tax_category:
        guest.tax_category = body.tax_category
        reservation = await scope.session.get_one(Reservation, guest.reservation_id)
        await record_guest_change(scope, reservation, guest, HistoryAction.GUEST_EDITED)
