"""Decides what an import does with each row. The preview and the import share this plan."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import batched

from fastapi.concurrency import run_in_threadpool

from keyrack.access.scope import PropertyScope
from keyrack.channels.service import list_channels
from keyrack.core.errors import InvalidFieldError
from keyrack.imports.channels import assign_channels
from keyrack.imports.limits import BATCH_ROW_COUNT
from keyrack.imports.listings import (
    ListingMap,
    build_listing_map,
    load_remembered_unit_ids,
    load_units,
)
from keyrack.imports.matching import (
    StayMatcher,
    add_sheet_unit_to_fingerprints,
    reject_repeated_rows,
)
from keyrack.imports.placement import UnitAllocator, collect_nights, load_held_ranges
from keyrack.imports.rooms import detect_unit_lists, split_rows
from keyrack.imports.rows import ImportRow, Problem, filter_rows
from keyrack.imports.schemas import ImportCounts, ImportOptions, RowOutcome
from keyrack.imports.stored_stays import load_stored_stays
from keyrack.rates.table import load_rate_table
from keyrack.reservations.availability import check_capacity
from keyrack.reservations.models import ReservationStatus
from keyrack.reservations.pricing import calculate_default_price


@dataclass(frozen=True)
class ImportPlan:
    listing_map: ListingMap
    # One per reservation, in the file's order.
    rows: list[ImportRow]

    def count_outcomes(self) -> ImportCounts:
        counts = Counter(row.outcome for row in self.rows)
        return ImportCounts(
            create_count=counts[RowOutcome.CREATE],
            update_count=counts[RowOutcome.UPDATE],
            duplicate_count=counts[RowOutcome.DUPLICATE],
            error_count=counts[RowOutcome.ERROR],
        )


async def plan_import(
    scope: PropertyScope, file_rows: list[ImportRow], options: ImportOptions
) -> ImportPlan:
    units = await load_units(scope)
    remembered_ids = await load_remembered_unit_ids(scope)
    channels = await list_channels(scope)

    def prepare_plan() -> ImportPlan:
        detect_unit_lists(file_rows, units.values())
        listing_map = build_listing_map(
            file_rows, units, options.unit_ids_by_listing, remembered_ids
        )
        add_sheet_unit_to_fingerprints(file_rows, listing_map)
        reject_repeated_rows(filter_rows(file_rows, RowOutcome.CREATE))
        assign_channels(filter_rows(file_rows, RowOutcome.CREATE), channels)
        return ImportPlan(listing_map, split_rows(file_rows, listing_map))

    plan = await run_in_threadpool(prepare_plan)
    # In order of arrival, stays fill the units of a room type without gaps that block later stays.
    # No-shows come last, so that they never take nights from a guest who came.
    valid_rows = sorted(
        filter_rows(plan.rows, RowOutcome.CREATE),
        key=lambda row: (row.status is ReservationStatus.NO_SHOW, row.arrival),
    )
    await match_stored_stays(scope, valid_rows, plan.listing_map)
    await place_rows(scope, valid_rows, plan.listing_map)
    return plan


async def match_stored_stays(
    scope: PropertyScope, rows: list[ImportRow], listing_map: ListingMap
) -> None:
    matcher = StayMatcher(listing_map)
    for batch in batched(rows, BATCH_ROW_COUNT):
        await run_in_threadpool(matcher.match_rows, batch, await load_stored_stays(scope, batch))


async def place_rows(scope: PropertyScope, rows: list[ImportRow], listing_map: ListingMap) -> None:
    nights = await run_in_threadpool(collect_nights, filter_rows(rows, RowOutcome.CREATE))
    held_ranges = await load_held_ranges(scope, listing_map.matched_unit_ids, nights)
    allocator = UnitAllocator(listing_map, held_ranges)
    for batch in batched(rows, BATCH_ROW_COUNT):
        await run_in_threadpool(assign_units, batch, allocator)
        await estimate_missing_prices(scope, batch, listing_map)


def assign_units(rows: Sequence[ImportRow], allocator: UnitAllocator) -> None:
    """A stay from a feed keeps its unit, which must have room for the row's guests."""
    for row in rows:
        if row.outcome is RowOutcome.CREATE:
            allocator.assign_unit(row)
        elif row.outcome is RowOutcome.UPDATE:
            unit = allocator.listing_map.units[row.get_unit_id()]
            try:
                check_capacity([unit], row.adults + row.children)
            except InvalidFieldError as error:
                row.add_error(Problem(error.field_errors[0].code))


async def estimate_missing_prices(
    scope: PropertyScope, rows: Sequence[ImportRow], listing_map: ListingMap
) -> None:
    unpriced_rows = [row for row in filter_rows(rows, RowOutcome.CREATE) if row.total_price is None]
    if not unpriced_rows:
        return
    dates = [day for row in unpriced_rows for day in row.get_dates()]
    units = [listing_map.units[unit_id] for unit_id in listing_map.matched_unit_ids]
    rates = await load_rate_table(scope.session, units, min(dates), max(dates))
    for row in unpriced_rows:
        stay = listing_map.build_stay(row, row.get_unit_id())
        row.total_price = calculate_default_price(rates, stay)
        row.price_estimated = True
