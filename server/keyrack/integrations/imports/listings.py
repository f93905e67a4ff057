"""Matches the listings and room types of a file to units."""

from collections import Counter
from uuid import UUID

from sqlalchemy import delete, insert, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.integrations.imports.limits import MAX_LISTING_COUNT
from keyrack.integrations.imports.rows import ImportRow
from keyrack.integrations.imports.schemas import Listing
from keyrack.integrations.imports.texts import build_key
from keyrack.inventory.allocations import (
    Allocation,
    build_allocation,
    move_allocation,
    validate_move_date,
)
from keyrack.inventory.units import list_units
from keyrack.models.imports import ListingUnit
from keyrack.models.units import Unit


class ListingMap:
    def __init__(self, listings: list[Listing], units: dict[UUID, Unit]) -> None:
        self.listings = listings
        self.units = units
        self.unit_ids_by_name = {listing.name: listing.unit_ids for listing in listings}

    def list_unit_ids(self, *listing_names: str) -> list[UUID]:
        return [
            unit_id for name in listing_names for unit_id in self.unit_ids_by_name.get(name, [])
        ]

    def list_departure_unit_ids(self, row: ImportRow) -> list[UUID]:
        names = [row.moves[-1].listing_name] if row.moves else row.listing_names
        return self.list_unit_ids(*names)

    def build_allocation(self, row: ImportRow, arrival_unit_id: UUID) -> Allocation:
        """Start in `arrival_unit_id`. Each of `row.moves` takes its listing's first unit."""
        allocation = build_allocation(arrival_unit_id, *row.get_dates())
        for move in row.moves:
            validate_move_date(allocation, move.from_date)
            allocation = move_allocation(
                allocation, self.list_unit_ids(move.listing_name)[0], move.from_date
            )
        return allocation


async def load_units(scope: PropertyScope) -> dict[UUID, Unit]:
    return {unit.id: unit for unit in await list_units(scope)}


async def load_listing_unit_ids(scope: PropertyScope) -> dict[str, list[UUID]]:
    matches = await scope.session.execute(
        select(ListingUnit.listing_key, ListingUnit.unit_id)
        .join(Unit)
        .where(Unit.property_id == scope.property.id)
        .order_by(Unit.sort_index)
    )
    unit_ids_by_key: dict[str, list[UUID]] = {}
    for listing_key, unit_id in matches:
        unit_ids_by_key.setdefault(listing_key, []).append(unit_id)
    return unit_ids_by_key


def propose_unit_ids(listing_name: str, units: dict[UUID, Unit]) -> list[UUID]:
    """Propose the only unit, or the unit of that name."""
    if len(units) == 1:
        return list(units)
    key = build_key(listing_name)
    exact_ids = [unit.id for unit in units.values() if unit.name == listing_name]
    return exact_ids or [unit.id for unit in units.values() if key and build_key(unit.name) == key]


def build_listing_map(
    rows: list[ImportRow],
    units: dict[UUID, Unit],
    chosen_ids: dict[str, list[UUID]],
    stored_ids: dict[str, list[UUID]],
) -> ListingMap:
    if any(unit_id not in units for unit_ids in chosen_ids.values() for unit_id in unit_ids):
        raise InvalidFieldError(
            "options.unitIdsByListing", "not_found", "A unit is not in this property."
        )
    # A row without dates, such as a total below the table, has no listing to match.
    row_counts = Counter(
        name
        for row in rows
        if row.arrival or row.listing_name
        for name in dict.fromkeys([*row.listing_names, *(move.listing_name for move in row.moves)])
    )
    listings = []
    for name, row_count in list(row_counts.items())[:MAX_LISTING_COUNT]:
        default_ids = stored_ids.get(build_key(name)) or propose_unit_ids(name, units)
        unit_ids = list(dict.fromkeys(chosen_ids.get(name, default_ids)))
        listings.append(Listing(name=name, row_count=row_count, unit_ids=unit_ids))
    return ListingMap(listings, units)


async def store_listing_units(scope: LockedScope, listing_map: ListingMap) -> None:
    """Skip the listing with an empty name, because the next file can be another unit's sheet."""
    unit_ids_by_key = {
        key: listing.unit_ids
        for listing in listing_map.listings
        if (key := build_key(listing.name))
    }
    await scope.session.execute(
        delete(ListingUnit).where(
            ListingUnit.unit_id.in_(listing_map.units), ListingUnit.listing_key.in_(unit_ids_by_key)
        )
    )
    matches = [
        {"listing_key": key, "unit_id": unit_id}
        for key, unit_ids in unit_ids_by_key.items()
        for unit_id in unit_ids
    ]
    if matches:
        await scope.session.execute(insert(ListingUnit), matches)
