"""Visitors of a property that is locked, as during an import."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from keyrack.accounts.access.scope import SYSTEM_ACTOR
from keyrack.core.rate_limits import RateLimitCounter, build_counter_key
from keyrack.guest_site.booking.drafts import RECIPIENT_MAIL_LIMIT
from keyrack.models.feeds import FeedEvent
from tests.support.booking_page import (
    BOOKER_FIELDS,
    PAGE_PATH,
    STAY_QUERY,
    build_selection_query,
    create_draft,
    list_reservations,
    post_details,
    submit_form,
)
from tests.support.feeds import PAST_EVENT, build_airbnb_stay, build_calendar, connect_feed
from tests.support.guest_pages import read_page_text
from tests.support.locks import build_property_lock, count_blocked_connections, hold_lock
from tests.support.processes import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.usefixtures("published_page")

VISITOR_COUNT = 4


def test_search_is_answered_while_orders_wait(hotel, database, http_client, context):
    order_page = http_client.get(create_draft(hotel))

    with (
        ThreadPoolExecutor(VISITOR_COUNT) as executor,
        hold_lock(database, build_property_lock(hotel)),
    ):
        for _ in range(VISITOR_COUNT):
            executor.submit(submit_form, http_client, order_page)
        wait_until(lambda: count_blocked_connections(database) == 1)
        limit = context.limits[SYSTEM_ACTOR, UUID(hotel.id)]
        wait_until(lambda: limit.waiting_count == VISITOR_COUNT - 1)
        response = http_client.get(PAGE_PATH, params=STAY_QUERY)

    assert (response.status_code, len(list_reservations(hotel))) == (200, 1)


def test_order_behind_a_long_lock_is_refused_and_can_be_repeated(hotel, database, http_client):
    order_page = http_client.get(create_draft(hotel))
    with hold_lock(database, build_property_lock(hotel)):
        response = submit_form(http_client, order_page)
    assert "We are busy right now" in read_page_text(response, 503)
    assert list_reservations(hotel) == []

    submit_form(http_client, order_page)

    assert len(list_reservations(hotel)) == 1


def test_order_is_refused_if_the_result_of_its_poll_is_not_stored(
    hotel, database, http_client, clock
):
    order_page = http_client.get(create_draft(hotel))
    feed = connect_feed(hotel)
    feed.sync_events(PAST_EVENT)
    feed.network.set_response(content=build_calendar(build_airbnb_stay("07-02", "07-03")))
    clock.advance_time(minutes=2)

    # The poll times out on this lock, and the property's own lock is free for the order.
    with hold_lock(database, text(f"LOCK TABLE {FeedEvent.__tablename__}")):
        response = submit_form(http_client, order_page)

    assert (response.status_code, list_reservations(hotel)) == (503, [])


def test_repeated_order_does_not_take_the_lock(hotel, database, http_client):
    order_page = http_client.get(create_draft(hotel))
    guest_page = submit_form(http_client, order_page)

    with ThreadPoolExecutor(1) as executor, hold_lock(database, build_property_lock(hotel)):
        repetition = executor.submit(submit_form, http_client, order_page)

        assert repetition.result(TIMEOUT_SECONDS).url == guest_page.url


def test_waiting_forms_leave_a_connection_to_searches(hotel, context, database, http_client):
    details_page = http_client.get(f"{PAGE_PATH}/details", params=build_selection_query(hotel))
    write_limit = context.anonymous_scheduler.write_limit

    with (
        ThreadPoolExecutor(VISITOR_COUNT) as executor,
        hold_lock(database, build_property_lock(hotel)),
    ):
        futures = [
            executor.submit(submit_form, http_client, details_page, **BOOKER_FIELDS)
            for _ in range(VISITOR_COUNT)
        ]
        wait_until(lambda: write_limit.waiting_count == 2)
        response = http_client.get(PAGE_PATH, params=STAY_QUERY)

        assert response.status_code == 200
        assert not any(future.done() for future in futures)


def test_form_that_times_out_does_not_count_against_its_recipient(hotel, context, database):
    with hold_lock(database, build_property_lock(hotel)):
        response = post_details(hotel)

    key = build_counter_key(context, RECIPIENT_MAIL_LIMIT, BOOKER_FIELDS["email"])
    assert (response.status_code, database.get(RateLimitCounter, key)) == (503, None)


def test_search_is_answered_while_a_signed_in_write_waits(hotel, context, database, http_client):
    with ThreadPoolExecutor(1) as executor, hold_lock(database, build_property_lock(hotel)):
        write = executor.submit(hotel.post_reservation)
        wait_until(lambda: context.anonymous_scheduler.signed_in_count == 1)
        response = http_client.get(PAGE_PATH, params=STAY_QUERY)

        assert (response.status_code, write.done()) == (200, False)
