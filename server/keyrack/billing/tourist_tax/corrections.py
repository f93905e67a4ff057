"""The owner's correction, which is the only change of a checked-out stay's tax."""

from decimal import Decimal

from pydantic import Field
from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.registration import require_registration_set_up
from keyrack.billing.events import BillChanged
from keyrack.billing.tourist_tax.calculation import build_tax_lines, sum_tax_lines
from keyrack.billing.tourist_tax.rates import list_tax_rates
from keyrack.billing.tourist_tax.storage import load_guests_by_reservation, recalculate_taxes
from keyrack.core.errors import ApiError
from keyrack.core.schemas import Schema
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.tax_lines import TaxLine


class TaxNotFinalError(ApiError):
    code = "tax_not_final"


class TaxCorrection(Schema):
    stored_amount: Decimal
    corrected_amount: Decimal = Field(description="From today's guests, nights and rates.")


async def propose_tax_correction(scope: PropertyScope, reservation: Reservation) -> TaxCorrection:
    require_registration_set_up(scope.property)
    if reservation.status is not ReservationStatus.CHECKED_OUT:
        raise TaxNotFinalError(f"The status is {reservation.status}, not checked_out.")
    stored_lines = await scope.session.scalars(
        select(TaxLine).filter_by(reservation_id=reservation.id)
    )
    guests_by_id = await load_guests_by_reservation(scope.session, [reservation])
    lines = build_tax_lines(await list_tax_rates(scope), reservation, guests_by_id[reservation.id])
    return TaxCorrection(
        stored_amount=sum_tax_lines(stored_lines).amount,
        corrected_amount=sum_tax_lines(lines).amount,
    )


async def correct_tax(scope: LockedScope, reservation: Reservation, reason: str) -> None:
    correction = await propose_tax_correction(scope, reservation)
    await recalculate_taxes(scope, [reservation])
    details = {
        "previousAmount": str(correction.stored_amount),
        "amount": str(correction.corrected_amount),
        "reason": reason,
    }
    await scope.publish_event(BillChanged(reservation, HistoryAction.TAX_CORRECTED, details))
