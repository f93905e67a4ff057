"""What each unit is used for on one night. FREE is `Availability.is_free` in SQL."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, select

from keyrack.models.blocks import Block
from keyrack.models.nights import Night
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit


class NightUse(StrEnum):
    """If several apply, the first counts."""

    SOLD = "sold"
    # By an option, or by a no-show whose nights are not released.
    HELD = "held"
    BLOCKED = "blocked"
    CLOSED = "closed"
    FREE = "free"


def match_units_in_service(
    property_id: ColumnElement[UUID], night: ColumnElement[date]
) -> ColumnElement[bool]:
    return and_(Unit.property_id == property_id, Unit.service_dates.bool_op("@>")(night))


def build_night_use(night: ColumnElement[date]) -> ColumnElement[str]:
    """The NightUse of a Unit that is in service on `night`."""
    reserved_use = (
        select(case((Night.sold, NightUse.SOLD.value), else_=NightUse.HELD.value))
        .where(Night.unit_id == Unit.id, Night.date == night)
        .correlate_except(Night)
        .scalar_subquery()
    )
    is_blocked = (
        exists()
        .where(Block.unit_id == Unit.id, Block.first_date <= night, Block.last_date >= night)
        .correlate_except(Block)
    )
    is_open = (
        select(DayRate.open)
        .where(DayRate.unit_id == Unit.id, DayRate.date == night)
        .correlate_except(DayRate)
        .scalar_subquery()
    )
    return func.coalesce(
        reserved_use,
        case(
            (is_blocked, NightUse.BLOCKED.value),
            (is_open.is_(False), NightUse.CLOSED.value),
            else_=NightUse.FREE.value,
        ),
    )
