import logging

import pytest
from sqlalchemy import select

from keyrack.models.guest_site import GuestLink
from keyrack.reservations.guest_links import SELECTOR_LENGTH
from tests.support.clients import read_body
from tests.support.guest_pages import read_page_text
from tests.support.stay_page import (
    create_link,
    get_page,
    list_submissions,
    post_guest_form,
    submit_guest,
)


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation()


def read_link(hotel, reservation):
    return read_body(hotel.owner.get(f"/reservations/{reservation['id']}/guest-link"))


def revoke_link(hotel, reservation):
    hotel.owner.delete(f"/reservations/{reservation['id']}/guest-link").raise_for_status()


def describe_response(response):
    headers = {name: value for name, value in response.headers.items() if name != "x-request-id"}
    return response.status_code, headers, response.text


def test_link_opens_a_page_with_the_reference(hotel, reservation):
    response = get_page(hotel, create_link(hotel, reservation))

    assert reservation["reference"] in read_page_text(response)


def test_reservation_has_no_link_until_one_is_created(hotel, reservation):
    assert read_link(hotel, reservation)["url"] is None


def test_second_request_returns_the_same_link(hotel, reservation):
    assert create_link(hotel, reservation) == create_link(hotel, reservation)


def test_link_ignores_the_host_header(hotel, reservation):
    path = f"/reservations/{reservation['id']}/guest-link"

    link = read_body(hotel.owner.post(path, headers={"Host": "other.example"}))

    assert link["url"].startswith("http://localhost:8000/stay/")


def test_new_link_does_not_revive_a_revoked_one(hotel, reservation):
    revoked_path = create_link(hotel, reservation)
    revoke_link(hotel, reservation)

    paths = [revoked_path, create_link(hotel, reservation)]

    assert [get_page(hotel, path).status_code for path in paths] == [404, 200]


def test_revoked_link_accepts_no_form(hotel, reservation):
    path = create_link(hotel, reservation)
    revoke_link(hotel, reservation)

    assert post_guest_form(hotel, path).status_code == 404


def test_revoking_keeps_the_submissions(hotel, reservation):
    submission = submit_guest(hotel, reservation)

    revoke_link(hotel, reservation)

    assert list_submissions(hotel, reservation) == [submission]


@pytest.mark.parametrize(
    ("time", "status_code"), [("2027-07-12T23:59+02:00", 200), ("2027-07-13T00:00+02:00", 404)]
)
def test_link_lasts_30_days_after_the_departure(hotel, reservation, clock, time, status_code):
    path = create_link(hotel, reservation)

    clock.set_time(time)

    assert get_page(hotel, path).status_code == status_code
    assert read_link(hotel, reservation)["isExpired"] is (status_code == 404)


def test_expiry_follows_changed_dates(hotel, reservation):
    create_link(hotel, reservation)

    hotel.update_reservation(reservation, departure="2027-06-20")

    assert read_link(hotel, reservation)["validUntil"] == "2027-07-20"


def test_unknown_expired_and_revoked_links_look_the_same(hotel, reservation):
    old_stay = {"arrival": "2027-01-01", "departure": "2027-01-03", "guestCountry": "DE"}
    expired_path = create_link(hotel, hotel.create_reservation(**old_stay))
    revoked_path = create_link(hotel, reservation)
    revoke_link(hotel, reservation)

    unknown, expired, revoked = (
        describe_response(get_page(hotel, path)) for path in ("/stay/ž", expired_path, revoked_path)
    )

    assert unknown[0] == 404
    assert unknown == expired == revoked


def test_database_does_not_hold_a_working_token(hotel, reservation, database):
    token = create_link(hotel, reservation).removeprefix("/stay/")

    selector = database.scalar(select(GuestLink.selector))

    assert selector == token[:SELECTOR_LENGTH]
    assert get_page(hotel, f"/stay/{selector}").status_code == 404
    assert get_page(hotel, "/stay/" + selector.ljust(len(token), "0")).status_code == 404


def test_token_is_not_logged(hotel, reservation, caplog):
    path = create_link(hotel, reservation)

    with caplog.at_level(logging.INFO, "keyrack"):
        post_guest_form(hotel, path)
        get_page(hotel, f"{path}/unknown")

    assert "/stay/{token}/guests/{id} 303" in caplog.text
    assert path.removeprefix("/stay/")[:SELECTOR_LENGTH] not in caplog.text


def test_link_and_submissions_follow_a_rebooking(hotel, reservation):
    path = create_link(hotel, reservation)
    submission = submit_guest(hotel, reservation)

    rebooked = hotel.apply_action(hotel.apply_action(reservation, "cancel"), "rebook")

    assert rebooked["reference"] in read_page_text(get_page(hotel, path))
    assert list_submissions(hotel, rebooked) == [submission]
