"""The inbox that a sample property's members would have after its recent bookings."""

from uuid import uuid4

from psycopg.types.json import Jsonb
from sqlalchemy import select

from dev.server.sample_data.bulk_insert import copy_rows
from dev.server.sample_data.properties import SampleProperty
from keyrack.messaging.notifications.inbox import NOTIFICATION_RETENTION
from keyrack.models.notifications import ArrivalAnnouncement, Notification, NotificationKind
from keyrack.models.properties import Membership
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reports.reservations.summaries import SUMMARY_QUERY

UNREAD_COUNT = 3


def insert_notifications(sample: SampleProperty) -> None:
    session, property_id = sample.session, sample.property.id
    session.add(ArrivalAnnouncement(property_id=property_id, announced_date=sample.today))
    user_ids = list(session.scalars(select(Membership.user_id).filter_by(property_id=property_id)))
    events = sorted(list_events(sample), key=lambda event: event["sent_at"])
    rows = [
        {"id": uuid4(), "user_id": user_id, "read": index < len(events) - UNREAD_COUNT, **event}
        for index, event in enumerate(events)
        for user_id in user_ids
    ]
    copy_rows(session, Notification, rows)


def list_events(sample: SampleProperty) -> list[dict]:
    reservations = sample.session.execute(
        SUMMARY_QUERY.where(
            Reservation.property_id == sample.property.id,
            Reservation.created_at > sample.now - NOTIFICATION_RETENTION,
        )
    )
    events = []
    for reservation in reservations:
        parameters = {
            "guestName": reservation.main_guest_name,
            "unitName": reservation.unit_name,
            "channelName": reservation.channel_name,
            "arrival": reservation.arrival.isoformat(),
            "departure": reservation.departure.isoformat(),
            "amount": str(reservation.total_price),
            "currency": reservation.currency,
        }
        event = {
            "property_id": sample.property.id,
            "reservation_id": reservation.id,
            "parameters": Jsonb(parameters),
            "kind": NotificationKind.NEW,
            "sent_at": reservation.created_at,
        }
        events.append(event)
        if reservation.status is ReservationStatus.CANCELLED:
            cancellation = {"kind": NotificationKind.CANCELLED, "sent_at": reservation.updated_at}
            events.append(event | cancellation)
    return events
