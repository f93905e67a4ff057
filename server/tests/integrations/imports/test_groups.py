"""Bookings of several rooms, and rows that match the members of a group."""

from keyrack.core.money import MAX_AMOUNT
from tests.integrations.imports.support import (
    BOOKING_ROW,
    SHEET_ROW,
    import_records,
    import_with_decision,
    list_error_codes,
    list_reservations,
    list_stored_values,
    preview_records,
)
from tests.support.feeds import build_booking_com_event, connect_feed
from tests.support.groups import build_members, create_group, create_spare_unit_id
from tests.support.rates import insert_day_rate

TWO_ROOM_ROW = BOOKING_ROW | {"Rooms": "2", "Unit type": "Unit A, Unit B"}


def load_only_group(hotel):
    """Load the group that all reservations of `hotel` belong to."""
    [group_id] = {item["groupId"] for item in list_reservations(hotel)}
    return hotel.load_resource(f"/reservation-groups/{group_id}")


def test_rooms_of_one_booking_form_a_group(hotel):
    import_records(hotel, TWO_ROOM_ROW)

    assert len(load_only_group(hotel)["reservations"]) == 2


def test_group_of_past_rooms_is_no_debt(hotel):
    import_records(hotel, TWO_ROOM_ROW | {"Check-in": "2027-05-01", "Check-out": "2027-05-03"})

    assert load_only_group(hotel)["balance"] == "0.00"


def test_room_whose_estimate_exceeds_the_limit_fails_its_booking(hotel, database):
    insert_day_rate(database, hotel.unit_b_id, "2027-07-04", price=MAX_AMOUNT)

    result = import_records(hotel, TWO_ROOM_ROW | {"Price": ""})

    error_codes = [list_error_codes(row) for row in result["errorRows"]]
    assert error_codes == [["related_row_failed"], ["invalid_value"]]
    assert list_reservations(hotel) == []


def test_all_rooms_of_a_rescheduled_booking_are_updated(hotel):
    import_records(hotel, TWO_ROOM_ROW)

    import_with_decision(hotel, "update", TWO_ROOM_ROW | {"Check-out": "2027-07-06"})

    assert list_stored_values(hotel, "departure") == [("2027-07-06",)] * 2


def test_room_that_left_a_booking_gives_a_warning(hotel):
    import_records(hotel, TWO_ROOM_ROW)

    [row] = preview_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    assert [warning["code"] for warning in row["warnings"]] == ["room_not_in_file"]


def test_added_room_joins_the_group_of_its_booking(hotel):
    create_spare_unit_id(hotel, "Unit C")
    import_records(hotel, TWO_ROOM_ROW)
    cells = {"Rooms": "3", "Unit type": "Unit A, Unit B, Unit C", "Adults": "3", "Price": "300"}

    import_with_decision(hotel, "update", TWO_ROOM_ROW | cells)

    assert len(load_only_group(hotel)["reservations"]) == 3


def test_second_room_forms_a_group_with_the_stored_one(hotel):
    import_records(hotel, BOOKING_ROW | {"Unit type": "Unit A"})

    import_with_decision(hotel, "update", TWO_ROOM_ROW)

    assert len(load_only_group(hotel)["reservations"]) == 2


def test_feed_stays_of_one_booking_form_a_group(hotel):
    for unit_id in (hotel.unit_a_id, hotel.unit_b_id):
        feed = connect_feed(hotel, "Booking.com", unitId=unit_id)
        feed.sync_events(build_booking_com_event("07-03", "07-05"))

    import_records(hotel, TWO_ROOM_ROW)

    group = load_only_group(hotel)
    assert (group["name"], len(group["reservations"])) == ("Lena Hoffmann", 2)


def test_update_does_not_link_an_unlinked_room_again(hotel):
    import_records(hotel, TWO_ROOM_ROW)
    group = load_only_group(hotel)
    body = {"members": build_members(group["reservations"][:1])}
    hotel.owner.post(f"/reservation-groups/{group['id']}/unlink", body).raise_for_status()

    import_with_decision(hotel, "update", TWO_ROOM_ROW | {"Check-out": "2027-07-06"})

    assert {item["groupId"] for item in list_reservations(hotel)} == {None, group["id"]}


def test_updated_member_stays_in_its_group(hotel):
    create_group(hotel, arrival="2027-07-03", departure="2027-07-05")

    import_with_decision(hotel, "update", SHEET_ROW | {"Guest": "Lena Hoffmann", "Price": "180"})

    assert load_only_group(hotel)["balance"] == "480.00"
