from fastapi import APIRouter, Request, Response

from keyrack.api.common.access import PUBLIC
from keyrack.api.common.dependencies import RequestContext, RequestSession
from keyrack.integrations.icalendar import export

router = APIRouter(tags=["calendar feeds"], dependencies=[PUBLIC])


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
    content = await export.export_calendar(
        context, session, token, is_download=request.method == "GET"
    )
    return Response(content, media_type="text/calendar")
