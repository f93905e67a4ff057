"""A cleaner gets no name, contact detail, document, amount or note of a stay.

The routes come from the access table, which a test keeps complete, so a new route is covered too.
"""

import re

import pytest

from keyrack.messaging.notifications.fallback_mail import queue_fallback_mail
from tests.inventory.units.support import post_unit
from tests.support.access import ALL_MEMBERS, load_access_cases
from tests.support.clients import read_body, read_error
from tests.support.hotel import GUEST_FIELDS
from tests.support.housekeeping import set_cleaning_note
from tests.support.notifications import list_pushes, register_device
from tests.support.openapi import walk_responses

ACCESS_CASES = load_access_cases()
# The access test checks that all other routes refuse a cleaner, with a body that holds no data.
CLEANER_CASES = [case for case in ACCESS_CASES if "cleaner" not in case.refusals]
STAY_FIELDS = {
    "mainGuestName": "Zacharias Quillfeather",
    "email": "quillfeather@example.com",
    "phone": "+49 555 8675309",
    "note": "Snores loudly",
    "totalPrice": "7351.47",
}
PRIVATE_TEXTS = ["zacharias", "quillfeather", "8675309", "snores", "7351.47", "6116.91", "1234.56"]
# The guest of the access cases' own reservations. A public route can show it to a link's holder.
CASE_TEXTS = [GUEST_FIELDS["lastName"].lower(), GUEST_FIELDS["documentNumber"].lower()]
PRIVATE_FIELD_PATTERN = re.compile("guest|phone|email|document|price|amount|balance|^note$", re.I)


def book_private_stays(hotel):
    """Book a departure and an arrival of today, in a unit that no access case uses."""
    fields = STAY_FIELDS | {"unitId": read_body(post_unit(hotel, name="Unit Z"))["id"]}
    for dates in [{"arrival": "2027-06-08", "departure": "2027-06-10"}, {}]:
        reservation = hotel.create_reservation(**fields, **dates)
        hotel.add_payment(reservation, amount="1234.56")
        set_cleaning_note(hotel, reservation, "Cot")


def make_cleaner(hotel, member):
    path = f"/team/members/{member.user_id}"
    read_body(hotel.owner.put(path, {"role": "cleaner"}, params={"propertyId": hotel.id}))


def find_texts(content, texts=PRIVATE_TEXTS):
    return [text for text in texts if text in str(content).lower()]


@pytest.mark.parametrize("case", CLEANER_CASES, ids=lambda case: case.route)
def test_route_reveals_no_stay_to_a_cleaner_who_was_staff(case, hotel, staff):
    register_device(staff)
    request = case.build_request(hotel)
    book_private_stays(hotel)
    make_cleaner(hotel, staff)

    response = case.send_request(staff, **request)

    is_public = "anonymous" not in case.refusals
    assert find_texts(response.text, PRIVATE_TEXTS + ([] if is_public else CASE_TEXTS)) == []


def test_stay_is_refused_to_a_cleaner_who_was_staff(hotel, staff):
    reservation = hotel.create_reservation()
    make_cleaner(hotel, staff)

    assert read_error(staff.get(f"/reservations/{reservation['id']}")) == (403, "forbidden")


def test_private_texts_are_found_in_a_response_to_staff(hotel, staff):
    book_private_stays(hotel)
    [stay, _] = hotel.load_resource("/reservations")["items"]

    assert find_texts(staff.get(f"/reservations/{stay['id']}").text) == PRIVATE_TEXTS


@pytest.mark.parametrize(
    "route", [case.route for case in ACCESS_CASES if case.refusals == ALL_MEMBERS]
)
def test_response_schema_of_a_cleaners_route_has_no_private_field(route):
    field_names = {str(name) for path, _schema in walk_responses(route) for name in path}

    assert list(filter(PRIVATE_FIELD_PATTERN.search, field_names)) == []


def test_cleaner_gets_no_push(hotel, cleaner):
    register_device(cleaner)

    book_private_stays(hotel)

    assert list_pushes(cleaner) == []


def test_queued_push_is_withheld_from_a_member_who_became_a_cleaner(hotel, staff):
    register_device(staff)
    book_private_stays(hotel)

    make_cleaner(hotel, staff)

    assert list_pushes(staff) == []


def test_cleaner_gets_no_fallback_mail(hotel, staff, clock, run_job, deliver_mail):
    book_private_stays(hotel)
    make_cleaner(hotel, staff)
    clock.advance_time(minutes=1)

    run_job(queue_fallback_mail)

    assert deliver_mail() == []


def test_socket_tells_a_cleaner_only_that_something_changed(hotel, staff, http_client):
    register_device(staff)
    hotel.create_reservation(**STAY_FIELDS, arrival="2027-07-01", departure="2027-07-02")
    make_cleaner(hotel, staff)

    with http_client.websocket_connect("/live-updates") as socket:
        socket.send_json({"type": "authenticate", "deviceToken": register_device(staff)})
        messages = [socket.receive_json()]
        reservation = hotel.create_reservation(**STAY_FIELDS)
        # A push about the booking would precede the message about this second change.
        hotel.add_payment(reservation)
        messages += [socket.receive_json(), socket.receive_json()]

    assert messages == [{"type": "ready"}, *2 * [{"type": "changed", "propertyId": hotel.id}]]
