"""The tax of a checked-out stay has been collected, so it changes only on request."""

from datetime import date

from sqlalchemy import func, select

from keyrack.access.scope import PropertyScope
from keyrack.core.errors import ApiError
from keyrack.guests.models import Guest
from keyrack.reservations.models import Reservation, ReservationStatus
from keyrack.tourist_tax.categories import resolve_category
from keyrack.tourist_tax.rates import find_rate, list_charged_rates
from keyrack.tourist_tax.schemas import TaxRateUpdate


class PastStaysAffectedError(ApiError):
    code = "past_stays_affected"


async def count_affected_stays(scope: PropertyScope, request: TaxRateUpdate) -> int:
    """Count the checked-out stays with listed guests that `request` gives another rate."""
    rates = await list_charged_rates(scope)
    if not rates:
        return 0
    rate = find_rate(rates, request.valid_from)
    if rate and (rate.amount, rate.partial_pct) == (request.amount, request.partial_pct):
        return 0
    later_dates = [other.valid_from for other in rates if other.valid_from > request.valid_from]
    query = select(func.count()).where(
        Reservation.property_id == scope.property.id,
        Reservation.status == ReservationStatus.CHECKED_OUT,
        Reservation.guest_names != "",
        Reservation.departure > request.valid_from,
        Reservation.arrival < min(later_dates, default=date.max),
    )
    return await scope.session.scalar(query) or 0


async def check_past_stays_are_unaffected(scope: PropertyScope, request: TaxRateUpdate) -> None:
    if stay_count := await count_affected_stays(scope, request):
        raise PastStaysAffectedError(
            f"The rate applies to {stay_count} checked-out stays, which needs changePastStays.",
            stay_count=stay_count,
        )


def keep_charged_category(
    reservation: Reservation, guest: Guest, previous_birth_date: date
) -> None:
    """After the check-out, a corrected birth date leaves the guest's category as it was."""
    if reservation.status is not ReservationStatus.CHECKED_OUT:
        return
    arrival = reservation.arrival
    charged_category = resolve_category(guest.tax_category, previous_birth_date, arrival)
    if charged_category != resolve_category(guest.tax_category, guest.birth_date, arrival):
        guest.tax_category = charged_category
