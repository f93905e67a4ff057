from datetime import timedelta

from sqlalchemy import delete

from keyrack.core.context import AppContext
from keyrack.core.scheduler import Job
from keyrack.notifications.arrivals import announce_arrivals
from keyrack.notifications.fallback_mail import queue_fallback_mail
from keyrack.notifications.models import Notification, PendingPush

NOTIFICATION_RETENTION = timedelta(days=90)
PUSH_RETENTION = timedelta(days=7)


async def delete_old_notifications(context: AppContext) -> None:
    now = context.get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(PendingPush).where(
                PendingPush.notification_id == Notification.id,
                Notification.sent_at <= now - PUSH_RETENTION,
            )
        )
        await session.execute(
            delete(Notification).where(Notification.sent_at <= now - NOTIFICATION_RETENTION)
        )


JOBS = [
    Job(announce_arrivals, timedelta(seconds=30)),
    Job(queue_fallback_mail, timedelta(seconds=2)),
    Job(delete_old_notifications, timedelta(hours=1)),
]
