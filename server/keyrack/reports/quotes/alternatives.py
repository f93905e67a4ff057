"""Priced ways to take a party for which no single unit is free."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum, auto
from itertools import islice, takewhile
from typing import NamedTuple
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import ONE_DAY, list_nights
from keyrack.core.night_ranges import NightRange, get_range, is_overlapping
from keyrack.core.schemas import Schema
from keyrack.core.threads import run_in_thread
from keyrack.inventory.allocations import (
    Allocation,
    build_allocation,
    list_segments,
    move_allocation,
    validate_stay_dates,
)
from keyrack.inventory.availability import Availability, has_capacity, load_availability
from keyrack.inventory.rate_table import RateTable, load_rate_table
from keyrack.inventory.reassignment.planning import SEARCH_MARGIN, PlannedMove, ReassignmentPlanner
from keyrack.inventory.restrictions import find_violations
from keyrack.inventory.units import list_units
from keyrack.models.feeds import FeedEvent
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.pricing.default_prices import Party, list_amounts, price_nights
from keyrack.reports.quotes.combinations import choose_units, distribute_party
from keyrack.reports.quotes.stays import Quote, StayQuoter, load_stay_quoter

NEIGHBOR_MARGIN = ONE_DAY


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
    child_ages: tuple[int, ...] = ()

    @property
    def party(self) -> Party:
        return Party(self.adults, self.children, self.child_ages)


class AlternativePart(Schema):
    unit_id: UUID
    unit_name: str
    arrival: date
    departure: date
    adults: int
    children: int
    child_ages: list[int]
    total_price: Decimal


class NeighboringStay(Schema):
    unit_id: UUID
    main_guest_name: str
    arrival: date
    departure: date


class Alternative(Quote):
    """A `combination` has the `lines` of each part in turn."""

    kind: AlternativeKind
    unit_id: UUID = Field(description="The unit of the first part.")
    arrival: date
    departure: date
    parts: list[AlternativePart]
    moves: list[PlannedMove] = Field(default=[], description="Send them with the booking.")
    neighbors: list[NeighboringStay] = Field(
        default=[], description="The stays next to `moves`, which remain in their units."
    )


@dataclass(frozen=True)
class AlternativeFinder:
    """`availability` and `rates` cover SEARCH_MARGIN around `request`."""

    quoter: StayQuoter
    availability: Availability
    rates: RateTable
    request: StayRequest

    def list_fitting_units(self) -> list[Unit]:
        party_size = self.request.party.size
        return [unit for unit in self.availability.units.values() if has_capacity(unit, party_size)]

    def can_book(self, allocation: Allocation) -> bool:
        is_free = self.availability.is_free(self.rates, allocation.unit_ids_by_night)
        return is_free and not find_violations(self.rates, allocation, None)

    def list_bookable_allocations(
        self, units: Iterable[Unit], dates: NightRange, party: Party
    ) -> list[Allocation]:
        """List `dates` in each of `units` that can take them, cheapest for `party` first."""
        allocations = (build_allocation(unit.id, *dates) for unit in units)
        return sorted(
            filter(self.can_book, allocations),
            key=lambda allocation: sum(self.list_night_prices(allocation, party)),
        )

    def list_night_prices(self, allocation: Allocation, party: Party) -> list[Decimal]:
        return list_amounts(price_nights(self.quoter.scope.property, self.rates, allocation, party))

    def build_alternative(
        self, kind: AlternativeKind, *stays: tuple[Allocation, Party]
    ) -> Alternative:
        """Each of `stays` becomes one reservation."""
        quotes = [self.quoter.quote_stay(self.rates, *stay) for stay in stays]
        parts = [part for stay in stays for part in self.build_parts(*stay)]
        return Alternative(
            kind=kind,
            unit_id=parts[0].unit_id,
            arrival=parts[0].arrival,
            departure=parts[-1].departure,
            total_price=sum(quote.total_price for quote in quotes),
            bill_amount=sum(quote.bill_amount for quote in quotes),
            lines=[line for quote in quotes for line in quote.lines],
            parts=parts,
        )

    def build_parts(self, allocation: Allocation, party: Party) -> list[AlternativePart]:
        night_prices = iter(self.list_night_prices(allocation, party))
        return [
            AlternativePart(
                **segment._asdict(),
                **party._asdict(),
                unit_name=self.availability.units[segment.unit_id].name,
                total_price=sum(islice(night_prices, (segment.departure - segment.arrival).days)),
            )
            for segment in list_segments(allocation.unit_ids_by_night)
        ]

    def find_combination(self) -> Alternative | None:
        """Take the fewest units, each with an adult. Among those, prefer the lower rates."""
        units, party = self.availability.units, self.request.party
        allocations = self.list_bookable_allocations(
            units.values(), get_range(self.request), Party(adults=1)
        )
        capacities = [units[allocation.arrival_unit_id].max_guests for allocation in allocations]
        indexes = choose_units(capacities, party.size)
        if not 2 <= len(indexes) <= party.adults:
            return None
        parties = distribute_party(party, [capacities[index] for index in indexes])
        stays = zip((allocations[index] for index in indexes), parties, strict=True)
        return self.build_alternative(AlternativeKind.COMBINATION, *stays)

    def find_split_stay(self) -> Alternative | None:
        """Stay as long as possible in the first unit."""
        request, units = self.request, self.list_fitting_units()
        nights = list_nights(request.arrival, request.departure)
        leading_counts = {unit: self.count_free_nights(unit, nights) for unit in units}
        trailing_counts = {unit: self.count_free_nights(unit, reversed(nights)) for unit in units}
        for first_unit, night_count in sorted(leading_counts.items(), key=lambda item: -item[1]):
            if not 0 < night_count < len(nights):
                continue
            allocation = build_allocation(first_unit.id, request.arrival, request.departure)
            for unit in units:
                if night_count + trailing_counts[unit] < len(nights):
                    continue
                split_allocation = move_allocation(allocation, unit.id, nights[night_count])
                if self.can_book(split_allocation):
                    stay = (split_allocation, request.party)
                    return self.build_alternative(AlternativeKind.SPLIT_STAY, stay)
        return None

    def count_free_nights(self, unit: Unit, nights: Iterable[date]) -> int:
        """Count `nights` up to the first one that is not free."""
        free_nights = takewhile(
            lambda night: self.availability.is_free(self.rates, {night: unit.id}), nights
        )
        return len(list(free_nights))

    def find_other_dates(self, step: timedelta, today: date) -> Alternative | None:
        """Shift the stay by `step` until a unit is free."""
        dates, party, units = get_range(self.request), self.request.party, self.list_fitting_units()
        for _ in range(SEARCH_MARGIN.days):
            dates = NightRange(dates.arrival + step, dates.departure + step)
            if dates.arrival < today:
                continue
            if allocations := self.list_bookable_allocations(units, dates, party):
                return self.build_alternative(AlternativeKind.OTHER_DATES, (allocations[0], party))
        return None

    def list_without_moves(self, today: date) -> list[Alternative | None]:
        return [
            self.find_combination(),
            self.find_split_stay(),
            self.find_other_dates(-ONE_DAY, today),
            self.find_other_dates(ONE_DAY, today),
        ]


async def list_neighbors(
    scope: PropertyScope, availability: Availability, alternative: Alternative
) -> list[NeighboringStay]:
    moves = alternative.moves
    dates = NightRange(
        min(alternative.arrival, *(move.arrival for move in moves)) - NEIGHBOR_MARGIN,
        max(alternative.departure, *(move.departure for move in moves)) + NEIGHBOR_MARGIN,
    )
    moved_ids = {move.reservation_id for move in moves}
    unit_ids = {move.unit_id for move in moves} | {move.previous_unit_id for move in moves}
    holds = [
        (unit_id, hold)
        for unit_id in sorted(unit_ids)
        for hold in availability.holds[unit_id]
        if hold.reservation_id not in moved_ids and is_overlapping(hold, dates)
    ]
    rows = await scope.session.execute(
        select(Reservation.id, Reservation.main_guest_name).where(
            match_any(Reservation.id, [hold.reservation_id for _, hold in holds])
        )
    )
    names_by_id = dict(rows.all())
    return [
        NeighboringStay(
            unit_id=unit_id,
            main_guest_name=names_by_id[hold.reservation_id],
            arrival=hold.arrival,
            departure=hold.departure,
        )
        for unit_id, hold in holds
    ]


async def list_alternatives(
    scope: PropertyScope,
    request: StayRequest,
    *,
    channel_id: UUID | None = None,
    include_moves: bool = True,
    unit_id: UUID | None = None,
    double_booking: FeedEvent | None = None,
) -> list[Alternative]:
    """The list is empty if a unit is free. With `unit_id`, it has only the moves that free it.

    Moves name other guests, so a page for guests passes `include_moves=False`.
    The block and the reservation of `double_booking` do not count as occupying the unit.
    """
    dates = get_range(request)
    validate_stay_dates(*dates)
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
    finder = AlternativeFinder(
        await load_stay_quoter(scope, channel_id), availability, rates, request
    )
    candidates = [unit for unit in finder.list_fitting_units() if unit_id in (None, unit.id)]
    if any(finder.can_book(build_allocation(unit.id, *dates)) for unit in candidates):
        return []

    alternatives = (
        [] if unit_id else await run_in_thread(finder.list_without_moves, scope.get_today())
    )
    planner = ReassignmentPlanner(availability, rates, window)
    reassignment = include_moves and await planner.find_reassignment(
        scope, list_nights(*dates), candidates
    )
    if reassignment and reassignment.moves:
        stay = (build_allocation(reassignment.freed_unit.id, *dates), request.party)
        alternative = finder.build_alternative(AlternativeKind.REASSIGNMENT, stay)
        alternative.moves = reassignment.moves
        alternative.neighbors = await list_neighbors(scope, availability, alternative)
        alternatives.insert(1, alternative)
    return list(filter(None, alternatives))
