from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from keyrack.core.idempotency import IdempotencyKey
from tests.support.access import load_access_cases
from tests.support.clients import read_body, read_error
from tests.support.hotel import GUEST_FIELDS
from tests.support.openapi import walk_request
from tests.support.team import delete_member

KEY_HEADER = {"Idempotency-Key": "key-1"}


def post_with_key(client, body):
    return client.post("/reservations", body, headers=KEY_HEADER)


def test_repeated_request_returns_first_result(hotel, owner):
    first_result = read_body(post_with_key(owner, hotel.build_reservation_body()))

    assert read_body(post_with_key(owner, hotel.build_reservation_body())) == first_result


def test_simultaneous_duplicates_create_one_reservation(hotel, owner):
    bodies = [hotel.build_reservation_body()] * 10

    with ThreadPoolExecutor(10) as executor:
        results = list(executor.map(lambda body: read_body(post_with_key(owner, body)), bodies))

    assert len({result["id"] for result in results}) == 1


def test_same_key_with_another_body_is_refused(hotel, owner):
    post_with_key(owner, hotel.build_reservation_body())

    response = post_with_key(owner, hotel.build_reservation_body(unitId=hotel.unit_b_id))

    assert read_error(response) == (422, "idempotency_key_reused")


def test_keys_belong_to_one_user(hotel, owner, staff):
    post_with_key(owner, hotel.build_reservation_body())

    response = post_with_key(staff, hotel.build_reservation_body(unitId=hotel.unit_b_id))

    assert read_body(response)["unitId"] == hotel.unit_b_id


def test_key_expires_after_24_hours(hotel, owner, clock):
    post_with_key(owner, hotel.build_reservation_body())
    clock.advance_time(hours=24)

    result = read_body(post_with_key(owner, hotel.build_reservation_body(unitId=hotel.unit_b_id)))

    assert result["unitId"] == hotel.unit_b_id


def test_refused_request_leaves_key_unused(hotel, owner):
    post_with_key(owner, hotel.build_reservation_body(adults=3))

    result = read_body(post_with_key(owner, hotel.build_reservation_body(adults=2)))

    assert result["adults"] == 2


def test_stored_result_has_no_readable_document_number(hotel, owner, database):
    body = {"reservationId": hotel.create_reservation()["id"], **GUEST_FIELDS}

    owner.post("/guests", body, headers=KEY_HEADER)

    stored_result = database.scalar(select(IdempotencyKey.encrypted_response))
    assert GUEST_FIELDS["documentNumber"].encode() not in stored_result


def test_refusal_of_another_body_carries_the_first_result(hotel, owner):
    first_result = read_body(post_with_key(owner, hotel.build_reservation_body()))

    response = post_with_key(owner, hotel.build_reservation_body(unitId=hotel.unit_b_id))

    assert response.json()["firstResponse"] == first_result


def test_removed_member_cannot_read_the_first_result(hotel, staff):
    post_with_key(staff, hotel.build_reservation_body())
    delete_member(hotel, staff)

    assert read_error(post_with_key(staff, hotel.build_reservation_body())) == (404, "not_found")


def accepts_key(case):
    return ("headers", "Idempotency-Key") in dict(walk_request(case.route))


@pytest.mark.parametrize(
    "case", list(filter(accepts_key, load_access_cases())), ids=lambda case: case.route
)
def test_repeat_of_each_write_returns_its_first_response(case, hotel, owner):
    request = case.build_request(hotel)
    first_response = case.send_request(owner, headers=KEY_HEADER, **request)

    response = case.send_request(owner, headers=KEY_HEADER, **request)

    assert first_response.is_success
    assert (response.status_code, response.text) == (
        first_response.status_code,
        first_response.text,
    )


def test_only_repeatable_writes_take_no_key():
    signed_in_cases = [case for case in load_access_cases() if "anonymous" in case.refusals]
    writes = [case for case in signed_in_cases if not case.route.startswith("GET")]

    assert {case.route for case in writes if not accepts_key(case)} == {
        "POST /account/deletion",
        "POST /booking-page/photos",
        "POST /bulk-edit/preview",
        "POST /calendar-feeds/refresh",
        "POST /calendar-feeds/{id}/sync",
        "POST /document-scans",
        "POST /guests/{id}/register",
        "POST /imports/preview",
        "POST /message-templates/preview",
        "POST /notifications/read-all",
        "POST /notifications/{id}/read",
        "POST /pushes/acknowledge",
        "POST /reservations/{id}/message-drafts",
        "PUT /devices/current",
        "PUT /guests/{id}/document-copy",
        "PUT /notification-preferences",
        "PUT /registration/monthly-report",
    }
