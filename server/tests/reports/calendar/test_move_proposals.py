from decimal import Decimal

import pytest

from tests.support.bills import CLEANING_FIELDS, create_extra
from tests.support.blocks import create_block
from tests.support.calendar import build_move_query, list_bars
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.rates import insert_day_rate


def request_proposal(client, reservation, **fields):
    return client.get("/calendar/move-proposal", build_move_query(reservation, **fields))


def test_move_to_another_unit_proposes_its_rates(hotel):
    reservation = hotel.create_reservation(totalPrice="180")

    proposal = read_body(request_proposal(hotel.owner, reservation, unitId=hotel.unit_b_id))

    assert (proposal["proposedPrice"], proposal["priceDifference"]) == ("300.00", "120.00")


def test_quote_has_the_extras_of_the_target_unit(hotel):
    create_extra(hotel, **CLEANING_FIELDS, unitIds=[hotel.unit_b_id])
    reservation = hotel.create_reservation()

    proposal = read_body(request_proposal(hotel.owner, reservation, unitId=hotel.unit_b_id))

    lines = [(line["kind"], line["amount"]) for line in proposal["quote"]["lines"]]
    assert lines == [("nights", "300.00"), ("extra", "40.00")]


def test_move_to_another_date_shifts_and_reprices_the_whole_stay(hotel, database):
    reservation = hotel.create_reservation()
    insert_day_rate(database, hotel.unit_a_id, "2027-06-12", price=Decimal("70.00"))

    proposal = read_body(request_proposal(hotel.owner, reservation, targetNight="2027-06-11"))

    assert (proposal["arrival"], proposal["departure"]) == ("2027-06-11", "2027-06-13")
    assert proposal["priceDifference"] == "-30.00"


def test_proposal_names_the_unit_that_a_colleague_has_moved_the_stay_to(hotel):
    reservation = hotel.create_reservation()
    hotel.update_reservation(reservation, unitId=hotel.unit_b_id)

    proposal = read_body(request_proposal(hotel.owner, reservation, unitId=hotel.unit_a_id))

    assert (proposal["sourceUnitName"], proposal["targetUnitName"]) == ("Unit B", "Unit A")


def test_proposal_leaves_the_reservation_unchanged(hotel):
    reservation = hotel.create_reservation()

    read_body(request_proposal(hotel.owner, reservation, unitId=hotel.unit_b_id))

    assert hotel.reload_reservation(reservation) == reservation


def test_past_nights_of_a_checked_in_stay_keep_their_unit_and_amount(hotel):
    reservation = hotel.create_checked_in_reservation(arrival="2027-06-09", totalPrice="270")

    proposal = read_body(request_proposal(hotel.owner, reservation, unitId=hotel.unit_b_id))

    assert (proposal["fromDate"], proposal["proposedPrice"]) == ("2027-06-10", "390.00")


def test_move_of_a_later_segment_starts_at_that_segment(hotel):
    reservation = hotel.create_reservation(departure="2027-06-14")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    response = request_proposal(
        hotel.owner, reservation, night="2027-06-13", targetNight="2027-06-13"
    )

    assert read_body(response)["fromDate"] == "2027-06-11"


def test_move_of_an_earlier_segment_ends_with_that_segment(hotel):
    reservation = hotel.create_reservation(departure="2027-06-14")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-12")

    proposal = read_body(request_proposal(hotel.owner, reservation, unitId=hotel.unit_b_id))

    assert (proposal["fromDate"], proposal["toDate"]) == ("2027-06-10", "2027-06-11")


def test_move_with_a_last_night_leaves_the_later_nights_in_their_unit(hotel):
    reservation = hotel.create_reservation(departure="2027-06-14")
    nights = {"fromDate": "2027-06-10", "toDate": "2027-06-11"}

    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, **nights)

    assert list_bars(hotel) == [
        ("Unit A", "2027-06-12", "2027-06-13"),
        ("Unit B", "2027-06-10", "2027-06-11"),
    ]


def test_history_of_a_moved_part_names_its_nights_and_unit(hotel):
    reservation = hotel.create_reservation()
    nights = {"fromDate": "2027-06-10", "toDate": "2027-06-10"}

    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, **nights)

    [entry, _] = read_body(hotel.owner.get(f"/reservations/{reservation['id']}/history"))["items"]
    assert entry["details"] == {"kind": "part", "unitName": "Unit B", **nights}


@pytest.mark.parametrize("to_date", ["2027-06-10", "2027-06-12"])
def test_last_night_outside_the_moved_nights_is_refused(hotel, to_date):
    fields = {"unitId": hotel.unit_b_id, "fromDate": "2027-06-11", "toDate": to_date}

    response = hotel.post_action(hotel.create_reservation(), "move", **fields)

    assert read_field_errors(response) == {"toDate": "date_outside_stay"}


def test_segment_that_the_guests_have_left_is_not_moved(hotel):
    reservation = hotel.create_checked_in_reservation(arrival="2027-06-08")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-10")

    response = request_proposal(hotel.owner, reservation, unitId=hotel.unit_b_id)

    assert read_error(response) == (422, "segment_ended")


@pytest.mark.parametrize(
    ("arrival", "target_night", "expected"),
    [
        ("2027-06-11", "2027-06-09", True),
        ("2027-06-11", "2027-06-10", False),
        ("2027-06-09", "2027-06-09", False),
    ],
)
def test_only_a_new_arrival_before_today_moves_into_the_past(
    hotel, arrival, target_night, expected
):
    reservation = hotel.create_reservation(arrival=arrival)

    response = request_proposal(
        hotel.owner, reservation, unitId=hotel.unit_b_id, targetNight=target_night
    )

    assert read_body(response)["movesIntoPast"] is expected


def test_checked_in_stay_cannot_shift_its_dates(hotel):
    reservation = hotel.create_checked_in_reservation()

    response = request_proposal(hotel.owner, reservation, targetNight="2027-06-09")

    assert read_error(response) == (422, "dates_not_movable")


def test_stay_in_several_units_cannot_shift_its_dates(hotel):
    reservation = hotel.create_reservation()
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    response = request_proposal(hotel.owner, reservation, targetNight="2027-06-20")

    assert read_error(response) == (422, "dates_not_movable")


def test_move_onto_another_stay_is_refused(hotel):
    hotel.create_reservation(unitId=hotel.unit_b_id)

    response = request_proposal(hotel.owner, hotel.create_reservation(), unitId=hotel.unit_b_id)

    assert read_error(response) == (422, "overlap")


def test_owner_gets_the_violations_to_override(hotel):
    create_block(hotel, "2027-06-12", "2027-06-12")

    response = request_proposal(hotel.owner, hotel.create_reservation(), targetNight="2027-06-11")

    assert [item["code"] for item in read_body(response)["violations"]] == ["blocked"]


def test_staff_are_refused_a_restricted_move(hotel, staff):
    create_block(hotel, "2027-06-12", "2027-06-12")

    response = request_proposal(staff, hotel.create_reservation(), targetNight="2027-06-11")

    assert read_error(response) == (422, "restriction_violation")


def test_night_outside_the_stay_is_refused(hotel):
    response = request_proposal(hotel.owner, hotel.create_reservation(), night="2027-06-12")

    assert read_field_errors(response) == {"night": "date_outside_stay"}
