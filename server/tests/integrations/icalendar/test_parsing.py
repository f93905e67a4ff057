from dataclasses import replace
from datetime import date
from zoneinfo import ZoneInfo

import pytest

from keyrack.integrations.icalendar.errors import FeedError
from keyrack.integrations.icalendar.reading.parsing import ParseOptions, parse_snapshot
from tests.support.feeds import (
    PAST_EVENT,
    build_airbnb_stay,
    build_calendar,
    build_event,
    shorten_date,
)

OPTIONS = ParseOptions(ZoneInfo("Europe/Ljubljana"), date(2027, 6, 10), own_uid_prefix="own-")
NEW_YORK_OPTIONS = replace(OPTIONS, time_zone=ZoneInfo("America/New_York"))


def parse_events(*events):
    return parse_snapshot(build_calendar(*events), OPTIONS).events


def parse_dates(*events):
    return [
        (shorten_date(item.arrival), shorten_date(item.departure)) for item in parse_events(*events)
    ]


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["DTSTART;VALUE=DATE:20270620"], ("06-20", "06-21")),
        (["DTSTART;VALUE=DATE:20270620", "DTEND;VALUE=DATE:20270620"], ("06-20", "06-21")),
        (["DTSTART;VALUE=DATE:20270620", "DURATION:P3D"], ("06-20", "06-23")),
        (["DTSTART:20270619T220000Z", "DTEND:20270622T220000Z"], ("06-20", "06-23")),
        (["DTSTART:20270620T230000", "DTEND:20270623T230000"], ("06-20", "06-23")),
        (["DTSTART;TZID=America/New_York:20270619T200000", "DURATION:P3D"], ("06-20", "06-23")),
    ],
)
def test_dates_are_read_in_the_property_time_zone(lines, expected):
    assert parse_dates(lines) == [expected]


@pytest.mark.parametrize(
    ("summary", "description", "is_booking", "guest_name"),
    [
        ("Reserved", "", True, None),
        ("Reserved - Ana", "", True, "Ana"),
        ("Reserved on Expedia", "Reserved by Ana Novak", True, "Ana Novak"),
        ("CLOSED - Ana Novak", "", True, "Ana Novak"),
        ("Novak family", "", True, "Novak family"),
        ("Ana Novak-Kos (vrbo) - by Hostaway", "", True, "Ana Novak-Kos"),
        ("(vrbo) - by Hostaway", "", True, None),
        ("Ana Novak - 3 guests (via Expedia)", "", True, "Ana Novak"),
        ("Booking.com | Ana Novak [4711]", "", True, "Ana Novak"),
        ("Reserved - Ana (2 guests)", "", True, "Ana"),
        ("4711 Reserved", "", True, None),
        ("Airbnb (Not available)", "", False, None),
        ("Unavailable on Expedia", "", False, None),
        ("Blocked", "", False, None),
    ],
)
def test_summary_decides_the_kind_and_the_guest(summary, description, is_booking, guest_name):
    [event] = parse_events(
        build_event("06-20", "06-23", summary, "1", f"DESCRIPTION:{description}")
    )

    assert (event.is_booking, event.guest_name) == (is_booking, guest_name)


@pytest.mark.parametrize(
    "event",
    [
        build_event("06-20", "06-23", "Reserved", "1", "STATUS:CANCELLED"),
        build_event("06-20", "06-23", "Reserved", "own-1"),
        build_event("06-07", "06-10", "Reserved", "1"),
    ],
    ids=["cancelled", "our own", "ended"],
)
def test_event_is_skipped(event):
    assert parse_events(event) == []


@pytest.mark.parametrize("summary", ["4711 Reserved", "Ana Novak", "Blocked"])
def test_reservation_url_gives_the_booking_number_under_any_title(summary):
    description = "DESCRIPTION:https://channel.example/reservations/details/HMAAAA0001"

    [event] = parse_events(build_event("06-20", "06-23", summary, "1", description))

    assert (event.is_booking, event.booking_number) == (True, "HMAAAA0001")


def test_check_in_and_check_out_markers_of_a_stay_are_skipped():
    dates = parse_dates(
        build_event("06-20", "06-21", "Check-in Ana Novak", "1"),
        build_event("06-20", "06-23", "Ana Novak", "2"),
        build_event("06-23", "06-24", "Check-out Ana Novak", "3"),
    )

    assert dates == [("06-20", "06-23")]


def test_marker_of_a_stay_that_ends_today_is_skipped():
    stay = build_event("06-07", "06-10", "Ana Novak", "1")

    assert parse_dates(stay, build_event("06-10", "06-11", "Check-out Ana Novak", "2")) == []


@pytest.mark.parametrize(
    "summary", ["Eva Kos (late Check-in)", "Eva Kos (late Check-out)", "Check-in 22:00, Eva Kos"]
)
def test_one_night_booking_that_mentions_a_marker_word_is_kept(summary):
    previous_stay = build_event("06-20", "06-23", "Ana Novak", "1")

    dates = parse_dates(previous_stay, build_event("06-23", "06-24", summary, "2"))

    assert dates == [("06-20", "06-23"), ("06-23", "06-24")]


@pytest.mark.parametrize(
    "original_start", [";TZID=Europe/London:20270626T000000", ":20270626T040000Z"]
)
def test_moved_all_day_occurrence_frees_its_date_in_a_western_time_zone(original_start):
    content = build_calendar(
        build_event("06-19", "06-20", "Repairs", "1", "RRULE:FREQ=WEEKLY;COUNT=2"),
        build_event("06-28", "06-29", "Repairs", "1", f"RECURRENCE-ID{original_start}"),
    )

    events = parse_snapshot(content, NEW_YORK_OPTIONS).events

    assert [shorten_date(event.arrival) for event in events] == ["06-19", "06-28"]


def test_midnight_exception_dates_of_an_all_day_event_keep_their_date():
    lines = ["RRULE:FREQ=WEEKLY;COUNT=2", "EXDATE:20270626T000000Z", "RDATE:20270628T000000Z"]
    content = build_calendar(build_event("06-19", "06-20", "Repairs", "1", *lines))

    events = parse_snapshot(content, NEW_YORK_OPTIONS).events

    assert [shorten_date(event.arrival) for event in events] == ["06-19", "06-28"]


def test_byte_order_mark_blank_lines_line_feeds_and_nul_bytes_are_tolerated():
    content = build_calendar(build_airbnb_stay()).replace(b"\r\n", b"\n")

    assert len(parse_snapshot(b"\xef\xbb\xbf\n\n" + content + b"\n\0", OPTIONS).events) == 1


@pytest.mark.parametrize("content", [b"", b"<html></html>", build_calendar(PAST_EVENT)[:-5]])
def test_body_that_is_not_a_whole_calendar_is_refused(content):
    with pytest.raises(FeedError, match="invalid_calendar"):
        parse_snapshot(content, OPTIONS)


def test_recurrence_is_expanded_without_its_excluded_dates():
    rule_lines = ["RRULE:FREQ=WEEKLY;COUNT=3", "EXDATE;VALUE=DATE:20270626"]

    dates = parse_dates(build_event("06-19", "06-21", "Family", "1", *rule_lines))

    assert dates == [("06-19", "06-21"), ("07-03", "07-05")]


@pytest.mark.parametrize("rule", ["FREQ=SECONDLY", "FREQ=DAILY;INTERVAL=0"])
def test_rule_that_would_not_end_is_invalid(rule):
    content = build_calendar(build_event("06-20", "06-21", "Family", "1", f"RRULE:{rule}"))

    assert parse_snapshot(content, OPTIONS).has_invalid_events


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
        "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
        "FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6",
    ],
)
def test_rule_that_never_matches_is_invalid(rule):
    content = build_calendar(build_event("06-20", "06-21", "Family", "1", f"RRULE:{rule}"))

    assert parse_snapshot(content, OPTIONS).has_invalid_events


def test_rule_that_matches_once_in_28_years_is_expanded():
    rule = "RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29;BYDAY=TU"

    assert parse_dates(["DTSTART;VALUE=DATE:20000301", rule]) == [("2028-02-29", "2028-03-01")]


@pytest.mark.parametrize(
    "event",
    [
        ["DTSTART;VALUE=DATE:00010101", "RRULE:FREQ=DAILY"],
        ["DTSTART;VALUE=DATE:20270620", f"RRULE:FREQ=DAILY;BYSETPOS=1{',1' * 100}"],
        ["DTSTART;VALUE=DATE:20270620", "RRULE:FREQ=DAILY", "RRULE:FREQ=WEEKLY"],
    ],
)
def test_recurrence_that_is_too_costly_to_expand_is_invalid(event):
    assert parse_snapshot(build_calendar(event), OPTIONS).has_invalid_events


def test_time_zone_id_that_names_a_directory_is_refused():
    with pytest.raises(FeedError, match="invalid_calendar"):
        parse_events(["DTSTART;TZID=Europe:20270620T100000"])


def test_recurrence_id_without_a_local_date_is_ignored():
    event = build_event("06-20", "06-21", "Family", "1", "RECURRENCE-ID:99991231T235959Z")

    assert parse_dates(event) == [("06-20", "06-21")]
