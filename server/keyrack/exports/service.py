from enum import StrEnum

from keyrack.access.scope import PropertyScope
from keyrack.exports.csv_files import CsvDialect, CsvResponse, build_csv_response
from keyrack.exports.nights import NIGHT_TABLE
from keyrack.exports.payments import PAYMENT_TABLE
from keyrack.exports.reservations import RESERVATION_TABLE
from keyrack.statistics.periods import Period
from keyrack.statistics.queries import (
    build_parameters,
)

BATCH_ROW_COUNT = 1000


class ExportKind(StrEnum):
    RESERVATIONS = "reservations"
    NIGHTS = "nights"
    PAYMENTS = "payments"


TABLES = {
    ExportKind.RESERVATIONS: RESERVATION_TABLE,
    ExportKind.NIGHTS: NIGHT_TABLE,
    ExportKind.PAYMENTS: PAYMENT_TABLE,
}


async def export_period(
    scope: PropertyScope, kind: ExportKind, period: Period, dialect: CsvDialect
) -> CsvResponse:
    table = TABLES[kind]
    file_name = f"{kind}_{period.first_date}_{period.last_date}.csv"
    result = await scope.session.stream(
        table.query.execution_options(yield_per=BATCH_ROW_COUNT), build_parameters(scope, period)
    )
    return await build_csv_response(file_name, table.columns, result.partitions(), dialect)
