"""What a bulk edit would change. Nothing here writes."""

from datetime import date

from sqlalchemy import and_, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.inventory.rate_table import EFFECTIVE_PRICE
from keyrack.models.nights import Night
from keyrack.models.units import Unit
from keyrack.pricing.bulk_edit.schemas import BulkEditPreview, BulkEditRequest, UnitPricePreview
from keyrack.pricing.bulk_edit.selection import (
    build_exact_price,
    has_price_change,
    list_selected_dates,
    round_price,
    select_unit_days,
    validate_request,
)


async def preview_bulk_edit(scope: PropertyScope, request: BulkEditRequest) -> BulkEditPreview:
    dates, currency = list_selected_dates(request), scope.property.currency
    await validate_request(scope, request)
    unit_days = (
        select_unit_days(request, dates, currency)
        .add_columns(
            Unit.base_price,
            EFFECTIVE_PRICE.label("old_price"),
            build_exact_price(request.changes).label("exact_price"),
        )
        .subquery()
    )
    is_applicable = unit_days.c.failure_reason.is_(None)
    is_sold_night = and_(
        Night.property_id == scope.property.id,
        Night.date.between(min(dates, default=date.max), max(dates, default=date.min)),
        Night.unit_id == unit_days.c.unit_id,
        Night.date == unit_days.c.date,
        Night.sold,
    )
    query = select(
        unit_days.c.unit_id,
        func.count().label("applicable_count"),
        func.count(Night.date).label("booked_count"),
    )
    if has_prices := has_price_change(request.changes):
        new_price = func.coalesce(unit_days.c.new_price, unit_days.c.base_price)
        exact_price = func.coalesce(unit_days.c.exact_price, unit_days.c.base_price)
        query = query.add_columns(
            func.min(unit_days.c.old_price).label("min_old_price"),
            func.max(unit_days.c.old_price).label("max_old_price"),
            func.min(new_price).label("min_new_price"),
            func.max(new_price).label("max_new_price"),
            round_price(func.min(exact_price), None, currency).label("min_unrounded_price"),
        )
    result = await scope.session.execute(
        query.outerjoin_from(unit_days, Night, is_sold_night)
        .where(is_applicable)
        .group_by(unit_days.c.unit_id)
    )
    rows, unit_count = result.all(), len(set(request.unit_ids))
    applicable_count = sum(row.applicable_count for row in rows)
    return BulkEditPreview(
        unit_count=unit_count,
        day_count=len(dates),
        unit_day_count=applicable_count,
        failed_unit_day_count=unit_count * len(dates) - applicable_count,
        booked_unit_day_count=sum(row.booked_count for row in rows),
        prices=list(map(UnitPricePreview.model_validate, rows)) if has_prices else [],
    )
