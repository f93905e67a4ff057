"""Named date ranges."""

from collections.abc import Sequence

from sqlalchemy import func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.core.fields import validate_unique_name
from keyrack.models.rates import Season
from keyrack.pricing.date_ranges import DateRange, list_range_dates

MAX_SEASONS_PER_PROPERTY = 20


class SeasonLimitError(ApiError):
    code = "season_limit_reached"


async def list_seasons(scope: PropertyScope) -> Sequence[Season]:
    query = select(Season).filter_by(property_id=scope.property.id)
    seasons = await scope.session.scalars(query.order_by(func.normalize_text(Season.name)))
    return seasons.all()


async def create_season(scope: LockedScope, name: str, ranges: Sequence[DateRange]) -> Season:
    list_range_dates(ranges)
    seasons = await list_seasons(scope)
    validate_unique_name(name, [season.name for season in seasons])
    if len(seasons) >= MAX_SEASONS_PER_PROPERTY:
        raise SeasonLimitError(f"A property has at most {MAX_SEASONS_PER_PROPERTY} seasons.")
    season = Season(
        property_id=scope.property.id,
        name=name,
        ranges=[item.model_dump(mode="json", by_alias=True) for item in ranges],
    )
    scope.session.add(season)
    await scope.session.flush()
    return season


async def delete_season(scope: LockedScope, season: Season) -> None:
    """The rates of its dates stay as they are."""
    await scope.session.delete(season)
