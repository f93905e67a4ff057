"""Records whether mail to a guest was sent, and tells its sender of a failure."""

from sqlalchemy import and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.permissions import PERMISSIONS_BY_ROLE, Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.context import AppContext
from keyrack.core.mail.delivery import MailFinished
from keyrack.messaging.broadcasts import PropertyBroadcast, send_broadcast
from keyrack.messaging.notifications.sending import notify_of_reservation
from keyrack.models.guest_messages import GuestMessage, MessageStatus
from keyrack.models.notifications import NotificationKind
from keyrack.models.properties import Membership, Property
from keyrack.models.reservations import Reservation


async def record_mail_outcome(
    context: AppContext, session: AsyncSession, event: MailFinished
) -> None:
    is_in_mail = (
        GuestMessage.mail_id == event.mail_id,
        GuestMessage.status == MessageStatus.SENDING,
    )
    rows = await session.execute(
        select(Property, Reservation, Membership)
        .join_from(GuestMessage, Reservation)
        .join(Property, Property.id == GuestMessage.property_id)
        .outerjoin(
            Membership,
            and_(Membership.property_id == Property.id, Membership.user_id == GuestMessage.user_id),
        )
        .where(*is_in_mail)
        .order_by(GuestMessage.sequence_number)
        .limit(1)
        # FOR KEY SHARE waits only for the property's deletion, so no write delays the outbox.
        .with_for_update(read=True, key_share=True, of=Property)
    )
    if (row := rows.first()) is None:
        return
    property, reservation, sender = row
    await send_broadcast(
        session, PropertyBroadcast(property_id=property.id, origin_session_id=None)
    )
    if not event.is_sent:
        # Every member is told of automatic mail, and of mail whose sender has lost access.
        has_sender = sender and Permission.VIEW_RESERVATIONS in PERMISSIONS_BY_ROLE[sender.role]
        await notify_of_reservation(
            PropertyScope(context, session, property),
            NotificationKind.MESSAGE_FAILED,
            reservation,
            reservation.unit_id,
            only_user_id=sender.user_id if has_sender else None,
        )
    status = MessageStatus.SENT if event.is_sent else MessageStatus.FAILED
    await session.execute(update(GuestMessage).where(*is_in_mail).values(status=status))
