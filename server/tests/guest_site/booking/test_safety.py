import asyncio
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from keyrack.api.booking_site import ORDER_LIMIT
from keyrack.guest_site.booking.drafts import (
    CLIENT_MAIL_LIMIT,
    PROPERTY_MAIL_LIMIT,
    RECIPIENT_MAIL_LIMIT,
)
from keyrack.guest_site.booking.views import SEARCH_LIMIT
from keyrack.integrations.icalendar import scheduling
from keyrack.integrations.icalendar.scheduling import claim_feeds, poll_feed
from keyrack.models.feeds import CalendarFeed
from tests.support.bills import create_extra
from tests.support.booking_page import (
    BOOKER_FIELDS,
    PAGE_PATH,
    STAY_QUERY,
    build_selection_query,
    build_two_unit_query,
    create_draft,
    list_reservations,
    place_order,
    post_details,
    publish_page,
    submit_form,
    submit_order,
    update_listing,
    update_page,
)
from tests.support.feeds import PAST_EVENT, build_airbnb_stay, build_calendar, connect_feed
from tests.support.guest_pages import read_page_text
from tests.support.processes import TIMEOUT_SECONDS
from tests.support.rates import insert_day_rate

STAY_DATES = {"arrival": "2027-07-01", "departure": "2027-07-04"}
UNAVAILABLE_TEXT = "Sorry, this is no longer available"

pytestmark = pytest.mark.usefixtures("published_page")


@pytest.fixture
def order_page(hotel, http_client):
    return http_client.get(create_draft(hotel))


@pytest.fixture
def stale_feed(hotel, order_page, clock):
    """Its channel has sold the draft's nights since the last poll."""
    feed = connect_feed(hotel)
    feed.sync_events(PAST_EVENT)
    feed.network.set_response(content=build_calendar(build_airbnb_stay("07-02", "07-03")))
    clock.advance_time(minutes=2)
    return feed


def test_draft_and_its_opened_link_hold_no_night(hotel, order_page):
    reservation = hotel.create_reservation(**STAY_DATES)

    assert [item["id"] for item in list_reservations(hotel)] == [reservation["id"]]


def test_refusal_says_nothing_about_the_other_guest(hotel, order_page, http_client):
    other = hotel.create_reservation(**STAY_DATES)

    response = submit_form(http_client, order_page)

    assert UNAVAILABLE_TEXT in read_page_text(response, 409)
    assert [
        name for name in ("id", "reference", "mainGuestName") if other[name] in response.text
    ] == []


def test_order_obeys_a_new_restriction(hotel, order_page, http_client, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", min_stay=5)

    response = submit_form(http_client, order_page, overrideRestrictions="true")

    assert UNAVAILABLE_TEXT in read_page_text(response, 409)


def test_order_obeys_a_unit_that_is_no_longer_offered(hotel, order_page, http_client):
    update_listing(hotel, hotel.unit_a_id, isOffered=False)

    assert UNAVAILABLE_TEXT in read_page_text(submit_form(http_client, order_page), 409)


def test_order_of_several_units_books_none_if_one_is_gone(hotel, http_client):
    order_page = http_client.get(create_draft(hotel, build_two_unit_query(hotel)))
    other = hotel.create_reservation(unitId=hotel.unit_b_id, **STAY_DATES)

    submit_form(http_client, order_page)

    assert [item["id"] for item in list_reservations(hotel)] == [other["id"]]


def test_order_refreshes_a_stale_feed_first(stale_feed, order_page, http_client):
    assert UNAVAILABLE_TEXT in read_page_text(submit_form(http_client, order_page), 409)


def test_order_waits_for_a_poll_that_is_already_running(
    context, stale_feed, order_page, http_client, monkeypatch
):
    portal, is_waiting = http_client.portal, Event()
    [lease] = portal.call(claim_feeds, context, CalendarFeed.id == stale_feed.id, 1)

    async def signal_and_sleep(seconds):
        is_waiting.set()
        await asyncio.wait([asyncio.Future()], timeout=seconds)

    monkeypatch.setattr(scheduling.asyncio, "sleep", signal_and_sleep)

    with ThreadPoolExecutor(1) as executor:
        pending_order = executor.submit(submit_form, http_client, order_page)
        assert is_waiting.wait(TIMEOUT_SECONDS)
        portal.call(poll_feed, context, lease)

    assert UNAVAILABLE_TEXT in read_page_text(pending_order.result(), 409)


def test_changed_price_books_nothing_and_names_both_totals(
    hotel, order_page, http_client, database
):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", price=150)

    response = submit_form(http_client, order_page)

    assert "changed from €300.00 to €350.00" in read_page_text(response, 409)
    assert list_reservations(hotel) == []


def test_new_consent_books_at_the_changed_price(hotel, order_page, http_client, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", price=150)

    submit_form(http_client, submit_form(http_client, order_page))

    assert list_reservations(hotel)[0]["totalPrice"] == "350.00"


def test_changed_terms_need_new_consent(hotel, order_page, http_client):
    update_page(hotel, terms={"en": "No pets."})

    assert "terms have just changed" in read_page_text(submit_form(http_client, order_page), 409)


def test_no_field_sets_a_price(hotel):
    prices = {"totalPrice": "1", "total_price": "1", "total": "1", "price": "1", "amount": "1"}

    submit_order(
        hotel, create_draft(hotel, build_selection_query(hotel, **prices), **prices), **prices
    )

    assert list_reservations(hotel)[0]["billAmount"] == "300.00"


def test_hidden_extra_cannot_be_chosen(hotel):
    extra = create_extra(hotel)
    update_page(hotel, hiddenExtraIds=[extra["id"]])
    query = build_selection_query(hotel, extra=f"{extra['id'].replace('-', '')}-1")

    assert place_order(hotel, query)[0]["charges"] == []


@pytest.mark.parametrize(
    ("adults", "choice"),
    [(3, "{a}-3-0"), (2, "{a}-1-0"), (2, "{a}-1-0_{a}-1-0"), (2, "{other}-2-0")],
)
def test_choice_that_the_page_does_not_offer_returns_to_the_search(
    hotel, other_hotel, http_client, adults, choice
):
    choice = choice.format(
        a=hotel.unit_a_id.replace("-", ""), other=other_hotel.unit_a_id.replace("-", "")
    )

    response = http_client.get(
        f"{PAGE_PATH}/details", params=STAY_QUERY | {"adults": adults, "choice": choice}
    )

    assert response.url.path == PAGE_PATH


def test_link_does_not_open_on_another_page(hotel, other_hotel, http_client):
    link_path = create_draft(hotel).replace(PAGE_PATH, publish_page(other_hotel))

    assert http_client.get(link_path).status_code == 404


def test_link_with_a_wrong_signature_is_not_found(hotel, http_client):
    link_path = create_draft(hotel).rpartition(".")[0] + "." + "0" * 32

    assert http_client.get(link_path).status_code == 404


def test_link_does_not_reveal_a_guest_link_that_replaces_a_revoked_one(hotel, http_client, clock):
    link_path = create_draft(hotel)
    submit_order(hotel, link_path)
    guest_link_path = f"/reservations/{list_reservations(hotel)[0]['id']}/guest-link"
    clock.advance_time(minutes=1)

    hotel.owner.delete(guest_link_path).raise_for_status()
    hotel.owner.post(guest_link_path).raise_for_status()

    assert http_client.get(link_path).status_code == 404


def test_link_stops_leading_to_the_guest_page_after_a_day(hotel, http_client, clock):
    link_path = create_draft(hotel)
    submit_order(hotel, link_path)
    clock.advance_time(days=1)

    assert http_client.get(link_path).status_code == 404


def test_order_from_another_site_is_refused(hotel, http_client):
    response = http_client.post(create_draft(hotel), headers={"Sec-Fetch-Site": "cross-site"})

    assert response.status_code == 403


def test_mailed_link_carries_no_text_of_the_visitor(hotel, deliver_mail):
    post_details(hotel, name="Buy pills", phone="Buy pills", message="Buy pills")

    [message] = deliver_mail()

    assert "pills" not in message["Subject"] + message.get_content()


def test_form_with_the_hidden_field_filled_seems_sent_but_mails_nothing(hotel, deliver_mail):
    response = post_details(hotel, homepage="https://spam.example")

    assert (response.url.path, deliver_mail()) == (f"{PAGE_PATH}/sent", [])


def test_form_without_its_token_mails_nothing(hotel, deliver_mail):
    assert (post_details(hotel, token="").status_code, deliver_mail()) == (422, [])


def test_outdated_form_can_be_sent_again_with_its_values(hotel, http_client, clock, deliver_mail):
    details_page = http_client.get(f"{PAGE_PATH}/details", params=build_selection_query(hotel))
    clock.advance_time(hours=3)
    refusal = submit_form(http_client, details_page, **BOOKER_FIELDS)

    submit_form(http_client, refusal)

    assert (refusal.status_code, len(deliver_mail())) == (422, 1)


def test_searches_are_limited_per_client(http_client, exhaust_limit):
    exhaust_limit(SEARCH_LIMIT, "testclient")

    assert http_client.get(PAGE_PATH, params=STAY_QUERY).status_code == 429


@pytest.mark.parametrize(
    ("limit", "subject"),
    [
        (CLIENT_MAIL_LIMIT, "testclient"),
        (RECIPIENT_MAIL_LIMIT, BOOKER_FIELDS["email"]),
        (PROPERTY_MAIL_LIMIT, None),
    ],
    ids=["client", "recipient", "property"],
)
def test_mailed_links_are_limited(hotel, exhaust_limit, deliver_mail, limit, subject):
    exhaust_limit(limit, subject or hotel.id)

    response = post_details(hotel)

    assert "can’t send another link" in read_page_text(response, 429)
    assert deliver_mail() == []


def test_attempts_to_order_are_limited_per_link(hotel, http_client):
    link_path = create_draft(hotel)

    responses = [http_client.post(link_path) for _ in range(ORDER_LIMIT.max_attempts + 1)]

    assert [response.status_code for response in responses[-2:]] == [409, 429]


def test_one_address_has_at_most_two_waiting_requests(hotel):
    place_order(hotel)
    place_order(hotel, build_selection_query(hotel, hotel.unit_b_id))
    query = build_selection_query(hotel, arrival="2027-08-01", departure="2027-08-02")

    response = submit_order(hotel, create_draft(hotel, query))

    assert "Two of your requests are still waiting" in read_page_text(response, 429)
