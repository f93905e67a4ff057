"""The demo guesthouse's directions, and a party that has checked in online."""

from sqlalchemy import select

from dev.server.sample_data.people import COUNTRIES, generate_person
from dev.server.sample_data.properties import SampleProperty
from keyrack.models.guest_site import HostProfile
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.guests import Sex
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.reservations.commands.guests import GuestInput
from keyrack.reservations.online_check_in.submissions import DETAILS_ADAPTER

DIRECTIONS = (
    "From the motorway, take the Lesce exit and follow the signs for Bled. At the lake, turn left; "
    "we are the third house on the right, with free parking behind it.\n\n"
    "By train, get off at Lesce-Bled. Tell us your arrival time and we will pick you up."
)
ADULT_AGE = 41
CHILD_AGE = 9


def insert_demo_guest_pages(sample: SampleProperty) -> None:
    profile = HostProfile(
        property_id=sample.property.id,
        address="Jezerska pot 12, 4260 Bled, Slovenia",
        directions=DIRECTIONS,
        phone="+386 4 555 01 20",
    )
    sample.session.merge(profile)
    next_arrival = sample.session.scalars(
        select(Reservation)
        .filter_by(
            property_id=sample.property.id,
            status=ReservationStatus.CONFIRMED,
            listed_guest_count=0,
            is_unnamed=False,
        )
        .where(Reservation.arrival >= sample.today, Reservation.guest_country.is_not(None))
        .order_by(Reservation.arrival, Reservation.children.desc(), Reservation.reference)
        .limit(1)
    ).one()
    insert_submissions(sample, next_arrival)


def insert_submissions(sample: SampleProperty, reservation: Reservation) -> None:
    first_name, _, last_name = reservation.main_guest_name.partition(" ")
    child_ages = [*reservation.child_ages, *[CHILD_AGE] * reservation.children]
    ages = [ADULT_AGE] * reservation.adults + child_ages[: reservation.children]
    country = reservation.guest_country
    for index, age in enumerate(ages):
        person = generate_person(sample.random, sample.today, country, last_name, age=age)
        details = GuestInput(
            first_name=person.first_name if index else first_name,
            last_name=last_name,
            birth_date=person.birth_date,
            sex=person.sex if index else find_sex(country, first_name),
            nationality=country,
            address_country=country,
            document_type=person.document_type,
            document_number=person.document_number,
        )
        sample.session.add(
            GuestSubmission(
                property_id=sample.property.id,
                reservation_id=reservation.id,
                encrypted_details=sample.cipher.encrypt_bytes(DETAILS_ADAPTER.dump_json(details)),
                version=1,
                is_announced=True,
                created_at=sample.now,
            )
        )
        # Keeps the order of `ages`.
        sample.session.flush()
    reservation.submitted_guest_count = len(ages)


def find_sex(country_code: str, first_name: str) -> Sex:
    return Sex.FEMALE if first_name in COUNTRIES[country_code].female_names.split() else Sex.MALE
