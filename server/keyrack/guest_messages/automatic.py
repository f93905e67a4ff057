"""The job that sends the automatic mail."""

import logging
from collections.abc import Sequence
from uuid import UUID

from keyrack.accounts.access.scope import PropertyScope, change_property_as_system
from keyrack.core.context import AppContext
from keyrack.core.database import CONNECTION_ERRORS, match_any
from keyrack.guest_messages.audience import Audience, load_audience, load_stays
from keyrack.guest_messages.placeholders import fill_template
from keyrack.guest_messages.quota import MailQuotaError, require_remaining_mail
from keyrack.guest_messages.schedule import CONDITIONS_BY_KIND, select_due_reservations
from keyrack.guest_messages.sending import queue_guest_mail
from keyrack.guest_messages.templates import load_templates
from keyrack.guest_messages.values import format_values, load_facts
from keyrack.models.guest_messages import MessageKind
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation
from keyrack.reports.pdf.rendering import render_attachment

logger = logging.getLogger(__name__)


async def send_automatic_mail(context: AppContext) -> None:
    exhausted_property_ids = set()
    for kind in CONDITIONS_BY_KIND:
        query = select_due_reservations(kind, context.get_current_time())
        async with context.session_factory() as session:
            rows = await session.execute(
                query.with_only_columns(Reservation.property_id, Reservation.id)
            )
        for property_id, reservation_id in rows:
            if property_id in exhausted_property_ids:
                continue
            try:
                await send_due_mail(context, kind, property_id, reservation_id)
            # The mail stays due, and goes when the next day's quota starts.
            except MailQuotaError:
                exhausted_property_ids.add(property_id)
            except CONNECTION_ERRORS:
                raise
            # An uncaught exception would block the mail of all later reservations.
            except Exception:
                logger.exception("Automatic %s of reservation %s failed.", kind, reservation_id)


async def send_due_mail(
    context: AppContext, kind: MessageKind, property_id: UUID, reservation_id: UUID
) -> None:
    """Render the PDF without a lock or a connection, and check again before it is queued."""
    async with context.session_factory() as session:
        if (property := await session.get(Property, property_id)) is None:
            return
        scope = PropertyScope(context, session, property)
        await require_remaining_mail(scope)
        if (audience := await find_due_audience(scope, kind, reservation_id)) is None:
            return
    bill = audience.bill
    attachment = await render_attachment(bill) if audience.has_pdf_by_default(kind) else None

    async with change_property_as_system(context, property_id) as scope:
        audience = await find_due_audience(scope, kind, reservation_id)
        # After a change, the next run renders the PDF again.
        if audience is None or audience.bill.detail != bill.detail:
            return
        template = (await load_templates(scope))[kind, bill.language]
        values = format_values(await load_facts(scope, audience, sender_name=""), bill.language)
        assert audience.stays[0].email
        await queue_guest_mail(
            scope,
            audience.stays[0].email,
            fill_template(template.content, values).build_content(),
            reservations=audience.stays,
            kind=kind,
            attachment=attachment,
        )


async def find_due_audience(
    scope: PropertyScope, kind: MessageKind, reservation_id: UUID
) -> Audience | None:
    """A group whose members are all due and share one address gets a single message."""
    due_reservations = await filter_due_reservations(scope, kind, [reservation_id])
    if not due_reservations:
        return None
    [reservation] = due_reservations
    members = await load_stays(scope, reservation, is_for_group=True)
    if len(members) > 1 and all(member.email == reservation.email for member in members):
        due_members = await filter_due_reservations(scope, kind, [item.id for item in members])
        if len(due_members) == len(members):
            audience = await load_audience(scope, reservation, is_for_group=True)
            # The payer can be a cancelled member, who is someone else.
            if audience.bill.detail.email == reservation.email:
                return audience
    return await load_audience(scope, reservation, is_for_group=False)


async def filter_due_reservations(
    scope: PropertyScope, kind: MessageKind, reservation_ids: Sequence[UUID]
) -> Sequence[Reservation]:
    query = select_due_reservations(kind, scope.get_current_time())
    rows = await scope.session.scalars(query.where(match_any(Reservation.id, reservation_ids)))
    return rows.all()
