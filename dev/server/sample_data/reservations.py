"""Turns generated stays into reservations with their nights."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

from dev.server.sample_data.activity import insert_guests, insert_history
from dev.server.sample_data.bills import generate_bills
from dev.server.sample_data.bookings import Booking
from dev.server.sample_data.bulk_insert import copy_rows
from dev.server.sample_data.contacts import insert_contacts
from dev.server.sample_data.direct_stays import insert_groups, mark_options
from dev.server.sample_data.people import Person, generate_main_guest, generate_person
from dev.server.sample_data.properties import SampleProperty
from dev.server.sample_data.seasons import get_seasonal_price
from dev.server.sample_data.stays import SampleStay, generate_lead_days
from keyrack.core.dates import get_day_start, get_local_date, list_nights
from keyrack.inventory.allocations import build_allocation
from keyrack.inventory.nights import build_night_rows
from keyrack.models.channels import BookingSite, Channel
from keyrack.models.charges import Charge
from keyrack.models.nights import Night
from keyrack.models.payments import Payment
from keyrack.models.reservations import ARRIVED_STATUSES, Reservation, ReservationStatus
from keyrack.reservations.references import generate_reference

# In the order of the sample property's channels.
CHANNEL_WEIGHTS = (24, 44, 24, 8)
RETURNING_GUEST_PROBABILITY = 0.12
NOTES = (
    "Arrives after 21:00. Leave the key in the box.",
    "Needs a cot.",
    "Gluten-free breakfast.",
    "Anniversary: flowers in the room.",
    "Brings a small dog.",
    "Two bicycles for the shed.",
)


def insert_reservations(sample: SampleProperty, stays: list[SampleStay]) -> None:
    bookings = generate_bookings(sample, stays)
    rows = [booking.reservation for booking in bookings]
    charge_rows, payment_rows = generate_bills(sample, bookings)
    direct_stays = [booking.reservation for booking in bookings if booking.channel.is_default]
    mark_options(sample, direct_stays)
    night_rows = [
        night_row
        for row in rows
        for night_row in build_night_rows(
            row, build_allocation(row.unit_id, row.arrival, row.departure)
        )
    ]
    insert_groups(sample, direct_stays)
    insert_contacts(sample, bookings)
    copy_rows(sample.session, Reservation, [vars(row) for row in rows])
    copy_rows(sample.session, Night, night_rows)
    insert_guests(sample, bookings)
    copy_rows(sample.session, Charge, charge_rows)
    copy_rows(sample.session, Payment, payment_rows)
    insert_history(sample, bookings)


def generate_bookings(sample: SampleProperty, stays: list[SampleStay]) -> list[Booking]:
    references: set[str] = set()
    while len(references) < len(stays):
        references.add(generate_reference())

    bookings: list[Booking] = []
    # `insert_groups` links the direct stays with the same dates, so their guests are relatives.
    direct_guests_by_dates: dict[tuple[date, date], Person] = {}
    for stay, reference in zip(stays, references, strict=True):
        [channel] = sample.random.choices(sample.channels, CHANNEL_WEIGHTS)
        dates = stay.arrival, stay.departure
        if channel.is_default and dates in direct_guests_by_dates:
            main_guest = generate_relative(
                sample, direct_guests_by_dates[dates], sample.random.randint(26, 70)
            )
        elif bookings and sample.random.random() < RETURNING_GUEST_PROBABILITY:
            main_guest = sample.random.choice(bookings).main_guest
        else:
            main_guest = generate_main_guest(sample.random, sample.today)
        if channel.is_default:
            direct_guests_by_dates[dates] = main_guest
        bookings.append(generate_booking(sample, stay, reference, channel, main_guest))
    return bookings


def generate_booking(
    sample: SampleProperty, stay: SampleStay, reference: str, channel: Channel, main_guest: Person
) -> Booking:
    random = sample.random
    adults = 1 if stay.unit.max_guests <= 3 and random.random() < 0.2 else 2
    children = random.randint(0, stay.unit.max_guests - 2)
    listed_guests = []
    if stay.status in ARRIVED_STATUSES:
        listed_guests = generate_party(sample, main_guest, adults, children)
    created_at = generate_creation_time(sample, stay)
    booked_on = get_local_date(created_at, sample.property.time_zone)
    nights = list_nights(stay.arrival, stay.departure)
    night_prices = [get_seasonal_price(stay.unit.base_price, night) for night in nights]
    reservation = SimpleNamespace(
        id=uuid4(),
        property_id=sample.property.id,
        reference=reference,
        external_reference=generate_booking_number(sample, channel),
        unit_id=stay.unit.id,
        channel_id=channel.id,
        arrival=stay.arrival,
        departure=stay.departure,
        adults=adults,
        children=children,
        main_guest_name=main_guest.full_name,
        guest_country=main_guest.country_code if random.random() < 0.98 else None,
        phone=main_guest.phone,
        email=main_guest.email,
        contact_id=main_guest.contact_id,
        total_price=sum(night_prices),
        night_prices=night_prices,
        channel_collects=channel.collects_payment,
        charge_amount=Decimal(0),
        paid_amount=Decimal(0),
        channel_paid_amount=Decimal(0),
        currency=sample.property.currency,
        commission_pct=channel.commission_pct,
        note=random.choice(NOTES) if random.random() < 0.15 else "",
        status=stay.status,
        hold_until=None,
        hold_reminder_at=None,
        group_id=None,
        nights_released=stay.status is ReservationStatus.CANCELLED,
        version=1,
        booked_on=booked_on,
        cancelled_on=generate_cancellation_date(sample, stay, booked_on),
        created_at=created_at,
        updated_at=created_at,
        listed_guest_count=len(listed_guests),
        guest_names=" ".join(guest.full_name for guest in listed_guests),
    )
    return Booking(reservation, channel, main_guest, listed_guests)


def generate_party(
    sample: SampleProperty, main_guest: Person, adults: int, children: int
) -> list[Person]:
    random = sample.random
    ages = [random.randint(26, 70) for _ in range(adults - 1)]
    ages += [random.randint(6, 16) for _ in range(children)]
    return [main_guest, *(generate_relative(sample, main_guest, age) for age in ages)]


def generate_relative(sample: SampleProperty, person: Person, age: int) -> Person:
    return generate_person(
        sample.random, sample.today, person.country_code, person.last_name, age=age
    )


def generate_booking_number(sample: SampleProperty, channel: Channel) -> str | None:
    if channel.is_default:
        return None
    if channel.site is BookingSite.AIRBNB:
        return "HM" + "".join(sample.random.choices("ABCDEFHJKMNPQRSTWXYZ23458", k=8))
    return str(sample.random.randrange(10**9, 10**10))


def generate_creation_time(sample: SampleProperty, stay: SampleStay) -> datetime:
    arrival_time = get_day_start(stay.arrival, sample.property.time_zone) + timedelta(hours=15)
    creation_time = arrival_time - timedelta(days=generate_lead_days(sample, stay))
    return min(creation_time, sample.now - timedelta(minutes=sample.random.randint(5, 600)))


def generate_cancellation_date(
    sample: SampleProperty, stay: SampleStay, booked_on: date
) -> date | None:
    if stay.status is ReservationStatus.CANCELLED:
        day_count = (min(stay.arrival, sample.today) - booked_on).days
        return booked_on + timedelta(days=sample.random.randint(0, day_count))
    return stay.arrival if stay.status is ReservationStatus.NO_SHOW else None
