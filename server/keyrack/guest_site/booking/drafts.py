"""A draft is a selection whose visitor has been mailed a link. It holds no night."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import delete, select

from keyrack.accounts.access.scope import PropertyScope, lock_property
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.core.fields import CountryCode, Email, Name, Phone, limit_text
from keyrack.core.mail.rendering import MailContent
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.guest_messages.sending import queue_guest_mail
from keyrack.guest_site.booking.offers import Offer
from keyrack.guest_site.booking.urls import read_signed_value, sign_value
from keyrack.guest_site.booking.wording import Wording
from keyrack.guest_site.rendering import LANGUAGE_PARAMETER
from keyrack.models.booking_page import BookingOrder, OrderStatus

LINK_DURATION = timedelta(minutes=30)
# Until then, an expired link leads back to its selection.
EXPIRED_DRAFT_RETENTION = timedelta(hours=12)
FORM_DURATION = timedelta(hours=2)
MAX_MESSAGE_LENGTH = 1000

CLIENT_MAIL_LIMIT = RateLimit("order_link_client", max_attempts=5, window=timedelta(hours=1))
RECIPIENT_MAIL_LIMIT = RateLimit("order_link_recipient", max_attempts=3, window=timedelta(hours=1))
PROPERTY_MAIL_LIMIT = RateLimit("order_link_property", max_attempts=30, window=timedelta(hours=1))


class Booker(BaseModel):
    name: Name
    email: Email
    phone: Phone | None = None
    country: CountryCode | None = None
    message: Annotated[str, limit_text(MAX_MESSAGE_LENGTH)] = ""


def issue_form_token(context: AppContext) -> str:
    return sign_value(context, "booking-form", str(int(context.get_current_time().timestamp())))


def is_form_token_valid(context: AppContext, token: str) -> bool:
    issue_time = read_signed_value(context, "booking-form", token)
    oldest_time = (context.get_current_time() - FORM_DURATION).timestamp()
    return issue_time is not None and int(issue_time) >= oldest_time


async def mail_order_link(wording: Wording, offer: Offer, booker: Booker, client: str) -> None:
    """Sending the same form again mails the same link, so that it cannot book twice."""
    public_page = wording.public_page
    context, property = public_page.scope.context, public_page.scope.property
    await enforce_rate_limit(context, CLIENT_MAIL_LIMIT, client)
    # A draft changes nothing that a member sees, so it publishes no PropertyChanged.
    scope = await lock_property(public_page.scope)
    # Counted under the lock, so that an attempt whose wait times out does not use them up.
    await enforce_rate_limit(context, RECIPIENT_MAIL_LIMIT, booker.email)
    await enforce_rate_limit(context, PROPERTY_MAIL_LIMIT, str(property.id))
    draft = await load_draft(scope, offer, booker)
    draft.link_expires_at = scope.get_current_time() + LINK_DURATION
    draft.language = wording.translator.language
    draft.total_amount = offer.amount
    token = build_order_token(context, draft.id)
    stay = offer.selection.stay
    # The mail has no text that the visitor typed, so it cannot carry spam.
    values = {
        "property": property.name,
        "dates": wording.format_dates(stay.arrival, stay.departure),
        "url": context.settings.build_public_url(
            f"{public_page.path}/orders/{token}?{LANGUAGE_PARAMETER}={draft.language}"
        ),
    }
    content = MailContent(
        wording.translate("mail.link.subject", **values),
        wording.translate("mail.link.body", **values),
    )
    await queue_guest_mail(scope, booker.email, content)
    scope.session.add(draft)


async def load_draft(scope: PropertyScope, offer: Offer, booker: Booker) -> BookingOrder:
    """Return the stored draft of the same selection and booker, or a new one."""
    selection = offer.selection.model_dump(mode="json")
    drafts = await scope.session.scalars(
        select(BookingOrder).filter_by(
            property_id=scope.property.id, status=OrderStatus.DRAFT, selection=selection
        )
    )
    for draft in drafts:
        if decrypt_booker(scope.context, draft) == booker:
            return draft
    return BookingOrder(
        id=uuid4(),
        property_id=scope.property.id,
        status=OrderStatus.DRAFT,
        selection=selection,
        encrypted_booker=scope.context.cipher.encrypt_text(booker.model_dump_json()),
    )


def decrypt_booker(context: AppContext, draft: BookingOrder) -> Booker:
    assert draft.encrypted_booker is not None
    return Booker.model_validate_json(context.cipher.decrypt_text(draft.encrypted_booker))


def build_order_token(context: AppContext, order_id: UUID) -> str:
    return sign_value(context, "booking-order", order_id.hex)


async def load_linked_order(scope: PropertyScope, token: str) -> BookingOrder:
    order_id = read_signed_value(scope.context, "booking-order", token)
    order = await scope.session.get(BookingOrder, UUID(order_id)) if order_id else None
    if order is None or order.property_id != scope.property.id:
        raise NotFoundError("The order was not found.")
    return order


async def delete_expired_drafts(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(BookingOrder).where(
                BookingOrder.status == OrderStatus.DRAFT,
                BookingOrder.link_expires_at < context.get_current_time() - EXPIRED_DRAFT_RETENTION,
            )
        )
