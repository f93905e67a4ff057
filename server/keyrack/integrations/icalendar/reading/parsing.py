"""Turns an untrusted iCalendar body into a Snapshot. It blocks, so call it in a thread."""

import re
import time
from collections import defaultdict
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
from keyrack.integrations.icalendar.reading.occurrences import is_recurring, list_occurrences
from keyrack.integrations.icalendar.reading.snapshot import ListedEvent, Snapshot
from keyrack.inventory.blocks import MAX_BLOCKED_NIGHT_COUNT
from keyrack.models.feeds import FeedErrorCode

MAX_CURRENT_EVENT_COUNT = 2000
MAX_TEXT_LENGTH = 255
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
MARKER_SUMMARY = re.compile(r"Check-(?P<edge>in|out)\b\W*(?P<first_word>\w*)")


@dataclass(frozen=True)
class ParseOptions:
    time_zone: ZoneInfo
    today: date
    # Events with this UID prefix are our own export.
    own_uid_prefix: str
    bookings_only: bool = False


def parse_snapshot(content: bytes, options: ParseOptions) -> Snapshot:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    components = parse_calendar(content).events
    overrides = list_overrides(components)
    events: list[ListedEvent] = []
    has_invalid_events = False
    for component in components:
        try:
            events += read_events(component, overrides, options)
        except MALFORMED_VALUE_ERRORS:
            has_invalid_events = True
        if len(events) > MAX_CURRENT_EVENT_COUNT or time.monotonic() > deadline:
            raise FeedError(FeedErrorCode.TOO_LARGE)

    events = [
        event
        for event in sorted(dict.fromkeys(events), key=get_range)
        if event.departure > options.today and not is_marker(event, events)
    ]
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


def list_overrides(components: list[Event]) -> defaultdict[str, list[date]]:
    """Return the original start of each occurrence that another VEVENT replaces, by UID."""
    overrides = defaultdict(list)
    for component in components:
        line = component.get("RECURRENCE-ID")
        if isinstance(line, vDDDTypes) and isinstance(line.dt, date):
            overrides[read_text(component, "UID")].append(line.dt)
    return overrides


def read_events(
    component: Event, overrides: defaultdict[str, list[date]], options: ParseOptions
) -> list[ListedEvent]:
    """Include an event whose `departure` is today, which `is_marker` needs."""
    uid = read_text(component, "UID")
    is_cancelled = read_text(component, "STATUS").upper() == "CANCELLED"
    if is_cancelled or uid.startswith(options.own_uid_prefix):
        return []
    replaced_starts = [] if "RECURRENCE-ID" in component else overrides[uid]
    events = [
        read_occurrence(component, dates, options)
        for dates in list_occurrences(component, replaced_starts, options.time_zone, options.today)
    ]
    events = [event if event.is_booking else clip_closure(event, options.today) for event in events]
    return [event for event in events if options.today <= event.departure <= MAX_DATE]


def read_occurrence(component: Event, dates: NightRange, options: ParseOptions) -> ListedEvent:
    summary = read_text(component, "SUMMARY")[:MAX_TEXT_LENGTH]
    is_appointment = dates.arrival == dates.departure and isinstance(component.start, datetime)
    nights = NightRange(dates.arrival, max(dates.departure, dates.arrival + ONE_DAY))
    if is_appointment or is_recurring(component):
        return ListedEvent(*nights, is_booking=False, summary=summary)
    description = read_text(component, "DESCRIPTION")
    event = classify_event(nights, summary, description, bookings_only=options.bookings_only)
    uid = read_text(component, "UID")[:MAX_TEXT_LENGTH] or None
    return replace(event, uid=uid, summary=summary)


def is_marker(event: ListedEvent, events: list[ListedEvent]) -> bool:
    """Return whether `event` only marks the arrival or departure of a stay among `events`."""
    marker = MARKER_SUMMARY.match(event.summary)
    if marker is None or event.departure - event.arrival != ONE_DAY:
        return False
    return any(
        event.arrival == (stay.arrival if marker["edge"] == "in" else stay.departure)
        and marker["first_word"] in stay.summary
        and not MARKER_SUMMARY.match(stay.summary)
        for stay in events
    )


def clip_closure(event: ListedEvent, today: date) -> ListedEvent:
    arrival = max(event.arrival, today)
    departure = min(event.departure, arrival + timedelta(days=MAX_BLOCKED_NIGHT_COUNT))
    return replace(event, arrival=arrival, departure=departure)
