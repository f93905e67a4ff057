"""Mails the new and cancelled reservations that none of a user's devices has acknowledged."""

from datetime import date

from babel.dates import format_date
from sqlalchemy import RowMapping, select, update

from keyrack.core.app_links.links import build_app_link
from keyrack.core.context import AppContext
from keyrack.core.fields import Language
from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import MailContent, render_mail
from keyrack.messaging.notifications.responses import NOTIFICATION_QUERY
from keyrack.models.notifications import Notification
from keyrack.models.users import User

BATCH_SIZE = 200


async def queue_fallback_mail(context: AppContext) -> None:
    due = (
        select(Notification.id)
        .where(Notification.mail_due_at <= context.get_current_time())
        .order_by(Notification.mail_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
        .cte()
    )
    claim_due_rows = (
        update(Notification).where(Notification.id == due.c.id).values(mail_due_at=None)
    )
    async with context.session_factory.begin() as session:
        claimed_ids = list(await session.scalars(claim_due_rows.returning(Notification.id)))
        if not claimed_ids:
            return
        result = await session.execute(
            NOTIFICATION_QUERY.add_columns(User.email)
            .where(Notification.id.in_(claimed_ids))
            .order_by(Notification.sequence_number)
        )
        for row in result.mappings():
            queue_mail(context, session, row["email"], render_fallback_mail(context, row))


def render_fallback_mail(context: AppContext, row: RowMapping) -> MailContent:
    language, parameters = row["language"], row["parameters"]
    return render_mail(
        f"reservation_{row['kind']}",
        language,
        property_name=row["property_name"],
        guest_name=parameters["guestName"],
        unit_name=parameters["unitName"],
        channel_name=parameters["channelName"],
        arrival=format_full_date(parameters["arrival"], language),
        departure=format_full_date(parameters["departure"], language),
        reservation_url=build_app_link(
            context.settings, "reservations", str(row["reservation_id"]), language
        ),
    )


def format_full_date(iso_date: str, language: Language) -> str:
    return format_date(date.fromisoformat(iso_date), "full", locale=language)
