"""The figures of each unit. A night belongs to the unit that the guest slept in."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, func, literal, select, union_all

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.models.nights import Night
from keyrack.reports.statistics.figures import calculate_headline_figures
from keyrack.reports.statistics.filters import StayFilter, UnitRow
from keyrack.reports.statistics.queries import (
    IS_NIGHT_IN_PERIOD,
    MATCH_BOOKINGS,
    MATCH_SOLD_NIGHTS,
    build_parameters,
    list_period_rows,
    match_reservation_ids,
)
from keyrack.reports.statistics.schemas import UnitRevenue


def select_unit_totals(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Two hashed passes take about half the time of `count(DISTINCT)`, which sorts the nights."""
    stays = select(Night.unit_id, Night.reservation_id).where(*conditions).distinct().subquery()
    parts = union_all(
        select(
            Night.unit_id,
            func.count().label("night_count"),
            func.sum(Night.amount).label("amount"),
            literal(0).label("stay_count"),
        )
        .where(*conditions)
        .group_by(Night.unit_id),
        select(stays.c.unit_id, literal(0), literal(0), func.count()).group_by(stays.c.unit_id),
    ).subquery()
    unit_id, *totals = parts.c
    return select(unit_id, *map(func.sum, totals)).group_by(unit_id)


ALL_CHANNELS_QUERY = select_unit_totals(MATCH_SOLD_NIGHTS)


async def list_unit_figures(
    scope: PropertyScope, period: Period, units: Sequence[UnitRow], stay_filter: StayFilter
) -> list[UnitRevenue]:
    """List each of `units` that was in service during `period`, even if it earned nothing."""
    parameters = build_parameters(scope.property, period)
    if stay_filter.channel_ids:
        conditions = (MATCH_BOOKINGS, stay_filter.match_channels())
        query = select_unit_totals(
            IS_NIGHT_IN_PERIOD, match_reservation_ids(Night.reservation_id, *conditions)
        )
        rows = (await scope.session.execute(query, parameters)).all()
    else:
        rows = await list_period_rows(scope, ALL_CHANNELS_QUERY, parameters)
    totals_by_unit_id = {unit_id: totals for unit_id, *totals in rows}
    items = []
    for unit in units:
        sold_nights, revenue, reservation_count = totals_by_unit_id.get(unit.id, (0, 0, 0))
        figures = calculate_headline_figures(
            int(sold_nights), unit.service_night_count, revenue, scope.property.currency
        )
        if figures.available_nights or figures.sold_nights:
            items.append(
                UnitRevenue(
                    **vars(figures),
                    unit_id=unit.id,
                    unit_name=unit.name,
                    reservation_count=int(reservation_count),
                )
            )
    return sorted(items, key=lambda item: -item.revenue)
