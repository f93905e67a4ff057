from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId
from keyrack.exports import service
from keyrack.exports.csv_files import CsvDialect, CsvResponse
from keyrack.statistics.periods import RequestPeriod

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("/{kind}", response_class=CsvResponse)
async def export_period(
    kind: service.ExportKind,
    property_id: PropertyId,
    access: RequestAccess,
    period: RequestPeriod,
    dialect: CsvDialect = CsvDialect.COMMA,
) -> CsvResponse:
    """Download a period of at most five years as CSV. Owner only."""
    return await service.export_period(access.get_owner_scope(property_id), kind, period, dialect)
