from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Form, Path, Query, Response
from fastapi.responses import FileResponse
from pydantic import BaseModel, Field
from starlette.concurrency import run_in_threadpool

from keyrack.accounts.access.scope import change_property_as_system
from keyrack.api.common.dependencies import RecordId, RequestContext, RequestSession
from keyrack.api.common.guest_pages import (
    ClientNetwork,
    RequestPage,
    admit_request,
    create_guest_router,
)
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.guest_site.assets import IMMUTABLE_HEADERS
from keyrack.guest_site.booking import drafts, orders, parameters, views
from keyrack.guest_site.booking.orders import OrderRefusedError
from keyrack.guest_site.booking.parameters import SearchQuery, SelectionQuery
from keyrack.guest_site.booking.preview_image import draw_preview_image
from keyrack.guest_site.booking.public_page import find_public_page
from keyrack.guest_site.booking.setup.photos import PhotoSize, find_photo_file
from keyrack.guest_site.booking.views import Visit
from keyrack.guest_site.forms import FormState
from keyrack.integrations.icalendar.scheduling import refresh_stale_feeds
from keyrack.models.booking_page import OrderStatus
from keyrack.models.units import MAX_UNITS_PER_PROPERTY

router = create_guest_router(tag="booking page", prefix="/book/{address}")
order_router = create_guest_router(tag="booking page", prefix="/book/{address}", holds_slot=False)
photo_router = create_guest_router(tag="booking page", prefix="/photos")

ORDER_LIMIT = RateLimit("booking_order", max_attempts=10, window=timedelta(minutes=1))
REDIRECT_RESPONSES: dict[int | str, dict[str, str]] = {303: {"description": "The next page"}}

Address = Annotated[str, Path(max_length=100, pattern="^[a-z0-9.-]+$")]
OrderToken = Annotated[str, Path(max_length=100, pattern="^[a-z0-9.]+$")]
FormText = Annotated[str, Field(max_length=5000)]


class ResultQuery(SearchQuery):
    start: int = Field(default=0, ge=0, le=MAX_UNITS_PER_PROPERTY)
    taken: bool = Field(default=False, description="The visitor's choice is no longer free.")


class DetailsForm(BaseModel):
    name: FormText = ""
    email: FormText = ""
    phone: FormText = ""
    country: FormText = ""
    message: FormText = ""
    token: FormText = ""
    homepage: FormText = Field(default="", description="Hidden from people, who leave it empty.")


class OrderForm(BaseModel):
    consent: FormText = ""


async def load_request_visit(
    address: Address,
    context: RequestContext,
    session: RequestSession,
    page: RequestPage,
    client: ClientNetwork,
) -> Visit:
    return await views.load_visit(context, session, page, client, address)


RequestVisit = Annotated[Visit, Depends(load_request_visit, scope="function")]


@router.get("")
async def show_booking_page(
    query: Annotated[ResultQuery, Query()], visit: RequestVisit
) -> Response:
    """Present the property, or with dates list its offers."""
    return await views.show_search(visit, query, query.start, query.taken)


@router.get("/units/{id}")
async def show_booking_listing(
    listing_id: RecordId, query: Annotated[SearchQuery, Query()], visit: RequestVisit
) -> Response:
    return await views.show_listing(visit, listing_id, query)


@router.get("/photos")
async def show_booking_photos(visit: RequestVisit) -> Response:
    return visit.render_page("photos", is_indexable=True)


@router.get("/terms")
async def show_booking_terms(visit: RequestVisit) -> Response:
    return visit.render_page("terms", is_indexable=True)


@router.get(
    "/preview.png", response_class=Response, responses={200: {"content": {"image/png": {}}}}
)
async def get_booking_preview_image(visit: RequestVisit) -> Response:
    brand = visit.page.brand
    png = await run_in_threadpool(draw_preview_image, brand.name, brand.color)
    return Response(png, media_type="image/png")


@router.get("/extras", responses=REDIRECT_RESPONSES)
async def show_booking_extras(
    query: Annotated[SelectionQuery, Query()], visit: RequestVisit
) -> Response:
    return await views.show_extras(visit, query)


@router.get("/details", responses=REDIRECT_RESPONSES)
async def show_booking_details(
    query: Annotated[SelectionQuery, Query()], visit: RequestVisit
) -> Response:
    return await views.show_details(visit, query)


@router.post("/details", status_code=303, response_class=Response)
async def submit_booking_details(
    query: Annotated[SelectionQuery, Query()],
    body: Annotated[DetailsForm, Form()],
    visit: RequestVisit,
) -> Response:
    """Mail the link to the order button. No night is held."""
    form = FormState(body.model_dump(exclude={"token", "homepage"}))
    return await views.submit_details(visit, query, form, body.token, bool(body.homepage))


@router.get("/sent")
async def show_booking_link_notice(
    query: Annotated[SelectionQuery, Query()], visit: RequestVisit
) -> Response:
    return visit.render_page("sent", selection=parameters.parse_selection(visit.public_page, query))


@router.get("/orders/{token}", responses=REDIRECT_RESPONSES)
async def show_booking_order(token: OrderToken, visit: RequestVisit) -> Response:
    return await views.show_order(visit, token)


@order_router.post("/orders/{token}", status_code=303, response_class=Response)
async def submit_booking_order(
    address: Address,
    token: OrderToken,
    body: Annotated[OrderForm, Form()],
    context: RequestContext,
    page: RequestPage,
    client: ClientNetwork,
) -> Response:
    """Book after refreshing stale feeds. A repeated order leads to the same booking."""
    async with admit_request(context, client), context.session_factory() as session:
        public_page = await find_public_page(context, session, address)
        order = await drafts.load_linked_order(public_page.scope, token)
        await enforce_rate_limit(context, ORDER_LIMIT, str(order.id))
    refusal = None
    if order.status is OrderStatus.DRAFT and order.link_expires_at > context.get_current_time():
        # The waits for a slow channel and for the property's lock hold no slot.
        await refresh_stale_feeds(context, order.property_id)
        try:
            async with change_property_as_system(context, order.property_id) as scope:
                await orders.place_order(scope, token, body.consent, page.translator)
        except OrderRefusedError as error:
            refusal = error.refusal
    async with context.anonymous_scheduler.acquire_slot(), context.session_factory() as session:
        visit = await views.load_visit(context, session, page, client, address)
        return await views.show_order(visit, token, refusal)


@photo_router.get(
    "/{id}/{size}.jpg", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo_file(
    photo_id: RecordId, size: PhotoSize, context: RequestContext, session: RequestSession
) -> Response:
    """Only the owner and the page reveal a photo's id."""
    path = await find_photo_file(context, session, photo_id, size)
    return FileResponse(path, media_type="image/jpeg", headers=IMMUTABLE_HEADERS)
