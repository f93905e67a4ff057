"""The calendar that a channel downloads: a unit's unavailable nights, without guest data."""

import asyncio
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from icalendar import Calendar, Event
from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.database import match_any
from keyrack.core.dates import ONE_DAY, list_dates
from keyrack.core.encryption import hash_token
from keyrack.core.errors import NotFoundError
from keyrack.core.night_ranges import NightRange, get_range, group_nights
from keyrack.integrations.icalendar.sync.echoes import record_download
from keyrack.integrations.icalendar.sync.events import IS_SYNCED_EVENT
from keyrack.inventory.availability import Hold, load_availability
from keyrack.inventory.rate_table import RateTable, load_rate_table
from keyrack.models.blocks import Block
from keyrack.models.feeds import CalendarFeed, FeedEvent
from keyrack.models.nights import Night
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit

STAY_SUMMARY = "Reserved"
CLOSURE_SUMMARY = "Not available"
SALES_HORIZON = timedelta(days=2 * 366)


@dataclass(frozen=True)
class ExportedEvent:
    key: str
    dates: NightRange
    summary: str = CLOSURE_SUMMARY


# Some importers reject a calendar that has no event.
PLACEHOLDER = ExportedEvent("placeholder", NightRange(date(2000, 1, 1), date(2000, 1, 2)))


def build_uid_prefix(feed: CalendarFeed) -> str:
    """Include `feed.unit_id`, so that only this unit's import skips the exported events."""
    return f"keyrack-{feed.unit_id.hex[:12]}-"


def serialize_calendar(events: list[ExportedEvent], uid_prefix: str, now: datetime) -> bytes:
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Keyrack//Availability 1.0//EN")
    for event in events or [PLACEHOLDER]:
        component = Event()
        component.add("UID", uid_prefix + event.key)
        component.add("DTSTAMP", now)
        component.add("DTSTART", event.dates.arrival)
        component.add("DTEND", event.dates.departure)
        component.add("SUMMARY", event.summary)
        calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content


async def export_calendar(
    context: AppContext, session: AsyncSession, token: str, *, is_download: bool
) -> bytes:
    """Serialize the calendar of the feed that has `token`. A HEAD request is no download."""
    feed = await session.scalar(
        select(CalendarFeed)
        .where(CalendarFeed.export_token_hash == hash_token(token))
        .with_for_update(key_share=True)
    )
    if feed is None:
        raise NotFoundError("No calendar has this token.")
    scope = PropertyScope(context, session, await session.get_one(Property, feed.property_id))
    events = await list_exported_events(scope, feed)
    if is_download:
        await record_download(scope, feed, {event.dates for event in events})
    return await asyncio.to_thread(
        serialize_calendar, events, build_uid_prefix(feed), scope.get_current_time()
    )


async def list_exported_events(scope: PropertyScope, feed: CalendarFeed) -> list[ExportedEvent]:
    today = scope.get_today()
    unit = await scope.session.get_one(Unit, feed.unit_id)
    availability = await load_availability(scope, [unit], match_exported_nights(feed, today))
    rates = await load_rate_table(scope.session, [unit], today, date.max)
    events = [
        *build_hold_events(availability.holds[unit.id]),
        *await list_block_events(scope, feed, rates.blocks[unit.id]),
        *build_closure_events(unit, rates, today),
    ]
    return sorted(events, key=lambda event: (event.dates, event.key))


def match_exported_nights(feed: CalendarFeed, today: date) -> ColumnElement[bool]:
    """Match the nights of current reservations, except those that the channel of `feed` sold."""
    current_ids = select(Reservation.id).where(
        Reservation.property_id == feed.property_id, Reservation.departure > today
    )
    has_event = exists().where(FeedEvent.reservation_id == Night.reservation_id, IS_SYNCED_EVENT)
    is_sold_by_channel: ColumnElement[bool] = has_event.where(
        FeedEvent.feed_id == feed.id,
        FeedEvent.arrival <= Night.date,
        FeedEvent.departure > Night.date,
    )
    # Before the first import, `Reservation.channel_id` is the only evidence.
    if feed.snapshot_digest is None:
        channel_reservation_ids = current_ids.where(Reservation.channel_id == feed.channel_id)
        is_sold_by_channel |= Night.reservation_id.in_(channel_reservation_ids) & ~has_event
    return Night.reservation_id.in_(current_ids) & ~is_sold_by_channel


def build_hold_events(holds: list[Hold]) -> Iterator[ExportedEvent]:
    hold_counts: Counter[UUID] = Counter()
    for hold in holds:
        key = f"{hold.reservation_id.hex}-{hold_counts[hold.reservation_id]}"
        hold_counts[hold.reservation_id] += 1
        yield ExportedEvent(key, get_range(hold), STAY_SUMMARY)


async def list_block_events(
    scope: PropertyScope, feed: CalendarFeed, blocks: list[Block]
) -> list[ExportedEvent]:
    query = select(FeedEvent.block_id).where(
        match_any(FeedEvent.block_id, [block.id for block in blocks]), ~FeedEvent.exported
    )
    unexported_ids = set(await scope.session.scalars(query))
    return [
        ExportedEvent(block.id.hex, NightRange(block.first_date, block.last_date + ONE_DAY))
        for block in blocks
        if block.channel_id != feed.channel_id and block.id not in unexported_ids
    ]


def build_closure_events(unit: Unit, rates: RateTable, today: date) -> list[ExportedEvent]:
    """Cover the closed nights, and the nights out of service within SALES_HORIZON."""
    inactive_nights = [
        night for night in list_dates(today, today + SALES_HORIZON) if not unit.is_in_service(night)
    ]
    return [
        ExportedEvent(f"closed-{dates.departure:%Y%m%d}", dates)
        for dates in group_nights({*rates.list_closed_nights(unit.id), *inactive_nights})
    ]
