import re

import pytest
from sqlalchemy import update

from keyrack.models.reservations import Reservation
from tests.support.bill_documents import save_profile
from tests.support.groups import create_group
from tests.support.guest_messages import load_draft_body, load_drafts, put_template

OPTION_FIELDS = {
    "arrival": "2027-06-20",
    "departure": "2027-06-22",
    "holdUntil": "2027-06-13T16:00:00Z",
    "requestedDeposit": "60",
}


def list_kinds(hotel, reservation):
    return [draft["kind"] for draft in load_drafts(hotel, reservation)["items"]]


def list_links(body):
    return re.findall(r"http://\S+/stay/\S+", body)


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Arrival: Sunday, 20 June 2027, from 15:00"),
        ("sl", "Prihod: nedelja, 20. junij 2027, od 15:00"),
        ("de", "Anreise: Sonntag, 20. Juni 2027, ab 15:00 Uhr"),
        ("it", "Arrivo: domenica 20 giugno 2027, dalle 15:00"),
    ],
)
def test_dates_follow_the_language(hotel, reservation, language, expected):
    assert expected in load_draft_body(hotel, reservation, "confirmation", language)


def test_guests_language_is_proposed(hotel):
    reservation = hotel.create_reservation(guestCountry="IT")

    assert load_drafts(hotel, reservation)["guestLanguage"] == "it"


def test_values_are_marked(hotel, reservation):
    put_template(hotel)

    draft = load_drafts(hotel, reservation)["items"][0]

    assert [(part["text"], part["isValue"]) for part in draft["texts"]["en"]["bodyParts"]] == [
        ("Hi ", False),
        ("Lena Hoffmann", True),
        ("!", False),
    ]


def test_placeholder_in_a_name_stays_text(hotel):
    put_template(hotel)
    reservation = hotel.create_reservation(mainGuestName="{link} <b>\\1")

    assert load_draft_body(hotel, reservation, "confirmation") == "Hi {link} <b>\\1!"


def test_balance_follows_a_payment(hotel, reservation):
    hotel.add_payment(reservation)

    assert "Left to pay: €150.00" in load_draft_body(hotel, reservation, "arrival")


def test_paid_stay_has_no_line_for_the_balance(hotel, reservation):
    hotel.add_payment(reservation, amount="200")

    assert "Left to pay" not in load_draft_body(hotel, reservation, "arrival")


def test_omitted_lines_leave_no_gap(hotel, reservation):
    assert "\n\n\n" not in load_draft_body(hotel, reservation, "arrival")


@pytest.mark.parametrize("column", ["price_estimated", "price_is_payout"])
def test_price_that_the_guest_has_not_seen_is_left_out(hotel, reservation, database, column):
    database.execute(update(Reservation).values({column: True}))

    assert "€" not in load_draft_body(hotel, reservation, "confirmation")


def test_unnamed_guest_is_not_greeted_by_the_channels_name(hotel):
    channel_id = hotel.find_channel_id("Airbnb")
    reservation = hotel.create_reservation(mainGuestName="Airbnb", channelId=channel_id)

    assert "Airbnb" not in load_draft_body(hotel, reservation, "arrival")


def test_offer_names_the_local_end_of_the_option(hotel):
    option = hotel.create_reservation(**OPTION_FIELDS)

    assert "until 13/06/2027, 18:00" in load_draft_body(hotel, option, "offer")


def test_offer_asks_for_the_deposit_by_transfer(hotel):
    save_profile(hotel)
    option = hotel.create_reservation(**OPTION_FIELDS)

    body = load_draft_body(hotel, option, "offer")

    assert "a deposit of €60.00.\nIBAN: SI56 2633 0001 2039 086\nPayment reference: RF" in body


def test_reminder_asks_for_the_unpaid_part_of_the_deposit(hotel):
    option = hotel.create_reservation(**OPTION_FIELDS)
    hotel.add_payment(option)

    assert "Deposit to pay now: €10.00" in load_draft_body(hotel, option, "deposit")


def test_link_is_the_same_in_later_drafts(hotel, reservation):
    [link] = list_links(load_draft_body(hotel, reservation, "check_in_link"))

    assert list_links(load_draft_body(hotel, reservation, "arrival")) == [link]


def test_link_opens_the_guests_page(hotel, reservation, anonymous):
    [link] = list_links(load_draft_body(hotel, reservation, "check_in_link"))

    assert reservation["reference"] in anonymous.get(link).text


def test_expired_link_is_left_out(hotel, reservation, clock):
    clock.advance_time(days=60)

    assert list_links(load_draft_body(hotel, reservation, "confirmation")) == []


def test_option_is_not_offered_a_confirmation(hotel):
    option = hotel.create_reservation(**OPTION_FIELDS)

    assert list_kinds(hotel, option) == ["offer", "deposit", "custom"]


def test_cancelled_stay_has_only_a_blank_message(hotel, reservation):
    hotel.apply_action(reservation, "cancel")

    assert list_kinds(hotel, reservation) == ["custom"]


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-06-16", "confirmation"), ("2027-06-17", "arrival"), ("2027-06-21", "custom")],
)
def test_suggestion_follows_the_date(hotel, reservation, clock, now, expected):
    clock.set_time(f"{now}T10:00:00Z")

    assert load_drafts(hotel, reservation)["suggestedKind"] == expected


@pytest.mark.parametrize(
    ("phone", "country", "expected"),
    [
        ("+49 (0) 171 5550142", None, "+491715550142"),
        ("0049 171 5550142", None, "+491715550142"),
        ("0171 5550142", "DE", "+491715550142"),
        ("041 234 567", None, "+38641234567"),
        ("12", "DE", None),
        ("ask at the desk", None, None),
    ],
)
def test_phone_number_gets_its_country_code(hotel, phone, country, expected):
    reservation = hotel.create_reservation(phone=phone, guestCountry=country)

    assert load_drafts(hotel, reservation)["internationalPhone"] == expected


def test_profile_is_written_to_at_its_own_address(hotel, reservation):
    hotel.create_reservation(contactId=reservation["contactId"], email="new@example.com")

    assert load_drafts(hotel, reservation, addressee="contact")["email"] == "new@example.com"


def test_group_message_has_a_link_for_each_room(hotel):
    member = create_group(hotel)["reservations"][0]

    body = load_draft_body(hotel, member, "check_in_link", addressee="group")

    assert re.findall(r"^(Unit \w): http", body, re.MULTILINE) == ["Unit A", "Unit B"]


def test_group_message_has_the_joint_balance(hotel):
    member = create_group(hotel)["reservations"][0]

    assert "Left to pay: €500.00" in load_draft_body(hotel, member, "arrival", addressee="group")


def test_group_message_leaves_out_a_cancelled_room(hotel):
    kept, cancelled = create_group(hotel)["reservations"]
    hotel.apply_action(cancelled, "cancel")

    assert "Accommodation: Unit A\n" in load_draft_body(hotel, kept, "arrival", addressee="group")
