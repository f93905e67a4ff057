from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field

from keyrack.api.common.access import CanSettleStays
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.workloads import SLOW_WRITE
from keyrack.billing import settlements
from keyrack.billing.settlements import SettlementTotals
from keyrack.core.fields import CalendarDate
from keyrack.core.money import Total
from keyrack.core.schemas import ItemList, Schema
from keyrack.models.payments import Settlement

router = APIRouter(prefix="/settlements", tags=["payments"], route_class=IdempotentRoute)


class SettlementQuery(Schema):
    property_id: UUID
    last_date: CalendarDate = Field(description="The last departure to settle, up to today.")


class SettlementCreate(SettlementQuery):
    expected_amount: Total | None = Field(
        default=None, description="Any other total is refused with `settlement_changed`."
    )


class SettlementResponse(SettlementTotals):
    id: UUID
    last_date: date
    created_at: datetime


@router.get("")
async def list_settlements(
    property_id: PropertyId, access: CanSettleStays
) -> ItemList[SettlementResponse]:
    """List the latest 20 settlements that are not voided, newest first."""
    records = await settlements.list_settlements(access.get_scope(property_id))
    return ItemList(items=[SettlementResponse.model_validate(record) for record in records])


@router.get("/preview")
async def preview_settlement(
    query: Annotated[SettlementQuery, Query()], access: CanSettleStays
) -> SettlementTotals:
    scope = access.get_scope(query.property_id)
    return await settlements.preview_settlement(scope, query.last_date)


@router.post("", status_code=201, dependencies=[SLOW_WRITE, RUN_ONCE])
async def settle_stays(body: SettlementCreate, access: CanSettleStays) -> SettlementResponse:
    """Record each unpaid stay's balance as a payment, method `other`, on its departure day."""
    async with access.change_property(body.property_id) as scope:
        settlement = await settlements.settle_stays(scope, body.last_date, body.expected_amount)
    return SettlementResponse.model_validate(settlement)


@router.post("/{id}/void", status_code=204, dependencies=[SLOW_WRITE, RUN_ONCE])
async def void_settlement(settlement_id: RecordId, access: CanSettleStays) -> None:
    """Undo a settlement by voiding its payments."""
    async with access.change_record(Settlement, settlement_id) as (scope, settlement):
        await settlements.void_settlement(scope, settlement)
