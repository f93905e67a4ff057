"""The set-up steps that the Dashboard shows to an owner."""

from sqlalchemy import exists, func, or_, select

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_in_slovenia, is_registration_set_up
from keyrack.models.feeds import CalendarFeed
from keyrack.models.properties import Invite, Membership
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit
from keyrack.reports.dashboard.schemas import FirstStep, FirstStepName
from keyrack.reports.dashboard.stays import PROPERTY_ID, run_query

# An owner of fewer units usually works alone.
MIN_UNIT_COUNT_FOR_TEAM = 4

# With min(), PostgreSQL reads the primary key instead of scanning other properties' rates.
FIRST_RATE_DATE = select(func.min(DayRate.date)).where(DayRate.unit_id == Unit.id).scalar_subquery()
MEMBER_COUNT = select(func.count()).where(Membership.property_id == PROPERTY_ID).scalar_subquery()
PROGRESS_QUERY = select(
    exists().where(CalendarFeed.property_id == PROPERTY_ID),
    exists().where(Unit.property_id == PROPERTY_ID, FIRST_RATE_DATE.is_not(None)),
    or_(MEMBER_COUNT > 1, exists().where(Invite.property_id == PROPERTY_ID)),
    select(func.count()).where(Unit.property_id == PROPERTY_ID).scalar_subquery(),
)


async def list_first_steps(scope: PropertyScope, *, has_reservations: bool) -> list[FirstStep]:
    """Return no step once all are done, or an owner has hidden them."""
    property = scope.property
    if property.first_steps_hidden or not scope.has_permission(Permission.MANAGE_PROPERTY):
        return []
    result = await run_query(scope, scope.get_today(), PROGRESS_QUERY)
    has_feed, has_rates, has_team, unit_count = result.one()
    progress = {
        FirstStepName.IMPORT: has_reservations,
        FirstStepName.CHANNELS: has_feed,
        FirstStepName.RATES: has_rates,
        FirstStepName.REGISTRATION: is_registration_set_up(property),
        FirstStepName.TEAM: has_team,
    }
    if not is_in_slovenia(property):
        del progress[FirstStepName.REGISTRATION]
    if unit_count < MIN_UNIT_COUNT_FOR_TEAM:
        del progress[FirstStepName.TEAM]
    if all(progress.values()):
        return []
    return [FirstStep(name=name, is_done=is_done) for name, is_done in progress.items()]
