"""Priced ways to take a party for which no single unit is free."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from heapq import nlargest
from itertools import accumulate, takewhile
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement
from starlette.concurrency import run_in_threadpool

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, list_nights
from keyrack.core.night_ranges import NightRange
from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import (
    Allocation,
    build_allocation,
    move_allocation,
    validate_stay_dates,
)
from keyrack.inventory.availability import Availability, has_capacity, load_availability
from keyrack.inventory.rate_table import RateTable, load_rate_table
from keyrack.inventory.reassignment.planning import SEARCH_MARGIN, PlannedMove, ReassignmentPlanner
from keyrack.inventory.restrictions import find_violations
from keyrack.inventory.units import list_units
from keyrack.models.feeds import FeedEvent
from keyrack.models.reservations import Night
from keyrack.models.units import Unit
from keyrack.pricing.prices import calculate_default_price


class AlternativeKind(StrEnum):
    COMBINATION = auto()
    REASSIGNMENT = auto()
    SPLIT_STAY = auto()
    OTHER_DATES = auto()


class StayRequest(NamedTuple):
    arrival: date
    departure: date
    adults: int
    children: int


class AlternativePart(Schema):
    unit_id: UUID
    unit_name: str
    arrival: date
    departure: date
    adults: int
    children: int
    total_price: Decimal


class Alternative(Schema):
    kind: AlternativeKind
    unit_id: UUID = Field(description="The unit of the first part.")
    arrival: date
    departure: date
    total_price: Decimal
    parts: list[AlternativePart]
    moves: list[PlannedMove] = Field(default=[], description="Send them with the booking.")


@dataclass(frozen=True)
class AlternativeFinder:
    """`availability` and `rates` cover SEARCH_MARGIN around `request`."""

    availability: Availability
    rates: RateTable
    request: StayRequest

    def list_fitting_units(self) -> list[Unit]:
        party_size = self.request.adults + self.request.children
        return [unit for unit in self.availability.units.values() if has_capacity(unit, party_size)]

    def can_book(self, allocation: Allocation) -> bool:
        is_free = self.availability.is_free(self.rates, allocation.unit_ids_by_night)
        return is_free and not find_violations(self.rates, allocation, None)

    def list_bookable_parts(
        self, units: Iterable[Unit], stay: StayRequest
    ) -> list[AlternativePart]:
        """List `stay` in each of `units` that can take its dates, cheapest first."""
        parts = [
            self.build_part(unit, stay)
            for unit in units
            if self.can_book(build_allocation(unit.id, stay.arrival, stay.departure))
        ]
        return sorted(parts, key=attrgetter("total_price"))

    def build_part(self, unit: Unit, stay: StayRequest) -> AlternativePart:
        allocation = build_allocation(unit.id, stay.arrival, stay.departure)
        price = calculate_default_price(self.rates, allocation)
        return AlternativePart(
            **stay._asdict(), unit_id=unit.id, unit_name=unit.name, total_price=price
        )

    def find_combination(self) -> Alternative | None:
        """Take the fewest units, each with an adult. Among those, prefer the cheaper ones."""
        units = self.availability.units
        parts = self.list_bookable_parts(units.values(), self.request)
        capacities = [units[part.unit_id].max_guests for part in parts]
        indexes = choose_units(capacities, self.request.adults + self.request.children)
        if not 2 <= len(indexes) <= self.request.adults:
            return None
        parties = distribute_party(self.request, [capacities[index] for index in indexes])
        return build_alternative(
            AlternativeKind.COMBINATION,
            [
                parts[index].model_copy(update=party)
                for index, party in zip(indexes, parties, strict=True)
            ],
        )

    def find_split_stay(self) -> Alternative | None:
        """Stay as long as possible in the first unit."""
        request, units = self.request, self.list_fitting_units()
        nights = list_nights(request.arrival, request.departure)
        leading_counts = {unit: self.count_free_nights(unit, nights) for unit in units}
        trailing_counts = {unit: self.count_free_nights(unit, reversed(nights)) for unit in units}
        for first_unit, night_count in sorted(leading_counts.items(), key=lambda item: -item[1]):
            if not 0 < night_count < len(nights):
                continue
            move_date = nights[night_count]
            allocation = build_allocation(first_unit.id, request.arrival, request.departure)
            for unit in units:
                is_long_enough = night_count + trailing_counts[unit] >= len(nights)
                if is_long_enough and self.can_book(
                    move_allocation(allocation, unit.id, move_date)
                ):
                    first_part = self.build_part(first_unit, request._replace(departure=move_date))
                    last_part = self.build_part(unit, request._replace(arrival=move_date))
                    return build_alternative(AlternativeKind.SPLIT_STAY, [first_part, last_part])
        return None

    def count_free_nights(self, unit: Unit, nights: Iterable[date]) -> int:
        """Count `nights` up to the first one that is not free."""
        free_nights = takewhile(
            lambda night: self.availability.is_free(self.rates, {night: unit.id}), nights
        )
        return len(list(free_nights))

    def find_other_dates(self, step: timedelta, today: date) -> Alternative | None:
        """Shift the stay by `step` until a unit is free."""
        stay, units = self.request, self.list_fitting_units()
        for _ in range(SEARCH_MARGIN.days):
            stay = stay._replace(arrival=stay.arrival + step, departure=stay.departure + step)
            if stay.arrival >= today and (parts := self.list_bookable_parts(units, stay)):
                return build_alternative(AlternativeKind.OTHER_DATES, parts[:1])
        return None

    def list_without_moves(self, today: date) -> list[Alternative | None]:
        return [
            self.find_combination(),
            self.find_split_stay(),
            self.find_other_dates(-ONE_DAY, today),
            self.find_other_dates(ONE_DAY, today),
        ]


def choose_units(capacities: Sequence[int], party_size: int) -> list[int]:
    """Return the fewest indexes whose capacities hold the party, preferring lower indexes."""
    running_totals = accumulate(sorted(capacities, reverse=True))
    unit_count = next(
        (count for count, total in enumerate(running_totals, 1) if total >= party_size), 0
    )
    indexes: list[int] = []
    for index, capacity in enumerate(capacities):
        if len(indexes) == unit_count:
            break
        later_capacities = nlargest(unit_count - len(indexes) - 1, capacities[index + 1 :])
        if capacity + sum(later_capacities) >= party_size:
            indexes.append(index)
            party_size -= capacity
    return indexes


def distribute_party(request: StayRequest, capacities: Sequence[int]) -> list[dict[str, int]]:
    """Deal the adults, then the children, to the units in turn."""
    parties = [{"adults": 0, "children": 0} for _ in capacities]
    beds = sorted((bed, index) for index, size in enumerate(capacities) for bed in range(size))
    guests = ["adults"] * request.adults + ["children"] * request.children
    for guest, (_, index) in zip(guests, beds, strict=False):
        parties[index][guest] += 1
    return parties


def build_alternative(kind: AlternativeKind, parts: list[AlternativePart]) -> Alternative:
    return Alternative(
        kind=kind,
        unit_id=parts[0].unit_id,
        arrival=parts[0].arrival,
        departure=parts[-1].departure,
        total_price=sum((part.total_price for part in parts), Decimal(0)),
        parts=parts,
    )


async def list_alternatives(
    scope: PropertyScope,
    request: StayRequest,
    *,
    unit_id: UUID | None = None,
    double_booking: FeedEvent | None = None,
) -> list[Alternative]:
    """The list is empty if a unit is free. With `unit_id`, it has only the moves that free it.

    The block and the reservation of `double_booking` do not count as occupying the unit.
    """
    validate_stay_dates(request.arrival, request.departure)
    window = NightRange(request.arrival - SEARCH_MARGIN, request.departure + SEARCH_MARGIN)
    units = await list_units(scope)
    rates = await load_rate_table(scope.session, units, *window)
    is_relevant: ColumnElement[bool] = Night.date.between(
        window.arrival, window.departure - ONE_DAY
    )
    if double_booking:
        is_relevant &= Night.reservation_id.is_distinct_from(double_booking.reservation_id)
        for blocks in rates.blocks.values():
            if double_booking.block in blocks:
                blocks.remove(double_booking.block)
    availability = await load_availability(scope, units, is_relevant)
    finder = AlternativeFinder(availability, rates, request)
    candidates = [unit for unit in finder.list_fitting_units() if unit_id in (None, unit.id)]
    if finder.list_bookable_parts(candidates, request):
        return []

    alternatives = (
        [] if unit_id else await run_in_threadpool(finder.list_without_moves, scope.get_today())
    )
    planner = ReassignmentPlanner(availability, rates, window)
    nights = list_nights(request.arrival, request.departure)
    reassignment = await planner.find_reassignment(scope, nights, candidates)
    if reassignment and reassignment.moves:
        part = finder.build_part(reassignment.freed_unit, request)
        alternative = build_alternative(AlternativeKind.REASSIGNMENT, [part])
        alternative.moves = reassignment.moves
        alternatives.insert(1, alternative)
    return list(filter(None, alternatives))
