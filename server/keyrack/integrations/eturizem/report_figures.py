"""The figures that Keyrack proposes for a monthly report, and for its correction."""

from datetime import date

from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import get_month_end, list_dates
from keyrack.integrations.eturizem.accounts import load_account
from keyrack.integrations.eturizem.facilities import load_unit_facility_ids
from keyrack.integrations.eturizem.schemas import CountedFigures, FacilityReport, ReportFigures
from keyrack.inventory.rate_table import load_rate_table
from keyrack.models.nights import Night
from keyrack.models.registration import MonthlyReport
from keyrack.models.units import Unit

OPEN_WITH_GUESTS = 11
OPEN_WITHOUT_GUESTS = 12
TEMPORARILY_CLOSED = 50


async def group_units_by_facility(scope: PropertyScope, units: list[Unit]) -> dict[int, list[Unit]]:
    default_facility_id = (await load_account(scope)).facility_id
    facility_ids = await load_unit_facility_ids(scope)
    units_by_facility: dict[int, list[Unit]] = {default_facility_id: []}
    for unit in units:
        facility_id = facility_ids.get(unit.id, default_facility_id)
        units_by_facility.setdefault(facility_id, []).append(unit)
    return units_by_facility


async def count_figures(scope: PropertyScope, month: date) -> dict[int, CountedFigures]:
    """Return the figures by facility id. A day is open if any unit was sold or on sale."""
    month_end = get_month_end(month.year, month.month)
    units = list(await scope.session.scalars(select(Unit).filter_by(property_id=scope.property.id)))
    rates = await load_rate_table(scope.session, units, month, month_end)
    rows = await scope.session.execute(
        select(Night.unit_id, func.array_agg(Night.date).label("nights"))
        .where(
            Night.property_id == scope.property.id, Night.date.between(month, month_end), Night.sold
        )
        .group_by(Night.unit_id)
    )
    sold_nights = {row.unit_id: row.nights for row in rows}

    def is_open(unit: Unit, day: date) -> bool:
        return day in sold_nights.get(unit.id, []) or (
            unit.is_in_service(day)
            and rates.get_rate(unit.id, day).open
            and not rates.is_blocked(unit.id, day)
        )

    days = list_dates(month, month_end)
    return {
        facility_id: CountedFigures(
            sold_night_count=sum(len(sold_nights.get(unit.id, [])) for unit in facility_units),
            open_day_count=sum(any(is_open(unit, day) for unit in facility_units) for day in days),
        )
        for facility_id, facility_units in (await group_units_by_facility(scope, units)).items()
    }


def propose_status(figures: CountedFigures) -> int:
    if figures.sold_night_count:
        return OPEN_WITH_GUESTS
    return OPEN_WITHOUT_GUESTS if figures.open_day_count else TEMPORARILY_CLOSED


def propose_report(facility_id: int, counted: CountedFigures) -> FacilityReport:
    return FacilityReport(
        **dict(counted),
        facility_id=facility_id,
        operating_status=propose_status(counted),
        extra_bed_count=0,
        sent_at=None,
        counted=counted,
    )


def build_sent_report(
    report: MonthlyReport, figures_by_facility: dict[int, CountedFigures]
) -> FacilityReport:
    sent = ReportFigures.model_validate(report)
    reviewed = CountedFigures(
        sold_night_count=report.counted_sold_night_count,
        open_day_count=report.counted_open_day_count,
    )
    # A facility that the property no longer has cannot be counted or corrected.
    counted = figures_by_facility.get(report.facility_id, reviewed)
    return FacilityReport(
        **dict(sent),
        sent_at=report.sent_at,
        counted=counted,
        correction=propose_correction(sent, reviewed, counted),
    )


def propose_correction(
    sent: ReportFigures, reviewed: CountedFigures, counted: CountedFigures
) -> ReportFigures | None:
    """Replace only the figures that have changed since the review, and keep the owner's others."""
    changes = {
        name: value
        for name, value in counted
        if value not in (getattr(reviewed, name), getattr(sent, name))
    }
    if not changes:
        return None
    if propose_status(counted) != propose_status(reviewed):
        changes["operating_status"] = propose_status(counted)
    return sent.model_copy(update=changes)
