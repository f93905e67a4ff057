from contextlib import suppress
from datetime import date
from zoneinfo import ZoneInfo

from hypothesis import given, strategies

from keyrack.core.fields import MAX_DATE
from keyrack.integrations.icalendar.errors import FeedError
from keyrack.integrations.icalendar.reading.parsing import ParseOptions, parse_snapshot
from tests.fuzzing.support import limit_examples, mutate_sample
from tests.support.feeds import build_airbnb_stay, build_booking_com_event, build_calendar

OPTIONS = ParseOptions(ZoneInfo("Europe/Ljubljana"), date(2027, 6, 10), "own-")
CALENDARS = [build_calendar(build_airbnb_stay(), build_booking_com_event())]

DATE_NAMES = ["DTSTART", "DTEND", "RDATE", "EXDATE", "RECURRENCE-ID"]
DATE_VALUES = [
    ";VALUE=DATE:20270620",
    ";VALUE=DATE:00010101",
    ";VALUE=DATE:99991231",
    ":20270623T100000",
    ":00010101T000000Z",
    ":99991231T235959Z",
    ";TZID=Pacific/Kiritimati:20270621T000000",
    ";TZID=Europe:20270621T000000",
    ";VALUE=PERIOD:20270620T100000Z/P1D",
    ":100000",
    ":P1D",
]
OTHER_LINES = [
    "DURATION:P999999999D",
    "DURATION:-P1D",
    "RRULE:FREQ=WEEKLY;COUNT=3",
    "RRULE:FREQ=YEARLY;UNTIL=99991231T235959Z",
    "RRULE:FREQ=DAILY;INTERVAL=0",
    "RRULE:FREQ=SECONDLY",
    "SUMMARY:CLOSED - Not available",
    "BEGIN:VALARM",
    "END:VEVENT",
]


def join_strings(prefixes, suffixes):
    return strategies.tuples(strategies.sampled_from(prefixes), suffixes).map("".join)


@strategies.composite
def generate_event(draw):
    date_values = strategies.sampled_from(DATE_VALUES)
    lines = (
        join_strings(DATE_NAMES, date_values)
        | join_strings(["SUMMARY:", "UID:", "RRULE:", "DTEND;", ""], strategies.text())
        | strategies.sampled_from(OTHER_LINES)
    )
    return [
        draw(join_strings(["DTSTART"], date_values)),
        *draw(strategies.lists(lines, max_size=4)),
    ]


def assert_refused_or_current(content):
    with suppress(FeedError):
        for event in parse_snapshot(content, OPTIONS).events:
            assert max(event.arrival, OPTIONS.today) < event.departure <= MAX_DATE


@limit_examples(200)
@given(strategies.lists(generate_event(), min_size=1, max_size=2))
def test_unusual_events_are_refused_or_give_current_nights(events):
    assert_refused_or_current(build_calendar(*events))


@limit_examples(200)
@given(mutate_sample(CALENDARS, strategies.binary(min_size=1, max_size=4)))
def test_damaged_calendar_is_refused_or_gives_current_nights(content):
    assert_refused_or_current(content)
