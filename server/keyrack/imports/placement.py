"""Gives each new row a free unit, under the rules of a reservation that overrides restrictions."""

from bisect import bisect_left, insort
from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Date, any_, func, literal, select
from sqlalchemy.dialects.postgresql import DATEMULTIRANGE

from keyrack.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, list_nights
from keyrack.core.errors import InvalidFieldError
from keyrack.imports.listings import ListingMap
from keyrack.imports.rows import ImportRow, Problem
from keyrack.imports.schemas import ImportField
from keyrack.reservations.availability import check_capacity, check_service_dates
from keyrack.reservations.errors import OverlapError
from keyrack.reservations.models import Night, ReservationStatus
from keyrack.reservations.stay import Stay

UNITS_PER_FETCH = 20


class HeldRange(NamedTuple):
    arrival: date
    departure: date
    # None for nights of stored reservations.
    row_number: int | None = None


# The ranges of each unit are disjoint and ordered by arrival.
type HeldRanges = defaultdict[UUID, list[HeldRange]]

get_arrival = attrgetter("arrival")


def collect_nights(rows: Sequence[ImportRow]) -> set[date]:
    return {night for dates in {row.get_dates() for row in rows} for night in list_nights(*dates)}


async def load_held_ranges(
    scope: PropertyScope, unit_ids: Collection[UUID], nights: Collection[date]
) -> HeldRanges:
    """Load those of `nights` that stored reservations hold in `unit_ids`."""
    night_range = func.daterange(Night.date, Night.date + 1)
    result = await scope.session.stream(
        select(Night.unit_id, func.range_agg(night_range, type_=DATEMULTIRANGE))
        .where(
            Night.property_id == scope.property.id,
            Night.unit_id.in_(unit_ids),
            Night.date == any_(literal(list(nights), ARRAY(Date))),
        )
        .group_by(Night.unit_id)
        .execution_options(yield_per=UNITS_PER_FETCH)
    )
    held_ranges: HeldRanges = defaultdict(list)
    async for unit_id, date_ranges in result:
        held_ranges[unit_id] = [
            HeldRange(item.lower or date.min, item.upper or date.max) for item in date_ranges
        ]
    return held_ranges


def list_segments(stay: Stay, row_number: int) -> list[tuple[UUID, HeldRange]]:
    segments = []
    for unit_id, group in groupby(stay.unit_ids_by_night.items(), key=lambda item: item[1]):
        nights = [night for night, _ in group]
        segments.append((unit_id, HeldRange(nights[0], nights[-1] + ONE_DAY, row_number)))
    return segments


@dataclass(frozen=True)
class UnitAllocator:
    listing_map: ListingMap
    held_ranges: HeldRanges

    def assign_unit(self, row: ImportRow) -> None:
        """Set `row.unit_id` to the first unit of its listing that can take it, or add an error."""
        if problem := self.find_unmatched_listing(row):
            row.add_error(problem)
            return
        problems = {}
        for unit_id in self.iterate_candidates(row):
            problem = self.hold_nights(row, unit_id)
            if problem is None:
                row.unit_id = unit_id
                return
            problems[unit_id] = problem

        # A unit that is only taken explains the failure better than one that is too small.
        taken_ids = [key for key, problem in problems.items() if problem.code == OverlapError.code]
        row.unit_id = (taken_ids or list(problems))[0]
        if taken_ids and row.status is ReservationStatus.NO_SHOW:
            # The nights of this no-show were sold again.
            row.nights_released = True
        else:
            row.add_error(problems[row.unit_id])

    def iterate_candidates(self, row: ImportRow) -> Iterator[UUID]:
        """Yield the units that are taken on the first night last, to spare them the full check."""
        arrival, _ = row.get_dates()
        first_night = HeldRange(arrival, arrival + ONE_DAY)
        taken_ids = []
        for unit_id in self.listing_map.list_unit_ids(*row.listing_names):
            if self.find_conflict(unit_id, first_night) and not row.nights_released:
                taken_ids.append(unit_id)
            else:
                yield unit_id
        yield from taken_ids

    def find_unmatched_listing(self, row: ImportRow) -> Problem | None:
        for names in [row.listing_names, *([move.listing_name] for move in row.moves)]:
            if not self.listing_map.list_unit_ids(*names):
                return Problem("unit_not_matched", ImportField.UNIT, ", ".join(names))
        return None

    def hold_nights(self, row: ImportRow, unit_id: UUID) -> Problem | None:
        """Hold the nights of `row`, starting in `unit_id`, or return what prevents it."""
        units = self.listing_map.units
        try:
            stay = self.listing_map.build_stay(row, unit_id)
            segments = list_segments(stay, row.row_number)
            check_capacity([units[key] for key, _ in segments], row.adults + row.children)
            if row.nights_released:
                return None
            check_service_dates(units, stay.unit_ids_by_night)
        except InvalidFieldError as error:
            return Problem(error.field_errors[0].code)

        for segment_unit_id, segment in segments:
            if conflict := self.find_conflict(segment_unit_id, segment):
                return Problem(OverlapError.code, other_row_number=conflict.row_number)
        for segment_unit_id, segment in segments:
            insort(self.held_ranges[segment_unit_id], segment, key=get_arrival)
        return None

    def find_conflict(self, unit_id: UUID, segment: HeldRange) -> HeldRange | None:
        ranges = self.held_ranges[unit_id]
        # Only the last range that starts before the segment ends can reach into the segment.
        index = bisect_left(ranges, segment.departure, key=get_arrival) - 1
        return ranges[index] if index >= 0 and ranges[index].departure > segment.arrival else None
