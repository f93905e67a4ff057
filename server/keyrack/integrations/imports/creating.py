"""Stores CREATE rows in bulk. It builds them with the functions that `create_reservation` uses."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.opening import BillOpener
from keyrack.core.bulk_insert import (
    CsvRows,
    copy_rows,
    create_plain_class,
    encode_csv_records,
    encode_csv_rows,
)
from keyrack.core.dates import get_day_start
from keyrack.core.money import distribute_amount
from keyrack.core.threads import run_in_thread
from keyrack.integrations.imports.booking_dates import get_booking_date, get_cancellation_date
from keyrack.integrations.imports.listings import ListingMap
from keyrack.integrations.imports.rows import ImportRow, batch_rows
from keyrack.integrations.imports.updating import HISTORY_DETAILS
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.nights import build_night_rows
from keyrack.models.channels import Channel
from keyrack.models.charges import Charge
from keyrack.models.contacts import Contact
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.imports import ImportedRow
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.tax_lines import TaxLine
from keyrack.reservations.commands.creation import PLAIN_FIELDS, ReservationInput, build_reservation
from keyrack.reservations.contacts.bulk_linking import (
    MainGuest,
    link_main_guests,
    list_main_guests,
    load_matching_contacts,
)
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.history import build_history_row
from keyrack.reservations.references import make_references_unique

# The attributes of ImportRow that replace those of a reservation booked now.
OVERRIDING_FIELDS = (
    "commission_pct",
    "price_estimated",
    "price_is_payout",
    "status",
    "nights_released",
)
PlainReservation = create_plain_class(Reservation)


@dataclass(frozen=True)
class ReservationBatch:
    """What can be built without the database. `contact_id` is not set yet."""

    reservations: list[Reservation]
    main_guests: list[MainGuest]
    # The rows of the tables that refer to `reservations`.
    dependent_rows: list[CsvRows]


def link_batch(batch: ReservationBatch, stored_contacts: list[Contact]) -> list[CsvRows]:
    """Return the rows of the new contacts and of the reservations, which refer to them."""
    new_contacts = link_main_guests(batch.main_guests, stored_contacts)
    return [
        encode_csv_records(Contact, new_contacts),
        encode_csv_records(Reservation, batch.reservations),
    ]


@dataclass(frozen=True)
class ReservationWriter:
    scope: LockedScope
    listing_map: ListingMap
    channels: dict[UUID, Channel]
    # By `row_number`.
    group_ids: dict[int, UUID]
    bill_opener: BillOpener
    used_references: set[str]

    async def write_rows(
        self, rows: Sequence[ImportRow], add_saved_count: Callable[[int], Awaitable[None]]
    ) -> None:
        """Store `rows` in batches. PostgreSQL and a thread each work on another batch."""
        row_batches = batch_rows(rows)

        def build_next_batch() -> ReservationBatch | None:
            next_rows = next(row_batches, None)
            return self.build_batch(next_rows) if next_rows else None

        batch = await run_in_thread(build_next_batch)
        dependent_rows: list[CsvRows] = []
        while batch:
            # This query must see the contacts of the previous batch.
            contacts = await load_matching_contacts(self.scope, batch.main_guests)
            main_rows = await self.copy_during(dependent_rows, partial(link_batch, batch, contacts))
            dependent_rows, row_count = batch.dependent_rows, len(batch.reservations)
            batch = await self.copy_during(main_rows, build_next_batch)
            await add_saved_count(row_count)
        await copy_rows(self.scope.session, *dependent_rows)

    async def copy_during[Result](
        self, tables: Sequence[CsvRows], function: Callable[[], Result]
    ) -> Result:
        """Copy `tables` while a thread runs `function`, and return its result."""
        task = asyncio.create_task(run_in_thread(function))
        try:
            await copy_rows(self.scope.session, *tables)
        finally:
            result = await task
        return result

    def build_batch(self, rows: Sequence[ImportRow]) -> ReservationBatch:
        reservations, night_rows, history_rows, imported_rows = [], [], [], []
        for row in rows:
            allocation = self.listing_map.build_allocation(row, row.get_unit_id())
            reservation = self.build_imported_reservation(row, allocation)
            event = ReservationChanged(reservation, HistoryAction.CREATED, details=HISTORY_DETAILS)
            if row.merged_reservation:
                row.created_reservation_id = reservation.id
            reservations.append(reservation)
            night_rows += build_night_rows(reservation, allocation)
            history_rows.append(build_history_row(self.scope, event))
            imported_rows.append({"reservation_id": reservation.id, **row.get_imported_values()})
        make_references_unique(reservations, self.used_references)
        charges, tax_lines = self.bill_opener.open_bills(reservations)
        dependent_rows = [
            encode_csv_rows(Night, night_rows),
            encode_csv_records(Charge, charges),
            encode_csv_records(TaxLine, tax_lines),
            encode_csv_rows(HistoryEntry, history_rows),
            encode_csv_rows(ImportedRow, imported_rows),
        ]
        return ReservationBatch(reservations, list_main_guests(reservations), dependent_rows)

    def build_imported_reservation(self, row: ImportRow, allocation: Allocation) -> Reservation:
        values = ReservationInput(
            **{name: getattr(row, name) for name in PLAIN_FIELDS},
            unit_id=allocation.departure_unit_id,
            arrival=allocation.arrival,
            departure=allocation.departure,
            main_guest_name=row.main_guest_name,
        )
        assert row.total_price is not None
        assert row.channel_id is not None
        channel = self.channels[row.channel_id]
        reservation = build_reservation(
            self.scope, values, channel, allocation, row.total_price, model=PlainReservation
        )
        for name in OVERRIDING_FIELDS:
            setattr(reservation, name, getattr(row, name))
        if row.night_rates:
            reservation.night_prices = distribute_amount(
                row.total_price, row.night_rates, row.currency
            )
        reservation.group_id = self.group_ids.get(row.row_number)
        reservation.reference = row.reference or reservation.reference
        reservation.imported_as_checked_out = row.status is ReservationStatus.CHECKED_OUT
        today = self.scope.get_today()
        reservation.booked_on = get_booking_date(row, today)
        reservation.cancelled_on = get_cancellation_date(row, today)
        # Without `row.created_at`, a past stay must not appear among the newest reservations.
        booked_at = row.created_at or get_day_start(
            allocation.arrival, self.scope.property.time_zone
        )
        reservation.created_at = min(booked_at, reservation.created_at)
        return reservation
