"""The pages of a booking, from the search to the order button."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.responses import Response

from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError, RateLimitedError
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.guest_messages.quota import MailQuotaError
from keyrack.guest_site.booking import drafts, orders, parameters
from keyrack.guest_site.booking.drafts import Booker
from keyrack.guest_site.booking.offers import Cart, load_cart
from keyrack.guest_site.booking.orders import OrderRefusedError, Refusal
from keyrack.guest_site.booking.parameters import SearchQuery, Selection, SelectionQuery
from keyrack.guest_site.booking.public_page import PublicPage, find_public_page
from keyrack.guest_site.booking.search import search_offers
from keyrack.guest_site.booking.setup.photos import PhotoSize
from keyrack.guest_site.booking.urls import build_photo_url
from keyrack.guest_site.booking.wording import Wording
from keyrack.guest_site.brand import load_brand
from keyrack.guest_site.forms import FormState
from keyrack.guest_site.rendering import Page
from keyrack.models.booking_page import OrderStatus

SEARCH_LIMIT = RateLimit("booking_search", max_attempts=60, window=timedelta(minutes=1))
# It keeps a page of a large hotel under 100 kB.
PAGE_SIZE = 20
BOOKER_ERROR_KEYS = {"email": "booking.details.invalidEmail"}
STATUS_CODES_BY_REFUSAL = {
    Refusal.EXPIRED: HTTPStatus.GONE,
    Refusal.UNAVAILABLE: HTTPStatus.CONFLICT,
    Refusal.TOO_MANY_REQUESTS: HTTPStatus.TOO_MANY_REQUESTS,
}


@dataclass(frozen=True)
class Visit:
    """One request for a booking page. `client` is the subject of its rate limits."""

    page: Page
    public_page: PublicPage
    client: str

    @property
    def context(self) -> AppContext:
        return self.public_page.scope.context

    @property
    def wording(self) -> Wording:
        return Wording(self.public_page, self.page.translator)

    def build_url(self, path: str = "", /, **query: object) -> str:
        """`path` is relative to the booking page."""
        return self.page.build_url(self.public_page.path + path, **query)

    def redirect_to(self, path: str = "", /, **query: object) -> Response:
        return self.page.redirect_to(self.public_page.path + path, **query)

    def build_preview_image_url(self) -> str:
        if photos := self.public_page.photos:
            return build_photo_url(self.context, photos[0].id, PhotoSize.LARGE)
        return self.context.settings.build_public_url(f"{self.public_page.path}/preview.png")

    def render_page(
        self,
        name: str,
        /,
        *,
        status_code: int = HTTPStatus.OK,
        is_indexable: bool = False,
        **values: object,
    ) -> Response:
        return self.page.render_template(
            f"booking/{name}.html",
            status_code=status_code,
            is_indexable=is_indexable and not self.public_page.is_preview,
            visit=self,
            public_page=self.public_page,
            wording=self.wording,
            parameters=parameters,
            **values,
        )

    async def count_search(self) -> None:
        await enforce_rate_limit(self.context, SEARCH_LIMIT, self.client)


async def load_visit(
    context: AppContext, session: AsyncSession, page: Page, client: str, address: str
) -> Visit:
    public_page = await find_public_page(context, session, address)
    return Visit(page.apply_brand(await load_brand(public_page.scope)), public_page, client)


async def show_search(visit: Visit, query: SearchQuery, start: int, is_taken: bool) -> Response:
    """Without dates, present the property. `start` is the index of the first listing or offer."""
    form = parameters.build_search_form(query)
    stay = parameters.parse_stay(visit.public_page, form) if query.has_dates else None
    shown = slice(start, start + PAGE_SIZE)
    if stay is None:
        status_code = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
        return visit.render_page(
            "home", status_code=status_code, is_indexable=True, form=form, shown=shown
        )
    await visit.count_search()
    result = await search_offers(visit.public_page, stay)
    return visit.render_page(
        "results", form=form, shown=shown, stay=stay, result=result, is_taken=is_taken
    )


async def show_listing(visit: Visit, listing_id: UUID, query: SearchQuery) -> Response:
    listing = visit.public_page.catalog.get_listing(listing_id)
    if not listing.offered_units:
        raise NotFoundError(f"No listing has unit {listing_id}.")
    form = parameters.build_search_form(query)
    stay = parameters.parse_stay(visit.public_page, form) if query.has_dates else None
    cart = None
    if stay:
        await visit.count_search()
        cart = await load_cart(visit.public_page, parameters.select_listing(stay, listing.id))
    return visit.render_page(
        "listing",
        is_indexable=stay is None,
        listing=listing,
        form=form,
        stay=stay,
        offer=cart and cart.offer,
    )


async def find_cart(visit: Visit, query: SelectionQuery) -> Cart | None:
    await visit.count_search()
    selection = parameters.parse_selection(visit.public_page, query)
    return await load_cart(visit.public_page, selection) if selection else None


def return_to_search(visit: Visit, query: SelectionQuery) -> Response:
    return visit.redirect_to(**query.model_dump(include=set(SearchQuery.model_fields)), taken=1)


async def show_extras(visit: Visit, query: SelectionQuery) -> Response:
    cart = await find_cart(visit, query)
    if cart is None:
        return return_to_search(visit, query)
    if not cart.extras:
        return visit.redirect_to("/details", **cart.offer.selection.build_query())
    return visit.render_page("extras", cart=cart, offer=cart.offer)


async def show_details(visit: Visit, query: SelectionQuery) -> Response:
    cart = await find_cart(visit, query)
    if cart is None:
        return return_to_search(visit, query)
    return render_details(visit, cart, FormState())


def render_details(
    visit: Visit,
    cart: Cart,
    form: FormState,
    status_code: int = HTTPStatus.OK,
    problem: str | None = None,
) -> Response:
    return visit.render_page(
        "details",
        status_code=status_code,
        cart=cart,
        offer=cart.offer,
        form=form,
        problem=problem,
        form_token=drafts.issue_form_token(visit.context),
        max_message_length=drafts.MAX_MESSAGE_LENGTH,
    )


async def submit_details(
    visit: Visit, query: SelectionQuery, form: FormState, form_token: str, is_automated: bool
) -> Response:
    """`is_automated` is true if the field that no person sees has been filled."""
    cart = await find_cart(visit, query)
    if cart is None:
        return return_to_search(visit, query)
    if not visit.public_page.takes_orders:
        return render_details(visit, cart, form, HTTPStatus.CONFLICT)
    booker = form.validate_as(Booker, BOOKER_ERROR_KEYS)
    if booker is None:
        return render_details(visit, cart, form, HTTPStatus.UNPROCESSABLE_ENTITY)
    if not drafts.is_form_token_valid(visit.context, form_token):
        return render_details(visit, cart, form, HTTPStatus.UNPROCESSABLE_ENTITY, "outdated")
    try:
        if not is_automated:
            await drafts.mail_order_link(visit.wording, cart.offer, booker, visit.client)
    except (RateLimitedError, MailQuotaError):
        return render_details(visit, cart, form, HTTPStatus.TOO_MANY_REQUESTS, "limited")
    return visit.redirect_to("/sent", **cart.offer.selection.build_query())


async def show_order(visit: Visit, token: str, refusal: Refusal | None = None) -> Response:
    """Show the order button, or why there is none. `refusal` is that of a submission just made."""
    scope = visit.public_page.scope
    order = await drafts.load_linked_order(scope, token)
    if order.status is not OrderStatus.DRAFT:
        return visit.page.redirect_to(f"/stay/{await orders.load_guest_token(scope, order)}")
    await visit.count_search()
    try:
        offer = await orders.check_draft(visit.public_page, order)
    except OrderRefusedError as error:
        return render_refusal(visit, Selection.model_validate(order.selection), error.refusal)
    if refusal is Refusal.TOO_MANY_REQUESTS:
        return render_refusal(visit, offer.selection, refusal)
    return visit.render_page(
        "order",
        status_code=HTTPStatus.CONFLICT if refusal else HTTPStatus.OK,
        offer=offer,
        booker=drafts.decrypt_booker(visit.context, order),
        previous_amount=order.total_amount,
        has_changed=refusal is not None,
        token=token,
        consent=orders.compute_consent(visit.wording, offer),
    )


def render_refusal(visit: Visit, selection: Selection, refusal: Refusal) -> Response:
    status_code = STATUS_CODES_BY_REFUSAL[refusal]
    return visit.render_page(
        "refusal", status_code=status_code, selection=selection, refusal=refusal
    )
