"""A reservation on its way from a file to the database."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from keyrack.integrations.imports.schemas import ImportField, RowOutcome
from keyrack.integrations.imports.texts import build_key
from keyrack.models.reservations import ReservationStatus
from keyrack.reservations.contacts.matching import normalize_name


@dataclass(frozen=True, slots=True)
class Problem:
    code: str
    field: ImportField | None = None
    value: str | None = None
    other_row_number: int | None = None

    @property
    def message(self) -> str:
        description = f"{self.field or 'row'}: {self.code.replace('_', ' ')}"
        return f"{description}, got {self.value!r}." if self.value else f"{description}."


class UnitMove(NamedTuple):
    from_date: date
    listing_name: str


@dataclass(slots=True, eq=False)
class ImportRow:
    """A value that the file lacks, or that cannot be parsed, keeps its default."""

    row_number: int
    currency: str
    # A row names several listings if it is for several rooms.
    listing_names: tuple[str, ...] = ("",)
    room_count: int = 1
    moves: tuple[UnitMove, ...] = ()
    arrival: date | None = None
    departure: date | None = None
    adults: int = 1
    children: int = 0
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
    price_estimated: bool = False
    price_is_payout: bool = False
    commission_pct: Decimal | None = None
    note: str = ""
    status: ReservationStatus | None = None
    nights_released: bool = False
    created_at: datetime | None = None
    fingerprint: bytes = b""
    errors: tuple[Problem, ...] = ()
    warnings: tuple[Problem, ...] = ()

    # `plan_import` sets the attributes below.
    outcome: RowOutcome = RowOutcome.CREATE
    channel_id: UUID | None = None
    # The unit at arrival.
    unit_id: UUID | None = None
    # The matching reservation, if no earlier import has linked it to a row.
    stored_reservation_id: UUID | None = None

    @property
    def party_size(self) -> int:
        return self.adults + self.children

    @property
    def listing_name(self) -> str:
        return ", ".join(self.listing_names)

    @property
    def is_cancelled(self) -> bool:
        return self.status is ReservationStatus.CANCELLED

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
