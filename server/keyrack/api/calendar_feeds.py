from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query
from pydantic import Field

from keyrack.accounts.access.caller import PropertyAccess
from keyrack.accounts.access.scope import LockedScope
from keyrack.api.common.access import CanEditReservations, CanManageChannels
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.workloads import SLOW_WRITE
from keyrack.core.fields import BlankAsNone, limit_line
from keyrack.core.money import Percentage
from keyrack.core.schemas import ItemList, Schema
from keyrack.integrations.icalendar import connections, disconnection, responses, scheduling
from keyrack.integrations.icalendar.responses import FeedDetail, FeedResponse
from keyrack.integrations.icalendar.sync.empty_calendars import answer_empty_question
from keyrack.models.feeds import CalendarFeed
from keyrack.models.units import Unit

router = APIRouter(prefix="/calendar-feeds", tags=["calendar feeds"], route_class=IdempotentRoute)


class FeedFields(Schema):
    import_url: Annotated[Annotated[str, limit_line(2000)] | None, BlankAsNone] = Field(
        default=None, description="An http, https or webcal URL. Null only exports."
    )
    bookings_only: bool = Field(
        default=False, description="The channel omits closed dates, so no event is an echo."
    )


class FeedCreate(FeedFields):
    unit_id: UUID
    channel_id: UUID
    commission_pct: Percentage | None = Field(
        default=None, description="Sets the channel's commission before the first import."
    )


class EmptyCalendarAnswer(Schema):
    stays_cancelled: bool


@asynccontextmanager
async def change_feed(
    access: PropertyAccess, feed_id: UUID
) -> AsyncIterator[tuple[LockedScope, CalendarFeed]]:
    """Also lock the feed's row, which polls and downloads write without the property's lock."""
    async with access.change_record(CalendarFeed, feed_id) as (scope, feed):
        await scope.session.refresh(feed, with_for_update=True)
        yield scope, feed


@router.get("")
async def list_feeds(property_id: PropertyId, access: CanManageChannels) -> ItemList[FeedResponse]:
    return ItemList(items=await responses.list_feeds(access.get_scope(property_id)))


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_feed(body: FeedCreate, access: CanManageChannels) -> FeedDetail:
    """Connect a unit to a channel. The first poll follows within seconds."""
    async with access.change_record(Unit, body.unit_id) as (scope, _unit):
        feed = await connections.create_feed(scope, connections.FeedInput(**dict(body)))
    return await responses.load_feed_detail(scope, feed.id)


@router.post("/refresh", status_code=204, dependencies=[SLOW_WRITE])
async def refresh_stale_feeds(
    property_id: PropertyId, access: CanEditReservations, background_tasks: BackgroundTasks
) -> None:
    """After the response, poll the property's feeds that were last read over a minute ago."""
    scope = access.get_scope(property_id)
    background_tasks.add_task(scheduling.poll_stale_feeds, scope.context, scope.property.id)


@router.get("/{id}")
async def get_feed(feed_id: RecordId, access: CanManageChannels) -> FeedDetail:
    scope, _feed = await access.load_record(CalendarFeed, feed_id)
    return await responses.load_feed_detail(scope, feed_id)


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_feed(feed_id: RecordId, body: FeedFields, access: CanManageChannels) -> FeedDetail:
    async with change_feed(access, feed_id) as (scope, feed):
        await connections.update_feed(scope, feed, **body.model_dump(exclude_unset=True))
    return await responses.load_feed_detail(scope, feed_id)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_feed(
    feed_id: RecordId,
    access: CanManageChannels,
    remove_stays: Annotated[bool, Query(alias="removeStays")] = False,
) -> None:
    """Disconnect and remove the feed's blocks. An open double booking must be resolved first.

    `removeStays` is for a wrong calendar. It also deletes the double bookings, and the
    reservations that only the feed has changed.
    """
    async with change_feed(access, feed_id) as (scope, feed):
        await disconnection.delete_feed(scope, feed, remove_stays=remove_stays)


@router.post("/{id}/sync", dependencies=[SLOW_WRITE])
async def sync_feed(feed_id: RecordId, access: CanManageChannels) -> FeedDetail:
    """Poll the feed, and answer when that is done. A failed poll sets `errorCode`."""
    scope, feed = await access.load_record(CalendarFeed, feed_id)
    return await scheduling.sync_feed(scope, feed)


@router.post("/{id}/replace-export-url", dependencies=[RUN_ONCE])
async def replace_export_url(feed_id: RecordId, access: CanManageChannels) -> FeedDetail:
    """Issue a new `exportUrl`. The previous one stops working at once."""
    async with change_feed(access, feed_id) as (scope, feed):
        connections.replace_export_token(scope, feed)
    return await responses.load_feed_detail(scope, feed_id)


@router.post("/{id}/empty-calendar-answer", dependencies=[RUN_ONCE])
async def answer_empty_calendar(
    feed_id: RecordId, body: EmptyCalendarAnswer, access: CanManageChannels
) -> FeedDetail:
    """Cancel or keep the upcoming stays of a feed whose status is `empty`."""
    async with change_feed(access, feed_id) as (scope, feed):
        await answer_empty_question(scope, feed, stays_cancelled=body.stays_cancelled)
    return await responses.load_feed_detail(scope, feed_id)
