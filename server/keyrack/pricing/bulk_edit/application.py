"""Changes the rates and restrictions of many unit-days in one transaction."""

from sqlalchemy import CTE, Insert, and_, cast, func, select
from sqlalchemy.dialects.postgresql import insert

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.models.rates import DayRate
from keyrack.models.reservations import Night
from keyrack.pricing.bulk_edit.schemas import (
    BulkEditPreview,
    BulkEditRequest,
    BulkEditResult,
    DayFailure,
    DayResult,
    RateChanges,
)
from keyrack.pricing.bulk_edit.selection import (
    count_price_changes,
    list_selected_dates,
    select_unit_days,
    validate_request,
)

RESTRICTION_FIELDS = {"open", "min_stay", "closed_to_arrival", "closed_to_departure"}


async def preview_bulk_edit(scope: PropertyScope, request: BulkEditRequest) -> BulkEditPreview:
    await validate_request(scope, request)
    unit_days = select_unit_days(request, scope.property.currency)
    is_applicable = unit_days.c.failure_reason.is_(None)
    is_sold_night = and_(
        Night.property_id == scope.property.id,
        Night.date.between(request.first_date, request.last_date),
        Night.unit_id == unit_days.c.unit_id,
        Night.date == unit_days.c.date,
        Night.sold,
    )
    result = await scope.session.execute(
        select(
            func.count().filter(is_applicable),
            func.count(unit_days.c.failure_reason),
            func.count(Night.date).filter(is_applicable),
        ).outerjoin_from(unit_days, Night, is_sold_night)
    )
    applicable_count, failed_count, booked_count = result.one()
    return BulkEditPreview(
        unit_count=len(set(request.unit_ids)),
        day_count=len(list_selected_dates(request)),
        unit_day_count=applicable_count,
        failed_unit_day_count=failed_count,
        booked_unit_day_count=booked_count,
    )


async def apply_bulk_edit(scope: LockedScope, request: BulkEditRequest) -> BulkEditResult:
    await validate_request(scope, request)
    require_changes(request.changes)
    unit_days = select_unit_days(request, scope.property.currency)
    day_results = await write_day_rates(scope, unit_days, request.changes)
    failures = [failure for day_result in day_results for failure in day_result.failures]
    return BulkEditResult(
        unit_day_count=sum(day_result.applied_unit_count for day_result in day_results),
        failed_unit_day_count=sum(len(failure.unit_ids) for failure in failures),
        day_results=day_results,
    )


def require_changes(changes: RateChanges) -> None:
    if not count_price_changes(changes) and RESTRICTION_FIELDS.isdisjoint(changes.model_fields_set):
        raise InvalidFieldError("changes", "no_changes", "changes must set at least one field.")


async def write_day_rates(
    scope: LockedScope, unit_days: CTE, changes: RateChanges
) -> list[DayResult]:
    """Store the rates and count them in one statement, which evaluates `unit_days` once."""
    failure_reason = unit_days.c.failure_reason
    failed_unit_ids = func.array_agg(unit_days.c.unit_id).filter(failure_reason.is_not(None))
    rows = await scope.session.execute(
        select(unit_days.c.date, failure_reason, func.count(), failed_unit_ids)
        .group_by(unit_days.c.date, failure_reason)
        .order_by(unit_days.c.date, failure_reason)
        .add_cte(build_upsert(scope, unit_days, changes).cte())
    )
    day_results: list[DayResult] = []
    for day, reason, unit_count, unit_ids in rows:
        if not day_results or day_results[-1].date != day:
            day_results.append(DayResult(date=day, applied_unit_count=0, failures=[]))
        if reason is None:
            day_results[-1].applied_unit_count = unit_count
        else:
            day_results[-1].failures.append(DayFailure(reason=reason, unit_ids=unit_ids))
    return day_results


def build_upsert(scope: LockedScope, unit_days: CTE, changes: RateChanges) -> Insert:
    constant_values = {
        **changes.model_dump(include=RESTRICTION_FIELDS, exclude_unset=True),
        "updated_at": scope.get_current_time(),
        "updated_by": scope.actor.user_id,
    }
    changed_columns = [
        cast(value, DayRate.__table__.c[name].type).label(name)
        for name, value in constant_values.items()
    ]
    if count_price_changes(changes):
        changed_columns.append(unit_days.c.price.label("price"))

    new_rows = select(unit_days.c.unit_id, unit_days.c.date, *changed_columns).where(
        unit_days.c.failure_reason.is_(None)
    )
    statement = insert(DayRate).from_select(new_rows.selected_columns.keys(), new_rows)
    return statement.on_conflict_do_update(
        index_elements=[DayRate.unit_id, DayRate.date],
        set_={column.name: statement.excluded[column.name] for column in changed_columns},
    )
