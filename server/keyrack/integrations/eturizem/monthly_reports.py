"""The monthly report of each facility."""

from datetime import date

from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope, change_property_as_system
from keyrack.accounts.properties.registration import (
    require_registration_enabled,
    require_registration_set_up,
)
from keyrack.billing.tourist_tax.totals import calculate_period_tax
from keyrack.core.dates import ONE_DAY, Period, get_month_end, list_dates
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.integrations.eturizem.accounts import (
    load_account,
    load_credentials,
    update_stop_problem,
)
from keyrack.integrations.eturizem.facilities import load_unit_facility_ids, select_facility_ids
from keyrack.integrations.eturizem.protocol.client import submit_row
from keyrack.integrations.eturizem.protocol.soap import MONTHLY_REPORT_TAG, Receipt, Row
from keyrack.integrations.eturizem.schemas import FacilityReport, MonthOverview, ReportSubmission
from keyrack.models.registration import MonthlyReport
from keyrack.models.reservations import Night
from keyrack.models.units import Unit

DUE_DAY_OF_NEXT_MONTH = 10
OPEN_WITH_GUESTS = 11
OPEN_WITHOUT_GUESTS = 12
TEMPORARILY_CLOSED = 50


class ReportNotAcceptedError(ApiError):
    code = "report_not_accepted"


async def load_month_overview(scope: PropertyScope, month: date) -> MonthOverview:
    require_registration_set_up(scope.property)
    period = Period(month, get_month_end(month.year, month.month))
    reports = {report.facility_id: report for report in await propose_reports(scope, period)}
    sent_reports = await scope.session.scalars(
        select(MonthlyReport).filter_by(property_id=scope.property.id, month=month)
    )
    reports |= {sent.facility_id: FacilityReport.model_validate(sent) for sent in sent_reports}
    return MonthOverview(
        month=month,
        due_date=(period.last_date + ONE_DAY).replace(day=DUE_DAY_OF_NEXT_MONTH),
        has_ended=period.last_date < scope.get_today(),
        reports=list(reports.values()),
        tourist_tax=await calculate_period_tax(scope, period),
    )


async def propose_reports(scope: PropertyScope, period: Period) -> list[FacilityReport]:
    """Count sold nights and days in service as the statistics do, but per facility."""
    default_facility_id = (await load_account(scope)).facility_id
    facility_ids = await load_unit_facility_ids(scope)
    units_by_facility: dict[int, list[Unit]] = {default_facility_id: []}
    for unit in await scope.session.scalars(select(Unit).filter_by(property_id=scope.property.id)):
        facility_id = facility_ids.get(unit.id, default_facility_id)
        units_by_facility.setdefault(facility_id, []).append(unit)
    rows = await scope.session.execute(
        select(Night.unit_id, func.count().label("night_count"))
        .where(
            Night.property_id == scope.property.id,
            Night.date.between(period.first_date, period.last_date),
            Night.sold,
        )
        .group_by(Night.unit_id)
    )
    night_counts = {row.unit_id: row.night_count for row in rows}
    days = list_dates(period.first_date, period.last_date)

    def propose_report(facility_id: int, units: list[Unit]) -> FacilityReport:
        sold_night_count = sum(night_counts.get(unit.id, 0) for unit in units)
        open_day_count = sum(any(unit.is_in_service(day) for unit in units) for day in days)
        open_status = OPEN_WITH_GUESTS if sold_night_count else OPEN_WITHOUT_GUESTS
        return FacilityReport(
            facility_id=facility_id,
            operating_status=open_status if open_day_count else TEMPORARILY_CLOSED,
            extra_bed_count=0,
            sold_night_count=sold_night_count,
            open_day_count=open_day_count,
            sent_at=None,
        )

    return [propose_report(facility_id, units) for facility_id, units in units_by_facility.items()]


def build_report_row(report: ReportSubmission) -> Row:
    return {
        "idNO": str(report.facility_id),
        "leto": str(report.month.year),
        "mesec": str(report.month.month),
        "statusPor": str(report.operating_status),
        "stDodatnihlezisc": str(report.extra_bed_count),
        "stProdanihNE": str(report.sold_night_count),
        "odprtDni": str(report.open_day_count),
    }


async def validate_report(scope: PropertyScope, report: ReportSubmission) -> None:
    month_end = get_month_end(report.month.year, report.month.month)
    if month_end >= scope.get_today():
        raise InvalidFieldError("month", "month_not_ended", f"month ends on {month_end}.")
    if report.open_day_count > month_end.day:
        raise InvalidFieldError(
            "openDayCount", "more_than_month", f"openDayCount exceeds {month_end.day}."
        )
    facility_ids = await scope.session.scalars(select_facility_ids([scope.property.id]))
    if report.facility_id not in facility_ids.all():
        raise InvalidFieldError(
            "facilityId", "not_found", f"Facility {report.facility_id} is not in this property."
        )


async def send_report(scope: PropertyScope, report: ReportSubmission) -> FacilityReport:
    """Send `report` and store it once it is accepted. This commits the transaction of `scope`."""
    require_registration_enabled(scope.property)
    await validate_report(scope, report)
    credentials = await load_credentials(scope)
    await scope.session.commit()
    context = scope.context
    outcome = await submit_row(context, credentials, MONTHLY_REPORT_TAG, build_report_row(report))

    async with change_property_as_system(context, scope.property.id) as result_scope:
        await update_stop_problem(result_scope, credentials, outcome)
        if isinstance(outcome, Receipt):
            sent_report = await result_scope.session.merge(
                MonthlyReport(**report.model_dump(), sent_at=context.get_current_time())
            )
            sent_report.package_guid = outcome.package_guid or sent_report.package_guid
            return FacilityReport.model_validate(sent_report)
    raise ReportNotAcceptedError(
        f"The service did not accept the report for {report.month:%Y-%m}.",
        registration_problem=outcome.problem,
        registration_error=outcome.message,
        registration_error_code=outcome.error_code,
    )
