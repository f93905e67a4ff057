"""A message that a member writes: the server mails it, or another app on the phone gets it."""

from dataclasses import dataclass

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.fields import GuestLanguage
from keyrack.core.mail.outbox import Attachment
from keyrack.core.mail.rendering import MailContent
from keyrack.guest_messages.audience import exclude_cancelled, load_addressed_members, load_audience
from keyrack.guest_messages.quota import require_remaining_mail
from keyrack.guest_messages.sending import add_message, queue_guest_mail, require_reply_address
from keyrack.models.guest_messages import MessageKind, MessageMedium
from keyrack.models.reservations import Reservation
from keyrack.reports.pdf.rendering import render_attachment


@dataclass(frozen=True, kw_only=True)
class MessageInput:
    kind: MessageKind
    recipient: str
    subject: str
    body: str
    is_for_group: bool

    @property
    def content(self) -> MailContent:
        return MailContent(self.subject, self.body)


async def prepare_attachment(
    scope: PropertyScope, reservation: Reservation, values: MessageInput, language: GuestLanguage
) -> Attachment:
    """Takes no lock, so that rendering delays no other write. A refused mail renders nothing."""
    await require_reply_address(scope)
    await require_remaining_mail(scope)
    members = await load_addressed_members(scope, reservation, is_for_group=values.is_for_group)
    audience = await load_audience(scope, members)
    return await render_attachment(audience.build_document(values.kind, language))


async def mail_message(
    scope: LockedScope,
    reservation: Reservation,
    values: MessageInput,
    attachment: Attachment | None,
) -> None:
    members = await load_addressed_members(scope, reservation, is_for_group=values.is_for_group)
    await queue_guest_mail(
        scope,
        values.recipient,
        values.content,
        reservations=exclude_cancelled(members),
        kind=values.kind,
        attachment=attachment,
        is_automatic=False,
        is_for_group=values.is_for_group,
    )


async def record_opened_message(
    scope: LockedScope, reservation: Reservation, values: MessageInput, medium: MessageMedium
) -> None:
    members = await load_addressed_members(scope, reservation, is_for_group=values.is_for_group)
    for stay in exclude_cancelled(members):
        message = add_message(scope, stay, values.kind, medium, values.recipient, values.content)
        message.is_for_group = values.is_for_group
