"""The guests and history of generated reservations."""

from uuid import uuid4

from dev.server.sample_data.bookings import Booking
from dev.server.sample_data.bulk_insert import copy_rows
from dev.server.sample_data.properties import SampleProperty
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.reservations.contacts.matching import compute_document_digest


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
