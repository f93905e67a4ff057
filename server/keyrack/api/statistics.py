from typing import Annotated

from fastapi import APIRouter, Depends, Query

from keyrack.api.common.access import CanViewRevenue
from keyrack.api.common.dependencies import (
    MAX_REPORT_DAY_COUNT,
    PropertyId,
    RequestContext,
    RequestPeriod,
    RequestSession,
)
from keyrack.api.common.workloads import REPORT
from keyrack.core.dates import validate_period
from keyrack.core.fields import CalendarDate
from keyrack.reports.statistics import breakdown, overview, rows
from keyrack.reports.statistics.filters import FilterQuery
from keyrack.reports.statistics.pace import periods
from keyrack.reports.statistics.pace.schemas import OutlookResponse, PaceResponse
from keyrack.reports.statistics.schemas import BreakdownResponse, PropertyTotals, StatisticsResponse


async def use_single_snapshot(context: RequestContext, session: RequestSession) -> None:
    """Keep the breakdowns equal to the totals when a booking commits between two queries."""
    # Unlike an option of the connection, this outlives the wait for a workload's slot.
    engine = context.engine.execution_options(isolation_level="REPEATABLE READ")
    session.sync_session.bind = engine.sync_engine


SINGLE_SNAPSHOT = Depends(use_single_snapshot)

router = APIRouter(prefix="/stats", tags=["statistics"], dependencies=[REPORT, SINGLE_SNAPSHOT])


@router.get("")
async def get_statistics(
    property_id: PropertyId, access: CanViewRevenue, period: RequestPeriod
) -> StatisticsResponse:
    """Summarize a period of at most five years. Owner only."""
    return await overview.load_statistics(access.get_scope(property_id), period)


@router.get("/breakdown")
async def get_breakdown(
    query: Annotated[FilterQuery, Query()], access: CanViewRevenue
) -> BreakdownResponse:
    """Split a period of at most five years by unit, channel and kind of stay. Owner only."""
    scope = access.get_scope(query.property_id)
    validate_period(query.first_date, query.last_date, max_day_count=MAX_REPORT_DAY_COUNT)
    return await breakdown.load_breakdown(scope, query)


@router.get("/rows")
async def list_figure_rows(
    query: Annotated[rows.RowQuery, Query()], access: CanViewRevenue
) -> rows.FigureRowPage:
    """List the stays, charges or payments that add up to a figure. Owner only."""
    scope = access.get_scope(query.property_id)
    validate_period(query.first_date, query.last_date, max_day_count=MAX_REPORT_DAY_COUNT)
    return await rows.list_figure_rows(scope, query)


@router.get("/properties")
async def get_property_totals(
    property_id: PropertyId, access: CanViewRevenue, period: RequestPeriod
) -> PropertyTotals:
    """Total the caller's own properties that have the currency of `propertyId`. Owner only."""
    currency = access.get_scope(property_id).property.currency
    scopes = [
        access.get_scope(scope.property.id)
        for scope in access.caller.scopes.values()
        if scope.has_permission(access.permission)
    ]
    return await overview.load_property_totals(scopes, currency, period)


@router.get("/pace")
async def get_pace(
    property_id: PropertyId,
    access: CanViewRevenue,
    period: RequestPeriod,
    as_of: Annotated[CalendarDate | None, Query(alias="asOf")] = None,
) -> PaceResponse:
    """Compare and forecast at most a year, as known at the end of `asOf` or now. Owner only."""
    scope = access.get_scope(property_id)
    validate_period(period.first_date, period.last_date, max_day_count=periods.MAX_PACE_DAY_COUNT)
    return await periods.load_pace(scope, period, as_of)


@router.get("/outlook")
async def get_outlook(property_id: PropertyId, access: CanViewRevenue) -> OutlookResponse:
    """Give the pace of the current month and the next eleven. Owner only."""
    return await periods.load_outlook(access.get_scope(property_id))
