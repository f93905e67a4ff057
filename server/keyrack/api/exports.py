from fastapi import APIRouter

from keyrack.api.common.access import CanViewRevenue
from keyrack.api.common.dependencies import PropertyId, RequestPeriod
from keyrack.reports.exports import periods
from keyrack.reports.exports.csv_files import CsvDialect, CsvResponse

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("/{kind}", response_class=CsvResponse)
async def export_period(
    kind: periods.ExportKind,
    property_id: PropertyId,
    access: CanViewRevenue,
    period: RequestPeriod,
    dialect: CsvDialect = CsvDialect.COMMA,
) -> CsvResponse:
    """Download a period of at most five years as CSV. Owner only."""
    return await periods.export_period(access.get_scope(property_id), kind, period, dialect)
