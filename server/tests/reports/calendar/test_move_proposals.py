from decimal import Decimal

from tests.support.blocks import create_block
from tests.support.calendar import build_move_query
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.rates import insert_day_rate


def request_proposal(client, reservation, **fields):
    return client.get("/calendar/move-proposal", build_move_query(reservation, **fields))


def test_move_to_another_unit_proposes_its_rates(hotel):
    reservation = hotel.create_reservation(totalPrice="180")

    proposal = read_body(request_proposal(hotel.owner, reservation, unitId=hotel.unit_b_id))

    assert (proposal["proposedPrice"], proposal["priceDifference"]) == ("300.00", "120.00")


def test_move_to_another_date_shifts_and_reprices_the_whole_stay(hotel, database):
    reservation = hotel.create_reservation()
    insert_day_rate(database, hotel.unit_a_id, "2027-06-12", price=Decimal("70.00"))

    proposal = read_body(request_proposal(hotel.owner, reservation, targetNight="2027-06-11"))

    assert (proposal["arrival"], proposal["departure"]) == ("2027-06-11", "2027-06-13")
    assert proposal["priceDifference"] == "-30.00"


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
