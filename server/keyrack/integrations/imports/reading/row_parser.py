"""Converts a record's texts to the values of a reservation."""

import html
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import partial
from zoneinfo import ZoneInfo

from keyrack.core.errors import InvalidFieldError
from keyrack.core.money import round_amount
from keyrack.integrations.imports.errors import InvalidCellError
from keyrack.integrations.imports.reading import amounts, values
from keyrack.integrations.imports.reading.dates import parse_timestamp
from keyrack.integrations.imports.reading.statuses import StatusParser, find_status
from keyrack.integrations.imports.reading.tables import MAX_EXCERPT_LENGTH, Record
from keyrack.integrations.imports.reading.values import parse_name, validate_field
from keyrack.integrations.imports.rows import ImportRow, Problem, UnitMove
from keyrack.integrations.imports.schemas import DateOrder, DecimalSeparator, ImportField, Layout
from keyrack.inventory.allocations import validate_stay_dates
from keyrack.models.reservations import CANCELLED_STATUSES, ReservationStatus

# An invalid value in one of these fields is left out with a warning, and the row is imported.
DISPENSABLE_FIELDS = {
    ImportField.BOOKING_NUMBER,
    ImportField.CANCELLED_AT,
    ImportField.COUNTRY,
    ImportField.CREATED_AT,
    ImportField.EMAIL,
    ImportField.PHONE,
}
CHANNEL_NAMES_BY_LAYOUT = {Layout.BOOKING: "Booking.com", Layout.AIRBNB: "Airbnb"}


@dataclass(slots=True)
class CellReader:
    record: Record
    row: ImportRow

    def has_value(self, *fields: ImportField) -> bool:
        return not self.record.cells.keys().isdisjoint(fields)

    def require_value(self, field: ImportField, *alternatives: ImportField) -> None:
        if not self.has_value(field, *alternatives):
            self.report_problem(field, "missing_value")

    def read_value[Value](self, field: ImportField, parse: Callable[[str], Value]) -> Value | None:
        """Return None for a cell that is empty or invalid."""
        if field not in self.record.cells:
            return None
        try:
            return parse(self.record.cells[field])
        except InvalidCellError as error:
            self.report_problem(field, error.code)
            return None

    def report_problem(self, field: ImportField, code: str) -> None:
        text = self.record.cells.get(field)
        problem = Problem(code, field, text and text[:MAX_EXCERPT_LENGTH])
        # A negative amount on an unsold stay is a refund or a host's penalty.
        is_penalty = code == "negative_amount" and self.row.status in CANCELLED_STATUSES
        if field in DISPENSABLE_FIELDS or is_penalty:
            self.row.warnings += (problem,)
        else:
            self.row.add_error(problem)


@dataclass(frozen=True)
class RowParser:
    layout: Layout
    date_order: DateOrder | None
    decimal_separator: DecimalSeparator | None
    # The currency that the price column's header names, as in "Price (USD)".
    header_currency: str | None
    currency: str
    time_zone: ZoneInfo
    today: date
    has_name_lists: bool
    has_status_column: bool
    status_parser: StatusParser

    def parse_record(self, record: Record) -> ImportRow:
        row = ImportRow(record.row_number, self.currency)
        if record.has_other_header:
            row.add_error(Problem("other_header"))
            return row
        if record.has_extra_cells:
            row.add_error(Problem("extra_cells"))
        if self.header_currency:
            record.cells.setdefault(ImportField.CURRENCY, self.header_currency)
        if self.has_name_lists:
            move_name_list_to_note(record)
        cells = CellReader(record, row)
        read_main_guest(cells, row)
        read_guest_counts(cells, row)
        self.read_dates(cells, row)
        self.read_units(cells, row)
        self.read_status(cells, row)
        self.read_price(cells, row)
        self.read_commission(cells, row)
        self.read_booking(cells, row)
        row.fingerprint = row.compute_fingerprint()
        return row

    def read_dates(self, cells: CellReader, row: ImportRow) -> None:
        cells.require_value(ImportField.ARRIVAL)
        cells.require_value(ImportField.DEPARTURE, ImportField.NIGHT_COUNT)
        row.arrival = cells.read_value(ImportField.ARRIVAL, self.parse_date)
        row.departure = cells.read_value(ImportField.DEPARTURE, self.parse_date)
        if row.arrival is None:
            return
        implied_departure = cells.read_value(
            ImportField.NIGHT_COUNT, partial(add_nights, row.arrival)
        )
        if not cells.has_value(ImportField.DEPARTURE):
            row.departure = implied_departure
        if row.departure is None:
            return
        try:
            validate_stay_dates(row.arrival, row.departure)
        except InvalidFieldError as error:
            cells.report_problem(ImportField.DEPARTURE, error.field_errors[0].code)
            return
        if implied_departure not in (None, row.departure):
            cells.report_problem(ImportField.NIGHT_COUNT, "night_count_mismatch")

    def read_units(self, cells: CellReader, row: ImportRow) -> None:
        row.room_count = cells.read_value(ImportField.ROOM_COUNT, values.parse_room_count) or 1
        names = cells.read_value(
            ImportField.UNIT, partial(values.parse_listing_names, row.room_count)
        )
        row.listing_names = names or ("",)
        row.moves = cells.read_value(ImportField.UNIT_MOVES, self.parse_moves) or ()

    def read_status(self, cells: CellReader, row: ImportRow) -> None:
        status = cells.read_value(ImportField.STATUS, self.status_parser.parse_status)
        if not self.has_status_column:
            warn_of_unassigned_status(cells.record, row)
        if status is None and cells.has_value(ImportField.STATUS):
            return
        has_started = row.arrival is not None and row.arrival <= self.today
        has_ended = row.departure is not None and row.departure < self.today
        if status in CANCELLED_STATUSES:
            row.status = status
            is_released = cells.read_value(ImportField.NIGHTS_RELEASED, values.parse_boolean)
            row.nights_released = row.is_cancelled or bool(is_released)
            row.cancelled_at = cells.read_value(ImportField.CANCELLED_AT, self.parse_instant)
        elif has_ended or (has_started and status is ReservationStatus.CHECKED_OUT):
            row.status = ReservationStatus.CHECKED_OUT
        else:
            # CHECKED_IN requires a listed Guest, and an ImportRow has none.
            row.status = ReservationStatus.CONFIRMED

    def read_price(self, cells: CellReader, row: ImportRow) -> None:
        cells.read_value(
            ImportField.CURRENCY, partial(amounts.check_currency, currency=self.currency)
        )
        if cells.has_value(ImportField.TOTAL_PRICE):
            row.total_price = cells.read_value(ImportField.TOTAL_PRICE, self.parse_price)
        elif not row.errors:
            arrival, departure = row.get_dates()
            parse_total = partial(self.parse_price, multiplier=(departure - arrival).days)
            row.total_price = cells.read_value(ImportField.NIGHTLY_PRICE, parse_total)
        if any(warning.code == "negative_amount" for warning in row.warnings):
            row.total_price = round_amount(Decimal(0), self.currency)
        row.has_price = row.total_price is not None
        row.price_estimated = bool(
            cells.read_value(ImportField.PRICE_ESTIMATED, values.parse_boolean)
        )

    def read_commission(self, cells: CellReader, row: ImportRow) -> None:
        if self.layout is Layout.AIRBNB:
            # Earnings are already net of Airbnb's fee.
            row.commission_pct = values.validate_commission(Decimal(0))
            row.price_is_payout = row.total_price is not None
        elif cells.has_value(ImportField.COMMISSION_PCT):
            row.commission_pct = cells.read_value(ImportField.COMMISSION_PCT, self.parse_commission)
        elif row.total_price:
            parse_share = partial(self.parse_commission_amount, row.total_price)
            row.commission_pct = cells.read_value(ImportField.COMMISSION_AMOUNT, parse_share)

    def read_booking(self, cells: CellReader, row: ImportRow) -> None:
        channel_name = cells.read_value(ImportField.CHANNEL, parse_name)
        row.channel_name = channel_name or CHANNEL_NAMES_BY_LAYOUT.get(self.layout)
        row.has_channel_name = row.channel_name is not None
        row.reference = cells.read_value(ImportField.REFERENCE, parse_name)
        row.external_reference = cells.read_value(
            ImportField.BOOKING_NUMBER, values.parse_booking_number
        )
        row.created_at = cells.read_value(ImportField.CREATED_AT, self.parse_instant)
        row.note = cells.read_value(ImportField.NOTE, self.parse_note) or ""

    def parse_date(self, text: str) -> date:
        return values.parse_stay_date(text, self.date_order)

    def parse_instant(self, text: str) -> datetime:
        timestamp = parse_timestamp(text, self.date_order)
        validate_field("arrival", timestamp.date())
        if timestamp.tzinfo:
            return timestamp.astimezone(self.time_zone)
        return timestamp.replace(tzinfo=self.time_zone)

    def parse_moves(self, text: str) -> tuple[UnitMove, ...]:
        lines = (line.strip().partition(" ") for line in text.splitlines() if line.strip())
        return tuple(
            sorted(UnitMove(self.parse_date(day), parse_name(name)) for day, _, name in lines)
        )

    def parse_price(self, text: str, multiplier: int = 1) -> Decimal:
        amount = amounts.parse_amount(text, self.currency, self.decimal_separator) * multiplier
        return round_amount(validate_field("total_price", amount), self.currency)

    def parse_commission(self, text: str) -> Decimal:
        percentage = amounts.parse_percentage(text)
        # A workbook stores a cell that shows 15% as 0.15.
        is_fraction = percentage < 1 and "%" not in text and self.layout is not Layout.KEYRACK
        return values.validate_commission(percentage * 100 if is_fraction else percentage)

    def parse_commission_amount(self, total_price: Decimal, text: str) -> Decimal:
        return values.validate_commission(self.parse_price(text) / total_price * 100)

    def parse_note(self, text: str) -> str:
        return validate_field(
            "note", html.unescape(text) if self.layout is Layout.BOOKING else text
        )


def move_name_list_to_note(record: Record) -> None:
    """Make the first of several names the guest's name, and append all of them to the note."""
    text = record.cells.get(ImportField.GUEST_NAME, "")
    first_name, *other_names = values.split_guest_names(text)
    if other_names:
        record.cells[ImportField.GUEST_NAME] = first_name
        record.cells[ImportField.NOTE] = f"{record.cells.get(ImportField.NOTE, '')}\n{text}".strip()


def warn_of_unassigned_status(record: Record, row: ImportRow) -> None:
    for cell in record.raw_cells:
        if cell[:1].isalpha() and find_status(cell[:MAX_EXCERPT_LENGTH]) in CANCELLED_STATUSES:
            row.warnings += (Problem("unassigned_status", value=cell[:MAX_EXCERPT_LENGTH]),)
            return


def read_main_guest(cells: CellReader, row: ImportRow) -> None:
    cells.require_value(ImportField.GUEST_NAME, ImportField.LAST_NAME, ImportField.BOOKER_NAME)
    name = cells.read_value(ImportField.GUEST_NAME, parse_name) or ""
    row.main_guest_name = (
        cells.read_value(ImportField.LAST_NAME, partial(values.parse_full_name, name))
        or name
        or cells.read_value(ImportField.BOOKER_NAME, values.parse_booker_name)
        or ""
    )
    row.guest_country = cells.read_value(ImportField.COUNTRY, values.parse_country)
    row.phone = cells.read_value(ImportField.PHONE, values.parse_phone)
    row.email = cells.read_value(ImportField.EMAIL, partial(validate_field, "email"))


def read_guest_counts(cells: CellReader, row: ImportRow) -> None:
    adults = cells.read_value(ImportField.ADULTS, amounts.parse_count)
    children = cells.read_value(ImportField.CHILDREN, amounts.parse_count)
    guest_count = cells.read_value(ImportField.GUEST_COUNT, amounts.parse_count) or 0
    row.has_guest_count = bool(adults or guest_count)
    row.adults = max(1, guest_count - (children or 0) if adults is None else adults)
    row.children = max(0, guest_count - row.adults) if children is None else children


def add_nights(arrival: date, text: str) -> date:
    return validate_field("departure", arrival + timedelta(days=amounts.parse_count(text)))
