import pytest

from tests.support.blocks import create_block
from tests.support.calendar import build_swap_body, build_swap_query, list_bars, load_calendar
from tests.support.clients import read_body, read_error, read_field_errors


@pytest.fixture
def lena(hotel):
    """In Unit A from 10 to 12 June."""
    return hotel.create_reservation()


def book_unit_b(hotel, **fields):
    return hotel.create_reservation(unitId=hotel.unit_b_id, mainGuestName="Ana Horvat", **fields)


def request_proposal(hotel, reservation, client=None, **fields):
    query = build_swap_query(reservation, hotel.unit_b_id, **fields)
    return (client or hotel.owner).get("/calendar/swap-proposal", query)


def post_swap(hotel, *reservations, **fields):
    return hotel.owner.post("/calendar/swap", build_swap_body(*reservations, **fields))


def list_guests_by_unit(hotel):
    units = load_calendar(hotel)["units"]
    return [[stay["mainGuestName"] for stay in unit["stays"]] for unit in units]


def test_proposal_lists_the_dragged_stay_first_with_the_nights_of_each(hotel, lena):
    ana = book_unit_b(hotel, arrival="2027-06-11", departure="2027-06-14")

    moves = read_body(request_proposal(hotel, lena))["items"]

    assert [
        (move["reservation"]["id"], move["targetUnitName"], move["fromDate"], move["toDate"])
        for move in moves
    ] == [
        (lena["id"], "Unit B", "2027-06-10", "2027-06-11"),
        (ana["id"], "Unit A", "2027-06-11", "2027-06-13"),
    ]


def test_proposal_moves_nothing(hotel, lena):
    book_unit_b(hotel)

    read_body(request_proposal(hotel, lena))

    assert list_guests_by_unit(hotel) == [["Lena Hoffmann"], ["Ana Horvat"]]


def test_swap_exchanges_the_units_and_keeps_the_dates(hotel, lena):
    ana = book_unit_b(hotel, arrival="2027-06-11", departure="2027-06-14")

    read_body(post_swap(hotel, lena, ana))

    assert list_bars(hotel) == [
        ("Unit A", "2027-06-11", "2027-06-13"),
        ("Unit B", "2027-06-10", "2027-06-11"),
    ]


def test_swap_keeps_both_bills(hotel, lena):
    stays = read_body(post_swap(hotel, lena, book_unit_b(hotel)))["items"]

    assert [stay["billAmount"] for stay in stays] == ["200.00", "300.00"]


def test_swap_is_in_the_history_of_the_displaced_stay(hotel, lena):
    ana = book_unit_b(hotel)

    post_swap(hotel, lena, ana)

    entry = read_body(hotel.owner.get(f"/reservations/{ana['id']}/history"))["items"][0]
    assert (entry["action"], entry["details"]["kind"]) == ("moved", "swap")


def test_option_is_swapped_with_its_hold(hotel, lena):
    option = book_unit_b(hotel, holdUntil="2027-06-10T20:00:00Z")

    read_body(post_swap(hotel, lena, option))

    swapped_option = hotel.reload_reservation(option)
    assert swapped_option["unitId"] == hotel.unit_a_id
    assert swapped_option["holdUntil"] == option["holdUntil"]


def test_stay_in_two_units_swaps_only_the_dragged_part(hotel, lena):
    split_stay = hotel.apply_action(lena, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    read_body(post_swap(hotel, split_stay, book_unit_b(hotel, departure="2027-06-11")))

    assert list_bars(hotel) == [
        ("Unit A", "2027-06-10", "2027-06-10"),
        ("Unit B", "2027-06-10", "2027-06-11"),
    ]


def test_second_swap_undoes_the_first(hotel, lena):
    swapped_stays = read_body(post_swap(hotel, lena, book_unit_b(hotel)))["items"]

    read_body(post_swap(hotel, *swapped_stays))

    assert list_guests_by_unit(hotel) == [["Lena Hoffmann"], ["Ana Horvat"]]


def test_long_stay_swaps_with_every_stay_in_its_way(hotel, lena):
    first_stay = book_unit_b(hotel, departure="2027-06-11")
    second_stay = book_unit_b(hotel, arrival="2027-06-11")

    read_body(post_swap(hotel, lena, first_stay, second_stay))

    assert list_guests_by_unit(hotel) == [["Ana Horvat", "Ana Horvat"], ["Lena Hoffmann"]]


def test_checked_in_stay_keeps_its_spent_nights(hotel, lena):
    ana = hotel.create_checked_in_reservation(unitId=hotel.unit_b_id, arrival="2027-06-08")

    read_body(post_swap(hotel, lena, ana))

    assert list_bars(hotel) == [
        ("Unit A", "2027-06-10", "2027-06-11"),
        ("Unit B", "2027-06-10", "2027-06-11"),
    ]
    segments = hotel.reload_reservation(ana)["segments"]
    assert [(item["unitName"], item["arrival"]) for item in segments] == [
        ("Unit B", "2027-06-08"),
        ("Unit A", "2027-06-10"),
    ]


def test_swap_onto_a_third_stay_is_refused_with_that_stay(hotel, lena):
    book_unit_b(hotel, departure="2027-06-14")
    third_stay = hotel.create_reservation(arrival="2027-06-12", departure="2027-06-13")

    response = request_proposal(hotel, lena)

    assert read_error(response) == (422, "overlap")
    assert response.json()["conflictingReservation"]["id"] == third_stay["id"]


def test_swap_into_a_unit_that_is_too_small_is_refused(hotel, lena):
    response = post_swap(hotel, lena, book_unit_b(hotel, adults=4))

    assert read_field_errors(response) == {"adults": "too_many_guests"}


def test_no_show_is_not_swapped(hotel, lena):
    hotel.apply_action(book_unit_b(hotel), "no-show")

    assert read_error(request_proposal(hotel, lena)) == (422, "invalid_transition")


def test_swap_with_a_free_unit_is_refused(hotel, lena):
    assert read_error(request_proposal(hotel, lena)) == (422, "swap_not_possible")


def test_swap_within_one_unit_is_refused(hotel, lena):
    response = request_proposal(hotel, lena, unitId=hotel.unit_a_id)

    assert read_error(response) == (422, "swap_not_possible")


def test_unit_of_another_property_is_refused(hotel, other_hotel, lena):
    response = request_proposal(hotel, lena, unitId=other_hotel.unit_b_id)

    assert read_field_errors(response) == {"unitId": "not_found"}


def test_change_of_the_displaced_stay_is_a_conflict(hotel, lena):
    ana = book_unit_b(hotel)
    hotel.update_reservation(ana, departure="2027-06-13")

    assert read_error(post_swap(hotel, lena, ana)) == (409, "version_conflict")


def test_stay_booked_after_the_proposal_is_a_conflict(hotel, lena):
    ana = book_unit_b(hotel, departure="2027-06-11")
    book_unit_b(hotel, arrival="2027-06-11")

    assert read_error(post_swap(hotel, lena, ana)) == (409, "version_conflict")


def test_repeated_request_swaps_once(hotel, lena):
    body = build_swap_body(lena, book_unit_b(hotel))

    for _ in range(2):
        read_body(hotel.owner.post("/calendar/swap", body, headers={"Idempotency-Key": "key-1"}))

    assert list_guests_by_unit(hotel) == [["Ana Horvat"], ["Lena Hoffmann"]]


def test_repeated_request_without_a_key_is_a_conflict(hotel, lena):
    ana = book_unit_b(hotel)
    post_swap(hotel, lena, ana)

    assert read_error(post_swap(hotel, lena, ana)) == (409, "version_conflict")


class TestWithABlockInTheWay:
    @pytest.fixture
    def ana(self, hotel):
        create_block(hotel, "2027-06-12", "2027-06-12")
        return book_unit_b(hotel, departure="2027-06-13")

    def test_owner_gets_the_violation_with_its_stay(self, hotel, lena, ana):
        moves = read_body(request_proposal(hotel, lena))["items"]

        assert [[item["code"] for item in move["violations"]] for move in moves] == [
            [],
            ["blocked"],
        ]

    def test_staff_get_no_proposal(self, hotel, staff, lena, ana):
        assert read_error(request_proposal(hotel, lena, staff)) == (422, "restriction_violation")

    def test_swap_needs_an_override(self, hotel, lena, ana):
        assert read_error(post_swap(hotel, lena, ana)) == (422, "restriction_violation")

    def test_owner_can_override(self, hotel, lena, ana):
        post_swap(hotel, lena, ana, overrideRestrictions=True)

        assert list_guests_by_unit(hotel) == [["Ana Horvat"], ["Lena Hoffmann"]]

    def test_staff_cannot_override(self, staff, lena, ana):
        body = build_swap_body(lena, ana, overrideRestrictions=True)

        assert read_error(staff.post("/calendar/swap", body)) == (403, "forbidden")
