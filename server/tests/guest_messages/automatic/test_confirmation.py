import pytest
from sqlalchemy import update

from keyrack.guest_site.booking.outcome_mail import mail_order_outcomes
from keyrack.models.reservations import Reservation
from tests.guest_messages.automatic.support import (
    book_stay,
)
from tests.integrations.imports.support import SHEET_ROW, import_records
from tests.support.booking_page import place_order, publish_page
from tests.support.guest_messages import (
    GUEST_ADDRESS,
    list_messages,
    put_template,
    read_attachment_text,
    record_opened_message,
    send_mail,
    store_reply_address,
)


@pytest.fixture(autouse=True)
def enable_confirmation(enable_mail):
    enable_mail("confirmation")


def test_it_is_in_the_guests_language(hotel, deliver_due_mail):
    book_stay(hotel, guestCountry="DE")

    assert deliver_due_mail()[0]["Subject"].startswith("Buchungsbestätigung KR-")


def test_it_has_the_bill(hotel, deliver_due_mail):
    book_stay(hotel, guestCountry="DE")

    assert "Offener Betrag" in read_attachment_text(deliver_due_mail()[0])


def test_it_has_no_bill_with_an_estimated_price(hotel, deliver_due_mail, database):
    book_stay(hotel)
    database.execute(update(Reservation).values(price_estimated=True))

    assert not deliver_due_mail()[0].is_multipart()


def test_it_is_listed_as_automatic(hotel, deliver_due_mail):
    reservation = book_stay(hotel)

    deliver_due_mail()

    assert [item["isAutomatic"] for item in list_messages(hotel, reservation)] == [True]


def test_it_goes_once(hotel, deliver_due_mail):
    reservation = book_stay(hotel)
    deliver_due_mail()

    hotel.update_reservation(reservation, departure="2027-06-23")

    assert len(deliver_due_mail()) == 1


def test_each_property_follows_its_own_setting(hotel, other_hotel, database, deliver_due_mail):
    store_reply_address(database, other_hotel)
    book_stay(other_hotel, email="tina@example.com")
    book_stay(hotel)

    assert [mail["To"] for mail in deliver_due_mail()] == [GUEST_ADDRESS]


def test_option_gets_none(hotel, deliver_due_mail):
    book_stay(hotel, holdUntil="2027-06-18T10:00:00Z")

    assert deliver_due_mail() == []


def test_option_gets_it_once_it_is_paid(hotel, deliver_due_mail, clock):
    option = book_stay(hotel, holdUntil="2027-06-18T10:00:00Z")
    clock.advance_time(days=5)

    hotel.add_payment(option)

    assert len(deliver_due_mail()) == 1


def test_cancelled_stay_gets_none(hotel, deliver_due_mail):
    hotel.apply_action(book_stay(hotel), "cancel")

    assert deliver_due_mail() == []


def test_imported_stay_gets_none(hotel, deliver_due_mail):
    import_records(hotel, SHEET_ROW | {"Email": GUEST_ADDRESS})

    assert deliver_due_mail() == []


def test_stay_that_is_entered_afterwards_gets_none(hotel, deliver_due_mail):
    book_stay(hotel, arrival="2027-06-01", departure="2027-06-03")

    assert deliver_due_mail() == []


def test_booking_while_it_was_off_gets_none(hotel, enable_mail, deliver_due_mail, clock):
    enable_mail("confirmation", isEnabled=False)
    reservation = book_stay(hotel)
    clock.advance_time(minutes=1)

    enable_mail("confirmation")
    hotel.update_reservation(reservation, adults=1)

    assert deliver_due_mail() == []


@pytest.mark.parametrize(("delay_days", "expected_count"), [(1, 1), (3, 0)])
def test_late_address_gets_it_for_two_days(
    hotel, deliver_due_mail, clock, delay_days, expected_count
):
    reservation = book_stay(hotel, email=None)
    clock.advance_time(days=delay_days)

    hotel.update_reservation(reservation, email=GUEST_ADDRESS)

    assert len(deliver_due_mail()) == expected_count


def test_website_booking_gets_only_the_pages_own(hotel, run_job, deliver_due_mail):
    publish_page(hotel)
    reservation = hotel.apply_action(place_order(hotel)[0], "accept")

    deliver_due_mail()
    run_job(mail_order_outcomes)
    deliver_due_mail()

    assert [item["kind"] for item in list_messages(hotel, reservation)] == ["confirmation"]


def test_members_own_mail_replaces_it(hotel, deliver_due_mail):
    send_mail(hotel.owner, book_stay(hotel), kind="confirmation")

    assert len(deliver_due_mail()) == 1


def test_message_opened_in_another_app_does_not_replace_it(hotel, deliver_due_mail):
    record_opened_message(hotel.owner, book_stay(hotel), kind="confirmation")

    assert len(deliver_due_mail()) == 1


def test_template_without_a_remaining_line_is_not_sent_blank(hotel, deliver_due_mail):
    put_template(hotel, body="Welcome, {guest_name}! Yours, {sender_name}")
    book_stay(hotel)

    assert "Your reservation is confirmed." in deliver_due_mail()[0].get_body().get_content()
