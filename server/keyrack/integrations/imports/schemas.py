from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json

from keyrack.core.schemas import Schema
from keyrack.integrations.imports.limits import (
    MAX_COLUMN_COUNT,
    MAX_LISTED_ROW_COUNT,
    MAX_LISTING_COUNT,
    MAX_STATUS_NAME_COUNT,
)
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
    CANCELLED_AT = "cancelledAt"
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


class TextEncoding(StrEnum):
    """Labels of the WHATWG Encoding Standard."""

    UTF_8 = "utf-8"
    WESTERN = "windows-1252"
    CENTRAL_EUROPEAN = "windows-1250"
    MAC = "macintosh"
    CYRILLIC = "windows-1251"
    GREEK = "windows-1253"
    TURKISH = "windows-1254"
    BALTIC = "windows-1257"
    HEBREW = "windows-1255"
    ARABIC = "windows-1256"
    VIETNAMESE = "windows-1258"
    THAI = "windows-874"
    JAPANESE = "shift_jis"
    KOREAN = "euc-kr"
    SIMPLIFIED_CHINESE = "gbk"
    TRADITIONAL_CHINESE = "big5"


class RowOutcome(StrEnum):
    """A `changed` row differs from its reservation, and is not stored without a decision."""

    CREATE = "create"
    UPDATE = "update"
    CHANGED = "changed"
    DUPLICATE = "duplicate"
    ERROR = "error"


class DecisionAction(StrEnum):
    """`create` adds the row as another reservation. It applies only if `isCertain` is false."""

    UPDATE = "update"
    KEEP = "keep"
    CREATE = "create"


class Decision(Schema):
    version: int = Field(description="The decision is ignored if the reservation has another.")
    action: DecisionAction


class ImportOptions(Schema):
    """The owner's choices. Whatever is omitted is detected or remembered."""

    encoding: TextEncoding = Field(
        default=TextEncoding.UTF_8, description="Of a text file without a byte order mark."
    )
    sheet_index: int | None = Field(default=None, ge=0)
    columns: list[ImportField | None] | None = Field(default=None, max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    unit_ids_by_listing: dict[
        str, Annotated[list[UUID], Field(max_length=MAX_UNITS_PER_PROPERTY)]
    ] = Field(default={}, max_length=MAX_LISTING_COUNT, fail_fast=True)
    statuses_by_name: dict[str, Literal["confirmed", "checked_out", "cancelled", "no_show"]] = (
        Field(default={}, max_length=MAX_STATUS_NAME_COUNT, fail_fast=True)
    )
    decisions: dict[UUID, Decision] = Field(
        default={},
        max_length=MAX_LISTED_ROW_COUNT,
        fail_fast=True,
        description="By reservation id.",
    )


class ImportForm(Schema):
    property_id: UUID
    file: UploadFile
    options: Json[ImportOptions] | None = None


# A response has up to 10,000 rows, and a dataclass takes a tenth of the memory of a Schema.
@dataclass(frozen=True, slots=True)
class RowProblem:
    """`value` is the start of the cell's text, or the reference of the reservation concerned."""

    code: str
    message: str
    field: ImportField | None
    value: str | None
    other_row_number: int | None
    other_reservation_id: UUID | None
    other_guest_name: str | None


@dataclass(frozen=True, slots=True)
class Difference:
    field: Annotated[str, Field(description="A field name of PreviewRow.")]
    stored_value: str | bool | int
    file_value: str | bool | int


@dataclass(frozen=True, slots=True)
class RowChange:
    """How a row differs from its stored reservation."""

    reservation_id: UUID
    reference: str
    version: int
    is_certain: Annotated[bool, Field(description="False if the row may be another stay.")]
    needs_decision: Annotated[bool, Field(description="Resolved by `options.decisions`.")]
    differences: list[Difference]


@dataclass(frozen=True, slots=True)
class PreviewRow:
    """One reservation. A file row for several rooms gives several, with one `rowNumber`.

    An `update` or `duplicate` row has the dates, unit, guests, price and status that its
    reservation has after the import.
    """

    row_number: int
    outcome: RowOutcome
    errors: list[RowProblem]
    warnings: list[RowProblem]
    change: RowChange | None
    splits_stay: Annotated[bool, Field(description="A calendar feed merged it with another row.")]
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


class StatusName(Schema):
    """A value of the status column that is not a known status."""

    name: str
    row_count: int
    status: ReservationStatus | None = Field(description="Set by `options.statusesByName`.")


class Ambiguity(Schema):
    """A cell that the rest of the file does not disambiguate."""

    row_number: int
    value: str
    readings: dict[str, str] = Field(description="The cell's value under each possible option.")


class ImportCounts(Schema):
    create_count: int
    update_count: int
    changed_count: int
    duplicate_count: int
    error_count: int
    date_correction_count: int = Field(
        description="The duplicates whose booking or cancellation date the file adds or moves back."
    )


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
    status_names: list[StatusName]
    listings: list[Listing]
    new_channel_names: list[str]
    rows: list[PreviewRow]
    unlisted_row_count: int = Field(description="Rows that are counted but not in `rows`.")


class ImportProgress(Schema):
    """Both counts are 0 unless an import is writing reservations."""

    saved_count: int = 0
    total_count: int = 0
