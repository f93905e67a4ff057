"""Decides what an import does with each row. The preview and the import share this plan."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import batched

from fastapi.concurrency import run_in_threadpool

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import match_any
from keyrack.core.dates import list_nights
from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.imports.allocation import UnitAllocator
from keyrack.integrations.imports.channels import assign_channels
from keyrack.integrations.imports.limits import BATCH_ROW_COUNT
from keyrack.integrations.imports.listings import (
    ListingMap,
    build_listing_map,
    load_listing_unit_ids,
    load_units,
)
from keyrack.integrations.imports.matching import (
    ReservationMatcher,
    add_sheet_unit_to_fingerprints,
    load_stored_reservations,
    reject_repeated_rows,
)
from keyrack.integrations.imports.rooms import detect_unit_lists, split_rows
from keyrack.integrations.imports.rows import ImportRow, Problem, filter_rows
from keyrack.integrations.imports.schemas import ImportCounts, ImportOptions, RowOutcome
from keyrack.inventory.availability import check_capacity, load_availability
from keyrack.inventory.channels import list_channels
from keyrack.inventory.rate_table import load_rate_table
from keyrack.models.reservations import Night, ReservationStatus
from keyrack.pricing.prices import calculate_default_price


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
    stored_ids = await load_listing_unit_ids(scope)
    channels = await list_channels(scope)

    def prepare_plan() -> ImportPlan:
        detect_unit_lists(file_rows, units.values())
        listing_map = build_listing_map(file_rows, units, options.unit_ids_by_listing, stored_ids)
        add_sheet_unit_to_fingerprints(file_rows, listing_map)
        reject_repeated_rows(filter_rows(file_rows, RowOutcome.CREATE))
        assign_channels(filter_rows(file_rows, RowOutcome.CREATE), channels)
        return ImportPlan(listing_map, split_rows(file_rows, listing_map))

    plan = await run_in_threadpool(prepare_plan)
    # Sorting by `arrival` fills the units of a listing without gaps that block later rows.
    # NO_SHOW rows come last, so that they take no night from another row.
    valid_rows = sorted(
        filter_rows(plan.rows, RowOutcome.CREATE),
        key=lambda row: (row.status is ReservationStatus.NO_SHOW, row.arrival),
    )
    await match_stored_reservations(scope, valid_rows, plan.listing_map)
    await allocate_units(scope, valid_rows, plan.listing_map)
    return plan


async def match_stored_reservations(
    scope: PropertyScope, rows: list[ImportRow], listing_map: ListingMap
) -> None:
    matcher = ReservationMatcher(listing_map)
    for batch in batched(rows, BATCH_ROW_COUNT):
        await run_in_threadpool(
            matcher.match_rows, batch, await load_stored_reservations(scope, batch)
        )


async def allocate_units(
    scope: PropertyScope, rows: list[ImportRow], listing_map: ListingMap
) -> None:
    nights = await run_in_threadpool(collect_row_nights, filter_rows(rows, RowOutcome.CREATE))
    availability = await load_availability(
        scope, listing_map.matched_units, match_any(Night.date, nights)
    )
    allocator = UnitAllocator(listing_map, availability)
    for batch in batched(rows, BATCH_ROW_COUNT):
        await run_in_threadpool(assign_units, batch, allocator)
        await estimate_missing_prices(scope, batch, listing_map)


def collect_row_nights(rows: Sequence[ImportRow]) -> set[date]:
    return {night for dates in {row.get_dates() for row in rows} for night in list_nights(*dates)}


def assign_units(rows: Sequence[ImportRow], allocator: UnitAllocator) -> None:
    """Allocate the CREATE rows. An UPDATE row keeps `unit_id`, which must fit `party_size`."""
    for row in rows:
        if row.outcome is RowOutcome.CREATE:
            allocator.assign_unit(row)
        elif row.outcome is RowOutcome.UPDATE:
            unit = allocator.listing_map.units[row.get_unit_id()]
            try:
                check_capacity(unit, row.party_size)
            except InvalidFieldError as error:
                row.add_error(Problem(error.field_errors[0].code))


async def estimate_missing_prices(
    scope: PropertyScope, rows: Sequence[ImportRow], listing_map: ListingMap
) -> None:
    unpriced_rows = [row for row in filter_rows(rows, RowOutcome.CREATE) if row.total_price is None]
    if not unpriced_rows:
        return
    dates = [day for row in unpriced_rows for day in row.get_dates()]
    rates = await load_rate_table(scope.session, listing_map.matched_units, min(dates), max(dates))
    for row in unpriced_rows:
        allocation = listing_map.build_allocation(row, row.get_unit_id())
        row.total_price = calculate_default_price(rates, allocation)
        row.price_estimated = True
