"""Calendar connections as their owner sees them."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

import httpx
from pydantic import Field
from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.core.schemas import Schema
from keyrack.integrations.icalendar.disconnection import list_untouched_stays
from keyrack.integrations.icalendar.sync.empty_calendars import is_upcoming_booking
from keyrack.integrations.icalendar.sync.events import load_current_events
from keyrack.models.channels import BookingSite, Channel, ChannelKind
from keyrack.models.feeds import CalendarFeed, EmptyCalendarQuestion, EventStatus, FeedErrorCode
from keyrack.models.units import Unit

FEEDS_QUERY = (
    select(CalendarFeed, Unit.name, Channel)
    .join(Unit, Unit.id == CalendarFeed.unit_id)
    .join(Channel, Channel.id == CalendarFeed.channel_id)
    .order_by(Unit.sort_index, Channel.name)
)


class FeedStatus(StrEnum):
    EXPORT_ONLY = "export_only"
    PENDING = "pending"
    SYNCED = "synced"
    FAILING = "failing"
    # The owner is asked whether the stays of an empty calendar were cancelled.
    EMPTY = "empty"


class FeedResponse(Schema):
    id: UUID
    property_id: UUID
    unit_id: UUID
    unit_name: str
    channel_id: UUID
    channel_name: str
    channel_site: BookingSite
    channel_kind: ChannelKind
    export_url: str
    import_host: str | None = Field(description="The rest of `importUrl` is never returned.")
    bookings_only: bool
    status: FeedStatus
    error_code: FeedErrorCode | None
    last_imported_at: datetime | None = Field(description="The last successful poll.")
    last_exported_at: datetime | None = Field(description="The last download of `exportUrl`.")


class Echo(Schema):
    id: UUID
    arrival: date
    departure: date


class FeedDetail(FeedResponse):
    upcoming_stay_count: int = Field(description="The stays that an empty calendar would cancel.")
    untouched_stay_count: int = Field(description="The stays that `removeStays` would delete.")
    double_booking_count: int
    echoes: list[Echo] = Field(description="Listed ranges that repeat our export, and are ignored.")


async def list_feeds(scope: PropertyScope) -> list[FeedResponse]:
    query = FEEDS_QUERY.where(CalendarFeed.property_id == scope.property.id)
    return [build_feed_response(scope.context, *row) for row in await scope.session.execute(query)]


async def load_feed_detail(scope: PropertyScope, feed_id: UUID) -> FeedDetail:
    row = (await scope.session.execute(FEEDS_QUERY.where(CalendarFeed.id == feed_id))).first()
    if row is None:
        raise NotFoundError(f"CalendarFeed {feed_id} was not found.")
    events = await load_current_events(scope, row.CalendarFeed)
    return FeedDetail(
        **dict(build_feed_response(scope.context, *row)),
        upcoming_stay_count=sum(is_upcoming_booking(scope, event) for event in events),
        untouched_stay_count=len(await list_untouched_stays(scope, row.CalendarFeed)),
        double_booking_count=sum(event.status is EventStatus.CONFLICT for event in events),
        echoes=[Echo.model_validate(event) for event in events if event.status is EventStatus.ECHO],
    )


def build_feed_response(
    context: AppContext, feed: CalendarFeed, unit_name: str, channel: Channel
) -> FeedResponse:
    export_token = context.cipher.decrypt_text(feed.encrypted_export_token)
    return FeedResponse(
        id=feed.id,
        property_id=feed.property_id,
        unit_id=feed.unit_id,
        unit_name=unit_name,
        channel_id=feed.channel_id,
        channel_name=channel.name,
        channel_site=channel.site,
        channel_kind="direct" if channel.is_default else channel.site,
        export_url=context.settings.build_public_url(f"/ical/{export_token}.ics"),
        import_host=get_import_host(context, feed),
        bookings_only=feed.bookings_only,
        status=get_status(feed),
        error_code=feed.error_code,
        last_imported_at=feed.last_imported_at,
        last_exported_at=feed.last_exported_at,
    )


def get_import_host(context: AppContext, feed: CalendarFeed) -> str | None:
    if feed.encrypted_import_url is None:
        return None
    return httpx.URL(context.cipher.decrypt_text(feed.encrypted_import_url)).raw_host.decode()


def get_status(feed: CalendarFeed) -> FeedStatus:
    if feed.encrypted_import_url is None:
        return FeedStatus.EXPORT_ONLY
    if feed.error_code is not None:
        return FeedStatus.FAILING
    if feed.empty_question is EmptyCalendarQuestion.OPEN:
        return FeedStatus.EMPTY
    return FeedStatus.PENDING if feed.last_imported_at is None else FeedStatus.SYNCED
