import asyncio

import pytest
from sqlalchemy import select

from keyrack.messaging.live_updates.hub import Hub
from keyrack.messaging.notifications.inbox import delete_old_notifications
from keyrack.messaging.notifications.pushes import PushKey
from keyrack.messaging.notifications.sending import notify_members
from keyrack.models.notifications import NotificationKind, PendingPush
from tests.support.clients import read_body
from tests.support.hotel import create_hotel
from tests.support.notifications import (
    acknowledge_pushes,
    build_device_headers,
    list_notifications,
    list_pushes,
    register_device,
    run_in_job_scope,
    sign_in_second_device,
)
from tests.support.team import delete_member


@pytest.fixture
def staff_with_push(hotel, staff):
    register_device(staff)
    hotel.create_reservation()
    return staff


def test_every_device_but_origin_is_alerted(hotel, staff):
    devices = [hotel.owner, sign_in_second_device(hotel.owner), staff]
    for device in devices:
        register_device(device)

    hotel.create_reservation()

    assert [len(list_pushes(device)) for device in devices] == [0, 1, 1]


def test_push_says_whether_its_user_has_other_properties(hotel, staff):
    create_hotel(staff, name="Hotel Planina")
    devices = [sign_in_second_device(hotel.owner), staff]
    for device in devices:
        register_device(device)

    hotel.create_reservation()

    assert [list_pushes(device)[0]["hasOtherProperties"] for device in devices] == [False, True]


def test_acknowledgement_removes_push_from_one_device(hotel, staff):
    devices = [staff, sign_in_second_device(staff)]
    for device in devices:
        register_device(device)
    hotel.create_reservation()

    acknowledge_pushes(staff, list_pushes(staff))

    assert [len(list_pushes(device)) for device in devices] == [0, 1]


def test_push_that_commits_after_newer_push_is_delivered(hotel, staff, http_client, run_job):
    headers = build_device_headers(staff)

    def deliver_newer_push():
        hotel.create_reservation()
        [push] = read_body(http_client.get("/pushes", headers=headers))["items"]
        body = {"notificationIds": [push["id"]]}
        http_client.post("/pushes/acknowledge", json=body, headers=headers)

    async def notify_in_slow_transaction(scope):
        await notify_members(scope, NotificationKind.REGISTRATION_STOPPED)
        await asyncio.to_thread(deliver_newer_push)

    run_in_job_scope(run_job, hotel, notify_in_slow_transaction)

    assert [push["kind"] for push in list_pushes(staff)] == ["registration_stopped"]


def test_acknowledgements_of_interrupted_batch_are_stored_with_next_batch(
    staff_with_push, database, run_job
):
    push = database.scalars(select(PendingPush)).one()
    push_key = PushKey(push.device_session_id, push.notification_id)

    async def interrupt_first_batch(context):
        hub = Hub(context)
        first_batch = asyncio.create_task(hub.store_acknowledgements([push_key]))
        await asyncio.sleep(0)
        first_batch.cancel()
        await hub.store_acknowledgements([])

    run_job(interrupt_first_batch)

    assert list_pushes(staff_with_push) == []


def test_read_notification_is_not_pushed(staff_with_push):
    staff_with_push.post("/notifications/read-all")

    assert list_pushes(staff_with_push) == []


def test_removed_member_loses_queued_pushes(hotel, staff_with_push):
    delete_member(hotel, staff_with_push)

    assert list_pushes(staff_with_push) == []


def test_week_old_push_remains_only_in_inbox(staff_with_push, clock, run_job):
    clock.advance_time(days=7)

    run_job(delete_old_notifications)

    assert (len(list_pushes(staff_with_push)), len(list_notifications(staff_with_push))) == (0, 1)
