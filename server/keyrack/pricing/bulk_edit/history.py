"""The last bulk edits of a property, and their undo."""

from sqlalchemy import (
    CTE,
    DateTime,
    Insert,
    Subquery,
    Uuid,
    cast,
    delete,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.models.rates import DayRate, RateEdit, RateSnapshot
from keyrack.models.units import Unit
from keyrack.models.users import User
from keyrack.pricing.bulk_edit.schemas import (
    BulkEditDescription,
    BulkEditRequest,
    RateEditList,
    RateEditResponse,
    SkippedDay,
    UndoResult,
)
from keyrack.pricing.bulk_edit.selection import SNAPSHOT_FIELDS, get_ranges, round_price

KEPT_EDIT_COUNT = 20
ARRAY_FIELDS = ("date", *SNAPSHOT_FIELDS)


class AlreadyUndoneError(ApiError):
    code = "edit_already_undone"


async def record_edit(scope: LockedScope, request: BulkEditRequest) -> RateEdit:
    """Store the edit without its `unit_day_count`, and delete those beyond KEPT_EDIT_COUNT."""
    description = BulkEditDescription(
        unit_ids=list(dict.fromkeys(request.unit_ids)),
        ranges=get_ranges(request),
        weekdays=sorted(set(request.weekdays)),
        changes=request.changes.model_dump(mode="json", by_alias=True, exclude_unset=True),
    )
    edit = RateEdit(
        property_id=scope.property.id,
        description=description.model_dump(mode="json", by_alias=True),
        unit_day_count=0,
        user_id=scope.actor.user_id,
        created_at=scope.get_current_time(),
    )
    scope.session.add(edit)
    await scope.session.flush()
    old_ids = select(RateEdit.id).filter_by(property_id=scope.property.id)
    old_ids = old_ids.order_by(RateEdit.number.desc()).offset(KEPT_EDIT_COUNT)
    await scope.session.execute(
        delete(RateEdit).where(RateEdit.id.in_(old_ids)),
        execution_options={"synchronize_session": False},
    )
    return edit


def build_snapshot_insert(edit: RateEdit, unit_days: CTE) -> Insert:
    """`unit_days` has the rows of `select_unit_days`."""
    arrays = [func.array_agg(unit_days.c[name]) for name in ARRAY_FIELDS]
    rows = (
        select(literal(edit.id), unit_days.c.unit_id, *arrays)
        .where(unit_days.c.failure_reason.is_(None))
        .group_by(unit_days.c.unit_id)
    )
    return insert(RateSnapshot).from_select(["edit_id", "unit_id", *ARRAY_FIELDS], rows)


async def list_edits(scope: PropertyScope) -> RateEditList:
    """List the edits that changed a unit-day, newest first."""
    rows = await scope.session.execute(
        select(RateEdit, User.display_name)
        .outerjoin(User)
        .where(RateEdit.property_id == scope.property.id, RateEdit.unit_day_count > 0)
        .order_by(RateEdit.number.desc())
    )
    items = [
        RateEditResponse(
            **edit.description,
            id=edit.id,
            unit_day_count=edit.unit_day_count,
            restored_unit_day_count=edit.restored_unit_day_count,
            user_name=user_name,
            created_at=edit.created_at,
            undone_at=edit.undone_at,
        )
        for edit, user_name in rows
    ]
    last_date_of_unit = select(func.max(DayRate.date)).where(
        DayRate.unit_id == Unit.id, DayRate.price.is_not(None)
    )
    last_priced_date = await scope.session.scalar(
        select(func.max(last_date_of_unit.scalar_subquery())).where(
            Unit.property_id == scope.property.id
        )
    )
    return RateEditList(items=items, last_priced_date=last_priced_date)


def select_previous_rates(edit: RateEdit) -> Subquery:
    """Return `unit_id` and ARRAY_FIELDS for each unit-day that `edit` changed."""
    arrays = [RateSnapshot.__table__.c[name] for name in ARRAY_FIELDS]
    items = func.unnest(*arrays).table_valued(*ARRAY_FIELDS).render_derived()
    return (
        select(RateSnapshot.unit_id, *items.c)
        .join_from(RateSnapshot, items, true())
        .where(RateSnapshot.edit_id == edit.id)
        .subquery()
    )


async def undo_edit(scope: LockedScope, edit: RateEdit) -> UndoResult:
    """Restore the unit-days that `edit` was the last to change.

    Their `edit_number` is restored too, so the edit before it can be undone next. An edit
    with skipped unit-days can be undone again, because undoing a later edit brings its values back.
    """
    if edit.undone_at:
        raise AlreadyUndoneError(f"The edit was undone at {edit.undone_at}.")
    restored_count = await restore_rates(scope, edit)
    edit.restored_unit_day_count += restored_count
    skipped_count = edit.unit_day_count - edit.restored_unit_day_count
    if skipped_count == 0:
        edit.undone_at = scope.get_current_time()
    return UndoResult(
        restored_unit_day_count=restored_count,
        skipped_unit_day_count=skipped_count,
        skipped_days=await list_skipped_days(scope, edit) if skipped_count else [],
    )


async def restore_rates(scope: LockedScope, edit: RateEdit) -> int:
    """Return the number of restored rows.

    Every row exists, but an upsert finds each by its key. For an UPDATE with a join, PostgreSQL
    expects few rows with a new `edit_number`, and unnests the snapshot again for each.
    """
    previous = select_previous_rates(edit)
    values = {name: previous.c[name] for name in SNAPSHOT_FIELDS} | {
        # The property's currency, and so the fraction digits, can have changed since.
        "price": round_price(previous.c.price, None, scope.property.currency),
        "updated_at": cast(scope.get_current_time(), DateTime(timezone=True)),
        "updated_by": cast(scope.actor.user_id, Uuid),
    }
    statement = insert(DayRate).from_select(
        ["unit_id", "date", *values], select(previous.c.unit_id, previous.c.date, *values.values())
    )
    restored_rows = statement.on_conflict_do_update(
        index_elements=[DayRate.unit_id, DayRate.date],
        set_={name: statement.excluded[name] for name in values},
        where=DayRate.edit_number == edit.number,
    ).returning(DayRate.date)
    result = await scope.session.execute(select(func.count()).select_from(restored_rows.cte()))
    return result.scalar_one()


async def list_skipped_days(scope: LockedScope, edit: RateEdit) -> list[SkippedDay]:
    previous = select_previous_rates(edit)
    last_edit_number = select(DayRate.edit_number).where(
        DayRate.unit_id == previous.c.unit_id, DayRate.date == previous.c.date
    )
    rows = await scope.session.execute(
        select(previous.c.date, func.array_agg(previous.c.unit_id))
        .where(last_edit_number.scalar_subquery() > edit.number)
        .group_by(previous.c.date)
        .order_by(previous.c.date)
    )
    return [SkippedDay(date=day, unit_ids=unit_ids) for day, unit_ids in rows]
