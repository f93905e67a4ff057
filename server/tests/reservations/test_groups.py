from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.bills import set_discount
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.groups import build_members, create_group, create_spare_unit_id, post_group
from tests.support.unit_groups import build_dates


@pytest.fixture
def group(hotel):
    """Two stays of 200 each."""
    return create_group(hotel, totalPrice="200")


def post_to_group(hotel, group, path, **body):
    return hotel.owner.post(f"/reservation-groups/{group['id']}/{path}", body)


def post_action(hotel, group, action, reservations=None, **fields):
    members = build_members(reservations or group["reservations"])
    return post_to_group(hotel, group, action, members=members, **fields)


def post_payment(hotel, group, amount, **fields):
    payment = {"amount": amount, "date": group["reservations"][0]["arrival"], "method": "cash"}
    return post_to_group(hotel, group, "payments", **payment, **fields)


def list_values(hotel, group, name):
    stored_group = read_body(hotel.owner.get(f"/reservation-groups/{group['id']}"))
    return [member[name] for member in stored_group["reservations"]]


def test_balance_is_sum_of_members(group):
    assert group["balance"] == "400.00"


def test_overlap_of_one_unit_books_none(hotel):
    hotel.create_reservation(unitId=hotel.unit_b_id)

    assert read_error(post_group(hotel)) == (422, "overlap")
    assert hotel.load_resource("/reservations")["totalCount"] == 1


def test_simultaneous_groups_book_once(hotel):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: post_group(hotel), range(100)))

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 99}
    assert hotel.load_resource("/reservations")["totalCount"] == 2


def test_group_needs_member(hotel):
    response = hotel.owner.post("/reservation-groups", {"propertyId": hotel.id, "name": "Empty"})

    assert response.status_code == 422


def test_payment_is_split_by_balance(hotel, group):
    hotel.add_payment(group["reservations"][0], amount="100")

    post_payment(hotel, group, "150").raise_for_status()

    assert list_values(hotel, group, "balance") == ["50.00", "100.00"]


def test_payment_above_open_sum_is_refused(hotel, group):
    assert post_payment(hotel, group, "400.01").status_code == 422


def test_deposit_confirms_all_options(hotel):
    group = create_group(hotel, holdUntil="2027-06-10T21:00:00Z")

    post_payment(hotel, group, "50").raise_for_status()

    assert list_values(hotel, group, "status") == ["confirmed", "confirmed"]


def test_deposit_confirms_option_that_owes_nothing(hotel):
    group = create_group(hotel, holdUntil="2027-06-10T21:00:00Z")
    hotel.update_reservation(group["reservations"][0], totalPrice="0")

    post_payment(hotel, group, "50").raise_for_status()

    assert list_values(hotel, group, "status") == ["confirmed", "confirmed"]


def test_options_are_extended_together_and_keep_their_deposits(hotel):
    group = create_group(hotel, holdUntil="2027-06-10T21:00:00Z", requestedDeposit="40")

    post_action(hotel, group, "extend-hold", holdUntil="2027-06-11T12:00:00Z").raise_for_status()

    assert list_values(hotel, group, "holdUntil") == ["2027-06-11T12:00:00Z"] * 2
    assert list_values(hotel, group, "requestedDeposit") == ["40.00"] * 2


def test_refund_goes_to_cancelled_member(hotel, group):
    post_payment(hotel, group, "100").raise_for_status()
    post_action(hotel, group, "cancel", group["reservations"][1:]).raise_for_status()

    post_payment(hotel, group, "50", kind="refund").raise_for_status()

    assert list_values(hotel, group, "balance") == ["150.00", "0.00"]


def test_check_in_applies_to_all(hotel, group):
    for member in group["reservations"]:
        hotel.add_guest(member)
    members = list(map(hotel.reload_reservation, group["reservations"]))

    post_action(hotel, group, "check-in", members).raise_for_status()

    assert list_values(hotel, group, "status") == ["checked_in", "checked_in"]


@pytest.mark.parametrize("index", [0, 1])
def test_member_without_guest_stops_whole_check_in(hotel, group, index):
    hotel.add_guest(group["reservations"][index])
    members = list(map(hotel.reload_reservation, group["reservations"]))

    post_action(hotel, group, "check-in", members)

    assert list_values(hotel, group, "status") == ["confirmed", "confirmed"]


def test_changed_member_stops_whole_cancellation(hotel, group):
    hotel.update_reservation(group["reservations"][1], note="Cot")

    assert read_error(post_action(hotel, group, "cancel")) == (409, "version_conflict")
    assert list_values(hotel, group, "status") == ["confirmed", "confirmed"]


def test_move_keeps_lengths_and_prices(hotel):
    group = create_group(hotel, totalPrice="150", **build_dates(20, 23))

    post_action(hotel, group, "move", arrival="2027-06-21").raise_for_status()

    assert list_values(hotel, group, "departure") == ["2027-06-24", "2027-06-24"]
    assert list_values(hotel, group, "totalPrice") == ["150.00", "150.00"]


def test_move_keeps_percentage_discount(hotel):
    group = create_group(hotel, totalPrice="150", **build_dates(20, 23))
    member = set_discount(hotel, group["reservations"][0], pct="10")

    post_action(hotel, group, "move", [member], arrival="2027-06-21").raise_for_status()

    discount_line = hotel.reload_reservation(member)["billLines"][-1]
    assert discount_line == member["billLines"][-1]


def test_move_keeps_units_of_split_stay(hotel, group):
    later_unit = {"unitId": hotel.unit_b_id, "fromDate": "2027-06-21"}
    stay = hotel.create_reservation(**build_dates(20, 23), laterUnit=later_unit)
    post_to_group(hotel, group, "reservations", reservationIds=[stay["id"]]).raise_for_status()
    members = [hotel.reload_reservation(stay)]

    post_action(hotel, group, "move", members, arrival="2027-06-25").raise_for_status()

    segments = hotel.reload_reservation(stay)["segments"]
    assert [(segment["unitName"], segment["arrival"]) for segment in segments] == [
        ("Unit A", "2027-06-25"),
        ("Unit B", "2027-06-26"),
    ]


def test_overlap_of_one_member_moves_none(hotel):
    group = create_group(hotel, **build_dates(20, 23))
    hotel.create_reservation(unitId=hotel.unit_b_id, **build_dates(23, 24))

    assert read_error(post_action(hotel, group, "move", arrival="2027-06-21")) == (422, "overlap")
    assert list_values(hotel, group, "arrival") == ["2027-06-20", "2027-06-20"]


def test_existing_stay_can_be_linked(hotel, group):
    stay = hotel.create_reservation(totalPrice="70", **build_dates(20, 21))

    response = post_to_group(hotel, group, "reservations", reservationIds=[stay["id"]])

    assert read_body(response)["balance"] == "470.00"


def test_member_of_other_group_cannot_be_linked(hotel, group):
    stay = create_group(hotel, **build_dates(20, 21))["reservations"][0]

    response = post_to_group(hotel, group, "reservations", reservationIds=[stay["id"]])

    assert response.status_code == 422


def test_action_refuses_stay_outside_group(hotel, group):
    stay = hotel.create_reservation(**build_dates(20, 21))

    assert post_action(hotel, group, "cancel", [stay]).status_code == 422


def test_unlinked_stay_keeps_its_share_of_payment(hotel, group):
    post_payment(hotel, group, "100").raise_for_status()

    post_action(hotel, group, "unlink", group["reservations"][:1]).raise_for_status()

    stay = hotel.reload_reservation(group["reservations"][0])
    assert (stay["groupId"], stay["paidAmount"]) == (None, "50.00")


def test_group_without_members_is_deleted(hotel, group):
    post_action(hotel, group, "unlink").raise_for_status()

    assert hotel.owner.get(f"/reservation-groups/{group['id']}").status_code == 404


def test_rebooked_member_stays_in_group(hotel, group):
    cancellation = hotel.apply_action(group["reservations"][0], "cancel")

    assert hotel.apply_action(cancellation, "rebook")["groupId"] == group["id"]


def test_rebooking_of_payer_becomes_payer(hotel, group, clock):
    payer = hotel.reload_reservation({"id": group["payerReservationId"]})
    clock.advance_time(minutes=1)

    rebooked = hotel.apply_action(hotel.apply_action(payer, "cancel"), "rebook")

    stored_group = hotel.load_resource(f"/reservation-groups/{group['id']}")
    assert stored_group["payerReservationId"] == rebooked["id"]


def test_rebooking_stays_payer_when_its_cancellation_is_unlinked(hotel, group, clock):
    payer = hotel.reload_reservation({"id": group["payerReservationId"]})
    clock.advance_time(minutes=1)
    rebooked = hotel.apply_action(hotel.apply_action(payer, "cancel"), "rebook")

    post_action(hotel, group, "unlink", [hotel.reload_reservation(payer)]).raise_for_status()

    stored_group = hotel.load_resource(f"/reservation-groups/{group['id']}")
    assert stored_group["payerReservationId"] == rebooked["id"]


def test_linking_an_older_stay_keeps_the_payer(hotel, clock):
    older_stay = hotel.create_reservation(**build_dates(20, 21))
    clock.advance_time(minutes=1)
    group = create_group(hotel)

    response = post_to_group(hotel, group, "reservations", reservationIds=[older_stay["id"]])

    assert read_body(response)["payerReservationId"] == group["payerReservationId"]


def post_unit_change(hotel, group, unit_ids):
    members = build_members(group["reservations"])
    moves = [
        member | {"unitId": unit_id} for member, unit_id in zip(members, unit_ids, strict=True)
    ]
    return post_to_group(hotel, group, "change-units", members=moves)


def test_members_change_units_at_their_prices(hotel, group):
    unit_ids = [create_spare_unit_id(hotel, name) for name in ("Unit C", "Unit D")]

    post_unit_change(hotel, group, unit_ids).raise_for_status()

    assert list_values(hotel, group, "unitName") == ["Unit C", "Unit D"]
    assert list_values(hotel, group, "totalPrice") == ["200.00", "200.00"]


def test_two_members_swap_units(hotel, group):
    first_id, second_id = [member["id"] for member in group["reservations"]]

    post_unit_change(hotel, group, [hotel.unit_b_id, hotel.unit_a_id]).raise_for_status()

    assert list_values(hotel, group, "id") == [second_id, first_id]


def test_member_takes_unit_that_a_later_member_leaves(hotel, group):
    unit_ids = [hotel.unit_b_id, create_spare_unit_id(hotel, "Unit C")]

    post_unit_change(hotel, group, unit_ids).raise_for_status()

    assert list_values(hotel, group, "unitName") == ["Unit B", "Unit C"]


def test_member_that_keeps_its_unit_keeps_its_nights(hotel, group):
    unit_ids = [hotel.unit_a_id, create_spare_unit_id(hotel, "Unit C")]

    post_unit_change(hotel, group, unit_ids).raise_for_status()

    assert read_error(hotel.post_reservation()) == (422, "overlap")


def test_member_cannot_take_unit_of_another_property(hotel, other_hotel, group):
    response = post_unit_change(hotel, group, [other_hotel.unit_a_id, hotel.unit_b_id])

    assert read_field_errors(response) == {"unitId": "not_found"}


def test_two_members_in_one_unit_move_none(hotel, group):
    unit_id = create_spare_unit_id(hotel, "Unit C")

    assert read_error(post_unit_change(hotel, group, [unit_id, unit_id])) == (422, "overlap")
    assert list_values(hotel, group, "unitName") == ["Unit A", "Unit B"]


def test_check_in_of_all_members_can_be_undone(hotel, group):
    members = []
    for member in group["reservations"]:
        hotel.add_guest(member)
        members.append(hotel.apply_action(hotel.reload_reservation(member), "check-in"))

    post_action(hotel, group, "undo-check-in", members).raise_for_status()

    assert list_values(hotel, group, "status") == ["confirmed", "confirmed"]
