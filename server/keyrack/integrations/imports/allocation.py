"""Gives each row free nights. Restrictions do not apply, because the stay is already sold."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from contextlib import ExitStack
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID, uuid4

from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.imports.differences import DATE_FIELDS
from keyrack.integrations.imports.listings import ListingMap
from keyrack.integrations.imports.rows import ImportRow, Problem
from keyrack.integrations.imports.schemas import ImportField, RowOutcome
from keyrack.inventory.allocations import (
    Allocation,
    get_added_nights,
    list_segments,
    revise_allocation,
)
from keyrack.inventory.availability import Availability, Hold, OverlapError, check_capacity
from keyrack.models.blocks import Block
from keyrack.models.reservations import ReservationStatus

type Failure = tuple[ImportRow, Problem]


@dataclass(frozen=True)
class UnitAllocator:
    listing_map: ListingMap
    availability: Availability
    blocks_by_unit_id: dict[UUID, list[Block]]
    # Those of the UPDATE rows, by reservation id. `availability` has all their nights.
    stored_allocations: dict[UUID, Allocation]
    today: date
    # The CREATE rows that hold nights in `availability`.
    rows_by_hold_id: dict[UUID, ImportRow] = field(default_factory=dict)

    def allocate_group(self, rows: Sequence[ImportRow]) -> Failure | None:
        """Hold the nights of all `rows`, or change no hold and return the first failure."""
        with ExitStack() as rollback:
            for row in rows:
                if problem := self.check_row(row) or self.assign_unit(row, rollback):
                    return row, problem
            rollback.pop_all()
        return None

    def check_row(self, row: ImportRow) -> Problem | None:
        if row.outcome is RowOutcome.UPDATE:
            return self.check_update(row)
        for names in [row.listing_names, *([move.listing_name] for move in row.moves)]:
            if not self.listing_map.list_unit_ids(*names):
                return Problem("unit_not_matched", ImportField.UNIT, ", ".join(names))
        return None

    def check_update(self, row: ImportRow) -> Problem | None:
        """After a check-in, only the split of a merged reservation changes the stay."""
        stored, names = row.get_match().stored, row.get_match().updated_fields
        fixed_names = {"arrival"} if row.merged_reservation else {*DATE_FIELDS, "unit_id"}
        if stored.has_check_in and "status" in names:
            return Problem("cancelled_in_file", value=stored.reference)
        if stored.has_check_in and names & fixed_names:
            return Problem("dates_differ", value=stored.reference)
        if row.is_status_update and not row.is_cancelled and stored.arrival > self.today:
            return Problem("no_show_before_arrival", value=stored.reference)
        return None

    def assign_unit(self, row: ImportRow, rollback: ExitStack) -> Problem | None:
        """Set `row.unit_id` to the first candidate that can take it."""
        if stored_allocation := self.find_stored_allocation(row):
            reservation_id = row.get_match().stored.id
            self.release_nights(stored_allocation, reservation_id)
            rollback.callback(self.availability.hold_nights, stored_allocation, reservation_id)
        if row.outcome is RowOutcome.UPDATE and (row.is_status_update or not stored_allocation):
            return None

        problems = {}
        for unit_id in self.iterate_candidates(row):
            problem = self.hold_nights(row, unit_id, rollback)
            if problem is None:
                row.unit_id = unit_id
                return None
            problems[unit_id] = problem

        # An overlap explains the failure better than a unit that is too small.
        taken_ids = [key for key, problem in problems.items() if problem.code == OverlapError.code]
        row.unit_id = (taken_ids or list(problems))[0]
        if taken_ids and row.status is ReservationStatus.NO_SHOW:
            # The nights of this no-show were sold again.
            row.nights_released = True
            return None
        return problems[row.unit_id]

    def iterate_candidates(self, row: ImportRow) -> Iterator[UUID]:
        if row.merged_reservation:
            yield row.merged_reservation.unit_id
        elif row.outcome is RowOutcome.CREATE:
            yield from self.sort_candidates(row, self.listing_map.list_unit_ids(*row.listing_names))
        elif "unit_id" in row.get_match().updated_fields:
            yield from self.sort_candidates(row, self.listing_map.list_departure_unit_ids(row))
        else:
            yield row.get_match().stored.unit_id

    def sort_candidates(self, row: ImportRow, unit_ids: list[UUID]) -> Iterator[UUID]:
        """Yield blocked units last, and those held on `row.arrival`, as `hold_nights` is slower."""
        arrival, _ = row.get_dates()
        deferred_ids = []
        for unit_id in unit_ids:
            if not row.nights_released and (
                self.availability.find_hold(unit_id, arrival, arrival)
                or self.is_blocked(row, unit_id)
            ):
                deferred_ids.append(unit_id)
            else:
                yield unit_id
        yield from deferred_ids

    def is_blocked(self, row: ImportRow, unit_id: UUID) -> bool:
        arrival, departure = row.get_dates()
        return any(
            block.first_date < departure and arrival <= block.last_date
            for block in self.blocks_by_unit_id.get(unit_id, [])
        )

    def find_stored_allocation(self, row: ImportRow) -> Allocation | None:
        if row.outcome is not RowOutcome.UPDATE:
            return None
        return self.stored_allocations.get(row.get_match().stored.id)

    def build_row_allocation(self, row: ImportRow, unit_id: UUID) -> Allocation:
        if stored_allocation := self.find_stored_allocation(row):
            return revise_allocation(stored_allocation, unit_id, *row.get_dates())
        return self.listing_map.build_allocation(row, unit_id)

    def hold_nights(self, row: ImportRow, unit_id: UUID, rollback: ExitStack) -> Problem | None:
        """Hold the nights of `row` in `unit_id`, or return what prevents it."""
        is_new = row.outcome is RowOutcome.CREATE
        try:
            allocation = self.build_row_allocation(row, unit_id)
            if is_new and row.nights_released:
                return None
            self.check_allocation(row, allocation)
        except InvalidFieldError as error:
            return Problem(error.field_errors[0].code)
        except OverlapError as error:
            return self.describe_overlap(error)
        hold_id = uuid4() if is_new else row.get_match().stored.id
        self.availability.hold_nights(allocation, hold_id)
        rollback.callback(self.release_nights, allocation, hold_id)
        if is_new:
            self.rows_by_hold_id[hold_id] = row
        return None

    def check_allocation(self, row: ImportRow, allocation: Allocation) -> None:
        nights = allocation.unit_ids_by_night
        if stored_allocation := self.find_stored_allocation(row):
            stored = row.get_match().stored
            if row.party_size > stored.adults + stored.children:
                for unit_id in set(nights.values()):
                    check_capacity(self.availability.units[unit_id], row.party_size)
            nights = get_added_nights(allocation, stored_allocation)
        self.availability.check_nights(nights, row.party_size)

    def describe_overlap(self, error: OverlapError) -> Problem:
        if row := self.rows_by_hold_id.get(error.reservation_id):
            return Problem(
                error.code, other_row_number=row.row_number, other_guest_name=row.main_guest_name
            )
        return Problem(error.code, other_reservation_id=error.reservation_id)

    def release_nights(self, allocation: Allocation, hold_id: UUID) -> None:
        for unit_id, arrival, departure in list_segments(allocation.unit_ids_by_night):
            holds = self.availability.holds[unit_id]
            del holds[bisect_left(holds, Hold(arrival, departure, hold_id))]

    def finish_row(self, row: ImportRow) -> None:
        """Set what depends on the final holds. Call this after all groups are allocated."""
        stored_allocation = self.find_stored_allocation(row)
        if stored_allocation and row.is_status_update:
            is_resold = self.availability.find_conflict(stored_allocation.unit_ids_by_night)
            row.nights_released |= bool(is_resold)
        elif row.has_new_nights and self.is_blocked(row, row.get_unit_id()):
            row.warnings += (Problem("unit_blocked"),)
