from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from keyrack.idempotency.models import IdempotencyKey
from tests.support.clients import read_body, read_error
from tests.support.hotel import GUEST_FIELDS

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

    assert response.status_code == 201


def test_key_expires_after_24_hours(hotel, owner, clock):
    post_with_key(owner, hotel.build_reservation_body())
    clock.advance_time(hours=24)

    result = read_body(post_with_key(owner, hotel.build_reservation_body(unitId=hotel.unit_b_id)))

    assert result["unitId"] == hotel.unit_b_id


def test_refused_request_leaves_key_unused(hotel, owner):
    post_with_key(owner, hotel.build_reservation_body(adults=3))

    assert post_with_key(owner, hotel.build_reservation_body(adults=2)).status_code == 201


def test_stored_result_has_no_readable_document_number(hotel, owner, database):
    body = {"reservationId": hotel.create_reservation()["id"], **GUEST_FIELDS}

    owner.post("/guests", body, headers=KEY_HEADER)

    stored_result = database.scalar(select(IdempotencyKey.encrypted_response))
    assert GUEST_FIELDS["documentNumber"].encode() not in stored_result
