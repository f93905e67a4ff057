"""Puts the rooms of one booking into a ReservationGroup."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.bulk_insert import copy_rows, encode_csv_rows
from keyrack.integrations.imports.differences import completes_feed_booking
from keyrack.integrations.imports.rows import ImportRow
from keyrack.integrations.imports.schemas import RowOutcome
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import Reservation
from keyrack.reservations.commands.groups import create_group, link_members


async def store_groups(scope: LockedScope, rows: Sequence[ImportRow]) -> dict[int, UUID]:
    """Link the rooms that are already stored. Return each group's id by `row_number`.

    A booking without a new room is skipped, so that a room unlinked in Keyrack stays unlinked.
    """
    rooms_by_row_number = defaultdict(list)
    for row in rows:
        if row.has_other_rooms:
            rooms_by_row_number[row.row_number].append(row)

    group_ids, group_rows = {}, []
    for row_number, rooms in rooms_by_row_number.items():
        if not any(map(is_new_room, rooms)):
            continue
        name = rooms[0].main_guest_name
        if stored_rooms := [room for room in rooms if room.outcome is not RowOutcome.CREATE]:
            group_ids[row_number] = await link_stored_rooms(scope, stored_rooms, name)
        else:
            group_id = group_ids[row_number] = uuid4()
            group_rows.append({"id": group_id, "property_id": scope.property.id, "name": name})
    await copy_rows(scope.session, encode_csv_rows(ReservationGroup, group_rows))
    return group_ids


def is_new_room(room: ImportRow) -> bool:
    """A feed does not say which of its stays belong to one booking."""
    is_feed_stay = room.outcome is RowOutcome.UPDATE and completes_feed_booking(room)
    return room.outcome is RowOutcome.CREATE or is_feed_stay


async def link_stored_rooms(scope: LockedScope, rooms: Sequence[ImportRow], name: str) -> UUID:
    """Use the group of the first of `rooms` that has one, or else create one with `name`."""
    reservations = [
        await scope.session.get_one(Reservation, room.get_match().stored.id) for room in rooms
    ]
    if group_id := next((item.group_id for item in reservations if item.group_id), None):
        group = await scope.session.get_one(ReservationGroup, group_id)
    else:
        group = await create_group(scope, name)
    await link_members(scope, group, [item for item in reservations if item.group_id is None])
    return group.id
