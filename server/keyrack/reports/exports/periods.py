"""The CSV exports of a period."""

from enum import StrEnum
from functools import cache

from sqlalchemy import Select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.reports.exports.charges import CHARGE_TABLE
from keyrack.reports.exports.csv_files import (
    BATCH_ROW_COUNT,
    CsvDialect,
    CsvResponse,
    build_csv_response,
)
from keyrack.reports.exports.nights import NIGHT_TABLE
from keyrack.reports.exports.payments import PAYMENT_TABLE
from keyrack.reports.exports.reservations import RESERVATION_TABLE
from keyrack.reports.statistics.queries import build_parameters


class ExportKind(StrEnum):
    RESERVATIONS = "reservations"
    NIGHTS = "nights"
    PAYMENTS = "payments"
    CHARGES = "charges"


TABLES = {
    ExportKind.RESERVATIONS: RESERVATION_TABLE,
    ExportKind.NIGHTS: NIGHT_TABLE,
    ExportKind.PAYMENTS: PAYMENT_TABLE,
    ExportKind.CHARGES: CHARGE_TABLE,
}


@cache
def select_lines(kind: ExportKind, dialect: CsvDialect) -> Select[str]:
    return TABLES[kind].select_lines(dialect).execution_options(yield_per=BATCH_ROW_COUNT)


async def export_period(
    scope: PropertyScope, kind: ExportKind, period: Period, dialect: CsvDialect
) -> CsvResponse:
    file_name = f"{kind}_{period.first_date}_{period.last_date}.csv"
    parameters = build_parameters(scope.property, period)
    connection = await scope.session.connection()
    lines = await connection.stream_scalars(select_lines(kind, dialect), parameters)
    chunks = ("".join(batch) async for batch in lines.partitions())
    try:
        return await build_csv_response(file_name, TABLES[kind].columns, chunks, dialect)
    finally:
        # The context manager of `stream_scalars` leaves the cursor open after an exception.
        await lines.close()
