import pytest
from sqlalchemy import update

from keyrack.messaging.notifications.options import process_due_options
from keyrack.models.booking_page import BookingOrder
from keyrack.models.guest_site import HostProfile
from tests.support.bill_documents import save_profile
from tests.support.booking_page import (
    build_selection_query,
    build_two_unit_query,
    list_reservations,
    place_order,
    publish_page,
)
from tests.support.clients import read_error
from tests.support.feeds import load_attention_counts
from tests.support.guest_messages import REPLY_ADDRESS, load_drafts, store_reply_address


@pytest.fixture
def reservation(hotel, published_page):
    return place_order(hotel)[0]


def list_subjects(messages, reservation):
    return [message["Subject"].replace(f" {reservation['reference']}", "") for message in messages]


def test_waiting_request_needs_attention_until_it_is_answered(hotel, reservation):
    counts_before = load_attention_counts(hotel)

    hotel.apply_action(reservation, "accept")

    assert (counts_before, load_attention_counts(hotel)) == ({"booking_request": 1}, {})


@pytest.mark.parametrize(
    ("action", "expected"), [("accept", "confirmed"), ("decline", "cancelled")]
)
def test_answer_covers_every_unit_of_the_request(hotel, published_page, action, expected):
    reservations = place_order(hotel, build_two_unit_query(hotel))

    hotel.apply_action(reservations[1], action)

    assert [item["status"] for item in list_reservations(hotel)] == [expected] * 2


def test_answered_request_cannot_be_declined(hotel, reservation):
    accepted = hotel.apply_action(reservation, "accept")

    assert read_error(hotel.post_action(accepted, "decline")) == (422, "invalid_transition")


def test_answer_after_a_change_by_a_colleague_conflicts(hotel, reservation):
    hotel.update_reservation(reservation, adults=1)

    assert read_error(hotel.post_action(reservation, "accept")) == (409, "version_conflict")


def test_option_of_the_desk_is_no_request(hotel):
    option = hotel.create_reservation(holdUntil="2027-06-11T10:00:00Z")

    assert read_error(hotel.post_action(option, "accept")) == (422, "invalid_transition")


def test_guest_is_told_once_until_when_the_request_waits(reservation, deliver_outcomes):
    deliver_outcomes()

    [message] = deliver_outcomes()

    assert (message["To"], message["Reply-To"]) == ("katrin@example.com", REPLY_ADDRESS)
    assert "will answer by 11 June 2027, 12:00" in message.get_content()


def test_deposit_of_a_waiting_request_is_not_due_yet(hotel, deliver_outcomes):
    publish_page(hotel, depositPct="30")
    place_order(hotel)

    assert "once we have confirmed: €90.00" in deliver_outcomes()[0].get_content()


@pytest.mark.parametrize(
    ("action", "expected"),
    [
        ("accept", "Your reservation is confirmed"),
        ("confirm", "Your reservation is confirmed"),
        ("decline", "We can’t accept your request"),
        ("cancel", "We can’t accept your request"),
    ],
)
def test_guest_is_told_the_answer(hotel, reservation, deliver_outcomes, action, expected):
    deliver_outcomes()

    hotel.apply_action(reservation, action)

    assert list_subjects(deliver_outcomes(), reservation)[1:] == [expected]


def test_payment_confirms_the_request_and_tells_the_guest(hotel, reservation, deliver_outcomes):
    hotel.add_payment(reservation)

    assert list_subjects(deliver_outcomes(), reservation) == ["Your reservation is confirmed"]


def test_payment_on_one_unit_confirms_the_whole_request(hotel, published_page):
    first, _ = place_order(hotel, build_two_unit_query(hotel))

    hotel.add_payment(first)

    assert [item["status"] for item in list_reservations(hotel)] == ["confirmed"] * 2


def test_unanswered_request_expires_and_the_guest_is_told(
    reservation, clock, run_job, deliver_outcomes
):
    deliver_outcomes()
    clock.advance_time(hours=24)

    run_job(process_due_options)

    assert list_subjects(deliver_outcomes(), reservation)[1:] == ["Your request has expired"]


def test_declined_request_that_changes_before_its_delayed_mail_has_not_expired(
    hotel, reservation, clock, deliver_outcomes
):
    declined = hotel.apply_action(reservation, "decline")
    clock.advance_time(hours=25)

    hotel.add_payment(declined, amount="10")

    assert list_subjects(deliver_outcomes(), reservation) == ["We can’t accept your request"]


def test_confirmation_has_the_price_the_accepted_terms_and_the_seller(hotel, deliver_outcomes):
    save_profile(hotel)
    publish_page(hotel, confirmsInstantly=True, depositPct="30", terms={"en": "No parties."})
    place_order(hotel)
    publish_page(hotel, terms={"en": "Later terms."})

    [message] = deliver_outcomes()

    expected = ["Total: €300.00", "transfer: €90.00", "/stay/", "No parties.", "Vila Jezero d.o.o."]
    assert [text for text in expected if text not in message.get_content()] == []


@pytest.mark.parametrize(
    ("language", "expected"),
    [("sl", "je potrjena"), ("de", "ist bestätigt"), ("it", "è confermata")],
)
def test_mail_is_in_the_language_of_the_page(
    hotel, http_client, deliver_outcomes, language, expected
):
    publish_page(hotel, confirmsInstantly=True)
    http_client.headers["Accept-Language"] = language

    place_order(hotel, build_selection_query(hotel))

    assert deliver_outcomes()[0]["Subject"].endswith(expected)


def test_partly_confirmed_request_gets_one_mail_that_names_both_parts(
    hotel, published_page, deliver_outcomes
):
    first, second = place_order(hotel, build_two_unit_query(hotel))
    deliver_outcomes()
    hotel.apply_action(first, "cancel")
    deliver_outcomes()
    hotel.apply_action(second, "accept")

    [_, message] = deliver_outcomes()

    assert "Unit A: we are sorry" in message.get_content()
    assert "Total: €450.00" in message.get_content()


def test_mail_beyond_the_quota_goes_on_the_next_day(
    hotel, reservation, settings, clock, deliver_outcomes
):
    settings.guest_mail_daily_quota = 1
    hotel.apply_action(reservation, "accept")
    count_today = len(deliver_outcomes())

    clock.advance_time(days=1)

    assert (count_today, len(deliver_outcomes())) == (0, 1)


def test_no_mail_is_attempted_without_a_reply_address(
    reservation, database, deliver_outcomes, caplog
):
    database.execute(update(HostProfile).values(reply_address=None))

    assert (deliver_outcomes(), "cannot be mailed" in caplog.text) == ([], False)


@pytest.mark.parametrize(("today", "expected_count"), [("2027-07-04", 1), ("2027-07-05", 0)])
def test_mail_waits_for_a_new_reply_address_until_the_departure(
    hotel, reservation, database, clock, deliver_outcomes, today, expected_count
):
    hotel.apply_action(reservation, "accept")
    database.execute(update(HostProfile).values(reply_address=None))
    deliver_outcomes()
    clock.set_time(f"{today}T10:00:00Z")

    store_reply_address(database, hotel)

    assert len(deliver_outcomes()) == expected_count


def test_failing_mail_does_not_block_that_of_another_order(
    hotel, reservation, database, deliver_outcomes
):
    database.execute(update(BookingOrder).values(language="unsupported"))
    place_order(hotel, build_selection_query(hotel, hotel.unit_b_id), email="tina@example.com")

    assert [message["To"] for message in deliver_outcomes()] == ["tina@example.com"]


class TestBookingAgainAfterADecline:
    @pytest.fixture
    def rebooked(self, hotel, http_client):
        publish_page(hotel, depositPct="30")
        http_client.headers["Accept-Language"] = "it"
        declined = hotel.apply_action(place_order(hotel)[0], "decline")
        return hotel.apply_action(declined, "rebook")

    def test_guest_keeps_the_language_of_the_page(self, hotel, rebooked):
        assert load_drafts(hotel, rebooked)["guestLanguage"] == "it"

    def test_deposit_is_still_requested(self, rebooked):
        assert rebooked["requestedDeposit"] == "90.00"
