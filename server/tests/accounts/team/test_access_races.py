"""A request that has passed the access check loses its access while it waits for a lock."""

from functools import partial

import pytest

from keyrack.models.guests import Guest
from keyrack.models.properties import Invite, Property
from tests.support.auth import post_account_deletion, put_password, sign_in_other_device
from tests.support.clients import read_error
from tests.support.databases import count_rows
from tests.support.feeds import connect_feed
from tests.support.locks import LOCK_PROPERTIES, race_requests
from tests.support.registration import put_report, set_up_registration
from tests.support.team import add_member, create_invite, delete_member, post_acceptance

PROPERTY_BODY = {
    "name": "Hotel Planina",
    "countryCode": "SI",
    "currency": "EUR",
    "timeZone": "Europe/Ljubljana",
}


@pytest.fixture
def second_owner(hotel):
    return add_member(hotel, "owner")


def post_owner_invite(hotel, client):
    body = {"propertyId": hotel.id, "email": "ana@example.com", "role": "owner"}
    return client.post("/team/invites", body, headers={"Idempotency-Key": "invite-1"})


def test_removed_owner_cannot_invite(hotel, second_owner, database):
    _, response = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(delete_member, hotel, second_owner),
        partial(post_owner_invite, hotel, second_owner),
    )

    assert read_error(response) == (404, "not_found")
    assert count_rows(database, Invite) == 0


def test_demoted_owner_cannot_invite(hotel, second_owner, database):
    url = f"/team/members/{second_owner.user_id}?propertyId={hotel.id}"

    _, response = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(hotel.owner.put, url, {"role": "staff"}),
        partial(post_owner_invite, hotel, second_owner),
    )

    assert read_error(response) == (403, "forbidden")


def test_revoked_device_session_cannot_invite(hotel, owner, database):
    other_device = sign_in_other_device(owner)

    response, _ = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(post_owner_invite, hotel, other_device),
        partial(put_password, owner),
    )

    assert read_error(response) == (401, "unauthorized")


def test_revoked_device_session_cannot_delete_the_account(hotel, owner, anonymous, database):
    response, _ = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(post_account_deletion, owner),
        partial(anonymous.post, "/auth/sign-out", owner.session),
    )

    assert response.status_code == 401


def test_deleted_account_cannot_invite(hotel, second_owner, database):
    responses = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(post_account_deletion, second_owner),
        partial(post_owner_invite, hotel, second_owner),
    )

    assert [response.status_code for response in responses] == [204, 401]


def test_deleted_account_leaves_no_property_without_an_owner(hotel, owner, database):
    race_requests(
        database,
        LOCK_PROPERTIES,
        partial(post_account_deletion, owner),
        partial(owner.post, "/properties", PROPERTY_BODY),
    )

    assert count_rows(database, Property) == 0


def test_deleted_account_cannot_use_an_invite(hotel, owner, other_hotel, database):
    invite = create_invite(other_hotel)

    _, response = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(post_account_deletion, owner),
        partial(post_acceptance, owner, invite),
    )

    assert read_error(response) == (401, "unauthorized")


def test_removed_owner_cannot_send_a_monthly_report(hotel, owner, second_owner, database, eturizem):
    set_up_registration(hotel)

    _, response = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(delete_member, hotel, owner, caller=second_owner),
        partial(put_report, hotel),
    )

    assert read_error(response) == (404, "not_found")
    assert eturizem.monthly_rows == {}


def test_owner_removed_during_a_sync_does_not_receive_the_feed(hotel, second_owner, database):
    feed = connect_feed(hotel)

    _, response = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(delete_member, hotel, second_owner),
        partial(second_owner.post, f"{feed.path}/sync"),
    )

    assert read_error(response) == (404, "not_found")


def test_removed_owner_cannot_erase_guests(hotel, second_owner, database):
    hotel.add_guest(hotel.create_reservation(arrival="2025-12-29", departure="2025-12-31"))
    body = {"propertyId": hotel.id, "lastYear": 2025}

    _, response = race_requests(
        database,
        LOCK_PROPERTIES,
        partial(delete_member, hotel, second_owner),
        partial(second_owner.post, "/registration/erasures", body),
    )

    assert read_error(response) == (404, "not_found")
    assert count_rows(database, Guest) == 1
