from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json

from keyrack.core.schemas import Schema
from keyrack.integrations.imports.limits import MAX_COLUMN_COUNT, MAX_LISTING_COUNT
from keyrack.models.reservations import ReservationStatus
from keyrack.models.units import MAX_UNITS_PER_PROPERTY


class ImportField(StrEnum):
    """What a column holds."""

    GUEST_NAME = "mainGuestName"
    LAST_NAME = "lastName"
    BOOKER_NAME = "bookerName"
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    NIGHT_COUNT = "nightCount"
    UNIT = "unit"
    ROOM_COUNT = "roomCount"
    GUEST_COUNT = "guestCount"
    ADULTS = "adults"
    CHILDREN = "children"
    TOTAL_PRICE = "totalPrice"
    NIGHTLY_PRICE = "nightlyPrice"
    CURRENCY = "currency"
    STATUS = "status"
    CHANNEL = "channel"
    COMMISSION_PCT = "commissionPct"
    COMMISSION_AMOUNT = "commissionAmount"
    BOOKING_NUMBER = "externalReference"
    CREATED_AT = "createdAt"
    COUNTRY = "guestCountry"
    PHONE = "phone"
    EMAIL = "email"
    NOTE = "note"
    REFERENCE = "reference"
    UNIT_MOVES = "unitMoves"
    PRICE_ESTIMATED = "priceEstimated"
    NIGHTS_RELEASED = "nightsReleased"


class Layout(StrEnum):
    BOOKING = "booking"
    AIRBNB = "airbnb"
    KEYRACK = "keyrack"
    SPREADSHEET = "spreadsheet"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class DecimalSeparator(StrEnum):
    POINT = "."
    COMMA = ","


class RowOutcome(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DUPLICATE = "duplicate"
    ERROR = "error"


class ImportOptions(Schema):
    """The owner's choices. Whatever is omitted is detected or remembered."""

    sheet_index: int | None = Field(default=None, ge=0)
    columns: list[ImportField | None] | None = Field(default=None, max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    unit_ids_by_listing: dict[
        str, Annotated[list[UUID], Field(max_length=MAX_UNITS_PER_PROPERTY)]
    ] = Field(default={}, max_length=MAX_LISTING_COUNT)


class ImportForm(Schema):
    property_id: UUID
    file: UploadFile
    options: Json[ImportOptions] | None = None


# A response has up to 10,000 rows, and a dataclass takes a tenth of the memory of a Schema.
@dataclass(frozen=True, slots=True)
class RowProblem:
    """`value` is the start of the cell's text, and `otherRowNumber` a conflicting row."""

    code: str
    message: str
    field: ImportField | None
    value: str | None
    other_row_number: int | None


@dataclass(frozen=True, slots=True)
class PreviewRow:
    """One reservation. A file row for several rooms gives several, with one `rowNumber`."""

    row_number: int
    outcome: RowOutcome
    errors: list[RowProblem]
    warnings: Annotated[list[RowProblem], Field(description="Optional values that are left out.")]
    listing_name: str
    unit_id: UUID | None
    unit_name: str | None
    channel_id: Annotated[UUID | None, Field(description="Null for a new channel.")]
    channel_name: str | None
    arrival: date | None
    departure: date | None
    adults: int
    children: int
    main_guest_name: str
    guest_country: str | None
    phone: str | None
    email: str | None
    external_reference: str | None
    total_price: Decimal | None
    price_estimated: bool
    currency: str
    commission_pct: Decimal | None
    note: str
    status: ReservationStatus | None
    created_at: datetime | None


class PreviewColumn(Schema):
    header: str
    example: str
    field: ImportField | None


class Listing(Schema):
    name: str = Field(description="Empty for the rows that name no unit.")
    row_count: int
    unit_ids: list[UUID]


class Ambiguity(Schema):
    """A cell that the rest of the file does not disambiguate."""

    row_number: int
    value: str
    readings: dict[str, str] = Field(description="The cell's value under each possible option.")


class ImportCounts(Schema):
    create_count: int
    update_count: int = Field(description="Stays from calendar feeds that get a name and a price.")
    duplicate_count: int
    error_count: int


class ImportResult(ImportCounts):
    error_rows: list[PreviewRow]


class ImportPreview(ImportCounts):
    layout: Layout
    sheet_names: list[str]
    sheet_index: int
    columns: list[PreviewColumn]
    date_ambiguity: Ambiguity | None = Field(description="Resolved by `options.dateOrder`.")
    amount_ambiguity: Ambiguity | None = Field(
        description="Resolved by `options.decimalSeparator`."
    )
    listings: list[Listing]
    new_channel_names: list[str]
    rows: list[PreviewRow]
    unlisted_row_count: int = Field(description="Rows that are counted but not in `rows`.")


class ImportProgress(Schema):
    """Both counts are 0 unless an import is writing reservations."""

    saved_count: int = 0
    total_count: int = 0
