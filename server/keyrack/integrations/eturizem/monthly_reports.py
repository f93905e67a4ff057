"""The monthly report of each facility."""

from datetime import date

from sqlalchemy import select

from keyrack.accounts.access.scope import PropertyScope, change_property_as_system, lock_property
from keyrack.accounts.properties.registration import (
    require_registration_enabled,
    require_registration_set_up,
)
from keyrack.billing.tourist_tax.totals import calculate_period_tax
from keyrack.core.dates import ONE_DAY, Period, get_month_end
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.integrations.eturizem.accounts import load_credentials, update_stop_problem
from keyrack.integrations.eturizem.facilities import require_own_facility
from keyrack.integrations.eturizem.protocol.client import submit_row
from keyrack.integrations.eturizem.protocol.problems import Failure
from keyrack.integrations.eturizem.protocol.soap import MONTHLY_REPORT_TAG, Receipt, Row
from keyrack.integrations.eturizem.report_figures import (
    build_sent_report,
    count_figures,
    propose_report,
)
from keyrack.integrations.eturizem.restores import RESTORE_FAILURE, is_awaiting_confirmation
from keyrack.integrations.eturizem.schemas import FacilityReport, MonthOverview, ReportSubmission
from keyrack.models.registration import MonthlyReport

DUE_DAY_OF_NEXT_MONTH = 10


class ReportNotAcceptedError(ApiError):
    code = "report_not_accepted"

    def __init__(self, month: date, failure: Failure) -> None:
        super().__init__(
            f"The report for {month:%Y-%m} was not accepted.",
            registration_problem=failure.problem,
            registration_error=failure.message,
            registration_error_code=failure.error_code,
        )


async def load_month_overview(scope: PropertyScope, month: date) -> MonthOverview:
    require_registration_set_up(scope.property)
    period = Period(month, get_month_end(month.year, month.month))
    figures_by_facility = await count_figures(scope, month)
    reports = {
        facility_id: propose_report(facility_id, counted)
        for facility_id, counted in figures_by_facility.items()
    }
    sent_reports = await scope.session.scalars(
        select(MonthlyReport).filter_by(property_id=scope.property.id, month=month)
    )
    reports |= {
        sent.facility_id: build_sent_report(sent, figures_by_facility) for sent in sent_reports
    }
    return MonthOverview(
        month=month,
        due_date=(period.last_date + ONE_DAY).replace(day=DUE_DAY_OF_NEXT_MONTH),
        has_ended=period.last_date < scope.get_today(),
        reports=list(reports.values()),
        tourist_tax=await calculate_period_tax(scope, period),
    )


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
    await require_own_facility(scope, report.facility_id)


async def send_report(scope: PropertyScope, report: ReportSubmission) -> FacilityReport:
    """Send `report` and store it once it is accepted. This commits the transaction of `scope`."""
    scope = await lock_property(scope)
    require_registration_enabled(scope.property)
    await validate_report(scope, report)
    if await is_awaiting_confirmation(scope):
        raise ReportNotAcceptedError(report.month, RESTORE_FAILURE)
    figures_by_facility = await count_figures(scope, report.month)
    counted = report.counted or figures_by_facility[report.facility_id]
    credentials = await load_credentials(scope)
    await scope.session.commit()
    context = scope.context
    outcome = await submit_row(context, credentials, MONTHLY_REPORT_TAG, build_report_row(report))

    # The report cannot be recalled, so its outcome is stored even if the sender has lost access.
    async with change_property_as_system(
        context, scope.property.id, has_timeout=False
    ) as result_scope:
        await update_stop_problem(result_scope, credentials, outcome)
        if isinstance(outcome, Receipt):
            sent_report = await result_scope.session.merge(
                MonthlyReport(
                    **report.model_dump(exclude={"counted"}),
                    counted_sold_night_count=counted.sold_night_count,
                    counted_open_day_count=counted.open_day_count,
                    sent_at=context.get_current_time(),
                )
            )
            sent_report.package_guid = outcome.package_guid or sent_report.package_guid
            return build_sent_report(sent_report, figures_by_facility)
    raise ReportNotAcceptedError(report.month, outcome)
