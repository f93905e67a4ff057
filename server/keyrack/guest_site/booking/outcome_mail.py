"""Tells a guest that their order has arrived, and how it has ended.

The outcome is read from the reservations, so it does not matter what confirmed or cancelled them.
"""

import logging
from collections.abc import Sequence
from contextlib import suppress
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, exists, func, or_, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope, change_property_in_job
from keyrack.core.context import AppContext
from keyrack.core.database import CONNECTION_ERRORS
from keyrack.core.errors import BusyError
from keyrack.core.mail.rendering import MailContent
from keyrack.guest_messages.quota import MailQuotaError, count_remaining_mail
from keyrack.guest_messages.sending import queue_guest_mail
from keyrack.guest_site.booking.orders import list_ordered_reservations
from keyrack.guest_site.booking.public_page import load_public_page
from keyrack.guest_site.booking.wording import Wording
from keyrack.guest_site.language import Translator
from keyrack.guest_site.stay.overview import has_expired
from keyrack.models.booking_page import BookingOrder, OrderStatus
from keyrack.models.guest_messages import MessageKind
from keyrack.models.guest_site import HostProfile
from keyrack.models.properties import Property
from keyrack.models.reservations import CANCELLED_STATUSES, IS_BOOKING_REQUEST, Reservation
from keyrack.models.units import Unit
from keyrack.reservations.guest_links import ensure_guest_url

IS_MAIL_DUE = or_(
    BookingOrder.status == OrderStatus.PLACED,
    and_(
        BookingOrder.status == OrderStatus.REQUESTED,
        ~exists().where(Reservation.booking_order_id == BookingOrder.id, IS_BOOKING_REQUEST),
    ),
)

logger = logging.getLogger(__name__)


async def mail_order_outcomes(context: AppContext) -> None:
    """Mail stays due while the property's quota is used up, or while it has no reply address."""
    async with context.session_factory.begin() as session:
        rows = await session.execute(
            select(Property, BookingOrder.id)
            .join(BookingOrder)
            .join(HostProfile)
            .where(IS_MAIL_DUE, HostProfile.reply_address.is_not(None))
        )
        # A property whose quota is used up is not locked at each run.
        due_orders = [
            (property.id, order_id)
            for property, order_id in rows
            if await count_remaining_mail(PropertyScope(context, session, property))
        ]
    for property_id, order_id in due_orders:
        try:
            await mail_due_outcome(context, property_id, order_id)
        except CONNECTION_ERRORS:
            raise
        # An uncaught exception would block the mail of all later orders.
        except Exception:
            logger.exception("The outcome of order %s cannot be mailed.", order_id)


async def mail_due_outcome(context: AppContext, property_id: UUID, order_id: UUID) -> None:
    with suppress(BusyError, MailQuotaError):
        async with change_property_in_job(context, property_id) as scope:
            query = select(BookingOrder).where(BookingOrder.id == order_id, IS_MAIL_DUE)
            if order := await scope.session.scalar(query):
                await mail_outcome(scope, order)


async def mail_outcome(scope: LockedScope, order: BookingOrder) -> None:
    reservations = await list_ordered_reservations(scope, order.id)
    kind = await find_outcome(scope, reservations)
    is_waiting = kind is MessageKind.REQUEST_RECEIVED
    order.status = OrderStatus.REQUESTED if is_waiting else OrderStatus.ANSWERED
    # The desk can remove the address, and a missing reply address can delay the mail past the stay.
    recipient = next((item.email for item in reservations if item.email), None)
    if recipient and max(item.departure for item in reservations) >= scope.get_today():
        content = await build_mail(scope, order, reservations, kind)
        await queue_guest_mail(scope, recipient, content, reservations=reservations, kind=kind)


async def find_outcome(scope: PropertyScope, reservations: Sequence[Reservation]) -> MessageKind:
    if any(item.is_booking_request for item in reservations):
        return MessageKind.REQUEST_RECEIVED
    if any(item.status not in CANCELLED_STATUSES for item in reservations):
        return MessageKind.CONFIRMATION
    if all([await has_expired(scope, item) for item in reservations]):
        return MessageKind.REQUEST_EXPIRED
    return MessageKind.REQUEST_DECLINED


async def build_mail(
    scope: LockedScope, order: BookingOrder, reservations: Sequence[Reservation], kind: MessageKind
) -> MailContent:
    wording = Wording(await load_public_page(scope), Translator(order.language))
    booked = [item for item in reservations if item.status not in CANCELLED_STATUSES]
    first = (booked or reservations)[0]
    values = {
        "name": first.main_guest_name,
        "property": scope.property.name,
        "reference": first.reference,
        "dates": wording.format_dates(first.arrival, first.departure),
        "page_url": scope.context.settings.build_public_url(wording.public_page.path),
        "deadline": format_deadline(wording, first),
    }
    paragraphs = [
        wording.translate("mail.greeting", **values),
        wording.translate(f"mail.{kind}.body", **values),
    ]
    if booked:
        paragraphs += [await describe_stay(wording, item) for item in reservations]
        paragraphs += [
            await describe_amounts(wording, booked),
            wording.translate("mail.guestPage", url=await ensure_guest_url(scope, first)),
            wording.translate("mail.terms", terms=order.accepted_terms),
        ]
    paragraphs.append("\n".join(wording.list_seller_lines()))
    subject = wording.translate(f"mail.{kind}.subject", **values)
    return MailContent(subject, "\n\n".join(paragraphs) + "\n")


def format_deadline(wording: Wording, reservation: Reservation) -> str:
    if reservation.hold_until is None:
        return ""
    time_zone = ZoneInfo(wording.public_page.scope.property.time_zone)
    deadline, translator = reservation.hold_until.astimezone(time_zone), wording.translator
    return f"{translator.format_date(deadline.date())}, {translator.format_time(deadline.time())}"


async def describe_stay(wording: Wording, reservation: Reservation) -> str:
    public_page, translator = wording.public_page, wording.translator
    unit = await public_page.scope.session.get_one(Unit, reservation.unit_id)
    listing = public_page.catalog.find_listing(unit.id)
    title = wording.get_title(listing) if listing else unit.name
    if reservation.status in CANCELLED_STATUSES:
        return wording.translate("mail.notConfirmed", title=title)
    dates = (reservation.arrival, reservation.departure)
    return "\n".join(
        [
            f"{title} ({reservation.reference})",
            " – ".join(map(translator.format_date, dates)) + f", {wording.format_nights(*dates)}",
            translator.format_party(reservation.adults, reservation.children),
        ]
    )


async def describe_amounts(wording: Wording, reservations: Sequence[Reservation]) -> str:
    query = select(func.sum(Reservation.bill_amount), func.sum(Reservation.paid_amount)).where(
        Reservation.id.in_([item.id for item in reservations])
    )
    bill_amount, paid_amount = (await wording.public_page.scope.session.execute(query)).one()
    deposit = sum((item.requested_deposit or 0 for item in reservations), Decimal(0))
    lines = [wording.translate("mail.total", amount=wording.format_money(bill_amount))]
    if deposit > paid_amount:
        is_waiting = any(item.is_booking_request for item in reservations)
        key = "mail.depositAfterAnswer" if is_waiting else "mail.deposit"
        lines.append(wording.translate(key, amount=wording.format_money(deposit - paid_amount)))
    return "\n".join(lines)
