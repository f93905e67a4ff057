"""Pairs listed events with stored ones, for channels whose events identify a booking."""

from collections.abc import Callable, Hashable
from dataclasses import dataclass
from datetime import date

from keyrack.core.night_ranges import NightRange, is_overlapping
from keyrack.integrations.icalendar.reading.snapshot import ListedEvent
from keyrack.integrations.icalendar.sync.echoes import is_echo
from keyrack.models.feeds import FeedEvent

type GetKey = Callable[[ListedEvent | FeedEvent], Hashable | None]


@dataclass
class Match:
    listed: ListedEvent
    # None for a new event.
    stored: FeedEvent | None = None
    # True if the added nights of `listed` may belong to another guest.
    is_uncertain_extension: bool = False
    # True if `listed` has no `stored` event and repeats our own export.
    is_echo: bool = False


def match_by_identity(
    listed_events: list[ListedEvent],
    stored_events: list[FeedEvent],
    exported_ranges: list[NightRange],
    today: date,
) -> list[Match]:
    key_functions: list[GetKey] = [
        # The dates come first for feeds that repeat a UID.
        lambda event: event.uid and (event.uid, event.arrival, event.departure),
        lambda event: event.uid,
        lambda event: event.booking_number,
        lambda event: (max(event.arrival, today), event.departure),
    ]
    matches = [Match(listed) for listed in listed_events]
    for get_key in key_functions:
        paired_events = {match.stored for match in matches}
        # Reversed, so that the first of several events with one key is the one that remains.
        candidates = {
            get_key(stored): stored
            for stored in reversed(stored_events)
            if stored not in paired_events and get_key(stored)
        }
        for match in matches:
            key = get_key(match.listed)
            if (
                not match.stored
                and key in candidates
                and can_be_same(match.listed, candidates[key], today)
            ):
                match.stored = candidates.pop(key)
    for match in matches:
        match.is_echo = not match.stored and is_echo(match.listed, exported_ranges, today)
    return matches


def can_be_same(listed: ListedEvent, stored: FeedEvent, today: date) -> bool:
    if stored.departure <= today and not is_overlapping(listed, stored):
        return False
    if listed.booking_number and stored.booking_number:
        return listed.booking_number == stored.booking_number
    if stored.reclassified or listed.is_booking == stored.is_booking:
        return True
    # A closure with another UID is not the stored booking, but has replaced it.
    return listed.is_ambiguous and (listed.is_booking or listed.uid == stored.uid)
