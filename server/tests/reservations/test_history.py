import pytest

from tests.support.clients import read_body, read_field_errors
from tests.support.rates import insert_day_rate


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation()


def get_history(hotel, reservation, **params):
    return hotel.owner.get(f"/reservations/{reservation['id']}/history", params)


def load_latest_entry(hotel, reservation):
    return read_body(get_history(hotel, reservation))["items"][0]


def read_actions(response):
    return [entry["action"] for entry in read_body(response)["items"]]


def test_entries_are_listed_newest_first(hotel):
    reservation = hotel.create_checked_in_reservation()

    assert read_actions(get_history(hotel, reservation)) == ["checked_in", "guest_added", "created"]


def test_entry_names_user_and_time(hotel, staff, reservation, clock):
    clock.set_time("2027-06-10T11:30Z")

    staff.post(f"/reservations/{reservation['id']}/cancel", {"version": 1})

    entry = load_latest_entry(hotel, reservation)
    assert (entry["userName"], entry["createdAt"]) == ("Luka Kranjc", "2027-06-10T11:30:00Z")


def test_edit_records_only_changed_fields(hotel, reservation):
    channel_id = hotel.find_channel_id("Airbnb")

    hotel.update_reservation(reservation, channelId=channel_id, adults=1, totalPrice="180")

    assert load_latest_entry(hotel, reservation)["changes"] == [
        {"field": "channelName", "before": "Direct", "after": "Airbnb"},
        {"field": "adults", "before": 2, "after": 1},
        {"field": "totalPrice", "before": "200.00", "after": "180.00"},
        {"field": "channelCollects", "before": False, "after": True},
    ]


def test_move_records_units_and_date(hotel, reservation):
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    entry = load_latest_entry(hotel, reservation)
    assert entry["changes"] == [{"field": "unitName", "before": "Unit A", "after": "Unit B"}]
    assert entry["details"] == {"fromDate": "2027-06-11"}


def test_override_is_recorded(hotel, reservation, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-12", open=False)

    hotel.update_reservation(reservation, departure="2027-06-13", overrideRestrictions=True)

    assert load_latest_entry(hotel, reservation)["overriddenViolations"] == [
        {"code": "closed", "date": "2027-06-12", "minStay": None}
    ]


def test_removed_payment_stays_in_history(hotel, reservation):
    hotel.owner.delete(f"/payments/{hotel.add_payment(reservation)['id']}")

    entry = load_latest_entry(hotel, reservation)
    assert entry["action"] == "payment_removed"
    assert entry["details"] == {"kind": "payment", "amount": "50.00", "method": "cash"}


@pytest.mark.parametrize("changes", [{}, {"adults": 3}], ids=["unchanged", "refused"])
def test_edit_without_effect_is_not_recorded(hotel, reservation, changes):
    hotel.put_reservation(reservation, **changes)

    assert read_actions(get_history(hotel, reservation)) == ["created"]


def test_cursor_continues_after_previous_page(hotel):
    reservation = hotel.create_checked_in_reservation()
    cursor = read_body(get_history(hotel, reservation, limit=2))["nextCursor"]

    assert read_actions(get_history(hotel, reservation, cursor=cursor)) == ["created"]


def test_invalid_cursor_is_refused(hotel, reservation):
    response = get_history(hotel, reservation, cursor="not-a-cursor")

    assert read_field_errors(response) == {"cursor": "invalid_cursor"}
