"""The morning's `arrival_today` notifications."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.dates import get_local_date
from keyrack.messaging.notifications.sending import notify_of_reservation
from keyrack.models.nights import Night
from keyrack.models.notifications import ArrivalAnnouncement, NotificationKind
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation, ReservationStatus

ANNOUNCEMENT_TIME = time(8)


async def announce_arrivals(context: AppContext) -> None:
    """Announce today's arrivals wherever it is past 08:00 and they have not been announced."""
    now = context.get_current_time()
    async with context.session_factory.begin() as session:
        rows = await session.execute(
            select(Property, ArrivalAnnouncement.announced_date).outerjoin(ArrivalAnnouncement)
        )
    for property, announced_date in rows:
        today = get_local_date(now, property.time_zone)
        due_at = datetime.combine(today, ANNOUNCEMENT_TIME, ZoneInfo(property.time_zone))
        if now >= due_at and announced_date != today:
            async with context.session_factory.begin() as session:
                await announce_property_arrivals(PropertyScope(context, session, property), due_at)


async def announce_property_arrivals(scope: PropertyScope, due_at: datetime) -> None:
    if not await claim_announcement(scope, due_at.date()):
        return
    # After a planned move, the unit of the first night is not the reservation's `unit_id`.
    arrivals = await scope.session.execute(
        select(Reservation, Night.unit_id)
        .join_from(Reservation, Night)
        .where(
            Night.date == Reservation.arrival,
            Reservation.property_id == scope.property.id,
            Reservation.status == ReservationStatus.CONFIRMED,
            Reservation.arrival == due_at.date(),
            # A reservation created after `due_at` has already sent NotificationKind.NEW.
            Reservation.created_at <= due_at,
        )
        .order_by(Reservation.created_at)
    )
    for reservation, unit_id in arrivals.all():
        await notify_of_reservation(scope, NotificationKind.ARRIVAL_TODAY, reservation, unit_id)


async def claim_announcement(scope: PropertyScope, today: date) -> bool:
    """Only one transaction can advance the date. A concurrent one waits, then gets False."""
    claimed_id = await scope.session.scalar(
        insert(ArrivalAnnouncement)
        .values(property_id=scope.property.id, announced_date=today)
        .on_conflict_do_update(
            index_elements=[ArrivalAnnouncement.property_id],
            set_={"announced_date": today},
            where=ArrivalAnnouncement.announced_date < today,
        )
        .returning(ArrivalAnnouncement.property_id)
    )
    return claimed_id is not None
