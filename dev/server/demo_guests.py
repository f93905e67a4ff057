"""Standing notes for the demo guesthouse's regulars, and one duplicate to merge."""

from itertools import cycle

from sqlalchemy import delete, select

from dev.server.sample_data.properties import SampleProperty
from keyrack.models.contacts import Contact
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation, ReservationStatus
from keyrack.reservations.contacts.stay_columns import STAY_NUMBER
from keyrack.reservations.contacts.storage import (
    IS_UNUSED_CONTACT,
    build_contact,
    get_main_guest_details,
)

NOTES = (
    "Always asks for the lake side. Feather-free pillows.",
    "Early riser: breakfast at 7:00. Allergic to nuts.",
    "Comes with bicycles, and needs the key to the shed.",
)


def insert_demo_guests(sample: SampleProperty) -> None:
    regulars = sample.session.scalars(
        select(Contact)
        .join(Reservation)
        .where(Reservation.status.in_(ACTIVE_STATUSES), STAY_NUMBER > 1)
        .order_by(Reservation.arrival)
    ).all()
    for contact, note in zip(regulars, cycle(NOTES)):
        contact.note = note
    if regulars:
        insert_duplicate(sample, regulars[0])


def insert_duplicate(sample: SampleProperty, regular: Contact) -> None:
    """Give the oldest cancellation to a second contact that has the initial of `regular`."""
    cancellation = sample.session.scalars(
        select(Reservation)
        .filter_by(status=ReservationStatus.CANCELLED)
        .order_by(Reservation.arrival)
        .limit(1)
    ).one()
    previous_contact_id = cancellation.contact_id
    first_name, last_name = regular.name.split(" ", 1)
    cancellation.main_guest_name = f"{first_name[0]}. {last_name}"
    cancellation.guest_country = regular.country
    cancellation.phone, cancellation.email = regular.phone, None
    duplicate = build_contact(sample.property.id, get_main_guest_details(cancellation))
    sample.session.add(duplicate)
    sample.session.flush()
    cancellation.contact_id = duplicate.id
    sample.session.execute(
        delete(Contact).where(Contact.id == previous_contact_id, IS_UNUSED_CONTACT)
    )
