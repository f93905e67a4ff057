"""Writes notifications in the transaction of the change that they report."""

import json
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from keyrack.access.scope import PropertyScope
from keyrack.history.models import HistoryAction
from keyrack.live_updates.events import EVENT_CHANNEL, PushesQueued
from keyrack.notifications.models import NotificationKind, NotificationParameters

MAIL_FALLBACK_DELAY = timedelta(seconds=30)
MAIL_FALLBACK_KINDS = {NotificationKind.NEW, NotificationKind.CANCELLED}

# The other actions are routine front desk work, which only refreshes the screens.
KIND_BY_ACTION = {
    HistoryAction.CREATED: NotificationKind.NEW,
    HistoryAction.EDITED: NotificationKind.MODIFIED,
    HistoryAction.MOVED: NotificationKind.MODIFIED,
    HistoryAction.NO_SHOW: NotificationKind.MODIFIED,
    HistoryAction.CANCELLED: NotificationKind.CANCELLED,
}

# One statement, so that a change costs one more round trip whatever the size of the team.
# FOR KEY SHARE skips a user or device that is being deleted instead of failing its foreign key.
INSERT_NOTIFICATIONS = text("""
    WITH stay AS (
        SELECT jsonb_build_object(
            'guestName', reservation.main_guest_name,
            'unitName', unit.name,
            'channelName', channel.name,
            'arrival', reservation.arrival,
            'departure', reservation.departure
        ) AS parameters
        FROM reservation
        JOIN unit ON unit.id = reservation.unit_id
        JOIN channel ON channel.id = reservation.channel_id
        WHERE reservation.id = :reservation_id
    ), new_notification AS (
        INSERT INTO notification (
            id, user_id, property_id, reservation_id, kind, parameters,
            origin_session_id, sent_at, mail_due_at
        )
        SELECT
            gen_random_uuid(), user_id, property_id, :reservation_id, CAST(:kind AS text),
            coalesce((SELECT parameters FROM stay), '{}') || CAST(:parameters AS jsonb),
            CAST(:origin_session_id AS uuid), :sent_at,
            CASE WHEN mail_fallback IS NOT FALSE AND user_id IS DISTINCT FROM :actor_id
                THEN CAST(:mail_due_at AS timestamptz)
            END
        FROM membership
        LEFT JOIN notification_preferences USING (user_id)
        WHERE property_id = :property_id
            AND (role = 'owner' OR NOT :owners_only)
            AND CAST(:kind AS text) <> ALL (coalesce(disabled_kinds, '{}'))
        FOR KEY SHARE OF membership
        RETURNING id, user_id, origin_session_id
    ), new_push AS (
        INSERT INTO pending_push (device_session_id, notification_id)
        SELECT device_session_id, new_notification.id
        FROM new_notification
        JOIN device_token USING (user_id)
        WHERE device_session_id IS DISTINCT FROM origin_session_id
        FOR KEY SHARE OF device_token
        RETURNING 1
    )
    SELECT pg_notify(:channel, :event) WHERE EXISTS (SELECT FROM new_push)
""")


async def notify_members(
    scope: PropertyScope,
    kind: NotificationKind,
    parameters: NotificationParameters | None = None,
    *,
    reservation_id: UUID | None = None,
    owners_only: bool = False,
) -> None:
    """Notify the members who have `kind` enabled, and push to their devices after the commit.

    `reservation_id` adds the parameters guestName, unitName, channelName, arrival and departure,
    unless `parameters` has them. `parameters` must not hold a document number or a birth date.
    """
    now = scope.get_current_time()
    await scope.session.flush()
    await scope.session.execute(
        INSERT_NOTIFICATIONS,
        {
            "property_id": scope.property.id,
            "reservation_id": reservation_id,
            "kind": kind.value,
            "parameters": json.dumps(parameters or {}),
            "owners_only": owners_only,
            "actor_id": scope.get_user_id(),
            "origin_session_id": scope.get_device_session_id(),
            "sent_at": now,
            "mail_due_at": now + MAIL_FALLBACK_DELAY if kind in MAIL_FALLBACK_KINDS else None,
            "channel": EVENT_CHANNEL,
            "event": PushesQueued(property_id=scope.property.id).model_dump_json(),
        },
    )


async def notify_reservation_change(
    scope: PropertyScope, reservation_id: UUID, action: HistoryAction
) -> None:
    if action in KIND_BY_ACTION and not scope.notifications_suppressed:
        await notify_members(scope, KIND_BY_ACTION[action], reservation_id=reservation_id)
