from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field

from keyrack.api.common.access import CanManageBlocks, CanViewReservations
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.core.dates import Period
from keyrack.core.fields import CalendarDate, limit_text
from keyrack.core.schemas import ItemList, Schema
from keyrack.inventory import blocks
from keyrack.inventory.blocks import BlockInput
from keyrack.models.blocks import Block, BlockReason
from keyrack.models.units import Unit
from keyrack.reports.calendar.blocks import list_blocks
from keyrack.reports.calendar.schemas import BlockResponse
from keyrack.reports.reservations import summaries
from keyrack.reports.reservations.summaries import ReservationSummary

router = APIRouter(prefix="/blocks", tags=["blocks"], route_class=IdempotentRoute)


class BlockPeriod(Schema):
    unit_id: UUID
    first_date: Annotated[CalendarDate, Field(alias="from", description="The first night.")]
    last_date: Annotated[CalendarDate, Field(alias="to", description="The last night.")]


class BlockFields(BlockPeriod):
    reason: BlockReason
    note: Annotated[str, limit_text(blocks.MAX_NOTE_LENGTH)] = ""


@allow_omitted_fields
class BlockUpdate(BlockFields):
    pass


class AffectedRecords(ItemList[ReservationSummary]):
    blocks: list[BlockResponse] = Field(description="The stored blocks on any of the nights.")


@router.get("/affected-reservations")
async def list_affected_reservations(
    query: Annotated[BlockPeriod, Query()], access: CanViewReservations
) -> AffectedRecords:
    """List the stays that a block of these nights would touch. A block leaves them as they are."""
    scope, unit = await access.load_record(Unit, query.unit_id)
    period = Period(query.first_date, query.last_date)
    return AffectedRecords(
        items=await summaries.list_affected_reservations(scope, unit, period),
        blocks=await list_blocks(scope, unit, period),
    )


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_block(body: BlockFields, access: CanManageBlocks) -> BlockResponse:
    """The block absorbs those that it overlaps. One with another reason is a `block_overlap`."""
    async with access.change_record(Unit, body.unit_id) as (scope, _unit):
        block = await blocks.create_block(scope, build_input(BlockInput, body))
    return BlockResponse.model_validate(block)


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_block(
    block_id: RecordId, body: BlockUpdate, access: CanManageBlocks
) -> BlockResponse:
    async with access.change_record(Block, block_id) as (scope, block):
        await blocks.update_block(scope, block, build_input(BlockInput, body, block))
    return BlockResponse.model_validate(block)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_block(block_id: RecordId, access: CanManageBlocks) -> None:
    async with access.change_record(Block, block_id) as (scope, block):
        await blocks.delete_block(scope, block)
