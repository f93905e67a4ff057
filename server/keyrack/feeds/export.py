"""The calendar that a channel downloads: a unit's unavailable nights, without guest data."""

from dataclasses import dataclass
from datetime import date, datetime

from icalendar import Calendar, Event

from keyrack.feeds.listing import NightRange
from keyrack.feeds.models import CalendarFeed

STAY_SUMMARY = "Reserved"
CLOSURE_SUMMARY = "Not available"


@dataclass(frozen=True)
class ExportedEvent:
    key: str
    dates: NightRange
    summary: str = CLOSURE_SUMMARY


# Some importers reject a calendar that has no event.
PLACEHOLDER = ExportedEvent("placeholder", NightRange(date(2000, 1, 1), date(2000, 1, 2)))


def build_uid_prefix(feed: CalendarFeed) -> str:
    """The prefix names the unit, so that another unit or server can still import the events."""
    return f"keyrack-{feed.unit_id.hex[:12]}-"


def serialize_calendar(events: list[ExportedEvent], uid_prefix: str, now: datetime) -> bytes:
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Keyrack//Availability 1.0//EN")
    for event in events or [PLACEHOLDER]:
        component = Event()
        component.add("UID", uid_prefix + event.key)
        component.add("DTSTAMP", now)
        component.add("DTSTART", event.dates.arrival)
        component.add("DTEND", event.dates.departure)
        component.add("SUMMARY", event.summary)
        calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content
