"""Decides what one unit needs today and tomorrow."""

from dataclasses import dataclass
from datetime import date, time, timedelta
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from keyrack.models.properties import Property
from keyrack.models.reservations import ReservationStatus
from keyrack.reports.housekeeping.schemas import (
    ArrivingParty,
    CleaningTask,
    Presence,
    StayingParty,
    Urgency,
)
from keyrack.reservations.housekeeping.turnover import Readiness, Turnover


class UnitStay(NamedTuple):
    """Consecutive sold nights of one reservation in one unit, cut to the list's few days."""

    unit_id: UUID
    start: date
    end: date
    status: ReservationStatus
    arrival: date
    arrival_time: time | None
    adults: int
    children: int
    cleaning_note: str


@dataclass(frozen=True)
class UnitSchedule:
    property: Property
    turnover: Turnover
    # In order of `start`.
    stays: list[UnitStay]

    def find_ending_stay(self, day: date | None) -> UnitStay | None:
        return next((stay for stay in self.stays if stay.end == day), None)

    def find_present_stay(self, day: date) -> UnitStay | None:
        """Return the stay whose guests are in the unit on `day` and remain for its night."""
        for stay in self.open_stays:
            has_arrived = stay.arrival == day and stay.status is ReservationStatus.CHECKED_IN
            if stay.start <= day < stay.end and (stay.start < day or has_arrived):
                return stay
        return None

    def find_next_stay(self, day: date) -> UnitStay | None:
        return next((stay for stay in self.open_stays if stay.start >= day), None)

    @cached_property
    def open_stays(self) -> list[UnitStay]:
        """A stay that is checked out can still hold nights, but nobody sleeps in them."""
        return [stay for stay in self.stays if stay.status is not ReservationStatus.CHECKED_OUT]

    def find_service_date(self, day: date) -> date | None:
        """Return the latest date up to `day` on which the present guests are due a service."""
        interval = self.property.service_interval_nights
        if interval is None:
            return None
        stay = self.find_present_stay(day)
        if stay is None or stay.start == day:
            return None
        night_count = (day - stay.arrival).days // interval * interval
        return stay.arrival + timedelta(days=night_count) if night_count else None

    def is_dirty(self, today: date) -> bool:
        service_date = self.find_service_date(today)
        is_serviced = (service_date or date.min) <= (self.turnover.event_date or date.min)
        return self.turnover.is_dirty or not is_serviced

    def needs_preparation(self, day: date) -> bool:
        """A cleaning note of the guests who arrive on `day` must be seen, also in a clean unit."""
        stay = self.find_next_stay(day)
        is_requested = stay is not None and stay.start == day and stay.cleaning_note != ""
        return is_requested and self.turnover.event_date != day and not self.find_present_stay(day)

    def plan_today(self, today: date) -> CleaningTask | None:
        turnover = self.turnover
        if turnover.awaits_departure:
            return self.build_task(today, departure=today, is_departing=True)
        if not self.is_dirty(today) and not self.needs_preparation(today):
            return None
        check_out_date = turnover.event_date if turnover.checked_out_id else None
        return self.build_task(
            today,
            departure=turnover.unrecorded_departure or check_out_date,
            is_departing=turnover.readiness is Readiness.OCCUPIED,
        )

    def plan_tomorrow(self, tomorrow: date) -> CleaningTask | None:
        if self.find_ending_stay(tomorrow) in self.open_stays:
            return self.build_task(tomorrow, departure=tomorrow, is_departing=True)
        if self.find_service_date(tomorrow) == tomorrow or self.needs_preparation(tomorrow):
            return self.build_task(tomorrow, departure=None, is_departing=False)
        return None

    def build_task(self, day: date, *, departure: date | None, is_departing: bool) -> CleaningTask:
        present_stay, next_stay = self.find_present_stay(day), self.find_next_stay(day)
        if next_stay and next_stay.start == day:
            urgency = Urgency.ARRIVAL
        else:
            urgency = Urgency.SERVICE if present_stay else Urgency.TURNOVER
        if present_stay:
            presence = Presence.STAYING
        else:
            presence = Presence.DEPARTING if is_departing else Presence.EMPTY
        return CleaningTask(
            unit_id=self.turnover.unit_id,
            unit_name=self.turnover.unit_name,
            urgency=urgency,
            presence=presence,
            departure=departure,
            departing_party=self.find_ending_stay(departure),
            staying_party=present_stay and build_staying_party(present_stay, day),
            arriving_party=(
                self.build_arriving_party(next_stay) if next_stay and not present_stay else None
            ),
        )

    def build_arriving_party(self, stay: UnitStay) -> ArrivingParty:
        # `arrival_time` does not apply to a move from another unit.
        expected_time = stay.arrival_time if stay.start == stay.arrival else None
        return ArrivingParty(
            **stay._asdict(), date=stay.start, time=expected_time or self.property.check_in_time
        )


def build_staying_party(stay: UnitStay, day: date) -> StayingParty:
    return StayingParty(**stay._asdict(), spent_night_count=(day - stay.arrival).days)
