"""Turns a draft into reservations, and answers the request that they make."""

import hashlib
from collections.abc import Sequence
from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.charges.editing import ChargeInput, add_charges
from keyrack.core.dates import get_day_start
from keyrack.core.errors import NotFoundError
from keyrack.guest_site.booking.drafts import Booker, decrypt_booker, load_linked_order
from keyrack.guest_site.booking.offers import Offer, PricedUnit, load_cart
from keyrack.guest_site.booking.parameters import Selection
from keyrack.guest_site.booking.public_page import PublicPage, load_public_page
from keyrack.guest_site.booking.setup.settings import ensure_website_channel
from keyrack.guest_site.booking.wording import Wording
from keyrack.guest_site.language import Translator
from keyrack.models.booking_page import BookingOrder, OrderStatus
from keyrack.models.extras import PricingUnit
from keyrack.models.guest_site import GuestLink
from keyrack.models.reservations import IS_BOOKING_REQUEST, Reservation
from keyrack.reservations.commands.creation import ReservationInput, create_reservation
from keyrack.reservations.commands.groups import create_group
from keyrack.reservations.commands.options import HoldInput, confirm_option, list_request_members
from keyrack.reservations.commands.transitions import cancel_reservation
from keyrack.reservations.guest_links import build_token, ensure_guest_url

REQUEST_DURATION = timedelta(hours=24)
# For this long after ordering, the mailed link leads to the guest's own page.
PLACED_LINK_DURATION = timedelta(hours=24)
MAX_WAITING_REQUESTS_PER_EMAIL = 2


class Refusal(StrEnum):
    EXPIRED = auto()
    UNAVAILABLE = auto()
    # The price or the terms differ from those that the visitor saw.
    CHANGED = auto()
    TOO_MANY_REQUESTS = auto()


class OrderRefusedError(Exception):
    def __init__(self, refusal: Refusal) -> None:
        super().__init__(f"The order was refused: {refusal}.")
        self.refusal = refusal


def compute_consent(wording: Wording, offer: Offer) -> str:
    """Identify what the order button stands under. The form returns it only to be compared."""
    parts = [str(offer.amount), wording.describe_confirmation(), wording.build_terms(offer)]
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()


async def check_draft(public_page: PublicPage, draft: BookingOrder) -> Offer:
    """Return the draft's offer at today's price, or raise OrderRefusedError."""
    if draft.link_expires_at <= public_page.scope.get_current_time():
        raise OrderRefusedError(Refusal.EXPIRED)
    cart = await load_cart(public_page, Selection.model_validate(draft.selection))
    if cart is None:
        raise OrderRefusedError(Refusal.UNAVAILABLE)
    return cart.offer


async def place_order(scope: LockedScope, token: str, consent: str, translator: Translator) -> None:
    """Book the draft that `token` names. An order that is already placed stays as it is."""
    order = await load_linked_order(scope, token)
    if order.status is not OrderStatus.DRAFT:
        return
    public_page = await load_public_page(scope)
    if not public_page.settings.is_enabled:
        raise NotFoundError("The booking page was not found.")
    wording = Wording(public_page, translator)
    offer = await check_draft(public_page, order)
    if consent != compute_consent(wording, offer):
        raise OrderRefusedError(Refusal.CHANGED)
    booker = decrypt_booker(scope.context, order)
    if await count_waiting_requests(scope, booker.email) >= MAX_WAITING_REQUESTS_PER_EMAIL:
        raise OrderRefusedError(Refusal.TOO_MANY_REQUESTS)

    order.language = translator.language
    group = await create_group(scope, booker.name) if len(offer.units) > 1 else None
    reservations = [
        await book_unit(scope, public_page, order, booker, unit, group.id if group else None)
        for unit in offer.units
    ]
    await ensure_guest_url(scope, get_first_member(reservations))
    order.status = OrderStatus.PLACED
    order.encrypted_booker = None
    order.total_amount = offer.amount
    order.accepted_terms = wording.build_terms(offer)
    order.ordered_at = scope.get_current_time()
    order.link_expires_at = order.ordered_at + PLACED_LINK_DURATION


async def count_waiting_requests(scope: PropertyScope, email: str) -> int:
    query = select(func.count(Reservation.booking_order_id.distinct())).where(
        Reservation.property_id == scope.property.id, IS_BOOKING_REQUEST, Reservation.email == email
    )
    return (await scope.session.scalars(query)).one()


async def book_unit(
    scope: LockedScope,
    public_page: PublicPage,
    order: BookingOrder,
    booker: Booker,
    unit: PricedUnit,
    group_id: UUID | None,
) -> Reservation:
    """The desk's command checks and prices the stay again. It gets no price and no override."""
    allocation = unit.allocation
    values = ReservationInput(
        **unit.party._asdict(),
        unit_id=allocation.arrival_unit_id,
        arrival=allocation.arrival,
        departure=allocation.departure,
        main_guest_name=booker.name,
        guest_country=booker.country,
        phone=booker.phone,
        email=booker.email,
        channel_id=(await ensure_website_channel(scope)).id,
        note=booker.message,
    )
    hold_until = min(
        scope.get_current_time() + REQUEST_DURATION,
        get_day_start(allocation.departure, scope.property.time_zone),
    )
    reservation = await create_reservation(
        scope,
        values,
        hold=None if public_page.settings.confirms_instantly else HoldInput(hold_until, None),
        group_id=group_id,
        booking_order_id=order.id,
    )
    reservation.guest_language = order.language
    reservation.requested_deposit = public_page.calculate_deposit(unit.amount) or None
    charges = [
        ChargeInput(
            extra_id=chosen.extra.id,
            quantity=chosen.line.quantity
            if chosen.extra.pricing_unit is PricingUnit.PER_ITEM
            else None,
        )
        for chosen in unit.extras
    ]
    await add_charges(scope, reservation, charges)
    return reservation


def get_first_member(reservations: Sequence[Reservation]) -> Reservation:
    """A group's first member is its payer, whose guest page shows all of its units."""
    return min(reservations, key=lambda item: (item.created_at, item.id))


async def list_ordered_reservations(scope: PropertyScope, order_id: UUID) -> Sequence[Reservation]:
    query = select(Reservation).filter_by(booking_order_id=order_id)
    reservations = await scope.session.scalars(
        query.order_by(Reservation.created_at, Reservation.id)
    )
    return reservations.all()


async def load_guest_token(scope: PropertyScope, order: BookingOrder) -> str:
    """Return that of the link which ordering created. A link that replaces it stays secret."""
    link = await scope.session.scalar(
        select(GuestLink)
        .join(Reservation)
        .where(Reservation.booking_order_id == order.id, GuestLink.created_at <= order.ordered_at)
    )
    if link is None or order.link_expires_at <= scope.get_current_time():
        raise NotFoundError("The order was not found.")
    return build_token(scope.context, link.selector)


async def accept_request(scope: LockedScope, reservation: Reservation) -> None:
    for member in await list_request_members(scope, reservation):
        await confirm_option(scope, member)


async def decline_request(scope: LockedScope, reservation: Reservation) -> None:
    for member in await list_request_members(scope, reservation):
        await cancel_reservation(scope, member)
