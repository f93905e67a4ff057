"""A reservation on its way from a file to the database."""

import hashlib
from collections.abc import Iterable, Iterator, Sequence, Set
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from keyrack.integrations.imports.limits import BATCH_NIGHT_COUNT, BATCH_ROW_COUNT
from keyrack.integrations.imports.schemas import ImportField, RowOutcome
from keyrack.integrations.imports.stored_reservations import StoredReservation
from keyrack.integrations.imports.texts import build_key
from keyrack.models.reservations import CANCELLED_STATUSES, ReservationStatus
from keyrack.reservations.contacts.matching import normalize_name


@dataclass(frozen=True, slots=True)
class Problem:
    code: str
    field: ImportField | None = None
    value: str | None = None
    other_row_number: int | None = None
    other_reservation_id: UUID | None = None
    other_guest_name: str | None = None

    @property
    def message(self) -> str:
        description = f"{self.field or 'row'}: {self.code.replace('_', ' ')}"
        return f"{description}, got {self.value!r}." if self.value else f"{description}."


class UnitMove(NamedTuple):
    from_date: date
    listing_name: str


@dataclass(slots=True)
class Match:
    stored: StoredReservation
    # False if the row may be another stay instead.
    is_certain: bool
    # The values of the row that differ from `stored`, by attribute name.
    file_values: dict[str, Any] = field(default_factory=dict)
    needs_decision: bool = False
    updated_fields: Set[str] = frozenset()
    # The next ImportedRow of `stored`. None keeps the current one.
    imported_values: dict[str, object] | None = None
    # True for a DUPLICATE row that has an earlier booking or cancellation date than `stored`.
    corrects_dates: bool = False


@dataclass(slots=True, eq=False)
class ImportRow:
    """A value that the file lacks, or that cannot be parsed, keeps its default."""

    row_number: int
    currency: str
    # A row names several listings if it is for several rooms.
    listing_names: tuple[str, ...] = ("",)
    room_count: int = 1
    # True for each of the rows that `split_rows` has made of a row for several rooms.
    has_other_rooms: bool = False
    moves: tuple[UnitMove, ...] = ()
    arrival: date | None = None
    departure: date | None = None
    adults: int = 1
    children: int = 0
    has_guest_count: bool = False
    main_guest_name: str = ""
    guest_country: str | None = None
    phone: str | None = None
    email: str | None = None
    reference: str | None = None
    external_reference: str | None = None
    channel_name: str | None = None
    # False if the row takes the default channel because the file names none.
    has_channel_name: bool = False
    total_price: Decimal | None = None
    # False if the file has no price, in which case `total_price` is an estimate or the stored one.
    has_price: bool = False
    price_estimated: bool = False
    price_is_payout: bool = False
    commission_pct: Decimal | None = None
    note: str = ""
    status: ReservationStatus | None = None
    nights_released: bool = False
    created_at: datetime | None = None
    cancelled_at: datetime | None = None
    fingerprint: bytes = b""
    errors: tuple[Problem, ...] = ()
    warnings: tuple[Problem, ...] = ()

    # `plan_import` sets the attributes below.
    outcome: RowOutcome = RowOutcome.CREATE
    channel_id: UUID | None = None
    # The unit at arrival, or at departure if the reservation is already stored.
    unit_id: UUID | None = None
    # The rates of a CREATE row's nights. Without them, `total_price` is split equally.
    night_rates: Sequence[Decimal] = ()
    match: Match | None = None
    # The reservation from a feed that holds the nights of this row and of its neighbours.
    merged_reservation: StoredReservation | None = None
    # Set by `write_plan` for a row with `merged_reservation`.
    created_reservation_id: UUID | None = None

    @property
    def party_size(self) -> int:
        return self.adults + self.children

    @property
    def listing_name(self) -> str:
        return ", ".join(self.listing_names)

    @property
    def is_cancelled(self) -> bool:
        return self.status is ReservationStatus.CANCELLED

    @property
    def night_count(self) -> int:
        arrival, departure = self.get_dates()
        return (departure - arrival).days

    @property
    def is_status_update(self) -> bool:
        """Whether the row makes its stored reservation a cancellation or a no-show."""
        has_new_status = self.match is not None and "status" in self.match.updated_fields
        return has_new_status and self.status in CANCELLED_STATUSES

    @property
    def corrects_dates(self) -> bool:
        return self.match is not None and self.match.corrects_dates

    @property
    def has_new_nights(self) -> bool:
        if self.outcome is RowOutcome.UPDATE:
            return bool(self.get_match().updated_fields & {"arrival", "departure", "unit_id"})
        return self.outcome is RowOutcome.CREATE and not self.nights_released

    def add_error(self, problem: Problem) -> None:
        self.errors += (problem,)
        self.outcome = RowOutcome.ERROR

    def get_dates(self) -> tuple[date, date]:
        """Return the arrival and the departure, which every row without errors has."""
        if self.arrival is None or self.departure is None:
            raise ValueError(f"Row {self.row_number} has no dates.")
        return self.arrival, self.departure

    def get_unit_id(self) -> UUID:
        """Return the unit, which every planned row without errors has."""
        if self.unit_id is None:
            raise ValueError(f"Row {self.row_number} has no unit.")
        return self.unit_id

    def get_match(self) -> Match:
        """Return the match, which every UPDATE row has."""
        if self.match is None:
            raise ValueError(f"Row {self.row_number} matches no reservation.")
        return self.match

    def get_imported_values(self) -> dict[str, object]:
        """Return the columns of this row's ImportedRow, except `reservation_id`."""
        return {
            "fingerprint": self.fingerprint,
            "total_price": None if self.price_estimated else self.total_price,
            "party_size": self.party_size,
            "status": self.status,
        }

    def compute_fingerprint(self, sheet_unit_id: UUID | None = None) -> bytes:
        identity = (
            self.reference,
            self.external_reference,
            normalize_name(self.main_guest_name),
            self.arrival,
            self.departure,
            sheet_unit_id or build_key(self.listing_name),
        )
        return hashlib.blake2b("|".join(map(str, identity)).encode(), digest_size=16).digest()


def filter_rows(rows: Iterable[ImportRow], outcome: RowOutcome) -> list[ImportRow]:
    return [row for row in rows if row.outcome is outcome]


def list_unmatched_rows(rows: Iterable[ImportRow]) -> list[ImportRow]:
    return [row for row in rows if row.outcome is RowOutcome.CREATE and row.match is None]


def batch_rows(rows: Iterable[ImportRow]) -> Iterator[list[ImportRow]]:
    """Yield batches of at most BATCH_ROW_COUNT rows and about BATCH_NIGHT_COUNT nights."""
    batch: list[ImportRow] = []
    night_count = 0
    for row in rows:
        batch.append(row)
        night_count += row.night_count
        if len(batch) == BATCH_ROW_COUNT or night_count >= BATCH_NIGHT_COUNT:
            yield batch
            batch, night_count = [], 0
    if batch:
        yield batch
