import pytest

from keyrack.accounts.access.permissions import Permission
from keyrack.api.common.bookings import ReservationCreate
from keyrack.api.common.inputs import build_input
from keyrack.messaging.notifications.sending import notify_members
from keyrack.models.notifications import NotificationKind
from keyrack.reservations.commands.creation import ReservationInput, create_reservation
from tests.support.clients import read_body
from tests.support.groups import build_members, create_group, create_spare_unit_id
from tests.support.notifications import (
    list_kinds,
    list_notifications,
    run_in_job_scope,
)


def test_new_reservation_notifies_member_with_stay_parameters(hotel, staff):
    reservation = hotel.create_reservation()

    [notification] = list_notifications(staff)

    assert notification == {
        "id": notification["id"],
        "userId": staff.user_id,
        "propertyId": hotel.id,
        "propertyName": "Vila Jezero",
        "hasOtherProperties": False,
        "reservationId": reservation["id"],
        "kind": "new",
        "parameters": {
            "guestName": "Lena Hoffmann",
            "unitName": "Unit A",
            "channelName": "Direct",
            "arrival": "2027-06-10",
            "departure": "2027-06-12",
            "amount": "200.00",
            "currency": "EUR",
        },
        "title": "New reservation: Lena Hoffmann, Unit A",
        "sentAt": "2027-06-10T10:00:00Z",
        "read": False,
    }


def test_non_member_is_not_notified(hotel, other_hotel):
    hotel.create_reservation()

    assert list_kinds(other_hotel.owner) == []


def test_edit_notifies_with_new_values(hotel, staff):
    hotel.update_reservation(hotel.create_reservation(), unitId=hotel.unit_b_id)

    notification = list_notifications(staff)[0]

    assert (notification["kind"], notification["parameters"]["unitName"]) == ("modified", "Unit B")


def test_move_of_first_night_names_its_target_unit(hotel, staff):
    nights = {"fromDate": "2027-06-10", "toDate": "2027-06-10"}
    hotel.apply_action(hotel.create_reservation(), "move", unitId=hotel.unit_b_id, **nights)

    assert list_notifications(staff)[0]["parameters"]["unitName"] == "Unit B"


def test_new_group_sends_one_notification_with_its_units_and_total(hotel, staff):
    create_group(hotel, totalPrice="200")

    [notification] = list_notifications(staff)

    parameters = notification["parameters"]
    assert (parameters["unitName"], parameters["amount"]) == ("Unit A, Unit B", "400.00")


def test_group_notification_names_three_units_and_counts_the_others(hotel, staff):
    unit_ids = [create_spare_unit_id(hotel, f"Room {number}") for number in range(1, 6)]
    stays = [hotel.build_reservation_body(unitId=unit_id) for unit_id in unit_ids]
    body = {"propertyId": hotel.id, "name": "Choir", "reservations": stays}
    read_body(hotel.owner.post("/reservation-groups", body))

    [notification] = list_notifications(staff)

    assert notification["parameters"]["unitName"] == "Room 1, Room 2, Room 3 +2"


def test_cancellation_of_group_sends_one_notification(hotel, staff):
    group = create_group(hotel)
    body = {"members": build_members(group["reservations"])}

    hotel.owner.post(f"/reservation-groups/{group['id']}/cancel", body)

    assert list_kinds(staff) == ["cancelled", "new"]


def test_edit_without_changes_notifies_nobody(hotel, staff):
    hotel.update_reservation(hotel.create_reservation())

    assert list_kinds(staff) == ["new"]


def test_cancellation_notifies_members(hotel, staff):
    hotel.apply_action(hotel.create_reservation(), "cancel")

    assert list_kinds(staff) == ["cancelled", "new"]


def test_guest_check_in_and_payment_notify_nobody(hotel, staff):
    hotel.add_payment(hotel.create_checked_in_reservation())

    assert list_kinds(staff) == ["new"]


def test_suppressed_scope_records_change_without_notification(hotel, run_job):
    values = build_input(ReservationInput, ReservationCreate(**hotel.build_reservation_body()))

    run_in_job_scope(
        run_job, hotel, lambda scope: create_reservation(scope.suppress_notifications(), values)
    )

    assert hotel.load_resource("/reservations")["totalCount"] == 1
    assert list_kinds(hotel.owner) == []


def test_owners_only_alert_skips_staff(hotel, staff, run_job):
    kind = NotificationKind.REGISTRATION_STOPPED

    run_in_job_scope(
        run_job,
        hotel,
        lambda scope: notify_members(scope, kind, permission=Permission.MANAGE_CHANNELS),
    )

    assert (list_kinds(hotel.owner), list_kinds(staff)) == ([kind], [])


def test_rolled_back_transaction_leaves_no_notification(hotel, run_job):
    async def notify_and_fail(scope):
        await notify_members(scope, NotificationKind.REGISTRATION_STOPPED)
        raise RuntimeError("The write failed.")

    with pytest.raises(RuntimeError):
        run_in_job_scope(run_job, hotel, notify_and_fail)

    assert list_kinds(hotel.owner) == []
