"""Random sequences of requests must keep the night rows consistent with their reservations."""

from datetime import date, timedelta

from hypothesis import HealthCheck, seed, strategies
from hypothesis import settings as hypothesis_settings
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from keyrack.models.reservations import Reservation
from tests.support.hotel import create_hotel
from tests.support.nights import assert_nights_match, list_night_rows

SEED = 20270610
RUN_SETTINGS = hypothesis_settings(
    max_examples=15,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)

UNIT_INDEXES = strategies.integers(0, 1)
DAY_OFFSETS = strategies.integers(-4, 4)
NIGHT_COUNTS = strategies.integers(1, 6)
STAYS = strategies.tuples(UNIT_INDEXES, DAY_OFFSETS, NIGHT_COUNTS)
PRICES = strategies.none() | strategies.decimals(0, 1000, places=2).map(str)


class ReservationMachine(RuleBasedStateMachine):
    """A request may be refused with 422. The invariants hold after it in either case."""

    reservations = Bundle("reservations")

    def __init__(self, owner, database, clock):
        super().__init__()
        self.hotel = create_hotel(owner)
        self.unit_ids = [self.hotel.unit_a_id, self.hotel.unit_b_id]
        self.database = database
        self.clock = clock

    def build_stay_fields(self, unit_index, day_offset, night_count):
        arrival = self.clock.current_time.date() + timedelta(days=day_offset)
        return {
            "unitId": self.unit_ids[unit_index],
            "arrival": str(arrival),
            "departure": str(arrival + timedelta(days=night_count)),
        }

    def apply_response(self, reservation, response):
        assert response.status_code in (200, 422), response.text
        if response.is_success:
            reservation.update(response.json())

    def attempt_action(self, reservation, action, **fields):
        self.apply_response(reservation, self.hotel.post_action(reservation, action, **fields))

    @initialize(target=reservations, price=PRICES)
    def create_checked_in_reservation(self, price):
        stay = self.build_stay_fields(unit_index=0, day_offset=-2, night_count=5)
        return self.hotel.create_checked_in_reservation(**stay, totalPrice=price)

    @rule(target=reservations, stay=STAYS, price=PRICES)
    def create_reservation(self, stay, price):
        response = self.hotel.post_reservation(**self.build_stay_fields(*stay), totalPrice=price)
        if response.status_code == 422:
            return multiple()
        self.hotel.add_guest(response.json())
        return response.json()

    @rule(reservation=reservations, stay=STAYS, price=PRICES)
    def edit_reservation(self, reservation, stay, price):
        changes = self.build_stay_fields(*stay) | {"totalPrice": price}
        self.apply_response(reservation, self.hotel.put_reservation(reservation, **changes))

    @rule(reservation=reservations, unit_index=UNIT_INDEXES, night_index=strategies.integers(0, 4))
    def move_reservation(self, reservation, unit_index, night_index):
        from_date = date.fromisoformat(reservation["arrival"]) + timedelta(days=night_index)
        unit_id = self.unit_ids[unit_index]
        self.attempt_action(reservation, "move", unitId=unit_id, fromDate=str(from_date))

    @rule(
        reservation=reservations,
        action=strategies.sampled_from(["check-in", "cancel", "release-nights"]),
    )
    def change_status(self, reservation, action):
        self.attempt_action(reservation, action)

    @rule(reservation=reservations, release_nights=strategies.booleans())
    def mark_no_show(self, reservation, release_nights):
        self.attempt_action(reservation, "no-show", releaseNights=release_nights)

    @rule(reservation=reservations, shorten_stay=strategies.booleans(), price=PRICES)
    def check_out_reservation(self, reservation, shorten_stay, price):
        self.attempt_action(reservation, "check-out", shortenStay=shorten_stay, totalPrice=price)

    @rule()
    def advance_day(self):
        self.clock.advance_time(days=1)

    @invariant()
    def check_night_rows(self):
        query = select(Reservation.__table__).where(Reservation.property_id == self.hotel.id)
        for reservation in self.database.execute(query).all():
            nights = list_night_rows(self.database, {"id": reservation.id})
            if reservation.status == "cancelled" or reservation.nights_released:
                assert nights == []
            else:
                assert_nights_match(reservation, nights)


def test_night_rows_match_their_reservations(owner, database, clock):
    @seed(SEED)
    def create_machine():
        return ReservationMachine(owner, database, clock)

    run_state_machine_as_test(create_machine, settings=RUN_SETTINGS)
