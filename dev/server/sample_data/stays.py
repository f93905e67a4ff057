"""The dates and statuses of a unit's generated reservations."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from dev.server.sample_data.properties import SampleProperty
from dev.server.sample_data.seasons import get_expected_occupancy, get_lead_time_exponent
from keyrack.models.reservations import ReservationStatus
from keyrack.models.units import Unit

BOOKING_HORIZON_DAYS = 183
WEIGHT_BY_NIGHT_COUNT = {1: 16, 2: 32, 3: 26, 4: 14, 5: 7, 7: 5}
MEAN_NIGHT_COUNT = sum(count * weight for count, weight in WEIGHT_BY_NIGHT_COUNT.items()) / 100


@dataclass(frozen=True)
class SampleStay:
    unit: Unit
    arrival: date
    departure: date
    status: ReservationStatus


def generate_stays(sample: SampleProperty, unit: Unit) -> Iterator[SampleStay]:
    """Yield stays without end, from the booking horizon backwards in time."""
    departure = sample.today + timedelta(days=BOOKING_HORIZON_DAYS)
    while True:
        if sample.random.random() > calculate_departure_probability(departure, sample.today):
            departure -= timedelta(days=1)
            continue
        [night_count] = sample.random.choices(
            list(WEIGHT_BY_NIGHT_COUNT), list(WEIGHT_BY_NIGHT_COUNT.values())
        )
        arrival = departure - timedelta(days=night_count)
        status = choose_status(sample, arrival, departure)
        yield SampleStay(unit, arrival, departure, status)
        if status is not ReservationStatus.CANCELLED:
            departure = arrival


def calculate_departure_probability(day: date, today: date) -> float:
    """Return the chance of a stay ending on a free `day` that yields the expected occupancy."""
    days_ahead = max((day - today).days, 0)
    booked_share = (1 - days_ahead / BOOKING_HORIZON_DAYS) ** get_lead_time_exponent(day)
    occupancy = get_expected_occupancy(day) * booked_share
    # The two weeks around today are busy in every season, so that each screen has content.
    if abs((day - today).days) <= 7:
        occupancy = max(occupancy, 0.8)
    return occupancy / (MEAN_NIGHT_COUNT * (1 - occupancy) + occupancy)


def generate_lead_days(sample: SampleProperty, stay: SampleStay) -> float:
    """Draw from the distribution that `booked_share` implies, so that each year's pace is alike."""
    min_days = max((stay.arrival - sample.today).days, 0)
    late_share = sample.random.random() ** (1 / get_lead_time_exponent(stay.arrival))
    return BOOKING_HORIZON_DAYS - (BOOKING_HORIZON_DAYS - min_days) * late_share


def choose_status(sample: SampleProperty, arrival: date, departure: date) -> ReservationStatus:
    if sample.random.random() < 0.08:
        return ReservationStatus.CANCELLED
    if arrival >= sample.today:
        return ReservationStatus.CONFIRMED
    if sample.random.random() < 0.01:
        return ReservationStatus.NO_SHOW
    if departure >= sample.today:
        return ReservationStatus.CHECKED_IN
    return ReservationStatus.CHECKED_OUT
