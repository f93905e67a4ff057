from typing import get_args

import pytest

from keyrack.core.fields import Language
from keyrack.messaging.notifications.inbox import delete_old_notifications
from keyrack.messaging.notifications.responses import read_title_templates
from keyrack.models.notifications import NotificationKind
from tests.support.clients import read_body
from tests.support.hotel import create_hotel
from tests.support.notifications import (
    get_unread_count,
    list_notifications,
    sign_in_second_device,
)
from tests.support.team import delete_member


@pytest.fixture
def reservations(hotel, staff):
    return [hotel.create_reservation(unitId=id) for id in (hotel.unit_a_id, hotel.unit_b_id)]


def test_pages_list_newest_notification_first(staff, reservations):
    first_page = read_body(staff.get("/notifications", {"limit": 1}))
    last_page = read_body(staff.get("/notifications", {"cursor": first_page["nextCursor"]}))

    items = first_page["items"] + last_page["items"]
    assert [item["reservationId"] for item in items] == [item["id"] for item in reservations[::-1]]
    assert last_page["nextCursor"] is None


def test_inbox_covers_all_properties(hotel):
    hotel.create_reservation()
    create_hotel(hotel.owner, name="Hotel Planina").create_reservation()

    names = [item["propertyName"] for item in list_notifications(hotel.owner)]

    assert names == ["Hotel Planina", "Vila Jezero"]


def test_removed_member_no_longer_sees_property_notifications(hotel, staff, reservations):
    delete_member(hotel, staff)

    assert (list_notifications(staff), get_unread_count(staff)) == ([], 0)


def test_marking_one_notification_leaves_others_unread(staff, reservations):
    staff.post(f"/notifications/{list_notifications(staff)[0]['id']}/read")

    assert [item["read"] for item in list_notifications(staff)] == [True, False]


def test_mark_all_read_affects_only_caller(hotel, staff, clock):
    owner = sign_in_second_device(hotel.owner)
    clock.advance_time(minutes=1)
    hotel.create_reservation()

    staff.post("/notifications/read-all")

    assert (get_unread_count(staff), get_unread_count(owner)) == (0, 1)


def test_change_is_already_read_on_device_that_made_it(hotel):
    hotel.create_reservation()

    assert (list_notifications(hotel.owner)[0]["read"], get_unread_count(hotel.owner)) == (True, 0)


def test_own_change_stays_read_after_a_new_sign_in(hotel, clock):
    hotel.create_reservation()
    clock.advance_time(minutes=1)

    owner = sign_in_second_device(hotel.owner)

    assert (list_notifications(owner)[0]["read"], get_unread_count(owner)) == (True, 0)


def test_own_change_is_unread_on_another_signed_in_device(hotel, clock):
    owner = sign_in_second_device(hotel.owner)
    clock.advance_time(minutes=1)

    hotel.create_reservation()

    assert (list_notifications(owner)[0]["read"], get_unread_count(owner)) == (False, 1)


def test_change_by_colleague_stays_unread_after_a_new_sign_in(hotel, staff, clock):
    hotel.create_reservation()
    clock.advance_time(minutes=1)

    assert get_unread_count(sign_in_second_device(staff)) == 1


def test_title_follows_user_language(hotel, staff):
    hotel.create_reservation()

    staff.put("/account", {"language": "sl"})

    assert list_notifications(staff)[0]["title"] == "Nova rezervacija: Lena Hoffmann, Unit A"


@pytest.mark.parametrize("language", get_args(Language))
def test_every_kind_has_title(language):
    assert set(read_title_templates(language)) == set(NotificationKind)


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (90, 0)])
def test_notifications_are_kept_for_90_days(hotel, clock, run_job, age_days, expected_count):
    hotel.create_reservation()
    clock.advance_time(days=age_days)

    run_job(delete_old_notifications)

    assert len(list_notifications(sign_in_second_device(hotel.owner))) == expected_count
