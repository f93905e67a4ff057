"""Records whether mail to a guest was sent, and tells its sender of a failure."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.mail.delivery import MailFinished
from keyrack.messaging.broadcasts import PropertyBroadcast, send_broadcast
from keyrack.messaging.notifications.sending import notify_of_reservation
from keyrack.models.guest_messages import GuestMessage, MessageStatus
from keyrack.models.notifications import NotificationKind
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation


async def record_mail_outcome(
    context: AppContext, session: AsyncSession, event: MailFinished
) -> None:
    is_in_mail = (
        GuestMessage.mail_id == event.mail_id,
        GuestMessage.status == MessageStatus.SENDING,
    )
    rows = await session.execute(
        select(Property, Reservation, GuestMessage.user_id)
        .join_from(GuestMessage, Reservation)
        .join(Property, Property.id == GuestMessage.property_id)
        .where(*is_in_mail)
        .order_by(GuestMessage.sequence_number)
        .limit(1)
        # FOR KEY SHARE waits only for the property's deletion, so no write delays the outbox.
        .with_for_update(read=True, key_share=True, of=Property)
    )
    if (row := rows.first()) is None:
        return
    property, reservation, sender_id = row
    await send_broadcast(
        session, PropertyBroadcast(property_id=property.id, origin_session_id=None)
    )
    if not event.is_sent:
        # Automatic mail has no sender, so every member is told.
        await notify_of_reservation(
            PropertyScope(context, session, property),
            NotificationKind.MESSAGE_FAILED,
            reservation,
            reservation.unit_id,
            only_user_id=sender_id,
        )
    status = MessageStatus.SENT if event.is_sent else MessageStatus.FAILED
    await session.execute(update(GuestMessage).where(*is_in_mail).values(status=status))
