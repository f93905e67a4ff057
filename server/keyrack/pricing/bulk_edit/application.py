"""Changes the rates and restrictions of many unit-days in one transaction."""

from sqlalchemy import CTE, Insert, cast, func, select
from sqlalchemy.dialects.postgresql import insert

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import InvalidFieldError
from keyrack.models.rates import DayRate, RateEdit
from keyrack.pricing.bulk_edit.history import build_snapshot_insert, record_edit
from keyrack.pricing.bulk_edit.schemas import (
    BulkEditRequest,
    BulkEditResult,
    DayFailure,
    DayResult,
    RateChanges,
)
from keyrack.pricing.bulk_edit.selection import (
    RESTRICTION_FIELDS,
    has_price_change,
    list_selected_dates,
    select_unit_days,
    validate_request,
)


async def apply_bulk_edit(scope: LockedScope, request: BulkEditRequest) -> BulkEditResult:
    dates = list_selected_dates(request)
    await validate_request(scope, request)
    require_changes(request.changes)
    edit = await record_edit(scope, request)
    unit_days = select_unit_days(request, dates, scope.property.currency).cte()
    day_results = await write_day_rates(scope, edit, unit_days, request.changes)
    edit.unit_day_count = sum(day_result.applied_unit_count for day_result in day_results)
    failures = [failure for day_result in day_results for failure in day_result.failures]
    return BulkEditResult(
        id=edit.id,
        unit_day_count=edit.unit_day_count,
        failed_unit_day_count=sum(len(failure.unit_ids) for failure in failures),
        day_results=day_results,
    )


def require_changes(changes: RateChanges) -> None:
    has_restriction = not changes.model_fields_set.isdisjoint(RESTRICTION_FIELDS)
    if not (has_price_change(changes) or has_restriction or changes.copy_last_year_restrictions):
        raise InvalidFieldError("changes", "no_changes", "changes must set at least one field.")


async def write_day_rates(
    scope: LockedScope, edit: RateEdit, unit_days: CTE, changes: RateChanges
) -> list[DayResult]:
    """Store the rates and their snapshot, and count them. `unit_days` is evaluated once."""
    failure_reason = unit_days.c.failure_reason
    failed_unit_ids = func.array_agg(unit_days.c.unit_id).filter(failure_reason.is_not(None))
    rows = await scope.session.execute(
        select(unit_days.c.date, failure_reason, func.count(), failed_unit_ids)
        .group_by(unit_days.c.date, failure_reason)
        .order_by(unit_days.c.date, failure_reason)
        .add_cte(build_upsert(edit, unit_days, changes).cte())
        .add_cte(build_snapshot_insert(edit, unit_days).cte())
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


def build_upsert(edit: RateEdit, unit_days: CTE, changes: RateChanges) -> Insert:
    constant_values = {
        **changes.model_dump(include=set(RESTRICTION_FIELDS), exclude_unset=True),
        "updated_at": edit.created_at,
        "updated_by": edit.user_id,
        "edit_number": edit.number,
    }
    changed_columns = [
        cast(value, DayRate.__table__.c[name].type).label(name)
        for name, value in constant_values.items()
    ]
    if has_price_change(changes):
        changed_columns.append(unit_days.c.new_price.label("price"))
    if changes.copy_last_year_restrictions:
        changed_columns += [
            unit_days.c[f"last_year_{name}"].label(name)
            for name in RESTRICTION_FIELDS
            if name not in constant_values
        ]

    new_rows = select(unit_days.c.unit_id, unit_days.c.date, *changed_columns).where(
        unit_days.c.failure_reason.is_(None)
    )
    statement = insert(DayRate).from_select(new_rows.selected_columns.keys(), new_rows)
    return statement.on_conflict_do_update(
        index_elements=[DayRate.unit_id, DayRate.date],
        set_={column.name: statement.excluded[column.name] for column in changed_columns},
    )
