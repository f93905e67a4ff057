"""A period's figures by unit, unit group, channel, country and kind of stay."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from itertools import zip_longest
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import calculate_percentage
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.models.units import UnitGroup
from keyrack.reports.statistics.bookings import (
    calculate_booking_figures,
    list_channel_figures,
    list_country_counts,
    select_booking_groups,
)
from keyrack.reports.statistics.figures import sum_headline_figures
from keyrack.reports.statistics.filters import (
    FilterQuery,
    UnitRow,
    build_stay_filter,
    list_filtered_units,
    select_stays,
)
from keyrack.reports.statistics.queries import IS_SOLD, LEAD_TIME, STAY_LENGTH, build_parameters
from keyrack.reports.statistics.schemas import (
    BreakdownResponse,
    StayRange,
    UnitGroupRevenue,
    UnitRevenue,
)
from keyrack.reports.statistics.units import list_unit_figures

# The smallest value of each range.
STAY_LENGTH_BOUNDS = (1, 2, 3, 4, 7, 14)
LEAD_TIME_BOUNDS = (0, 2, 8, 31, 91, 181)

EarlierStay = aliased(Reservation)
# `is_(True)` keeps this a lookup by contact for each stay, whatever the planner's estimates.
IS_RETURNING = (
    exists()
    .where(
        EarlierStay.contact_id == Reservation.contact_id,
        EarlierStay.status.in_(SOLD_STATUSES),
        # A stay that follows another without a gap is the same visit.
        EarlierStay.departure < Reservation.arrival,
    )
    .correlate(Reservation)
    .is_(True)
)


def build_range_number(value: ColumnElement[int], bounds: Sequence[int]) -> ColumnElement[int]:
    """The first range has the number 1. It is null if `value` is."""
    return func.width_bucket(value, array(bounds))


def list_ranges(counts: Counter[int | None], bounds: Sequence[int]) -> list[StayRange]:
    return [
        StayRange(
            minimum=minimum,
            maximum=next_minimum - 1 if next_minimum else None,
            reservation_count=counts[number],
        )
        for number, (minimum, next_minimum) in enumerate(zip_longest(bounds, bounds[1:]), start=1)
    ]


async def list_group_figures(
    scope: PropertyScope, units: Sequence[UnitRow], unit_figures: Sequence[UnitRevenue]
) -> list[UnitGroupRevenue]:
    """A group has the units that are in it today."""
    group_ids = {unit.id: unit.unit_group_id for unit in units}
    members: defaultdict[UUID | None, list[UnitRevenue]] = defaultdict(list)
    for item in unit_figures:
        members[group_ids[item.unit_id]].append(item)
    rows = await scope.session.execute(
        select(UnitGroup.id, UnitGroup.name)
        .filter_by(property_id=scope.property.id)
        .order_by(UnitGroup.name)
    )
    names: dict[UUID | None, str | None] = {**dict(rows.all()), None: None}
    items = [
        UnitGroupRevenue(
            **dict(sum_headline_figures(members[group_id], scope.property.currency)),
            unit_group_id=group_id,
            unit_group_name=name,
            unit_ids=[item.unit_id for item in members[group_id]],
        )
        for group_id, name in names.items()
        if members[group_id]
    ]
    has_group = any(item.unit_group_id for item in items)
    return sorted(items, key=lambda item: -item.revenue) if has_group else []


async def load_breakdown(scope: PropertyScope, query: FilterQuery) -> BreakdownResponse:
    parameters = build_parameters(scope.property, query.period)
    units = await list_filtered_units(scope, query)
    stay_filter = build_stay_filter(query, units)
    stays = select_stays(stay_filter)
    unit_figures = await list_unit_figures(scope, query.period, units, stay_filter)
    groups = (await scope.session.execute(select_booking_groups(stays), parameters)).all()

    kinds = (
        stays.query.add_columns(
            build_range_number(STAY_LENGTH, STAY_LENGTH_BOUNDS).label("length_number"),
            build_range_number(LEAD_TIME, LEAD_TIME_BOUNDS).label("lead_time_number"),
            IS_RETURNING.label("is_returning"),
        )
        .where(IS_SOLD)
        .subquery()
    )
    rows = await scope.session.execute(select(kinds, func.count()).group_by(*kinds.c), parameters)
    length_counts: Counter[int | None] = Counter()
    lead_time_counts: Counter[int | None] = Counter()
    returning_count = 0
    for length_number, lead_time_number, is_returning, count in rows:
        length_counts[length_number] += count
        lead_time_counts[lead_time_number] += count
        returning_count += count if is_returning else 0

    return BreakdownResponse(
        **dict(sum_headline_figures(unit_figures, scope.property.currency)),
        **dict(calculate_booking_figures(groups)),
        currency=scope.property.currency,
        revenue_by_unit=unit_figures,
        revenue_by_unit_group=await list_group_figures(scope, units, unit_figures),
        reservations_by_channel=await list_channel_figures(scope, groups),
        reservations_by_country=list_country_counts(groups),
        stay_lengths=list_ranges(length_counts, STAY_LENGTH_BOUNDS),
        lead_times=list_ranges(lead_time_counts, LEAD_TIME_BOUNDS),
        undated_count=lead_time_counts[None],
        returning_count=returning_count,
        returning_pct=calculate_percentage(returning_count, length_counts.total()),
    )
