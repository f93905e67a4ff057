"""The demo guesthouse's cleaner, and a morning's work for her."""

from datetime import time

from sqlalchemy import select

from dev.server.sample_data.properties import SampleProperty
from keyrack.models.cleaning import CleaningEvent, CleaningStatus
from keyrack.models.properties import Membership, Role
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.models.users import User

SERVICE_INTERVAL_NIGHTS = 3
# The expected time and the cleaning note of today's first arrivals.
ARRIVAL_DETAILS = ((time(14), "Cot"), (time(17, 30), ""), (time(20), "Twin beds"))


def insert_demo_cleaning(sample: SampleProperty, cleaner: User) -> None:
    session, property = sample.session, sample.property
    session.add(Membership(user_id=cleaner.id, property_id=property.id, role=Role.CLEANER))
    property.service_interval_nights = SERVICE_INTERVAL_NIGHTS
    sold_stays = select(Reservation).where(
        Reservation.property_id == property.id, Reservation.status.in_(SOLD_STATUSES)
    )
    arrivals = session.scalars(sold_stays.where(Reservation.arrival == sample.today))
    for stay, (arrival_time, note) in zip(arrivals, ARRIVAL_DETAILS, strict=False):
        stay.arrival_time, stay.cleaning_note = arrival_time, note

    if departed_stay := session.scalar(sold_stays.where(Reservation.departure == sample.today)):
        session.add(
            CleaningEvent(
                property_id=property.id,
                unit_id=departed_stay.unit_id,
                status=CleaningStatus.CLEAN,
                covers_departure=True,
                user_id=cleaner.id,
                date=sample.today,
                created_at=sample.now,
            )
        )
