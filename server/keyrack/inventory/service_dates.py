"""Changes to the nights on which a unit is in service.

Every held night stays within its unit's service dates, so occupancy cannot exceed 100%.
"""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import Range

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.dates import ONE_DAY
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.models.nights import Night
from keyrack.models.units import Unit


@dataclass(frozen=True)
class ServiceDatesChanged:
    """Event: the `service_dates` of one of the property's units have changed."""


class UnitHasFutureStaysError(ApiError):
    code = "unit_has_future_stays"


async def deactivate_unit(scope: LockedScope, unit: Unit, from_date: date | None) -> None:
    today = scope.get_today()
    from_date = from_date or today
    if from_date < today:
        raise InvalidFieldError(
            "fromDate", "date_in_past", f"fromDate ({from_date}) is before today ({today})."
        )
    last_night = await scope.session.scalar(
        select(func.max(Night.date)).where(Night.unit_id == unit.id)
    )
    if last_night is not None and last_night >= from_date:
        raise UnitHasFutureStaysError(
            f"The unit's last held night ({last_night}) is not before fromDate ({from_date}).",
            earliest_from_date=last_night + ONE_DAY,
        )
    if unit.deactivation_date is not None and unit.deactivation_date >= today:
        # from_date replaces the scheduled deactivation date, even if it is later.
        await reactivate_unit(scope, unit)
    earlier_dates = Range(None, from_date)
    unit.service_dates = [
        date_range.intersection(earlier_dates)
        for date_range in unit.service_dates
        if date_range.overlaps(earlier_dates)
    ]
    await scope.publish_event(ServiceDatesChanged())


async def reactivate_unit(scope: LockedScope, unit: Unit) -> None:
    today = scope.get_today()
    if any(date_range.upper_inf for date_range in unit.service_dates):
        return
    if unit.deactivation_date is not None and unit.deactivation_date >= today:
        *earlier_ranges, last_range = unit.service_dates
        unit.service_dates = [*earlier_ranges, Range(last_range.lower, None)]
    else:
        unit.service_dates = [*unit.service_dates, Range(today, None)]
    await scope.publish_event(ServiceDatesChanged())


async def set_first_service_date(scope: LockedScope, unit: Unit, first_date: date | None) -> None:
    if first_date == unit.first_service_date:
        return
    first_range = unit.service_dates[0] if unit.service_dates else None
    if first_range is None or not first_range.overlaps(Range(first_date, None)):
        raise InvalidFieldError(
            "firstServiceDate",
            "after_deactivation",
            f"firstServiceDate ({first_date}) is not before the unit's first deactivation.",
        )
    first_night = await scope.session.scalar(
        select(func.min(Night.date)).where(Night.unit_id == unit.id)
    )
    if first_date is not None and first_night is not None and first_night < first_date:
        raise InvalidFieldError(
            "firstServiceDate",
            "after_first_stay",
            f"firstServiceDate ({first_date}) is after the first held night ({first_night}).",
        )
    unit.service_dates = [Range(first_date, first_range.upper), *unit.service_dates[1:]]
    await scope.publish_event(ServiceDatesChanged())
