"""The job that sends the automatic mail."""

import logging
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope, change_property_in_job
from keyrack.core.context import AppContext
from keyrack.core.database import CONNECTION_ERRORS, match_any
from keyrack.core.errors import BusyError
from keyrack.core.mail.outbox import QueuedMail
from keyrack.core.mail.rendering import MailContent
from keyrack.guest_messages.audience import (
    Audience,
    exclude_cancelled,
    load_audience,
    load_group_members,
)
from keyrack.guest_messages.placeholders import fill_template
from keyrack.guest_messages.quota import MailQuotaError, require_remaining_mail
from keyrack.guest_messages.schedule import (
    CONDITIONS_BY_KIND,
    select_all_due_ids,
    select_due_reservations,
)
from keyrack.guest_messages.sending import queue_guest_mail
from keyrack.guest_messages.templates import load_templates, read_built_in_templates
from keyrack.guest_messages.values import format_values, load_facts
from keyrack.models.guest_messages import GuestMessage, MessageKind, MessageStatus
from keyrack.models.history import HistoryAction
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from keyrack.reports.pdf.rendering import render_attachment
from keyrack.reservations.events import ReservationChanged

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DueMail:
    recipient: str
    audience: Audience
    is_for_group: bool


async def send_automatic_mail(context: AppContext) -> None:
    skipped_property_ids = set()
    for kind in CONDITIONS_BY_KIND:
        async with context.session_factory.begin() as session:
            rows = await session.execute(select_all_due_ids(kind, context.get_current_time()))
        for property_id, reservation_id in rows:
            if property_id in skipped_property_ids:
                continue
            try:
                await send_due_mail(context, kind, property_id, reservation_id)
            # The mail stays due, and goes once the lock is free or the next day's quota starts.
            except (BusyError, MailQuotaError):
                skipped_property_ids.add(property_id)
            except CONNECTION_ERRORS:
                raise
            # An uncaught exception would block the mail of all later reservations.
            except Exception:
                logger.exception("Automatic %s of reservation %s failed.", kind, reservation_id)


async def send_due_mail(
    context: AppContext, kind: MessageKind, property_id: UUID, reservation_id: UUID
) -> None:
    """Render the PDF without a lock or a connection, and check again before it is queued."""
    async with context.session_factory.begin() as session:
        if (property := await session.get(Property, property_id)) is None:
            return
        scope = PropertyScope(context, session, property)
        await require_remaining_mail(scope)
        if (due_mail := await find_due_mail(scope, kind, reservation_id)) is None:
            return
    bill = due_mail.audience.bill
    has_pdf = due_mail.audience.has_pdf_by_default(kind)
    attachment = await render_attachment(bill) if has_pdf else None

    async with change_property_in_job(context, property_id) as scope:
        due_mail = await find_due_mail(scope, kind, reservation_id)
        # After a change, the next run renders the PDF again.
        if due_mail is None or due_mail.audience.bill.detail != bill.detail:
            return
        await queue_guest_mail(
            scope,
            due_mail.recipient,
            await build_content(scope, kind, due_mail.audience),
            reservations=due_mail.audience.stays,
            kind=kind,
            attachment=attachment,
            is_for_group=due_mail.is_for_group,
        )


async def find_due_mail(
    scope: PropertyScope, kind: MessageKind, reservation_id: UUID
) -> DueMail | None:
    """The members of a group that are due together at one address get a single message."""
    query = select_due_reservations(kind, scope.get_current_time())
    reservation = await scope.session.scalar(query.where(Reservation.id == reservation_id))
    if reservation is None or (recipient := reservation.email) is None:
        return None
    members = await load_group_members(scope, reservation)
    member_ids = [member.id for member in members if member.email == recipient]
    due_ids = {reservation_id}
    if len(member_ids) > 1:
        id_query = query.with_only_columns(Reservation.id)
        due_ids.update(
            await scope.session.scalars(id_query.where(match_any(Reservation.id, member_ids)))
        )
    due_members = [member for member in members if member.id in due_ids]
    # The group's bill includes the fees of cancelled members, and only its payer may get it.
    is_for_group = (
        len(due_members) > 1
        and due_members == exclude_cancelled(members)
        and members[0].email == recipient
    )
    audience = await load_audience(scope, members if is_for_group else due_members)
    return DueMail(recipient, audience, is_for_group)


async def build_content(scope: LockedScope, kind: MessageKind, audience: Audience) -> MailContent:
    """The built-in text replaces an owner's subject or body of which nothing is left."""
    language = audience.bill.language
    values = format_values(await load_facts(scope, audience, sender_name=""), language)
    content, built_in_content = (
        fill_template(templates[kind, language].content, values).build_content()
        for templates in (await load_templates(scope), read_built_in_templates())
    )
    return MailContent(
        content.subject or built_in_content.subject, content.body or built_in_content.body
    )


async def discard_mail_of_cancelled_stay(scope: LockedScope, event: ReservationChanged) -> None:
    """Remove automatic mail that still waits in the outbox, as it can for a day of an outage.

    A mail about several units becomes due again for the others.
    """
    if event.action not in (HistoryAction.CANCELLED, HistoryAction.NO_SHOW):
        return
    kinds = [MessageKind.ARRIVAL]
    # The booking page would not send its confirmation again for the order's other units.
    if event.reservation.booking_order_id is None:
        kinds.append(MessageKind.CONFIRMATION)
    automatic_mail_ids = select(GuestMessage.mail_id).where(
        GuestMessage.reservation_id == event.reservation.id,
        GuestMessage.kind.in_(kinds),
        GuestMessage.is_automatic,
    )
    # A locked mail is being submitted to the SMTP server.
    query = select(QueuedMail.id).where(QueuedMail.id.in_(automatic_mail_ids))
    if mail_ids := (await scope.session.scalars(query.with_for_update(skip_locked=True))).all():
        await scope.session.execute(delete(QueuedMail).where(match_any(QueuedMail.id, mail_ids)))
        await scope.session.execute(
            delete(GuestMessage).where(
                match_any(GuestMessage.mail_id, mail_ids),
                GuestMessage.status == MessageStatus.SENDING,
            )
        )
