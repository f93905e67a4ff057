"""Decides what an import does with each row. The preview and the import share this plan."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import batched
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import list_nights
from keyrack.core.threads import run_in_thread
from keyrack.integrations.imports.allocation import UnitAllocator
from keyrack.integrations.imports.allocation_groups import (
    allocate_groups,
    build_groups,
    list_written_rows,
    propagate_outcomes,
)
from keyrack.integrations.imports.booking_dates import has_earlier_dates
from keyrack.integrations.imports.channels import assign_channels
from keyrack.integrations.imports.differences import RowComparer
from keyrack.integrations.imports.errors import FileTooLargeError
from keyrack.integrations.imports.limits import BATCH_ROW_COUNT, MAX_TOTAL_NIGHT_COUNT
from keyrack.integrations.imports.listings import (
    ListingMap,
    build_listing_map,
    load_listing_unit_ids,
    load_units,
)
from keyrack.integrations.imports.matching.corrected import match_corrected_rows
from keyrack.integrations.imports.matching.identical import (
    ReservationMatcher,
    add_sheet_unit_to_fingerprints,
    load_candidates,
    reject_repeated_rows,
)
from keyrack.integrations.imports.matching.merged import load_booking_com_ranges, match_merged_rows
from keyrack.integrations.imports.pricing import price_rows
from keyrack.integrations.imports.rooms import detect_unit_lists, split_rows
from keyrack.integrations.imports.rows import ImportRow, batch_rows, filter_rows
from keyrack.integrations.imports.schemas import (
    ImportCounts,
    ImportOptions,
    RowOutcome,
)
from keyrack.integrations.imports.stored_reservations import load_allocations
from keyrack.inventory.availability import load_availability
from keyrack.inventory.channels import list_channels
from keyrack.models.blocks import Block
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation, ReservationStatus


@dataclass(frozen=True)
class ImportPlan:
    listing_map: ListingMap
    # One per reservation, in the file's order.
    rows: list[ImportRow]
    # The UPDATE rows, in the order in which they must be stored.
    updated_rows: list[ImportRow]

    def count_outcomes(self) -> ImportCounts:
        counts = Counter(row.outcome for row in self.rows)
        return ImportCounts(
            create_count=counts[RowOutcome.CREATE],
            update_count=counts[RowOutcome.UPDATE],
            changed_count=counts[RowOutcome.CHANGED],
            duplicate_count=counts[RowOutcome.DUPLICATE],
            error_count=counts[RowOutcome.ERROR],
            date_correction_count=sum(row.corrects_dates for row in self.rows),
        )


async def plan_import(
    scope: PropertyScope, file_rows: list[ImportRow], options: ImportOptions
) -> ImportPlan:
    units = await load_units(scope)
    stored_ids = await load_listing_unit_ids(scope)
    channels = await list_channels(scope)

    def prepare_rows() -> tuple[ListingMap, list[ImportRow]]:
        detect_unit_lists(file_rows, units.values())
        listing_map = build_listing_map(file_rows, units, options.unit_ids_by_listing, stored_ids)
        add_sheet_unit_to_fingerprints(file_rows, listing_map)
        reject_repeated_rows(filter_rows(file_rows, RowOutcome.CREATE))
        assign_channels(filter_rows(file_rows, RowOutcome.CREATE), channels)
        return listing_map, split_rows(file_rows, listing_map)

    listing_map, rows = await run_in_thread(prepare_rows)
    valid_rows = await run_in_thread(sort_valid_rows, rows)
    merged_rows = await match_rows(scope, valid_rows, listing_map, options)
    allocator = await load_allocator(scope, list_written_rows(valid_rows), listing_map)
    groups = await run_in_thread(build_groups, valid_rows, merged_rows)
    updated_rows = await run_in_thread(allocate_groups, groups, allocator)
    await price_rows(scope, valid_rows, allocator)
    # An estimate above MAX_AMOUNT is an error, which fails the other rows of its group.
    await run_in_thread(propagate_outcomes, groups)
    for batch in batch_rows(filter_rows(valid_rows, RowOutcome.ERROR)):
        await name_overlapped_reservations(scope, batch)
    return ImportPlan(listing_map, rows, [row for row in updated_rows if not row.errors])


def sort_valid_rows(rows: list[ImportRow]) -> list[ImportRow]:
    """Return the rows without an error, in the order of their allocation."""
    valid_rows = filter_rows(rows, RowOutcome.CREATE)
    if sum(row.night_count for row in valid_rows) > MAX_TOTAL_NIGHT_COUNT:
        raise FileTooLargeError(f"{MAX_TOTAL_NIGHT_COUNT} nights")
    # Sorting by `arrival` fills the units of a listing without gaps that block later rows.
    # NO_SHOW rows come last, so that they take no night from another row.
    no_show = ReservationStatus.NO_SHOW
    return sorted(valid_rows, key=lambda row: (row.status is no_show, row.arrival))


async def match_rows(
    scope: PropertyScope, rows: list[ImportRow], listing_map: ListingMap, options: ImportOptions
) -> list[list[ImportRow]]:
    """Set the outcome of the rows that are already stored. Return those that a feed has merged."""
    matcher = ReservationMatcher(listing_map)
    comparer = RowComparer(listing_map, options.decisions, scope.get_today())
    ranges = await load_booking_com_ranges(scope)
    range_ids = {stored.id for stored in ranges}
    for batch in batched(rows, BATCH_ROW_COUNT):
        await run_in_thread(matcher.match_batch, batch, await load_candidates(scope, batch))
        await run_in_thread(resolve_matches, batch, comparer, deferred_ids=range_ids)
    merged_rows = await run_in_thread(match_merged_rows, rows, ranges, matcher)
    await match_corrected_rows(scope, rows, matcher)
    await run_in_thread(resolve_matches, rows, comparer, deferred_ids=set())
    await run_in_thread(matcher.warn_of_missing_rooms, rows)
    return merged_rows


def resolve_matches(
    rows: Sequence[ImportRow], comparer: RowComparer, *, deferred_ids: set[UUID]
) -> None:
    for row in filter_rows(rows, RowOutcome.CREATE):
        if row.match and row.match.stored.id not in deferred_ids:
            comparer.resolve_match(row)
            if row.outcome is RowOutcome.DUPLICATE:
                row.match.corrects_dates = has_earlier_dates(row, comparer.today)
            # Keeping the match of each unchanged row would double the memory of a large file.
            has_changes = row.match.file_values or row.match.imported_values or row.corrects_dates
            if not has_changes and not row.has_other_rooms:
                row.match = None


async def load_allocator(
    scope: PropertyScope, rows: list[ImportRow], listing_map: ListingMap
) -> UnitAllocator:
    stored_allocations = await load_allocations(
        scope, (row.get_match().stored.id for row in filter_rows(rows, RowOutcome.UPDATE))
    )
    nights = await run_in_thread(collect_row_nights, rows)
    nights.update(*(allocation.unit_ids_by_night for allocation in stored_allocations.values()))
    availability = await load_availability(
        scope, listing_map.units.values(), match_any(Night.date, nights)
    )
    blocks_by_unit_id = defaultdict(list)
    for block in await scope.session.scalars(
        select(Block).where(
            Block.property_id == scope.property.id,
            Block.last_date >= min(nights, default=date.max),
            Block.first_date <= max(nights, default=date.min),
        )
    ):
        blocks_by_unit_id[block.unit_id].append(block)
    return UnitAllocator(
        listing_map, availability, blocks_by_unit_id, stored_allocations, scope.get_today()
    )


def collect_row_nights(rows: Sequence[ImportRow]) -> set[date]:
    return {night for dates in {row.get_dates() for row in rows} for night in list_nights(*dates)}


async def name_overlapped_reservations(scope: PropertyScope, rows: Sequence[ImportRow]) -> None:
    overlapping_rows = [row for row in rows if row.errors and row.errors[0].other_reservation_id]
    if not overlapping_rows:
        return
    result = await scope.session.execute(
        select(Reservation.id, Reservation.reference, Reservation.main_guest_name).where(
            Reservation.id.in_(row.errors[0].other_reservation_id for row in overlapping_rows)
        )
    )
    reservations = {stored.id: stored for stored in result}
    for row in overlapping_rows:
        [problem] = row.errors
        stored = reservations[problem.other_reservation_id]
        row.errors = (
            replace(problem, value=stored.reference, other_guest_name=stored.main_guest_name),
        )
