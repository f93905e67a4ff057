"""Books a random history through the API, and records it in plain Python for comparison."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from tests.inventory.units.support import add_unit, deactivate_unit
from tests.support.channels import set_commission
from tests.support.hotel import Hotel

TODAY = date(2027, 6, 10)
DATES = [TODAY + timedelta(days=offset) for offset in range(-30, 30)]
ONE_DAY = timedelta(days=1)
BOOKING_ATTEMPT_COUNT = 60
COMMISSIONS = {"Direct": Decimal(0), "Booking.com": Decimal(15), "Airbnb": Decimal("14.25")}


@dataclass
class Booking:
    unit_ids_by_night: dict[date, str]
    total_cents: int
    channel_name: str
    country_code: str | None
    status: str = "confirmed"


@dataclass
class Scenario:
    hotel: Hotel
    random: Random
    service_dates_by_unit: dict[str, list[date]]
    bookings: list[Booking] = field(default_factory=list)

    def choose_dates(self):
        """Return at least two consecutive dates."""
        first_index, last_index = sorted(self.random.sample(range(len(DATES)), 2))
        return DATES[first_index : last_index + 1]

    def list_free_unit_ids(self, nights):
        occupied_unit_ids = {
            booking.unit_ids_by_night.get(night)
            for booking in self.bookings
            for night in nights
            if booking.status != "cancelled"
        }
        return [
            unit_id
            for unit_id, service_dates in self.service_dates_by_unit.items()
            if unit_id not in occupied_unit_ids and set(nights) <= set(service_dates)
        ]


def create_scenario(hotel, seed):
    """Two units are always in service, one opens late, and one closes early."""
    random = Random(seed)
    late_dates = DATES[random.randrange(5, 40) :]
    early_dates = DATES[: random.randrange(30, 50)]
    late_unit_id = add_unit(hotel, name="Opens late", firstServiceDate=str(late_dates[0]))
    early_unit_id = add_unit(hotel, name="Closes early")
    service_dates_by_unit = {
        hotel.unit_a_id: DATES,
        hotel.unit_b_id: DATES,
        late_unit_id: late_dates,
        early_unit_id: early_dates,
    }
    channel_ids = {name: set_commission(hotel, name, COMMISSIONS[name]) for name in COMMISSIONS}

    scenario = Scenario(hotel, random, service_dates_by_unit)
    for _ in range(BOOKING_ATTEMPT_COUNT):
        book_random_stay(scenario, channel_ids)
    deactivate_unit(hotel, early_unit_id, early_dates[-1] + ONE_DAY)
    return scenario


def book_random_stay(scenario, channel_ids):
    random = scenario.random
    arrival_index = random.randrange(len(DATES))
    nights = DATES[arrival_index : arrival_index + random.randint(1, 9)]
    free_unit_ids = scenario.list_free_unit_ids(nights)
    if not free_unit_ids:
        return
    unit_id = random.choice(free_unit_ids)
    booking = Booking(
        unit_ids_by_night=dict.fromkeys(nights, unit_id),
        total_cents=random.randrange(200_000),
        channel_name=random.choice(list(COMMISSIONS)),
        country_code=random.choice(["DE", "IT", "SI", None]),
    )
    reservation = scenario.hotel.create_reservation(
        unitId=unit_id,
        arrival=str(nights[0]),
        departure=str(nights[-1] + ONE_DAY),
        totalPrice=str(Decimal(booking.total_cents) / 100),
        channelId=channel_ids[booking.channel_name],
        guestCountry=booking.country_code,
    )
    scenario.bookings.append(booking)
    if random.random() < 0.4:
        reservation = move_stay_randomly(scenario, booking, reservation)
    booking.status = change_status_randomly(scenario, booking, reservation)["status"]


def move_stay_randomly(scenario, booking, reservation):
    nights = list(booking.unit_ids_by_night)
    moved_nights = nights[scenario.random.randrange(len(nights)) :]
    free_unit_ids = scenario.list_free_unit_ids(moved_nights)
    if not free_unit_ids:
        return reservation
    unit_id = scenario.random.choice(free_unit_ids)
    booking.unit_ids_by_night |= dict.fromkeys(moved_nights, unit_id)
    return scenario.hotel.apply_action(
        reservation, "move", unitId=unit_id, fromDate=str(moved_nights[0])
    )


def change_status_randomly(scenario, booking, reservation):
    action_sequences = [[], [], [], ["cancel"]]
    if reservation["arrival"] <= str(TODAY):
        action_sequences += [["no-show"], ["check-in"], ["check-in", "check-out"]]
    for action in scenario.random.choice(action_sequences):
        if action == "check-in":
            guest = scenario.hotel.add_guest(reservation)
            booking.country_code = booking.country_code or guest["nationality"]
        reservation = scenario.hotel.apply_action(reservation, action)
    return reservation
