import pytest

from keyrack.api.blocks import BlockFields
from keyrack.api.common.inputs import build_input
from keyrack.inventory import blocks
from keyrack.inventory.blocks import BlockInput
from tests.support.blocks import build_block_body, create_block
from tests.support.calendar import load_calendar
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.notifications import run_in_job_scope


def list_blocks(hotel):
    return [block for unit in load_calendar(hotel)["units"] for block in unit["blocks"]]


def test_block_refuses_a_booking_on_each_of_its_nights(hotel):
    create_block(hotel, "2027-06-11", "2027-06-12")

    response = hotel.post_reservation(arrival="2027-06-10", departure="2027-06-14")

    assert read_error(response) == (422, "restriction_violation")
    assert [(item["code"], item["date"]) for item in response.json()["violations"]] == [
        ("blocked", "2027-06-11"),
        ("blocked", "2027-06-12"),
    ]


def test_block_on_the_departure_day_allows_a_booking(hotel):
    create_block(hotel, "2027-06-12", "2027-06-13")

    assert hotel.create_reservation(departure="2027-06-12")["departure"] == "2027-06-12"


def test_block_leaves_other_units_on_sale(hotel):
    create_block(hotel)

    assert hotel.create_reservation(unitId=hotel.unit_b_id)["unitName"] == "Unit B"


def test_owner_can_override_a_block(hotel):
    create_block(hotel)

    assert hotel.create_reservation(overrideRestrictions=True)["status"] == "confirmed"


def test_stay_under_a_later_block_can_be_edited(hotel):
    reservation = hotel.create_reservation()
    create_block(hotel)

    edited = hotel.update_reservation(reservation, phone="+386 41 123 456")

    assert edited["phone"] == "+386 41 123 456"


def test_blocked_unit_is_in_service_and_not_sold(hotel):
    create_block(hotel)

    occupancy = load_calendar(hotel)["dailyOccupancy"][0]

    assert (occupancy["soldUnitCount"], occupancy["activeUnitCount"]) == (0, 2)


def test_deleted_block_puts_its_nights_back_on_sale(hotel):
    hotel.owner.delete(f"/blocks/{create_block(hotel)['id']}")

    assert hotel.create_reservation()["unitName"] == "Unit A"


def test_update_changes_the_sent_fields_and_keeps_an_omitted_note(hotel):
    block = create_block(hotel, note="New shower")
    body = build_block_body(hotel, "2027-06-12", "2027-06-20", reason="own_use")

    hotel.owner.put(f"/blocks/{block['id']}", body)

    assert list_blocks(hotel) == [block | body | {"note": "New shower"}]


def test_update_refuses_a_unit_of_another_property(hotel, other_hotel):
    response = hotel.owner.put(
        f"/blocks/{create_block(hotel)['id']}", build_block_body(other_hotel)
    )

    assert read_field_errors(response) == {"unitId": "not_found"}


@pytest.mark.parametrize(
    ("last_date", "expected_code"),
    [("2027-06-09", "period_reversed"), ("2031-06-10", "period_too_long")],
)
def test_invalid_period_is_refused(hotel, last_date, expected_code):
    response = hotel.owner.post("/blocks", build_block_body(hotel, "2027-06-10", last_date))

    assert read_field_errors(response) == {"to": expected_code}
    assert list_blocks(hotel) == []


def test_repeated_request_creates_one_block(hotel):
    for _ in range(2):
        headers = {"Idempotency-Key": "key-1"}
        block = read_body(hotel.owner.post("/blocks", build_block_body(hotel), headers=headers))

    assert list_blocks(hotel) == [block]


def test_affected_reservations_are_those_with_a_night_in_the_unit_and_period(hotel):
    hotel.create_reservation(arrival="2027-06-08", departure="2027-06-10")
    moved_reservation = hotel.create_reservation(arrival="2027-06-10", departure="2027-06-13")
    hotel.apply_action(moved_reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")
    hotel.create_reservation(unitId=hotel.unit_b_id, departure="2027-06-11")

    body = read_body(hotel.owner.get("/blocks/affected-reservations", build_block_body(hotel)))

    assert [item["id"] for item in body["items"]] == [moved_reservation["id"]]


def test_job_without_an_actor_can_block_18_months(hotel, run_job):
    fields = BlockFields.model_validate(build_block_body(hotel, "2027-06-10", "2028-12-10"))

    run_in_job_scope(
        run_job, hotel, lambda scope: blocks.create_block(scope, build_input(BlockInput, fields))
    )

    assert [block["to"] for block in list_blocks(hotel)] == ["2028-12-10"]
