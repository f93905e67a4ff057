"""The open double bookings, with the reservations that hold their nights."""

from datetime import date
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.schemas import Schema
from keyrack.models.channels import CHANNEL_KIND, Channel, ChannelKind
from keyrack.models.feeds import (
    CalendarFeed,
    FeedEvent,
    match_open_double_bookings,
)
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.reservations.summaries import SUMMARY_QUERY, ReservationSummary, load_summaries

MAX_LISTED_COUNT = 100


class DoubleBooking(Schema):
    id: UUID
    unit_id: UUID
    unit_name: str
    channel_name: str
    channel_kind: ChannelKind
    arrival: date
    departure: date
    guest_name: str | None
    external_reference: str | None
    reservation_id: UUID | None = Field(description="Set if a stay's new dates do not fit.")
    conflicting_reservations: list[ReservationSummary] = Field(
        description="Empty if the unit is out of service, or has become free."
    )


async def list_open_double_bookings(scope: PropertyScope) -> list[DoubleBooking]:
    """List the MAX_LISTED_COUNT double bookings that arrive first."""
    conflicting_ids = select(func.array_agg(Night.reservation_id.distinct())).where(
        Night.unit_id == Unit.id,
        Night.date >= FeedEvent.arrival,
        Night.date < FeedEvent.departure,
        Night.reservation_id.is_distinct_from(FeedEvent.reservation_id),
    )
    result = await scope.session.execute(
        select(
            FeedEvent.id,
            FeedEvent.arrival,
            FeedEvent.departure,
            FeedEvent.reservation_id,
            FeedEvent.booking_number.label("external_reference"),
            func.coalesce(Reservation.main_guest_name, FeedEvent.guest_name).label("guest_name"),
            Unit.id.label("unit_id"),
            Unit.name.label("unit_name"),
            Channel.name.label("channel_name"),
            CHANNEL_KIND.label("channel_kind"),
            conflicting_ids.label("conflicting_ids"),
        )
        .join_from(FeedEvent, CalendarFeed)
        .join(Channel, Channel.id == CalendarFeed.channel_id)
        .outerjoin(Reservation, Reservation.id == FeedEvent.reservation_id)
        .join(Unit, Unit.id == func.coalesce(Reservation.unit_id, CalendarFeed.unit_id))
        .where(match_open_double_bookings(scope.property.id, scope.get_today()))
        .order_by(FeedEvent.arrival, Unit.sort_index, FeedEvent.id)
        .limit(MAX_LISTED_COUNT)
    )
    rows = result.mappings().all()
    reservation_ids = {item for row in rows for item in row["conflicting_ids"] or []}
    query = SUMMARY_QUERY.where(Reservation.id.in_(reservation_ids)).order_by(Reservation.arrival)
    summaries = await load_summaries(scope.session, query)

    def filter_summaries(ids: list[UUID] | None) -> list[ReservationSummary]:
        return [summary for summary in summaries if summary.id in (ids or [])]

    return [
        DoubleBooking(**row, conflicting_reservations=filter_summaries(row["conflicting_ids"]))
        for row in rows
    ]
