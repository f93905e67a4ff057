"""Turns an untrusted iCalendar body into a Snapshot. It blocks, so call it in a thread."""

import re
import time
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event, vDDDTypes

from keyrack.core.dates import ONE_DAY
from keyrack.core.fields import MAX_DATE
from keyrack.core.night_ranges import NightRange, get_range
from keyrack.integrations.icalendar.errors import FeedError
from keyrack.integrations.icalendar.reading.classification import (
    BOOKING_COM_SUMMARY,
    classify_event,
    mark_booking_window_end,
)
from keyrack.integrations.icalendar.reading.occurrences import (
    get_property_date,
    is_recurring,
    list_occurrences,
)
from keyrack.integrations.icalendar.reading.snapshot import ListedEvent, Snapshot
from keyrack.inventory.blocks import MAX_BLOCKED_NIGHT_COUNT
from keyrack.models.feeds import FeedErrorCode

MAX_CURRENT_EVENT_COUNT = 2000
MAX_UID_LENGTH = 255
TIMEOUT_SECONDS = 20

# icalendar and dateutil report malformed values with all of these. A TZID is opened as a file.
MALFORMED_VALUE_ERRORS = (
    ValueError,
    TypeError,
    LookupError,
    AttributeError,
    OverflowError,
    OSError,
)
# Smoobu adds a one-day "Check-in" event and a "Check-out" event to each booking.
MARKER_SUMMARY = re.compile(r"\bCheck-(?:in|out)\b")


@dataclass(frozen=True)
class ParseOptions:
    time_zone: ZoneInfo
    today: date
    # Events with this UID prefix are our own export.
    own_uid_prefix: str


def parse_snapshot(content: bytes, options: ParseOptions) -> Snapshot:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    components = parse_calendar(content).events
    overrides = list_overrides(components, options.time_zone)
    events: list[ListedEvent] = []
    has_invalid_events = False
    for component in components:
        try:
            events += read_events(component, overrides, options)
        except MALFORMED_VALUE_ERRORS:
            has_invalid_events = True
        if len(events) > MAX_CURRENT_EVENT_COUNT or time.monotonic() > deadline:
            raise FeedError(FeedErrorCode.TOO_LARGE)

    events = sorted(dict.fromkeys(events), key=get_range)
    is_booking_com = any(is_booking_com_event(component) for component in components)
    return Snapshot(
        mark_booking_window_end(events, options.today) if is_booking_com else events,
        is_empty=not components,
        has_invalid_events=has_invalid_events,
        has_stable_uids=not is_booking_com,
    )


def parse_calendar(content: bytes) -> Calendar:
    try:
        # Lines are unfolded first, because a fold can split a multi-byte character (RFC 5545, 3.1).
        text = re.sub(rb"\r?\n[ \t]", b"", content).decode("utf-8-sig").replace("\0", "").strip()
    except UnicodeDecodeError:
        raise FeedError(FeedErrorCode.INVALID_CALENDAR) from None
    if not text.upper().startswith("BEGIN:VCALENDAR") or not text.upper().endswith("END:VCALENDAR"):
        raise FeedError(FeedErrorCode.INVALID_CALENDAR)
    try:
        calendar = Calendar.from_ical(remove_time_zone_definitions(text).encode())
    except MALFORMED_VALUE_ERRORS:
        raise FeedError(FeedErrorCode.INVALID_CALENDAR) from None
    # The result has the type that its BEGIN line names.
    if not isinstance(calendar, Calendar):
        raise FeedError(FeedErrorCode.INVALID_CALENDAR)
    return calendar


def remove_time_zone_definitions(text: str) -> str:
    """icalendar would evaluate their rules and cache them for all feeds. TZID names suffice."""
    kept_lines = []
    is_in_definition = False
    for line in re.split(r"\r?\n", text):
        if delimiter := re.fullmatch(r"(BEGIN|END)\b.*:VTIMEZONE", line.strip().upper()):
            is_in_definition = delimiter[1] == "BEGIN"
        elif not is_in_definition:
            kept_lines.append(line)
    return "\r\n".join(kept_lines)


def read_text(component: Event, property_name: str) -> str:
    return str(component.get(property_name, "")).strip()


def is_booking_com_event(component: Event) -> bool:
    has_summary = BOOKING_COM_SUMMARY.match(read_text(component, "SUMMARY")) is not None
    return has_summary or read_text(component, "UID").endswith("@booking.com")


def list_overrides(components: list[Event], time_zone: ZoneInfo) -> set[tuple[str, date]]:
    """Return the UID and original date of each occurrence that another VEVENT replaces."""
    overrides = set()
    for component in components:
        line = component.get("RECURRENCE-ID")
        if isinstance(line, vDDDTypes) and isinstance(line.dt, date):
            # A time at the end of the year 9999 has no local date, and replaces nothing.
            with suppress(OverflowError):
                overrides.add((read_text(component, "UID"), get_property_date(line.dt, time_zone)))
    return overrides


def read_events(
    component: Event, overrides: set[tuple[str, date]], options: ParseOptions
) -> list[ListedEvent]:
    uid = read_text(component, "UID")
    is_cancelled = read_text(component, "STATUS").upper() == "CANCELLED"
    if is_cancelled or uid.startswith(options.own_uid_prefix):
        return []
    events = [
        read_occurrence(component, dates)
        for dates in list_occurrences(component, options.time_zone, options.today)
        if "RECURRENCE-ID" in component or (uid, dates.arrival) not in overrides
    ]
    events = [event if event.is_booking else clip_closure(event, options.today) for event in events]
    return [
        event
        for event in events
        if options.today < event.departure <= MAX_DATE and not is_marker(component, event)
    ]


def read_occurrence(component: Event, dates: NightRange) -> ListedEvent:
    is_appointment = dates.arrival == dates.departure and isinstance(component.start, datetime)
    nights = NightRange(dates.arrival, max(dates.departure, dates.arrival + ONE_DAY))
    if is_appointment or is_recurring(component):
        return ListedEvent(*nights, is_booking=False)
    event = classify_event(
        nights, read_text(component, "SUMMARY"), read_text(component, "DESCRIPTION")
    )
    return replace(event, uid=read_text(component, "UID")[:MAX_UID_LENGTH] or None)


def is_marker(component: Event, event: ListedEvent) -> bool:
    is_one_night = event.departure - event.arrival == ONE_DAY
    return is_one_night and MARKER_SUMMARY.search(read_text(component, "SUMMARY")) is not None


def clip_closure(event: ListedEvent, today: date) -> ListedEvent:
    arrival = max(event.arrival, today)
    departure = min(event.departure, arrival + timedelta(days=MAX_BLOCKED_NIGHT_COUNT))
    return replace(event, arrival=arrival, departure=departure)
