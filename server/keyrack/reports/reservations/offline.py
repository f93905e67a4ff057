"""The reservations that the app stores in advance, so that they are readable offline."""

from sqlalchemy import and_, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.reports.reservations.detail import load_details
from keyrack.reports.reservations.schemas import ReservationDetail

# More would displace the Dashboard from the app's size-limited cache.
MAX_RESERVATION_COUNT = 500


async def list_offline_reservations(scope: PropertyScope) -> list[ReservationDetail]:
    today = scope.get_today()
    covers_today_or_tomorrow = and_(
        Reservation.status.in_(SOLD_STATUSES),
        Reservation.departure >= today,
        Reservation.arrival <= today + ONE_DAY,
    )
    reservations = await scope.session.scalars(
        select(Reservation)
        .where(
            Reservation.property_id == scope.property.id,
            or_(covers_today_or_tomorrow, Reservation.status == ReservationStatus.CHECKED_IN),
        )
        # MAX_RESERVATION_COUNT drops the reservations with the earliest `arrival`.
        .order_by(Reservation.arrival.desc(), Reservation.id)
        .limit(MAX_RESERVATION_COUNT)
    )
    return await load_details(scope, reservations.all())
