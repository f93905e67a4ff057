"""Calendar connections as their owner sees them."""

from uuid import UUID

import httpx
from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.channels.models import Channel
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.feeds.empty_calendars import is_upcoming_booking
from keyrack.feeds.events import load_current_events
from keyrack.feeds.models import CalendarFeed, EmptyCalendarQuestion, EventStatus
from keyrack.feeds.schemas import Echo, FeedDetail, FeedResponse, FeedStatus
from keyrack.units.models import Unit

FEEDS_QUERY = (
    select(CalendarFeed, Unit.name, Channel.name)
    .join(Unit, Unit.id == CalendarFeed.unit_id)
    .join(Channel, Channel.id == CalendarFeed.channel_id)
    .order_by(Unit.sort_index, Channel.name)
)


async def list_feeds(scope: PropertyScope) -> list[FeedResponse]:
    query = FEEDS_QUERY.where(CalendarFeed.property_id == scope.property.id)
    return [build_response(scope.context, *row) for row in await scope.session.execute(query)]


async def load_feed_detail(scope: PropertyScope, feed_id: UUID) -> FeedDetail:
    row = (await scope.session.execute(FEEDS_QUERY.where(CalendarFeed.id == feed_id))).first()
    if row is None:
        raise NotFoundError(f"CalendarFeed {feed_id} was not found.")
    events = await load_current_events(scope, row.CalendarFeed)
    return FeedDetail(
        **dict(build_response(scope.context, *row)),
        upcoming_stay_count=sum(is_upcoming_booking(scope, event) for event in events),
        echoes=[Echo.model_validate(event) for event in events if event.status is EventStatus.ECHO],
    )


def build_response(
    context: AppContext, feed: CalendarFeed, unit_name: str, channel_name: str
) -> FeedResponse:
    export_token = context.cipher.decrypt_text(feed.encrypted_export_token)
    return FeedResponse(
        id=feed.id,
        property_id=feed.property_id,
        unit_id=feed.unit_id,
        unit_name=unit_name,
        channel_id=feed.channel_id,
        channel_name=channel_name,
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
