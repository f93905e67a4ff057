from keyrack.messaging.notifications.schemas import PUSH_BATCH_SIZE
from keyrack.messaging.notifications.sending import notify_members
from keyrack.models.notifications import NotificationKind
from tests.messaging.live_updates.support import receive_notifications
from tests.support.notifications import (
    acknowledge_pushes,
    run_in_job_scope,
)


def test_unacknowledged_push_is_not_repeated_on_same_socket(hotel, staff, connect_device):
    socket = connect_device(staff)
    reservation = hotel.create_reservation()
    receive_notifications(socket)

    hotel.apply_action(reservation, "cancel")

    assert [item["kind"] for item in receive_notifications(socket)] == ["cancelled"]


def test_reconnect_delivers_only_missed_pushes(hotel, staff, connect_device):
    first_socket = connect_device(staff)
    reservation = hotel.create_reservation()
    acknowledge_pushes(staff, receive_notifications(first_socket))
    first_socket.close()
    hotel.apply_action(hotel.update_reservation(reservation, adults=1), "cancel")

    missed_items = receive_notifications(connect_device(staff))

    assert [item["kind"] for item in missed_items] == ["modified", "cancelled"]


def test_acknowledging_full_batch_delivers_next_batch(hotel, staff, run_job, connect_device):
    async def send_alerts(scope):
        for _ in range(PUSH_BATCH_SIZE + 1):
            await notify_members(scope, NotificationKind.REGISTRATION_STOPPED)

    socket = connect_device(staff)
    run_in_job_scope(run_job, hotel, send_alerts)
    ids = [item["id"] for item in receive_notifications(socket)]

    socket.send_json({"type": "acknowledge", "notificationIds": ids})

    assert (len(ids), len(receive_notifications(socket))) == (PUSH_BATCH_SIZE, 1)
