"""After any desk and owner actions, every view of a night has the same free units."""

from collections import Counter
from datetime import date, timedelta
from decimal import Decimal

from hypothesis import HealthCheck, given, seed, strategies
from hypothesis import settings as hypothesis_settings

from tests.support.blocks import build_block_body
from tests.support.calendar import build_swap_body, load_calendar, load_months
from tests.support.dashboard import load_dashboard
from tests.support.hotel import GUEST_FIELDS, create_hotel
from tests.support.quotes import list_quotes
from tests.support.unit_groups import create_unit_group

SEED = 20270610
TODAY = date(2027, 6, 10)
UNIT_COUNT = 4
OFFSETS = range(-1, 5)


def format_date(offset):
    return str(TODAY + timedelta(days=offset))


class Desk:
    """Each action takes a unit, a first night and a night count. A refused one changes nothing."""

    def __init__(self, owner):
        units = [
            {"name": f"Room {index}", "maxGuests": 2, "basePrice": 90 + 10 * index}
            for index in range(UNIT_COUNT)
        ]
        self.hotel = create_hotel(owner, units=units)
        self.unit_ids = [unit["id"] for unit in self.hotel.load_resource("/units")["items"]]
        group = create_unit_group(self.hotel, unitIds=self.unit_ids[1:3])
        self.group_ids = dict.fromkeys(group["unitIds"], group["id"])
        self.stays = []

    def book(self, unit_id, first_night, last_night, **fields):
        departure = str(date.fromisoformat(last_night) + timedelta(days=1))
        response = self.hotel.post_reservation(
            unitId=unit_id,
            arrival=first_night,
            departure=departure,
            overrideRestrictions=True,
            **fields,
        )
        if response.is_success:
            self.stays.append(response.json())
        return response

    def hold(self, *nights):
        return self.book(*nights, holdUntil="2027-06-10T20:00:00Z")

    def block(self, unit_id, first_night, last_night):
        body = build_block_body(self.hotel, first_night, last_night, unitId=unit_id)
        return self.hotel.owner.post("/blocks", body)

    def edit_rates(self, unit_id, first_night, last_night, **changes):
        body = {"unitIds": [unit_id], "from": first_night, "to": last_night, "changes": changes}
        return self.hotel.owner.post("/bulk-edit", body | {"propertyId": self.hotel.id})

    def close(self, *nights):
        return self.edit_rates(*nights, open=False)

    def restrict(self, *nights):
        return self.edit_rates(*nights, price="79.50", minStay=3, closedToArrival=True)

    def deactivate(self, unit_id, first_night, _last_night):
        return self.hotel.owner.post(f"/units/{unit_id}/deactivate", {"fromDate": first_night})

    def post_action(self, action, **fields):
        """Act on the latest stay."""
        return self.hotel.post_action(
            self.hotel.reload_reservation(self.stays[-1]), action, **fields
        )

    def move(self, unit_id, first_night, _last_night):
        return self.post_action("move", unitId=unit_id, fromDate=first_night, toDate=first_night)

    def swap(self, *_nights):
        stays = [self.hotel.reload_reservation(self.stays[index]) for index in (-1, 0)]
        return self.hotel.owner.post("/calendar/swap", build_swap_body(*stays))

    def cancel(self, *_nights):
        return self.post_action("cancel")

    def mark_no_show(self, *_nights):
        return self.post_action("no-show")

    def leave_early(self, *_nights):
        """Check the latest stay in and out today, and keep its booked nights."""
        self.hotel.owner.post("/guests", {"reservationId": self.stays[-1]["id"], **GUEST_FIELDS})
        self.post_action("check-in")
        return self.post_action("check-out")


ACTIONS = strategies.tuples(
    strategies.sampled_from(
        [
            Desk.book,
            Desk.hold,
            Desk.block,
            Desk.close,
            Desk.restrict,
            Desk.deactivate,
            Desk.move,
            Desk.swap,
            Desk.cancel,
            Desk.mark_no_show,
            Desk.leave_early,
        ]
    ),
    strategies.integers(0, UNIT_COUNT - 1),
    strategies.sampled_from(OFFSETS),
    strategies.integers(1, 3),
)


def read_views(desk):
    """Return each night's free units as New reservation, the Dashboard and the Calendar see it."""
    hotel = desk.hotel
    groups = load_calendar(hotel, format_date(OFFSETS[0]), format_date(OFFSETS[-1]))["unitGroups"]
    month_days = {day["date"]: day for day in load_months(hotel)[0]["days"]}
    for index, offset in enumerate(OFFSETS):
        night = format_date(offset)
        quotes = list_quotes(hotel, arrival=night, departure=format_date(offset + 1))
        yield (
            [quote for quote in quotes if quote["isFree"]],
            load_dashboard(hotel, date=night)["freeUnits"],
            Counter({group.get("id"): group["freeUnitCounts"][index] for group in groups}),
            month_days[night],
        )


def test_dashboard_calendar_and_new_reservation_agree_on_free_units(owner):
    @seed(SEED)
    @hypothesis_settings(
        max_examples=12, deadline=None, database=None, suppress_health_check=list(HealthCheck)
    )
    @given(strategies.lists(ACTIONS, min_size=6, max_size=14))
    def check_agreement(actions):
        desk = Desk(owner)
        desk.book(desk.unit_ids[0], format_date(-1), format_date(2))
        for run_action, unit_index, offset, night_count in actions:
            nights = (format_date(offset), format_date(offset + night_count - 1))
            response = run_action(desk, desk.unit_ids[unit_index], *nights)
            assert response.is_success or response.status_code in (409, 422), response.text

        for quotes, dashboard_units, counts_by_group, month_day in read_views(desk):
            free_ids = [quote["unitId"] for quote in quotes]
            lowest_price = min((quote["totalPrice"] for quote in quotes), key=Decimal, default=None)
            assert [unit["id"] for unit in dashboard_units] == free_ids
            assert counts_by_group == Counter(map(desk.group_ids.get, free_ids))
            assert month_day["freeUnitCount"] == len(free_ids)
            assert month_day["lowestPrice"] == lowest_price

    check_agreement()
