import asyncio

from keyrack.integrations.icalendar.scheduling import claim_feeds, poll_due_feeds, poll_feed
from keyrack.models.feeds import CalendarFeed
from tests.support.clients import read_body
from tests.support.feeds import (
    PAST_EVENT,
    build_airbnb_stay,
    build_calendar,
    list_reservations,
    load_attention_counts,
    load_only_reservation,
)
from tests.support.locks import build_property_lock, hold_lock
from tests.support.network import build_response
from tests.support.notifications import list_kinds

VALIDATORS = {"ETag": '"1"', "Last-Modified": "Thu, 10 Jun 2027 09:00:00 GMT"}


def list_poll_minutes(run_job, clock, network, last_minute):
    """Run the job every minute, and return the minutes at which it sent a request."""
    minutes = []
    for minute in range(last_minute + 1):
        network.requests.clear()
        run_job(poll_due_feeds)
        minutes += [minute] * len(network.requests)
        clock.advance_time(minutes=1)
    return minutes


def test_healthy_feed_is_polled_every_5_minutes(airbnb, run_job, clock, network):
    network.set_response(content=build_calendar())

    assert list_poll_minutes(run_job, clock, network, 11) == [0, 5, 10]


def test_failing_feed_backs_off_to_30_minutes(airbnb, run_job, clock, network):
    network.set_response(503)

    assert list_poll_minutes(run_job, clock, network, 90) == [0, 5, 15, 30, 60, 90]


def test_request_is_conditional(airbnb, network):
    network.set_response(200, build_calendar(build_airbnb_stay()), VALIDATORS)

    airbnb.sync_repeatedly(2)

    headers = network.requests[-1].headers
    assert [headers["If-None-Match"], headers["If-Modified-Since"]] == list(VALIDATORS.values())


def test_status_304_is_a_success(airbnb, network):
    network.set_response(200, build_calendar(build_airbnb_stay()), VALIDATORS)
    airbnb.sync_now()
    network.set_response(304)

    assert airbnb.sync_repeatedly(1)["lastImportedAt"] == "2027-06-10T10:05:00Z"


def test_request_is_unconditional_while_a_stay_is_missing(airbnb, network):
    airbnb.sync_events(build_airbnb_stay())
    network.set_response(200, build_calendar(PAST_EVENT), {"ETag": '"2"'})

    airbnb.sync_repeatedly(2)

    assert "If-None-Match" not in network.requests[-1].headers


def test_unchanged_calendar_is_polled_while_the_property_is_locked(
    airbnb, hotel, database, run_job, clock, network
):
    airbnb.sync_events([*build_airbnb_stay(), "DTSTAMP:20270610T100000Z"])
    network.set_response(content=build_calendar([*build_airbnb_stay(), "DTSTAMP:20270610T100500Z"]))
    clock.advance_time(minutes=5)

    with hold_lock(database, build_property_lock(hotel)):
        run_job(poll_due_feeds)

    assert airbnb.load_detail()["lastImportedAt"] == "2027-06-10T10:05:00Z"


def test_changed_calendar_of_a_locked_property_is_left_to_the_next_run(
    airbnb, hotel, database, run_job, network
):
    network.set_response(content=build_calendar(build_airbnb_stay()))
    with hold_lock(database, build_property_lock(hotel)):
        run_job(poll_due_feeds)
    assert (airbnb.load_detail()["errorCode"], len(network.requests)) == (None, 1)

    run_job(poll_due_feeds)

    assert load_only_reservation(hotel)["channelName"] == "Airbnb"


def test_download_holds_no_database_connection(airbnb, network, http_client):
    connection_counts = []

    def count_connections(_request):
        connection_counts.append(http_client.app.state.context.engine.pool.checkedout())
        return build_response(content=build_calendar())

    network.handler = count_connections

    airbnb.sync_now()

    assert connection_counts == [0]


def test_concurrent_jobs_poll_each_feed_once(airbnb, booking_com, run_job, network):
    async def run_jobs(context):
        await asyncio.gather(*(poll_due_feeds(context) for _ in range(4)))

    run_job(run_jobs)

    assert len(network.requests) == 2


def test_feed_of_a_crashed_process_is_polled_when_its_lease_expires(
    airbnb, run_job, clock, network
):
    run_job(lambda context: claim_feeds(context, CalendarFeed.id == airbnb.id, limit=1))

    assert list_poll_minutes(run_job, clock, network, 3) == [2]


def test_result_is_discarded_if_the_url_changed_during_the_download(
    airbnb, hotel, run_job, network
):
    [lease] = run_job(lambda context: claim_feeds(context, CalendarFeed.id == airbnb.id, limit=1))
    read_body(hotel.owner.put(airbnb.path, {"importUrl": "https://channel.example/other.ics"}))
    network.set_response(content=build_calendar(build_airbnb_stay()))

    run_job(lambda context: poll_feed(context, lease))

    assert list_reservations(hotel) == []


def test_refresh_polls_only_stale_feeds(airbnb, booking_com, hotel, staff, clock, network):
    airbnb.sync_events()
    clock.advance_time(minutes=2)
    booking_com.sync_events()
    network.set_response(content=build_calendar(build_airbnb_stay()))

    staff.post("/calendar-feeds/refresh", params={"propertyId": hotel.id})

    assert load_only_reservation(hotel)["channelName"] == "Airbnb"
    assert len(network.requests) == 3


def test_failure_is_shown_at_once_without_an_alert(airbnb, owner, network):
    network.set_response(404)

    detail = airbnb.sync_repeatedly(2, interval_minutes=59)

    assert (detail["status"], detail["errorCode"]) == ("failing", "not_found")
    assert list_kinds(owner) == []


def test_feed_failing_for_an_hour_alerts_once(airbnb, hotel, network):
    network.set_response(503)

    airbnb.sync_repeatedly(4, interval_minutes=30)

    assert list_kinds(hotel.owner) == ["feed_failing"]
    assert load_attention_counts(hotel) == {"feed_problem": 1}


def test_success_ends_the_failure(airbnb, hotel, network):
    network.set_response(503)
    airbnb.sync_repeatedly(3, interval_minutes=30)

    assert airbnb.sync_events()["status"] == "synced"
    assert load_attention_counts(hotel) == {}
