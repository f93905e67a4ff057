from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.api.common.access import CanManageRates
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.core.fields import Name
from keyrack.core.schemas import ItemList, Schema
from keyrack.models.rates import Season
from keyrack.pricing import gaps, seasons, stay_discounts
from keyrack.pricing.date_ranges import DateRange, DateRanges
from keyrack.pricing.gaps import Gap
from keyrack.pricing.stay_discounts import MAX_STAY_DISCOUNT_COUNT, StayDiscount

router = APIRouter(tags=["rates"], route_class=IdempotentRoute)


class StayDiscountUpdate(Schema):
    property_id: UUID
    items: list[StayDiscount] = Field(max_length=MAX_STAY_DISCOUNT_COUNT)
    previous_items: list[StayDiscount] | None = Field(
        default=None,
        max_length=MAX_STAY_DISCOUNT_COUNT,
        description="The items that the caller last read. Stale ones are a `version_conflict`.",
    )


class SeasonCreate(Schema):
    property_id: UUID
    name: Name
    ranges: DateRanges


class SeasonResponse(Schema):
    id: UUID
    name: str
    ranges: list[DateRange]


@router.get("/stay-discounts")
async def list_stay_discounts(
    property_id: PropertyId, access: CanManageRates
) -> ItemList[StayDiscount]:
    """List the length-of-stay discounts by `minNights`."""
    property = access.get_scope(property_id).property
    return ItemList(items=stay_discounts.list_stay_discounts(property))


@router.put("/stay-discounts", dependencies=[RUN_ONCE])
async def replace_stay_discounts(
    body: StayDiscountUpdate, access: CanManageRates
) -> ItemList[StayDiscount]:
    """A stay gets the highest `pct` that it qualifies for. Reservations keep their prices."""
    async with access.change_property(body.property_id) as scope:
        stay_discounts.replace_stay_discounts(scope, body.items, body.previous_items)
    return ItemList(items=stay_discounts.list_stay_discounts(scope.property))


@router.get("/seasons")
async def list_seasons(property_id: PropertyId, access: CanManageRates) -> ItemList[SeasonResponse]:
    records = await seasons.list_seasons(access.get_scope(property_id))
    return ItemList(items=list(map(SeasonResponse.model_validate, records)))


@router.post("/seasons", status_code=201, dependencies=[RUN_ONCE])
async def create_season(body: SeasonCreate, access: CanManageRates) -> SeasonResponse:
    """Name date ranges for later bulk edits. No rate changes."""
    async with access.change_property(body.property_id) as scope:
        season = await seasons.create_season(scope, body.name, body.ranges)
    return SeasonResponse.model_validate(season)


@router.delete("/seasons/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_season(season_id: RecordId, access: CanManageRates) -> None:
    async with access.change_record(Season, season_id) as (scope, season):
        await seasons.delete_season(scope, season)


@router.get("/gaps")
async def list_gaps(property_id: PropertyId, access: CanManageRates) -> ItemList[Gap]:
    """List up to 100 runs of free nights, within a year, that the minimum stay makes unsellable.

    A bulk edit of `minStay` on `arrival` puts one on sale.
    """
    return ItemList(items=await gaps.list_gaps(access.get_scope(property_id)))
