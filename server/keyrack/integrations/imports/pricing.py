"""Gives rows the rates of their nights, and an estimate if they have no price."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import groupby

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import MAX_AMOUNT
from keyrack.core.threads import run_in_thread
from keyrack.integrations.imports.allocation import UnitAllocator
from keyrack.integrations.imports.differences import PRICE_FIELDS
from keyrack.integrations.imports.rows import ImportRow, Problem, batch_rows
from keyrack.integrations.imports.schemas import ImportField, RowOutcome
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.rate_table import RateTable, load_rate_table
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.pricing.default_prices import list_amounts, price_nights
from keyrack.pricing.prices import propose_revised_price


async def price_rows(
    scope: PropertyScope, rows: Sequence[ImportRow], allocator: UnitAllocator
) -> None:
    for batch in await run_in_thread(list_batches, rows):
        await price_batch(scope, batch, allocator)


def list_batches(rows: Sequence[ImportRow]) -> list[list[ImportRow]]:
    """A batch has the arrivals of one year, which bounds the rates that it loads."""
    rows_by_year = groupby(filter(needs_rates, rows), lambda row: row.get_dates()[0].year)
    return [batch for _, year_rows in rows_by_year for batch in batch_rows(year_rows)]


def needs_rates(row: ImportRow) -> bool:
    """Rates give an estimate, and distribute the price of a stay that can still be shortened."""
    if row.outcome is RowOutcome.UPDATE:
        return row.has_new_nights and row.price_estimated and not row.has_price
    is_confirmed = row.status is ReservationStatus.CONFIRMED
    return row.outcome is RowOutcome.CREATE and (is_confirmed or not row.has_price)


async def price_batch(
    scope: PropertyScope, rows: Sequence[ImportRow], allocator: UnitAllocator
) -> None:
    allocations = await run_in_thread(
        lambda: {row: allocator.build_row_allocation(row, row.get_unit_id()) for row in rows}
    )
    rates = await load_rates(scope, list(allocations.values()), allocator)
    new_allocations = {}
    for row, allocation in allocations.items():
        if stored_allocation := allocator.find_stored_allocation(row):
            reservation = await scope.session.get_one(Reservation, row.get_match().stored.id)
            estimate = propose_revised_price(
                scope.property, rates, reservation, stored_allocation, allocation
            )
            row.get_match().updated_fields |= PRICE_FIELDS
            apply_estimate(row, estimate)
        else:
            new_allocations[row] = allocation
    await run_in_thread(price_new_rows, scope.property, rates, new_allocations)


async def load_rates(
    scope: PropertyScope, allocations: Sequence[Allocation], allocator: UnitAllocator
) -> RateTable:
    unit_ids = await run_in_thread(
        lambda: {unit_id for item in allocations for unit_id in item.unit_ids_by_night.values()}
    )
    return await load_rate_table(
        scope.session,
        [allocator.listing_map.units[unit_id] for unit_id in unit_ids],
        min(allocation.arrival for allocation in allocations),
        max(allocation.departure for allocation in allocations),
    )


def price_new_rows(
    property: Property, rates: RateTable, allocations: dict[ImportRow, Allocation]
) -> None:
    for row, allocation in allocations.items():
        row.night_rates = list_amounts(price_nights(property, rates, allocation, row))
        if not row.has_price:
            apply_estimate(row, sum(row.night_rates, Decimal(0)))


def apply_estimate(row: ImportRow, estimate: Decimal) -> None:
    row.total_price, row.price_estimated = estimate, True
    if estimate > MAX_AMOUNT:
        row.add_error(Problem("invalid_value", ImportField.TOTAL_PRICE, str(estimate)))
