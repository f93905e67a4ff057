"""The tax of a checked-out stay has been collected, so it changes only on request."""

from datetime import date

from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.tourist_tax.categories import resolve_category
from keyrack.billing.tourist_tax.rates import list_charged_tax_rates
from keyrack.core.errors import ApiError
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation, ReservationStatus


class PastStaysAffectedError(ApiError):
    code = "past_stays_affected"


async def check_past_stays_are_unaffected(scope: PropertyScope, valid_from: date) -> None:
    """Raise if a checked-out guest has a night from `valid_from` until the next rate."""
    rates = await list_charged_tax_rates(scope)
    if not rates:
        return
    later_dates = [rate.valid_from for rate in rates if rate.valid_from > valid_from]
    query = select(func.count()).where(
        Reservation.property_id == scope.property.id,
        Reservation.status == ReservationStatus.CHECKED_OUT,
        Reservation.listed_guest_count > 0,
        Reservation.departure > valid_from,
        Reservation.arrival < min(later_dates, default=date.max),
    )
    if stay_count := await scope.session.scalar(query):
        raise PastStaysAffectedError(
            f"The rate applies to {stay_count} checked-out stays, which needs changePastStays.",
            stay_count=stay_count,
        )


def preserve_charged_category(
    reservation: Reservation, guest: Guest, previous_birth_date: date
) -> None:
    """After check-out, fix `guest.tax_category` so that a new `birth_date` changes no tax."""
    if reservation.status is not ReservationStatus.CHECKED_OUT:
        return
    arrival = reservation.arrival
    charged_category = resolve_category(guest.tax_category, previous_birth_date, arrival)
    if charged_category != resolve_category(guest.tax_category, guest.birth_date, arrival):
        guest.tax_category = charged_category
