from datetime import UTC, datetime

from dev.server.eturizem.certificates import create_authority, issue_pkcs12_file
from tests.support.registration import (
    find_attention_item,
    put_report,
    register_guest,
    set_up_registration,
    update_options,
)


def test_checked_in_guests_are_counted_with_deadline(hotel, reservation, guest):
    hotel.add_guest(reservation, firstName="Jonas")
    hotel.apply_action(reservation, "check-in")

    item = find_attention_item(hotel, "unregistered_guest")

    assert (item["count"], item["dueAt"]) == (2, "2027-06-10T22:00:00Z")
    assert [stay["id"] for stay in item["stays"]] == [reservation["id"]]


def test_registered_guest_is_not_counted(hotel, reservation, guest):
    hotel.apply_action(reservation, "check-in")
    register_guest(hotel, guest)

    assert find_attention_item(hotel, "unregistered_guest") is None


def test_unregistered_guest_is_counted_after_departure(hotel, reservation, guest, clock):
    hotel.apply_action(hotel.apply_action(reservation, "check-in"), "check-out")
    clock.advance_time(days=5)

    assert find_attention_item(hotel, "unregistered_guest")["stays"][0]["id"] == reservation["id"]


def test_failed_guest_is_counted(hotel, reservation):
    register_guest(hotel, hotel.add_guest(reservation, sex="X"))

    assert find_attention_item(hotel, "failed_registration")["count"] == 1


def test_property_without_set_up_counts_no_guest(hotel):
    hotel.create_checked_in_reservation()

    assert find_attention_item(hotel, "unregistered_guest") is None


def test_set_up_counts_only_guests_within_deadline(hotel, clock):
    hotel.create_checked_in_reservation()
    clock.advance_time(hours=13)
    recent_stay = hotel.create_checked_in_reservation(unitId=hotel.unit_b_id)

    set_up_registration(hotel)

    stays = find_attention_item(hotel, "unregistered_guest")["stays"]
    assert [stay["id"] for stay in stays] == [recent_stay["id"]]


def test_enabling_counts_guest_who_arrived_while_disabled(hotel, account):
    update_options(hotel, registrationEnabled=False)
    hotel.create_checked_in_reservation()

    update_options(hotel, registrationEnabled=True)

    assert find_attention_item(hotel, "unregistered_guest")["count"] == 1


def test_stopped_account_needs_attention(hotel, guest):
    set_up_registration(hotel, password="another")
    register_guest(hotel, guest)

    assert find_attention_item(hotel, "registration_stopped")


def test_certificate_needs_attention_before_expiry(hotel):
    certificate = issue_pkcs12_file(create_authority(), datetime(2027, 7, 1, tzinfo=UTC))
    set_up_registration(hotel, certificate=certificate)

    assert find_attention_item(hotel, "certificate_expiring")


def test_monthly_report_is_due_after_the_month(hotel, account, clock):
    clock.set_time("2027-07-01T08:00:00Z")

    assert find_attention_item(hotel, "monthly_report_due")


def test_sent_monthly_report_is_not_due(hotel, account, clock):
    clock.set_time("2027-07-01T08:00:00Z")

    put_report(hotel, month="2027-06-01", openDayCount=30)

    assert find_attention_item(hotel, "monthly_report_due") is None
