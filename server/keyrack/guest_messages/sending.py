"""Queues mail to guests, and records each message on its reservations."""

from collections.abc import Sequence

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.core.errors import ApiError
from keyrack.core.mail.outbox import Attachment, Author, queue_mail
from keyrack.core.mail.rendering import MailContent
from keyrack.guest_messages.quota import consume_quota
from keyrack.models.guest_messages import GuestMessage, MessageKind, MessageMedium, MessageStatus
from keyrack.models.reservations import Reservation


class ReplyAddressRequiredError(ApiError):
    code = "reply_address_required"
    status_code = 409


async def require_reply_address(scope: PropertyScope) -> str:
    reply_address = (await load_host_profile(scope)).reply_address
    if reply_address is None:
        raise ReplyAddressRequiredError(f"Property {scope.property.id} has no reply address.")
    return reply_address


async def queue_guest_mail(
    scope: LockedScope,
    recipient: str,
    content: MailContent,
    *,
    reservations: Sequence[Reservation] = (),
    kind: MessageKind = MessageKind.CUSTOM,
    attachment: Attachment | None = None,
    is_automatic: bool = True,
    is_for_group: bool = False,
) -> None:
    """Queue mail in the property's name, and list it as `kind` on each of `reservations`.

    ReplyAddressRequiredError and MailQuotaError are raised before any write.
    """
    author = Author(scope.property.name, await require_reply_address(scope))
    await consume_quota(scope, is_to_visitor=not reservations)
    mail_id = queue_mail(
        scope.context, scope.session, recipient, content, author=author, attachment=attachment
    )
    for reservation in reservations:
        message = add_message(scope, reservation, kind, MessageMedium.EMAIL, recipient, content)
        message.status, message.mail_id = MessageStatus.SENDING, mail_id
        message.attachment_name = attachment.file_name if attachment else None
        message.is_for_group = is_for_group
        if is_automatic:
            message.is_automatic, message.user_id = True, None


def add_message(
    scope: LockedScope,
    reservation: Reservation,
    kind: MessageKind,
    medium: MessageMedium,
    recipient: str,
    content: MailContent,
) -> GuestMessage:
    """List a message that the scope's actor has opened in `medium`."""
    encrypt_text = scope.context.cipher.encrypt_text
    message = GuestMessage(
        property_id=scope.property.id,
        reservation_id=reservation.id,
        kind=kind,
        medium=medium,
        status=MessageStatus.OPENED,
        encrypted_recipient=encrypt_text(recipient),
        encrypted_subject=encrypt_text(content.subject),
        encrypted_body=encrypt_text(content.body),
        is_automatic=False,
        user_id=scope.actor.user_id,
        created_at=scope.get_current_time(),
    )
    scope.session.add(message)
    return message
