"""How far back a property's records go, which limits comparisons and forecasts."""

from datetime import date
from typing import NamedTuple

from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.reservations import Reservation
from keyrack.reports.statistics.queries import PROPERTY_ID

# A few stays without a booking date do not spoil the figures of all others.
MAX_UNCERTAIN_SHARE = 0.1

FIRST_DATES_QUERY = select(func.min(Reservation.arrival), func.min(Reservation.booked_on)).where(
    Reservation.property_id == PROPERTY_ID
)


class RecordStart(NamedTuple):
    """Each is `date.max` if no reservation has such a date."""

    first_arrival: date
    first_booking_date: date


class LateNights(NamedTuple):
    """The sold nights that were not yet known to be booked on some date."""

    night_count: int
    undated_night_count: int


async def load_record_start(scope: PropertyScope) -> RecordStart:
    rows = await execute_prepared(
        scope.session, FIRST_DATES_QUERY, {"property_id": scope.property.id}
    )
    return RecordStart(*(first_date or date.max for first_date in rows.one()))


def is_reconstructable(
    record_start: RecordStart, as_of: date, late_nights: LateNights, sold_night_count: int
) -> bool:
    """Return whether the booking dates tell which sold nights were booked by `as_of`.

    Before the first booking date they tell nothing, because the stays that are typed in during
    setup have the date of the setup.
    """
    is_recorded = as_of >= record_start.first_booking_date
    uncertain_count = late_nights.undated_night_count if is_recorded else late_nights.night_count
    return uncertain_count <= MAX_UNCERTAIN_SHARE * sold_night_count
