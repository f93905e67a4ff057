from fastapi import APIRouter, Response

from keyrack.api.common.access import CanViewRevenue
from keyrack.api.common.dependencies import PropertyId, RequestPeriod
from keyrack.api.common.workloads import FILE_TRANSFER
from keyrack.api.statistics import SINGLE_SNAPSHOT
from keyrack.core.fields import Language
from keyrack.reports.exports import periods
from keyrack.reports.exports.csv_files import CsvDialect, CsvResponse
from keyrack.reports.exports.workbook.content import build_workbook

router = APIRouter(prefix="/exports", tags=["exports"])


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@router.get(
    "/workbook.xlsx", response_class=WorkbookResponse, dependencies=[FILE_TRANSFER, SINGLE_SNAPSHOT]
)
async def export_workbook(
    property_id: PropertyId,
    access: CanViewRevenue,
    period: RequestPeriod,
    language: Language = "en",
) -> WorkbookResponse:
    """Download the accountant's workbook for a period of at most five years. Owner only."""
    content = await build_workbook(access.get_scope(property_id), period, language)
    file_name = f"accounts_{period.first_date}_{period.last_date}.xlsx"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return WorkbookResponse(content, headers=headers)


@router.get("/{kind}", response_class=CsvResponse, dependencies=[FILE_TRANSFER])
async def export_period(
    kind: periods.ExportKind,
    property_id: PropertyId,
    access: CanViewRevenue,
    period: RequestPeriod,
    dialect: CsvDialect = CsvDialect.COMMA,
) -> CsvResponse:
    """Download a period of at most five years as CSV. Owner only."""
    return await periods.export_period(access.get_scope(property_id), kind, period, dialect)
