from enum import StrEnum

from keyrack.access.scope import PropertyScope
from keyrack.exports.csv_files import CsvDialect, CsvResponse, build_csv_response
from keyrack.exports.nights import build_night_table
from keyrack.exports.payments import build_payment_table
from keyrack.exports.reservations import build_reservation_table
from keyrack.statistics.periods import Period

BATCH_ROW_COUNT = 1000


class ExportKind(StrEnum):
    RESERVATIONS = "reservations"
    NIGHTS = "nights"
    PAYMENTS = "payments"


TABLE_BUILDERS = {
    ExportKind.RESERVATIONS: build_reservation_table,
    ExportKind.NIGHTS: build_night_table,
    ExportKind.PAYMENTS: build_payment_table,
}


async def export_period(
    scope: PropertyScope, kind: ExportKind, period: Period, dialect: CsvDialect
) -> CsvResponse:
    table = TABLE_BUILDERS[kind](scope, period)
    file_name = f"{kind}_{period.first_date}_{period.last_date}.csv"
    result = await scope.session.stream(table.query.execution_options(yield_per=BATCH_ROW_COUNT))
    return await build_csv_response(file_name, table.columns, result.partitions(), dialect)
