from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.guests.models import Guest
from keyrack.guests.service import record_guest_change
from keyrack.history.models import HistoryAction
from keyrack.reservations.models import Reservation
from keyrack.tourist_tax import rates
from keyrack.tourist_tax.models import TaxRate
from keyrack.tourist_tax.past_stays import check_past_stays_are_unaffected
from keyrack.tourist_tax.schemas import TaxCategoryUpdate, TaxRateResponse, TaxRateUpdate

router = APIRouter(tags=["tourist tax"])


@router.put("/tax-rates")
async def save_tax_rate(body: TaxRateUpdate, access: RequestAccess) -> TaxRateResponse:
    """Set the rate of the nights from `validFrom` until the next rate. Owner only."""
    scope = access.get_owner_scope(body.property_id)
    await scope.lock_property()
    if not body.change_past_stays:
        await check_past_stays_are_unaffected(scope, body)
    return TaxRateResponse.model_validate(await rates.save_rate(scope, body))


@router.delete("/tax-rates/{id}", status_code=204)
async def delete_tax_rate(rate_id: RecordId, access: RequestAccess) -> None:
    scope, rate = await access.lock_record(TaxRate, rate_id)
    scope.require_owner()
    await rates.delete_rate(scope, rate)


@router.put("/guests/{id}/tax-category", status_code=204)
async def set_tax_category(
    guest_id: RecordId, body: TaxCategoryUpdate, access: RequestAccess
) -> None:
    scope, guest = await access.lock_record(Guest, guest_id)
    if guest.tax_category != body.tax_category:
        guest.tax_category = body.tax_category
        reservation = await scope.session.get_one(Reservation, guest.reservation_id)
        await record_guest_change(scope, reservation, guest, HistoryAction.GUEST_EDITED)
