"""Gives each new row a free unit. Restrictions do not apply, because the stay is already sold."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.imports.listings import ListingMap
from keyrack.integrations.imports.rows import ImportRow, Problem
from keyrack.integrations.imports.schemas import ImportField
from keyrack.inventory.availability import Availability, OverlapError, check_capacity
from keyrack.models.reservations import ReservationStatus


@dataclass(frozen=True)
class UnitAllocator:
    listing_map: ListingMap
    availability: Availability
    # The rows that hold nights in `availability`, by the `reservation_id` of their holds.
    row_numbers: dict[UUID, int] = field(default_factory=dict)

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

        # An overlap explains the failure better than a unit that is too small.
        taken_ids = [key for key, problem in problems.items() if problem.code == OverlapError.code]
        row.unit_id = (taken_ids or list(problems))[0]
        if taken_ids and row.status is ReservationStatus.NO_SHOW:
            # The nights of this no-show were sold again.
            row.nights_released = True
        else:
            row.add_error(problems[row.unit_id])

    def iterate_candidates(self, row: ImportRow) -> Iterator[UUID]:
        """Yield the units that are held on `row.arrival` last, because `hold_nights` is slower."""
        arrival, _ = row.get_dates()
        taken_ids = []
        for unit_id in self.listing_map.list_unit_ids(*row.listing_names):
            if self.availability.find_conflict({arrival: unit_id}) and not row.nights_released:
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
        try:
            allocation = self.listing_map.build_allocation(row, unit_id)
            if row.nights_released:
                check_capacity(self.availability.units[unit_id], row.party_size)
                return None
            self.availability.check_nights(allocation.unit_ids_by_night, row.party_size)
        except InvalidFieldError as error:
            return Problem(error.field_errors[0].code)
        except OverlapError as error:
            return Problem(error.code, other_row_number=self.row_numbers.get(error.reservation_id))
        hold_id = uuid4()
        self.availability.hold_nights(allocation, hold_id)
        self.row_numbers[hold_id] = row.row_number
        return None
