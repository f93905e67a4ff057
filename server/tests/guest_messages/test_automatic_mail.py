"""The clock starts on 10 June at 12:00 in Ljubljana, where 07:00 UTC is the sending time."""

import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from keyrack.guest_messages.automatic import send_automatic_mail
from keyrack.guest_site.booking.outcome_mail import mail_order_outcomes
from keyrack.models.guest_site import HostProfile
from keyrack.models.reservations import Reservation
from tests.integrations.imports.support import SHEET_ROW, import_records
from tests.support.booking_page import place_order, publish_page
from tests.support.clients import read_body, read_error
from tests.support.groups import build_reservation_group_body, create_group, create_spare_unit_id
from tests.support.guest_messages import (
    GUEST_ADDRESS,
    list_messages,
    put_automatic_mail,
    put_template,
    read_attachment_text,
    record_opened_message,
    send_mail,
    store_reply_address,
)
from tests.support.notifications import list_kinds

STAY_FIELDS = {"arrival": "2027-06-20", "departure": "2027-06-22", "email": GUEST_ADDRESS}


@pytest.fixture
def enable_mail(mailing_hotel):
    def change_setting(kind, **fields):
        put_automatic_mail(mailing_hotel, kind, **fields).raise_for_status()

    return change_setting


@pytest.fixture
def deliver_due_mail(run_job, deliver_mail, clock):
    """Run the job, at the UTC time `now` if given, and return all mail of the test."""

    def run_and_deliver(now=None):
        if now:
            clock.set_time(f"{now}:00Z")
        run_job(send_automatic_mail)
        return deliver_mail()

    return run_and_deliver


def book_stay(hotel, **fields):
    return hotel.create_reservation(**STAY_FIELDS | fields)


def book_three_rooms(hotel, **third_room_fields):
    body = build_reservation_group_body(hotel, **STAY_FIELDS)
    unit_id = create_spare_unit_id(hotel, "Unit C")
    body["reservations"].append(body["reservations"][0] | {"unitId": unit_id} | third_room_fields)
    return read_body(hotel.owner.post("/reservation-groups", body))["reservations"]


def list_unit_lines(mails):
    bodies = [mail.get_body().get_content() for mail in mails]
    return sorted(re.findall(r"Accommodation: ([\w ,]+)", "\n".join(bodies)))


def test_all_are_off_by_default(mailing_hotel):
    settings = mailing_hotel.load_resource("/message-settings")

    assert [item["isEnabled"] for item in settings["automaticMails"]] == [False] * 3


def test_turning_one_on_needs_a_reply_address(hotel):
    assert read_error(put_automatic_mail(hotel, "thanks")) == (409, "reply_address_required")


class TestConfirmation:
    @pytest.fixture(autouse=True)
    def enable_confirmation(self, enable_mail):
        enable_mail("confirmation")

    def test_it_is_in_the_guests_language(self, hotel, deliver_due_mail):
        book_stay(hotel, guestCountry="DE")

        assert deliver_due_mail()[0]["Subject"].startswith("Buchungsbestätigung KR-")

    def test_it_has_the_bill(self, hotel, deliver_due_mail):
        book_stay(hotel, guestCountry="DE")

        assert "Offener Betrag" in read_attachment_text(deliver_due_mail()[0])

    def test_it_has_no_bill_with_an_estimated_price(self, hotel, deliver_due_mail, database):
        book_stay(hotel)
        database.execute(update(Reservation).values(price_estimated=True))

        assert not deliver_due_mail()[0].is_multipart()

    def test_it_is_listed_as_automatic(self, hotel, deliver_due_mail):
        reservation = book_stay(hotel)

        deliver_due_mail()

        assert [item["isAutomatic"] for item in list_messages(hotel, reservation)] == [True]

    def test_it_goes_once(self, hotel, deliver_due_mail):
        reservation = book_stay(hotel)
        deliver_due_mail()

        hotel.update_reservation(reservation, departure="2027-06-23")

        assert len(deliver_due_mail()) == 1

    def test_concurrent_jobs_send_it_once(self, hotel, run_job, deliver_mail):
        book_stay(hotel)

        with ThreadPoolExecutor(3) as executor:
            list(executor.map(run_job, [send_automatic_mail] * 3))

        assert len(deliver_mail()) == 1

    def test_each_property_follows_its_own_setting(
        self, hotel, other_hotel, database, deliver_due_mail
    ):
        store_reply_address(database, other_hotel)
        book_stay(other_hotel, email="tina@example.com")
        book_stay(hotel)

        assert [mail["To"] for mail in deliver_due_mail()] == [GUEST_ADDRESS]

    def test_option_gets_none(self, hotel, deliver_due_mail):
        book_stay(hotel, holdUntil="2027-06-18T10:00:00Z")

        assert deliver_due_mail() == []

    def test_option_gets_it_once_it_is_paid(self, hotel, deliver_due_mail, clock):
        option = book_stay(hotel, holdUntil="2027-06-18T10:00:00Z")
        clock.advance_time(days=5)

        hotel.add_payment(option)

        assert len(deliver_due_mail()) == 1

    def test_cancelled_stay_gets_none(self, hotel, deliver_due_mail):
        hotel.apply_action(book_stay(hotel), "cancel")

        assert deliver_due_mail() == []

    def test_imported_stay_gets_none(self, hotel, deliver_due_mail):
        import_records(hotel, SHEET_ROW | {"Email": GUEST_ADDRESS})

        assert deliver_due_mail() == []

    def test_stay_that_is_entered_afterwards_gets_none(self, hotel, deliver_due_mail):
        book_stay(hotel, arrival="2027-06-01", departure="2027-06-03")

        assert deliver_due_mail() == []

    def test_booking_while_it_was_off_gets_none(self, hotel, enable_mail, deliver_due_mail, clock):
        enable_mail("confirmation", isEnabled=False)
        reservation = book_stay(hotel)
        clock.advance_time(minutes=1)

        enable_mail("confirmation")
        hotel.update_reservation(reservation, adults=1)

        assert deliver_due_mail() == []

    @pytest.mark.parametrize(("delay_days", "expected_count"), [(1, 1), (3, 0)])
    def test_late_address_gets_it_for_two_days(
        self, hotel, deliver_due_mail, clock, delay_days, expected_count
    ):
        reservation = book_stay(hotel, email=None)
        clock.advance_time(days=delay_days)

        hotel.update_reservation(reservation, email=GUEST_ADDRESS)

        assert len(deliver_due_mail()) == expected_count

    def test_website_booking_gets_only_the_pages_own(self, hotel, run_job, deliver_due_mail):
        publish_page(hotel)
        reservation = hotel.apply_action(place_order(hotel)[0], "accept")

        deliver_due_mail()
        run_job(mail_order_outcomes)
        deliver_due_mail()

        assert [item["kind"] for item in list_messages(hotel, reservation)] == ["confirmation"]

    def test_members_own_mail_replaces_it(self, hotel, deliver_due_mail):
        send_mail(hotel.owner, book_stay(hotel), kind="confirmation")

        assert len(deliver_due_mail()) == 1

    def test_message_opened_in_another_app_does_not_replace_it(self, hotel, deliver_due_mail):
        record_opened_message(hotel.owner, book_stay(hotel), kind="confirmation")

        assert len(deliver_due_mail()) == 1

    def test_group_with_one_address_gets_one(self, hotel, deliver_due_mail):
        create_group(hotel, **STAY_FIELDS)

        [mail] = deliver_due_mail()

        assert "Accommodation: Unit A, Unit B" in mail.get_body().get_content()

    def test_room_with_its_own_address_gets_only_its_own_link(self, hotel, deliver_due_mail):
        member = create_group(hotel, **STAY_FIELDS)["reservations"][1]
        hotel.update_reservation(member, email="tina@example.com")

        bodies = [mail.get_body().get_content() for mail in deliver_due_mail()]

        assert [body.count("/stay/") for body in bodies] == [1, 1]

    def test_rooms_that_share_an_address_get_one(self, hotel, deliver_due_mail):
        book_three_rooms(hotel, email="tina@example.com")

        assert list_unit_lines(deliver_due_mail()) == ["Unit A, Unit B", "Unit C"]

    def test_bill_has_only_the_rooms_of_its_address(self, hotel, deliver_due_mail):
        book_three_rooms(hotel, email="tina@example.com")

        [mail] = [mail for mail in deliver_due_mail() if mail["To"] == GUEST_ADDRESS]

        assert "Balance due €500.00" in read_attachment_text(mail)

    def test_template_without_a_remaining_line_is_not_sent_blank(self, hotel, deliver_due_mail):
        put_template(hotel, body="Welcome, {guest_name}! Yours, {sender_name}")
        book_stay(hotel)

        assert "Your reservation is confirmed." in deliver_due_mail()[0].get_body().get_content()

    def test_none_is_attempted_without_a_reply_address(
        self, hotel, deliver_due_mail, database, caplog
    ):
        book_stay(hotel)
        database.execute(update(HostProfile).values(reply_address=None))

        assert (deliver_due_mail(), "failed" in caplog.text) == ([], False)

    def test_cancellation_discards_it_from_the_outbox(self, hotel, run_job, deliver_mail):
        reservation = book_stay(hotel)
        run_job(send_automatic_mail)

        hotel.apply_action(reservation, "cancel")

        assert (deliver_mail(), list_messages(hotel, reservation)) == ([], [])

    def test_discarded_group_mail_goes_for_the_other_rooms(self, hotel, run_job, deliver_due_mail):
        members = book_three_rooms(hotel)
        run_job(send_automatic_mail)

        hotel.apply_action(members[2], "cancel")

        assert list_unit_lines(deliver_due_mail()) == ["Unit A, Unit B"]

    def test_cancellation_keeps_a_members_own_mail(self, hotel, deliver_mail):
        reservation = book_stay(hotel)
        send_mail(hotel.owner, reservation, kind="confirmation")

        hotel.apply_action(reservation, "cancel")

        assert len(deliver_mail()) == 1

    def test_failure_is_told_to_the_team_once(self, hotel, staff, deliver_due_mail, smtp_server):
        smtp_server.recipient_reply = "550 No such user"
        book_stay(hotel)

        deliver_due_mail()
        deliver_due_mail()

        assert list_kinds(staff).count("message_failed") == 1

    @pytest.mark.parametrize(
        ("now", "expected"), [("2027-06-10T21:59", 1), ("2027-06-10T22:00", 2)]
    )
    def test_it_waits_for_the_next_days_quota(
        self, hotel, deliver_due_mail, settings, now, expected
    ):
        settings.guest_mail_daily_quota = 1
        book_stay(hotel)
        book_stay(hotel, unitId=hotel.unit_b_id)
        deliver_due_mail()

        assert len(deliver_due_mail(now)) == expected


class TestArrival:
    @pytest.fixture(autouse=True)
    def enable_arrival(self, enable_mail):
        enable_mail("arrival", dayCount=3)

    @pytest.mark.parametrize(
        ("now", "expected"), [("2027-06-17T06:59", 0), ("2027-06-17T07:00", 1)]
    )
    def test_it_goes_at_nine_local_time(self, reservation, deliver_due_mail, now, expected):
        assert len(deliver_due_mail(now)) == expected

    @pytest.mark.parametrize(
        ("now", "expected"), [("2027-06-17T07:00", 0), ("2027-06-22T07:00", 1)]
    )
    def test_it_follows_changed_dates(self, hotel, reservation, deliver_due_mail, now, expected):
        hotel.update_reservation(reservation, arrival="2027-06-25", departure="2027-06-27")

        assert len(deliver_due_mail(now)) == expected

    def test_it_is_not_repeated_after_a_change(self, hotel, reservation, deliver_due_mail):
        deliver_due_mail("2027-06-17T07:00")

        hotel.update_reservation(reservation, arrival="2027-06-25", departure="2027-06-27")

        assert len(deliver_due_mail("2027-06-22T07:00")) == 1

    def test_cancelled_stay_gets_none(self, hotel, reservation, deliver_due_mail):
        hotel.apply_action(reservation, "cancel")

        assert deliver_due_mail("2027-06-17T07:00") == []

    def test_moment_before_it_was_turned_on_is_skipped(self, hotel, deliver_due_mail):
        book_stay(hotel, arrival="2027-06-13")

        assert deliver_due_mail() == []

    def test_turning_it_on_again_keeps_what_is_due(
        self, reservation, enable_mail, deliver_due_mail, clock
    ):
        clock.set_time("2027-06-17T08:00:00Z")

        enable_mail("arrival")

        assert len(deliver_due_mail()) == 1

    def test_none_goes_once_it_is_turned_off(self, reservation, enable_mail, deliver_due_mail):
        enable_mail("arrival", isEnabled=False)

        assert deliver_due_mail("2027-06-17T07:00") == []

    @pytest.mark.parametrize(("booking_date", "expected"), [("2027-06-19", 1), ("2027-06-20", 0)])
    def test_late_booking_gets_it_unless_it_is_for_today(
        self, hotel, deliver_due_mail, clock, booking_date, expected
    ):
        clock.set_time(f"{booking_date}T12:00:00Z")

        book_stay(hotel)

        assert len(deliver_due_mail()) == expected

    def test_rooms_that_arrive_together_get_one(self, hotel, deliver_due_mail):
        book_three_rooms(hotel, arrival="2027-06-21")

        assert list_unit_lines(deliver_due_mail("2027-06-17T07:00")) == ["Unit A, Unit B"]

    def test_booking_again_does_not_repeat_it(self, hotel, reservation, deliver_due_mail):
        deliver_due_mail("2027-06-17T07:00")

        hotel.apply_action(hotel.apply_action(reservation, "cancel"), "rebook")

        assert len(deliver_due_mail()) == 1

    def test_stay_that_is_booked_again_earlier_gets_it(self, hotel, reservation, deliver_due_mail):
        hotel.apply_action(hotel.apply_action(reservation, "cancel"), "rebook")

        assert len(deliver_due_mail("2027-06-17T07:00")) == 1

    def test_imported_future_stay_gets_it(self, hotel, deliver_due_mail):
        import_records(hotel, SHEET_ROW | {"Email": GUEST_ADDRESS})

        assert len(deliver_due_mail("2027-06-30T07:00")) == 1

    def test_none_goes_after_the_day_of_arrival(self, reservation, deliver_due_mail):
        assert deliver_due_mail("2027-06-21T07:00") == []


class TestThanks:
    @pytest.fixture(autouse=True)
    def enable_thanks(self, enable_mail):
        enable_mail("thanks", dayCount=1)

    @pytest.fixture
    def departed_stay(self, hotel, clock):
        stay = hotel.create_checked_in_reservation(email=GUEST_ADDRESS)
        clock.set_time("2027-06-12T08:00:00Z")
        return hotel.apply_action(stay, "check-out")

    @pytest.mark.parametrize(
        ("now", "expected"), [("2027-06-13T06:59", 0), ("2027-06-13T07:00", 1)]
    )
    def test_it_goes_the_day_after_check_out(self, departed_stay, deliver_due_mail, now, expected):
        assert len(deliver_due_mail(now)) == expected

    def test_undone_check_out_gets_none(self, hotel, departed_stay, deliver_due_mail):
        hotel.apply_action(departed_stay, "undo-check-out")

        assert deliver_due_mail("2027-06-13T07:00") == []

    def test_guest_who_never_arrived_gets_none(self, reservation, deliver_due_mail):
        assert deliver_due_mail("2027-06-23T07:00") == []

    def test_imported_past_stay_gets_none(self, hotel, deliver_due_mail, clock):
        clock.set_time("2027-07-06T06:00:00Z")
        import_records(hotel, SHEET_ROW | {"Email": GUEST_ADDRESS})

        assert deliver_due_mail("2027-07-06T07:00") == []

    def test_moment_before_it_was_turned_on_is_skipped(
        self, departed_stay, enable_mail, deliver_due_mail, clock
    ):
        enable_mail("thanks", isEnabled=False)
        clock.set_time("2027-06-13T07:01:00Z")

        enable_mail("thanks")

        assert deliver_due_mail() == []
