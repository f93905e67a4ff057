import pytest

from tests.support.clients import read_field_errors
from tests.support.reservations import list_guest_names


def list_all_ids(hotel, params):
    page = hotel.load_resource("/reservations", params)
    ids = [item["id"] for item in page["items"]]
    if page["nextCursor"]:
        ids += list_all_ids(hotel, params | {"cursor": page["nextCursor"]})
    return ids


def test_unfiltered_list_is_newest_first(hotel, clock):
    hotel.create_reservation(mainGuestName="First")
    clock.advance_time(minutes=1)
    hotel.create_reservation(mainGuestName="Second", unitId=hotel.unit_b_id)

    assert list_guest_names(hotel) == ["Second", "First"]


def test_list_excludes_other_properties(hotel, other_hotel):
    other_hotel.create_reservation()

    assert list_guest_names(hotel) == []


@pytest.mark.parametrize(
    ("date_field", "expected"),
    [
        ("arrival", ["First of May", "Last of May"]),
        ("departure", ["April", "Across", "First of May"]),
        ("stay", ["Across", "First of May", "Last of May"]),
    ],
)
def test_date_filter_includes_both_ends(hotel, date_field, expected):
    for name, unit_id, arrival, departure in [
        ("April", hotel.unit_a_id, "2027-04-30", "2027-05-01"),
        ("Across", hotel.unit_b_id, "2027-04-29", "2027-05-02"),
        ("First of May", hotel.unit_a_id, "2027-05-01", "2027-05-03"),
        ("Last of May", hotel.unit_a_id, "2027-05-31", "2027-06-01"),
        ("June", hotel.unit_a_id, "2027-06-01", "2027-06-02"),
    ]:
        hotel.create_reservation(
            mainGuestName=name, unitId=unit_id, arrival=arrival, departure=departure
        )

    names = list_guest_names(
        hotel, {"dateField": date_field, "from": "2027-05-01", "to": "2027-05-31"}
    )

    assert names == expected


def test_stay_filter_finds_the_last_night_of_the_longest_stay(hotel):
    hotel.create_reservation(mainGuestName="Tenant", arrival="2027-06-10", departure="2028-06-09")

    params = {"dateField": "stay", "from": "2028-06-08", "to": "2028-06-08"}
    assert list_guest_names(hotel, params) == ["Tenant"]


def test_created_filter_uses_property_time_zone(hotel, clock):
    hotel.create_reservation(mainGuestName="Before midnight")
    clock.set_time("2027-06-10T22:30:00Z")
    hotel.create_reservation(mainGuestName="After midnight", unitId=hotel.unit_b_id)

    names = list_guest_names(
        hotel, {"dateField": "created", "from": "2027-06-11", "to": "2027-06-11"}
    )

    assert names == ["After midnight"]


def test_status_filter_matches_any_listed_status(hotel):
    hotel.apply_action(hotel.create_reservation(mainGuestName="Cancelled"), "cancel")
    hotel.create_reservation(mainGuestName="Confirmed")

    assert list_guest_names(hotel, {"status": ["cancelled", "no_show"]}) == ["Cancelled"]


def test_channel_filter_excludes_other_channels(hotel):
    channel_id = hotel.find_channel_id("Airbnb")
    hotel.create_reservation(mainGuestName="Airbnb guest", channelId=channel_id)
    hotel.create_reservation(unitId=hotel.unit_b_id)

    assert list_guest_names(hotel, {"channel": channel_id}) == ["Airbnb guest"]


def test_unit_filter_includes_cancelled_reservation(hotel):
    hotel.apply_action(hotel.create_reservation(mainGuestName="In unit A"), "cancel")
    hotel.create_reservation(unitId=hotel.unit_b_id)

    assert list_guest_names(hotel, {"unit": hotel.unit_a_id}) == ["In unit A"]


def test_unit_filter_includes_stay_that_moved_out(hotel):
    reservation = hotel.create_reservation(mainGuestName="Moved")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    assert list_guest_names(hotel, {"unit": hotel.unit_a_id}) == ["Moved"]


@pytest.mark.parametrize(("night", "expected"), [("2027-06-10", []), ("2027-06-11", ["Moved"])])
def test_unit_filter_with_stay_period_needs_night_in_that_unit(hotel, night, expected):
    reservation = hotel.create_reservation(mainGuestName="Moved")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    params = {"unit": hotel.unit_b_id, "dateField": "stay", "from": night, "to": night}
    assert list_guest_names(hotel, params) == expected


@pytest.mark.parametrize(("country", "expected"), [("DE", ["German"]), ("unknown", ["Unknown"])])
def test_country_filter_matches_code_or_missing_country(hotel, country, expected):
    hotel.create_reservation(mainGuestName="German", guestCountry="DE")
    hotel.create_reservation(mainGuestName="Unknown", unitId=hotel.unit_b_id)

    assert list_guest_names(hotel, {"country": country}) == expected


@pytest.mark.parametrize("params", [{}, {"from": "2027-06-01"}])
def test_pages_list_each_reservation_once(hotel, params):
    expected_ids = [
        hotel.apply_action(hotel.create_reservation(), "cancel")["id"] for _ in range(5)
    ]

    assert sorted(list_all_ids(hotel, params | {"limit": 2})) == sorted(expected_ids)


def test_total_count_covers_all_pages(hotel):
    hotel.create_reservation()
    hotel.create_reservation(unitId=hotel.unit_b_id)

    assert hotel.load_resource("/reservations", {"limit": 1})["totalCount"] == 2


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"cursor": "not a cursor"}, {"cursor": "invalid_cursor"}),
        ({"from": "2027-06-02", "to": "2027-06-01"}, {"to": "period_reversed"}),
        ({"limit": 201}, {"limit": "less_than_equal"}),
    ],
)
def test_invalid_query_is_refused(hotel, owner, params, expected):
    response = owner.get("/reservations", {"propertyId": hotel.id, **params})

    assert read_field_errors(response) == expected


@pytest.mark.parametrize(("is_sold", "expected"), [(True, ["Confirmed"]), (False, ["Cancelled"])])
def test_is_sold_filter_follows_the_status(hotel, is_sold, expected):
    hotel.apply_action(hotel.create_reservation(mainGuestName="Cancelled"), "cancel")
    hotel.create_reservation(mainGuestName="Confirmed")

    assert list_guest_names(hotel, {"isSold": is_sold}) == expected
