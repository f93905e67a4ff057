"""The guest directory of generated reservations."""

from datetime import datetime
from typing import Any
from uuid import UUID

from dev.server.sample_data.bookings import Booking
from dev.server.sample_data.bulk_insert import copy_rows
from dev.server.sample_data.people import Person
from dev.server.sample_data.properties import SampleProperty
from keyrack.models.contacts import Contact
from keyrack.reservations.contacts.matching import build_email_key, build_phone_key


def insert_contacts(sample: SampleProperty, bookings: list[Booking]) -> None:
    rows_by_id: dict[UUID, dict[str, Any]] = {}
    # Oldest first, so that the row of a returning guest's newest booking is kept.
    for booking in sorted(bookings, key=lambda booking: booking.reservation.created_at):
        for person in booking.listed_guests or [booking.main_guest]:
            rows_by_id[person.contact_id] = build_contact_row(
                sample,
                person,
                booking.reservation.created_at,
                is_main_guest=person is booking.main_guest,
            )
    copy_rows(sample.session, Contact, list(rows_by_id.values()))


def build_contact_row(
    sample: SampleProperty, person: Person, booked_at: datetime, *, is_main_guest: bool
) -> dict[str, Any]:
    """Only a main guest gives a phone and an e-mail address."""
    phone, email = (person.phone, person.email) if is_main_guest else (None, None)
    return {
        "id": person.contact_id,
        "property_id": sample.property.id,
        "name": person.full_name,
        "country": person.country_code,
        "phone": phone,
        "email": email,
        "email_key": build_email_key(person.full_name, email),
        "phone_key": build_phone_key(person.full_name, phone),
        "last_booked_at": booked_at,
    }
