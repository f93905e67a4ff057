"""The demo guesthouse's reply address, and what it has written to its next guests."""

from datetime import timedelta
from itertools import cycle

from sqlalchemy import select

from dev.server.sample_data.properties import SampleProperty
from keyrack.models.guest_messages import GuestMessage, MessageKind, MessageMedium, MessageStatus
from keyrack.models.guest_site import HostProfile
from keyrack.models.reservations import Reservation, ReservationStatus

REPLY_ADDRESS = "hello@vilajezero.example.com"
MESSAGED_STAY_COUNT = 12
OUTCOMES = [
    (MessageMedium.EMAIL, MessageStatus.SENT),
    (MessageMedium.WHATSAPP, MessageStatus.OPENED),
    (MessageMedium.EMAIL, MessageStatus.SENT),
]


def insert_demo_messages(sample: SampleProperty) -> None:
    session, property, sender = sample.session, sample.property, sample.owner
    session.merge(HostProfile(property_id=property.id, reply_address=REPLY_ADDRESS))
    reservations = session.scalars(
        select(Reservation)
        .filter_by(property_id=property.id, status=ReservationStatus.CONFIRMED)
        .where(Reservation.email.is_not(None), Reservation.phone.is_not(None))
        .order_by(Reservation.arrival, Reservation.reference)
        .limit(MESSAGED_STAY_COUNT)
    )
    encrypt_text = sample.cipher.encrypt_text
    for reservation, (medium, status) in zip(reservations.all(), cycle(OUTCOMES)):
        is_mail = medium is MessageMedium.EMAIL
        subject = f"Your stay at {property.name} is confirmed ({reservation.reference})"
        body = (
            f"Dear {reservation.main_guest_name},\n\n"
            "Your reservation is confirmed. We look forward to welcoming you.\n\n"
            f"Kind regards,\n{sender.display_name}\n{property.name}"
        )
        session.add(
            GuestMessage(
                property_id=property.id,
                reservation_id=reservation.id,
                kind=MessageKind.CONFIRMATION,
                medium=medium,
                status=status,
                encrypted_recipient=encrypt_text(
                    reservation.email if is_mail else reservation.phone
                ),
                encrypted_subject=encrypt_text(subject if is_mail else ""),
                encrypted_body=encrypt_text(body),
                attachment_name=f"bill-{reservation.reference}.pdf" if is_mail else None,
                is_automatic=False,
                user_id=sender.id,
                created_at=min(reservation.created_at + timedelta(minutes=20), sample.now),
            )
        )
