"""Decides per file how dates such as 03/04/2027 and amounts such as 1.234 are read."""

from collections import Counter
from dataclasses import dataclass, field

from keyrack.integrations.imports.reading.amounts import (
    AMBIGUOUS_NUMBER,
    list_readings,
    split_currency_sign,
)
from keyrack.integrations.imports.reading.dates import YEAR_LAST_DATE, find_timestamp, is_date
from keyrack.integrations.imports.reading.tables import Record
from keyrack.integrations.imports.schemas import Ambiguity, DateOrder, DecimalSeparator, ImportField
from keyrack.models.reservations import MAX_NIGHT_COUNT

DATE_FIELDS = (
    ImportField.ARRIVAL,
    ImportField.DEPARTURE,
    ImportField.CREATED_AT,
    ImportField.CANCELLED_AT,
)
AMOUNT_FIELDS = (ImportField.TOTAL_PRICE, ImportField.NIGHTLY_PRICE, ImportField.COMMISSION_AMOUNT)
INSPECTED_FIELDS = {*DATE_FIELDS, ImportField.NIGHT_COUNT, *AMOUNT_FIELDS}
# With day and month swapped, a stay of a few nights lasts at least a month.
MAX_TYPICAL_NIGHT_COUNT = 27
# A single date can be mistyped.
MIN_DECIDING_DATE_COUNT = 2


def fits_date_order(record: Record, order: DateOrder, max_night_count: int) -> bool:
    timestamps = {
        date_field: find_timestamp(text, order)
        for date_field in DATE_FIELDS
        # A placeholder, such as "-" for the cancellation date, says nothing about the order.
        if (text := record.cells.get(date_field)) and is_date(text)
    }
    if None in timestamps.values():
        return False
    arrival, departure = timestamps.get(ImportField.ARRIVAL), timestamps.get(ImportField.DEPARTURE)
    if arrival is None or departure is None:
        return True
    night_count = (departure.date() - arrival.date()).days
    stated_counts = list_readings(record.cells.get(ImportField.NIGHT_COUNT, "")).values()
    return night_count in stated_counts if stated_counts else 1 <= night_count <= max_night_count


def find_date_ambiguity(record: Record) -> Ambiguity | None:
    for date_field in DATE_FIELDS:
        text = record.cells.get(date_field, "")
        readings = {
            order.value: timestamp.date().isoformat()
            for order in DateOrder
            if text and (timestamp := find_timestamp(text, order))
        }
        if len(set(readings.values())) > 1:
            return Ambiguity(row_number=record.row_number, value=text, readings=readings)
    return None


@dataclass
class DateOrderDetector:
    # The orders without which some row is invalid.
    required_orders: set[DateOrder] = field(default_factory=set)
    # The number of dates in the rows that are a stay of typical length only in that order.
    date_counts: Counter[DateOrder] = field(default_factory=Counter)
    first_ambiguity: Ambiguity | None = None

    def add_record(self, record: Record) -> None:
        date_count = sum(
            YEAR_LAST_DATE.match(record.cells.get(name, "")) is not None for name in DATE_FIELDS
        )
        if date_count == 0:
            return
        orders = [order for order in DateOrder if fits_date_order(record, order, MAX_NIGHT_COUNT)]
        if len(orders) == 1:
            self.required_orders.update(orders)
        typical_orders = [
            order for order in orders if fits_date_order(record, order, MAX_TYPICAL_NIGHT_COUNT)
        ]
        if len(typical_orders) == 1:
            self.date_counts[typical_orders[0]] += date_count
        self.first_ambiguity = self.first_ambiguity or find_date_ambiguity(record)

    def detect_order(self) -> DateOrder | None:
        """Return the only required order, if the lengths of the stays also support it."""
        # A date separated by dots is DAY_FIRST in every locale that uses that format.
        if self.first_ambiguity and self.first_ambiguity.value.count(".") >= 2:
            return None if DateOrder.MONTH_FIRST in self.required_orders else DateOrder.DAY_FIRST
        if len(self.required_orders) != 1:
            return None
        [order] = self.required_orders
        opposing_count = self.date_counts.total() - self.date_counts[order]
        is_supported = self.date_counts[order] - opposing_count >= MIN_DECIDING_DATE_COUNT
        return order if is_supported else None


@dataclass
class SeparatorDetector:
    # The decimal separators of the amounts that have only one reading.
    separators: set[DecimalSeparator] = field(default_factory=set)
    # The first ambiguous amount with a point, and the first with a comma.
    ambiguities: dict[DecimalSeparator, Ambiguity] = field(default_factory=dict)

    @property
    def first_ambiguity(self) -> Ambiguity | None:
        return next(iter(self.ambiguities.values()), None)

    def add_record(self, record: Record) -> None:
        for text in filter(None, map(record.cells.get, AMOUNT_FIELDS)):
            number, _ = split_currency_sign(text)
            readings = list_readings(number)
            if len(readings) == 1:
                self.separators.update(readings)
            elif AMBIGUOUS_NUMBER.fullmatch(number):
                values = {separator.value: str(value) for separator, value in readings.items()}
                self.ambiguities.setdefault(
                    DecimalSeparator.POINT if "." in number else DecimalSeparator.COMMA,
                    Ambiguity(row_number=record.row_number, value=text, readings=values),
                )

    def detect_separator(self, *, expects_three_decimals: bool) -> DecimalSeparator | None:
        """Beside 80.50, a typed 1.200 can still mean 1200, so it is not taken for 1.20."""
        if expects_three_decimals:
            separators = self.separators or {DecimalSeparator.POINT}
        else:
            separators = self.separators
            if separators & self.ambiguities.keys():
                return None
        return next(iter(separators)) if len(separators) == 1 else None
