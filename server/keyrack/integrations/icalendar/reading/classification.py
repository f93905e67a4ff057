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
    r"(?:reserved|booked|tentative|réservée?|provisoire|reserviert|reservad[oa]|prenotat[oa])\b"
    r"(?: - (?P<name>.+))?",
    re.IGNORECASE,
)
CLOSURE_SUMMARY = re.compile(
    r"\b(?:not available|unavailable|blocked|closed|indisponible|bloquée?|nicht verfügbar"
    r"|blockiert|no disponible|bloqueado|non disponibile|bloccato|zaprto)\b",
    re.IGNORECASE,
)
AIRBNB_BOOKING_NUMBER = re.compile(r"(?:/reservations/details/|[?&]code=)([A-Z0-9]{6,20})\b")
EXPEDIA_GUEST_NAME = re.compile(r"^Reserved by (?P<name>.+)", re.MULTILINE)


def classify_event(dates: NightRange, summary: str, description: str) -> ListedEvent:
    night_count = (dates.departure - dates.arrival).days
    booking_match = BOOKING_SUMMARY.match(summary)
    if booking_match and night_count <= MAX_NIGHT_COUNT:
        number_match = AIRBNB_BOOKING_NUMBER.search(description)
        name_match = EXPEDIA_GUEST_NAME.search(description) or booking_match
        return ListedEvent(
            *dates,
            is_booking=True,
            booking_number=number_match[1] if number_match else None,
            guest_name=clean_guest_name(name_match["name"]),
        )

    booking_com_match = BOOKING_COM_SUMMARY.match(summary)
    if not booking_com_match and CLOSURE_SUMMARY.search(summary):
        return ListedEvent(*dates, is_booking=False)
    return ListedEvent(
        *dates,
        is_booking=night_count <= MAX_AMBIGUOUS_BOOKING_NIGHT_COUNT,
        is_ambiguous=True,
        guest_name=clean_guest_name(booking_com_match["name"] if booking_com_match else summary),
    )


def clean_guest_name(text: str | None) -> str | None:
    single_line = re.sub(r"[\s\x00-\x1f\x7f]+", " ", text or "")
    return single_line[:MAX_GUEST_NAME_LENGTH].strip() or None


def mark_booking_window_end(events: list[ListedEvent], today: date) -> list[ListedEvent]:
    """Clear `is_ambiguous` of the closure with which Booking.com ends its booking window."""
    last_event = max(events, key=lambda event: event.departure, default=None)
    if not last_event or last_event.is_booking or last_event.departure < today + MIN_BOOKING_WINDOW:
        return events
    return [
        replace(event, is_ambiguous=False) if event is last_event else event for event in events
    ]
