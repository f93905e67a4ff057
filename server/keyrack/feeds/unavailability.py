"""Reads the stays, blocks and closed days that a feed exports."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, exists, func, select

from keyrack.access.scope import PropertyScope
from keyrack.blocks.models import Block
from keyrack.core.dates import ONE_DAY, list_dates
from keyrack.feeds.export import STAY_SUMMARY, ExportedEvent
from keyrack.feeds.listing import NightRange, group_nights
from keyrack.feeds.models import CalendarFeed, FeedEvent
from keyrack.rates.models import DayRate
from keyrack.reservations.models import Night, Reservation
from keyrack.units.models import Unit

SALES_HORIZON = timedelta(days=2 * 366)


async def list_exported_events(scope: PropertyScope, feed: CalendarFeed) -> list[ExportedEvent]:
    events = [
        *await list_stays(scope, feed),
        *await list_blocks(scope, feed),
        *await list_closed_days(scope, feed),
    ]
    return sorted(events, key=lambda event: (event.dates, event.key))


async def list_stays(scope: PropertyScope, feed: CalendarFeed) -> list[ExportedEvent]:
    """Omit the nights that the channel sold in this unit, but not those moved or added here."""
    has_event = exists().where(FeedEvent.reservation_id == Night.reservation_id)
    is_own_night: ColumnElement[bool] = has_event.where(
        FeedEvent.feed_id == feed.id,
        FeedEvent.arrival <= Night.date,
        FeedEvent.departure > Night.date,
    )
    # Until an import shows what the channel has, the reservation's channel is the only evidence.
    if feed.listing_digest is None:
        is_own_night |= and_(Reservation.channel_id == feed.channel_id, ~has_event)
    rows = await scope.session.execute(
        select(Reservation.id, func.array_agg(Night.date))
        .join_from(Night, Reservation)
        .where(
            Night.unit_id == feed.unit_id,
            Reservation.property_id == feed.property_id,
            Reservation.departure > scope.get_today(),
            ~is_own_night,
        )
        .group_by(Reservation.id)
    )
    return [
        ExportedEvent(f"{reservation_id.hex}-{index}", dates, STAY_SUMMARY)
        for reservation_id, nights in rows
        for index, dates in enumerate(group_nights(nights))
    ]


async def list_blocks(scope: PropertyScope, feed: CalendarFeed) -> list[ExportedEvent]:
    blocks = await scope.session.scalars(
        select(Block).where(
            Block.unit_id == feed.unit_id,
            Block.last_date >= scope.get_today(),
            Block.channel_id.is_distinct_from(feed.channel_id),
            ~exists().where(FeedEvent.block_id == Block.id, ~FeedEvent.exported),
        )
    )
    return [
        ExportedEvent(block.id.hex, NightRange(block.first_date, block.last_date + ONE_DAY))
        for block in blocks
    ]


async def list_closed_days(scope: PropertyScope, feed: CalendarFeed) -> list[ExportedEvent]:
    """A unit that is out of service is closed too, as far ahead as a channel can sell."""
    today = scope.get_today()
    closed_nights = await scope.session.scalars(
        select(DayRate.date).where(
            DayRate.unit_id == feed.unit_id, DayRate.date >= today, DayRate.open.is_(False)
        )
    )
    unit = await scope.session.get_one(Unit, feed.unit_id)
    inactive_nights = [
        night for night in list_dates(today, today + SALES_HORIZON) if not unit.is_in_service(night)
    ]
    return [
        ExportedEvent(f"closed-{dates.departure:%Y%m%d}", dates)
        for dates in group_nights({*closed_nights, *inactive_nights})
    ]
