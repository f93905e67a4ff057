"""Tells bookings from closures by the texts that the channels use."""

import re
from dataclasses import replace
from datetime import date, timedelta

from keyrack.core.night_ranges import NightRange
from keyrack.integrations.icalendar.reading.snapshot import ListedEvent
from keyrack.models.reservations import MAX_NIGHT_COUNT

MAX_AMBIGUOUS_BOOKING_NIGHT_COUNT = 30
MIN_BOOKING_WINDOW = timedelta(days=365)
MAX_GUEST_NAME_LENGTH = 100

BOOKING_COM_SUMMARY = re.compile(r"CLOSED - (?:Not available|(?P<name>.+))")
BOOKING_SUMMARY = re.compile(
    r"(?:\d+ )?"
    r"(?:reserved|booked|tentative|réservée?|provisoire|reserviert|reservad[oa]|prenotat[oa])\b"
    r"(?: - (?P<name>.+))?",
    re.IGNORECASE,
)
# These sites give a booking another title.
SITE_CLOSURE_SUMMARIES = ("Airbnb (Not available)", "Unavailable on Expedia")
UNAVAILABLE_SUMMARY = re.compile(
    r"not available|unavailable|indisponible|nicht verfügbar|no disponible|non disponibile",
    re.IGNORECASE,
)
# Some channel managers also use these words for the stays of another site.
CLOSURE_WORD = re.compile(
    rf"\b(?:{UNAVAILABLE_SUMMARY.pattern}"
    r"|blocked|closed|bloquée?|blockiert|bloqueado|bloccato|zaprto)\b",
    re.IGNORECASE,
)
AIRBNB_BOOKING_NUMBER = re.compile(r"(?:/reservations/details/|[?&]code=)([A-Z0-9]{6,20})\b")
EXPEDIA_GUEST_NAME = re.compile(r"^Reserved by (?P<name>.+)", re.MULTILINE)

TITLE_SEPARATOR = re.compile(r"\([^()]*\)|\[[^\[\]]*\]| [-|\N{EN DASH}] ")
# A number, the source of the booking, or the name of a site.
TITLE_DECORATION = re.compile(
    r"#?\d.*|(?:by|via) .*|(?:airbnb|booking|vrbo|expedia)(?:\.com)?", re.IGNORECASE
)


def classify_event(
    dates: NightRange, summary: str, description: str, *, bookings_only: bool
) -> ListedEvent:
    night_count = (dates.departure - dates.arrival).days
    booking_match = BOOKING_SUMMARY.match(summary)
    number_match = AIRBNB_BOOKING_NUMBER.search(description)
    format_match = booking_match or BOOKING_COM_SUMMARY.match(summary)
    name_match = EXPEDIA_GUEST_NAME.search(description) or format_match
    guest_name = extract_guest_name((name_match["name"] or "") if name_match else summary)
    if (booking_match or number_match) and night_count <= MAX_NIGHT_COUNT:
        number = number_match[1] if number_match else None
        return ListedEvent(*dates, is_booking=True, booking_number=number, guest_name=guest_name)

    reads_as_closure = not bookings_only and not format_match and CLOSURE_WORD.search(summary)
    if summary in SITE_CLOSURE_SUMMARIES or (
        reads_as_closure and UNAVAILABLE_SUMMARY.fullmatch(summary)
    ):
        return ListedEvent(*dates, is_booking=False)
    is_booking = not reads_as_closure and night_count <= MAX_AMBIGUOUS_BOOKING_NIGHT_COUNT
    return ListedEvent(*dates, is_booking=is_booking, is_ambiguous=True, guest_name=guest_name)


def extract_guest_name(title: str) -> str | None:
    """Return the first part of `title`, outside of brackets, that can be a name."""
    single_line = re.sub(r"[\s\x00-\x1f\x7f]+", " ", title)
    for part in map(str.strip, TITLE_SEPARATOR.split(single_line)):
        is_label = TITLE_DECORATION.fullmatch(part) or CLOSURE_WORD.search(part)
        if part and not is_label:
            return part[:MAX_GUEST_NAME_LENGTH].strip()
    return None


def mark_booking_window_end(events: list[ListedEvent], today: date) -> list[ListedEvent]:
    """Clear `is_ambiguous` of the closure with which Booking.com ends its booking window."""
    last_event = max(events, key=lambda event: event.departure, default=None)
    if not last_event or last_event.is_booking or last_event.departure < today + MIN_BOOKING_WINDOW:
        return events
    return [
        replace(event, is_ambiguous=False) if event is last_event else event for event in events
    ]
