"""Splits a row for several rooms into one row per room."""

import re
from collections.abc import Collection
from dataclasses import replace

from keyrack.core.money import split_amount
from keyrack.integrations.imports.errors import FileTooLargeError
from keyrack.integrations.imports.limits import MAX_ROW_COUNT
from keyrack.integrations.imports.listings import ListingMap
from keyrack.integrations.imports.rows import ImportRow
from keyrack.integrations.imports.texts import build_key
from keyrack.models.units import MAX_GUESTS_PER_UNIT, Unit

LIST_SEPARATOR = re.compile(r"[,;+&]")


def detect_unit_lists(rows: list[ImportRow], units: Collection[Unit]) -> None:
    """An owner's sheet has no room count: "Room 1, Room 2" is two rooms if both are units."""
    unit_keys = {build_key(unit.name) for unit in units}
    # "1 + 2" can be the name of one unit, but never means unit "12".
    combined_unit_keys = {
        build_key(unit.name) for unit in units if LIST_SEPARATOR.search(unit.name)
    }
    for row in rows:
        names = tuple(name.strip() for name in LIST_SEPARATOR.split(row.listing_name))
        is_unit_list = len(names) > 1 and all(build_key(name) in unit_keys for name in names)
        if (
            is_unit_list
            and row.room_count == 1
            and build_key(row.listing_name) not in combined_unit_keys
        ):
            row.listing_names, row.room_count = names, len(names)


def split_rows(rows: list[ImportRow], listing_map: ListingMap) -> list[ImportRow]:
    if sum(row.room_count for row in rows) > MAX_ROW_COUNT:
        raise FileTooLargeError
    return [room for row in rows for room in split_row(row, listing_map)]


def split_row(row: ImportRow, listing_map: ListingMap) -> list[ImportRow]:
    if row.room_count == 1 or row.errors:
        return [row]
    # `listing_names` has each listing once, so a room beyond its length can be in any of them.
    room_names: list[tuple[str, ...]] = [(name,) for name in row.listing_names]
    room_names += [row.listing_names] * (row.room_count - len(room_names))
    template = replace(
        row, room_count=1, has_other_rooms=True, adults=1, children=0, price_estimated=True
    )
    rooms = [replace(template, listing_names=names) for names in room_names]
    for room in rooms:
        room.fingerprint = room.compute_fingerprint()
    if row.total_price is not None:
        prices = split_amount(row.total_price, len(rooms), row.currency)
        for room, price in zip(rooms, prices, strict=True):
            room.total_price = price
    distribute_guests(row, rooms, listing_map)
    return rooms


def get_capacity(room: ImportRow, listing_map: ListingMap) -> int:
    unit_ids = listing_map.list_unit_ids(*room.listing_names)
    capacities = (listing_map.units[unit_id].max_guests for unit_id in unit_ids)
    return max(capacities, default=MAX_GUESTS_PER_UNIT)


def distribute_guests(row: ImportRow, rooms: list[ImportRow], listing_map: ListingMap) -> None:
    """Add the guests beyond one adult per room to each room in turn, skipping full rooms."""
    capacities = [get_capacity(room, listing_map) for room in rooms]
    adult_count, child_count = max(0, row.adults - len(rooms)), row.children
    for guest_index in range(1, max(capacities)):
        for room, capacity in zip(rooms, capacities, strict=True):
            if guest_index < capacity and adult_count > 0:
                room.adults += 1
                adult_count -= 1
            elif guest_index < capacity and child_count > 0:
                room.children += 1
                child_count -= 1
    # `check_capacity` reports the guests that fit into none of `rooms`.
    rooms[0].adults += adult_count
    rooms[0].children += child_count
