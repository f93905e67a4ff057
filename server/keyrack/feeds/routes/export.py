import asyncio

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.core.context import RequestContext, RequestSession
from keyrack.core.encryption import hash_token
from keyrack.core.errors import NotFoundError
from keyrack.feeds.echoes import record_download
from keyrack.feeds.export import build_uid_prefix, serialize_calendar
from keyrack.feeds.models import CalendarFeed
from keyrack.feeds.unavailability import list_exported_events
from keyrack.properties.models import Property

router = APIRouter()


@router.head("/ical/{token}.ics", name="check_calendar", response_class=Response)
@router.get(
    "/ical/{token}.ics",
    response_class=Response,
    responses={200: {"content": {"text/calendar": {}}}},
)
async def export_calendar(
    token: str, request: Request, context: RequestContext, session: RequestSession
) -> Response:
    """Return a unit's unavailable nights for one channel. The token is the only credential."""
    feed = await session.scalar(
        select(CalendarFeed)
        .where(CalendarFeed.export_token_hash == hash_token(token))
        .with_for_update(key_share=True)
    )
    if feed is None:
        raise NotFoundError("No calendar has this token.")
    scope = PropertyScope(context, session, await session.get_one(Property, feed.property_id))
    events = await list_exported_events(scope, feed)
    if request.method == "GET":
        await record_download(scope, feed, {event.dates for event in events})
    content = await asyncio.to_thread(
        serialize_calendar, events, build_uid_prefix(feed), scope.get_current_time()
    )
    return Response(content, media_type="text/calendar", headers={"Cache-Control": "no-store"})
