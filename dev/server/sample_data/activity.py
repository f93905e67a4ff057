"""The guests, payments and history of generated reservations."""

from typing import Any
from uuid import uuid4

from dev.server.sample_data.bookings import Booking
from dev.server.sample_data.bulk_insert import copy_rows
from dev.server.sample_data.properties import SampleProperty
from keyrack.core.money import round_amount
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.payments import PaymentKind, PaymentMethod
from keyrack.models.reservations import SOLD_STATUSES, ReservationStatus
from keyrack.reservations.contacts.matching import compute_document_digest

DEPOSIT_PROBABILITY = 0.4
DEPOSIT_PCT = 30


def insert_guests(sample: SampleProperty, bookings: list[Booking]) -> None:
    rows = [
        {
            "id": uuid4(),
            "property_id": sample.property.id,
            "reservation_id": booking.reservation.id,
            "contact_id": person.contact_id,
            "sort_index": index,
            "first_name": person.first_name,
            "last_name": person.last_name,
            "birth_date": person.birth_date,
            "sex": person.sex,
            "nationality": person.country_code,
            "address_country": person.country_code,
            "document_type": person.document_type,
            "encrypted_document_number": sample.cipher.encrypt_text(person.document_number),
            "document_digest": compute_document_digest(
                sample.cipher,
                document_number=person.document_number,
                nationality=person.country_code,
                birth_date=person.birth_date,
            ),
            "created_at": booking.reservation.created_at,
        }
        for booking in bookings
        for index, person in enumerate(booking.listed_guests)
    ]
    copy_rows(sample.session, Guest, rows)


def generate_payments(sample: SampleProperty, bookings: list[Booking]) -> list[dict[str, Any]]:
    """Past stays are paid in full. Some current and future stays have a deposit."""
    return [
        generate_payment(sample, booking)
        for booking in bookings
        if booking.reservation.status is ReservationStatus.CHECKED_OUT
        or (
            booking.reservation.status in SOLD_STATUSES
            and sample.random.random() < DEPOSIT_PROBABILITY
        )
    ]


def generate_payment(sample: SampleProperty, booking: Booking) -> dict[str, Any]:
    reservation = booking.reservation
    if reservation.status is ReservationStatus.CHECKED_OUT:
        amount, payment_date = reservation.total_price, reservation.departure
        method = sample.random.choice([PaymentMethod.CARD, PaymentMethod.CARD, PaymentMethod.CASH])
    else:
        amount = round_amount(
            round(reservation.total_price * DEPOSIT_PCT / 100), reservation.currency
        )
        payment_date, method = reservation.created_at.date(), PaymentMethod.TRANSFER
    reservation.paid_amount = amount
    if booking.channel.name == "Airbnb":
        method, reservation.channel_paid_amount = PaymentMethod.CHANNEL, amount
    return {
        "id": uuid4(),
        "property_id": sample.property.id,
        "reservation_id": reservation.id,
        "kind": PaymentKind.PAYMENT,
        "amount": amount,
        "date": payment_date,
        "method": method,
        "created_at": reservation.created_at,
    }


def insert_history(sample: SampleProperty, bookings: list[Booking]) -> None:
    rows = [
        {
            "reservation_id": booking.reservation.id,
            "user_id": sample.owner.id,
            "action": HistoryAction.CREATED,
            "version": 1,
            "created_at": booking.reservation.created_at,
        }
        for booking in bookings
    ]
    copy_rows(sample.session, HistoryEntry, rows)
