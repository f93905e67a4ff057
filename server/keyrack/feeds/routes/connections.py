from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from keyrack.access.dependency import Access, RequestAccess
from keyrack.access.parameters import PropertyId, RecordId
from keyrack.access.scope import PropertyScope
from keyrack.core.schemas import ItemList
from keyrack.feeds import connections, responses, scheduling
from keyrack.feeds.empty_calendars import answer_empty_question
from keyrack.feeds.models import CalendarFeed
from keyrack.feeds.schemas import (
    EmptyCalendarAnswer,
    FeedCreate,
    FeedDetail,
    FeedFields,
    FeedResponse,
)
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.rate_limits.service import RateLimit, enforce_rate_limit
from keyrack.units.models import Unit

SYNC_LIMIT = RateLimit("feed_sync", max_attempts=60, window=timedelta(minutes=5))

router = APIRouter(prefix="/calendar-feeds")


async def lock_feed(access: Access, feed_id: UUID) -> tuple[PropertyScope, CalendarFeed]:
    """Also lock the feed's row, which polls and downloads write without the property's lock."""
    scope, feed = await access.lock_record(CalendarFeed, feed_id)
    scope.require_owner()
    await scope.session.refresh(feed, with_for_update=True)
    return scope, feed


@router.get("")
async def list_feeds(property_id: PropertyId, access: RequestAccess) -> ItemList[FeedResponse]:
    return ItemList(items=await responses.list_feeds(access.get_owner_scope(property_id)))


@router.post("", status_code=201)
async def create_feed(
    body: FeedCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> FeedDetail:
    """Connect a unit to a channel. The first poll follows within seconds."""
    scope, _unit = await access.lock_record(Unit, body.unit_id)
    scope.require_owner()

    async def insert_feed() -> FeedDetail:
        feed = await connections.create_feed(scope, body)
        return await responses.load_feed_detail(scope, feed.id)

    return await idempotency.run_once(body, FeedDetail, insert_feed)


@router.post("/refresh", status_code=204)
async def refresh_stale_feeds(
    property_id: PropertyId, access: RequestAccess, background_tasks: BackgroundTasks
) -> None:
    """After the response, poll the property's feeds that were last read over a minute ago."""
    scope = access.get_member_scope(property_id)
    background_tasks.add_task(scheduling.poll_stale_feeds, scope.context, scope.property.id)


@router.get("/{id}")
async def get_feed(feed_id: RecordId, access: RequestAccess) -> FeedDetail:
    scope, _feed = await access.load_record(CalendarFeed, feed_id)
    scope.require_owner()
    return await responses.load_feed_detail(scope, feed_id)


@router.put("/{id}")
async def update_feed(feed_id: RecordId, body: FeedFields, access: RequestAccess) -> FeedDetail:
    scope, feed = await lock_feed(access, feed_id)
    connections.update_feed(scope, feed, body)
    return await responses.load_feed_detail(scope, feed_id)


@router.delete("/{id}", status_code=204)
async def delete_feed(feed_id: RecordId, access: RequestAccess) -> None:
    """Disconnect. The feed's reservations stay, and its blocks are removed."""
    scope, feed = await lock_feed(access, feed_id)
    await connections.delete_feed(scope, feed)


@router.post("/{id}/sync")
async def sync_feed(feed_id: RecordId, access: RequestAccess) -> FeedDetail:
    """Poll the feed, and answer when that is done. A failed poll sets `errorCode`."""
    scope, feed = await access.load_record(CalendarFeed, feed_id)
    scope.require_owner()
    await enforce_rate_limit(scope.context, SYNC_LIMIT, str(access.user.id))
    # Returns the request's connection to the pool for the duration of the download.
    await scope.session.commit()
    if feed.encrypted_import_url is not None:
        await scheduling.poll_feed_now(scope.context, feed_id)
    async with scope.context.session_factory.begin() as session:
        return await responses.load_feed_detail(replace(scope, session=session), feed_id)


@router.post("/{id}/replace-export-url")
async def replace_export_url(feed_id: RecordId, access: RequestAccess) -> FeedDetail:
    """Issue a new `exportUrl`. The previous one stops working at once."""
    scope, feed = await lock_feed(access, feed_id)
    connections.replace_export_token(scope, feed)
    return await responses.load_feed_detail(scope, feed_id)


@router.post("/{id}/empty-calendar-answer")
async def answer_empty_calendar(
    feed_id: RecordId, body: EmptyCalendarAnswer, access: RequestAccess
) -> FeedDetail:
    """Cancel or keep the upcoming stays of a feed whose status is `empty`."""
    scope, feed = await lock_feed(access, feed_id)
    await answer_empty_question(scope, feed, stays_cancelled=body.stays_cancelled)
    return await responses.load_feed_detail(scope, feed_id)
