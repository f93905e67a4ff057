from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.blocks import service
from keyrack.blocks.models import Block
from keyrack.blocks.schemas import BlockFields, BlockPeriod, BlockResponse
from keyrack.core.schemas import ItemList
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.reservations.schemas import ReservationSummary
from keyrack.units.models import Unit

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("/affected-reservations")
async def list_affected_reservations(
    query: Annotated[BlockPeriod, Query()], access: RequestAccess
) -> ItemList[ReservationSummary]:
    """List the stays that a block of these nights would touch. A block leaves them as they are."""
    scope, _unit = await access.load_record(Unit, query.unit_id)
    return ItemList(items=await service.list_affected_reservations(scope, query))


@router.post("", status_code=201)
async def create_block(
    body: BlockFields, access: RequestAccess, idempotency: RequestIdempotency
) -> BlockResponse:
    scope, _unit = await access.lock_record(Unit, body.unit_id)
    scope.require_owner()

    async def insert_block() -> BlockResponse:
        return BlockResponse.model_validate(await service.create_block(scope, body))

    return await idempotency.run_once(body, BlockResponse, insert_block)


@router.put("/{id}")
async def update_block(
    block_id: RecordId, body: BlockFields, access: RequestAccess
) -> BlockResponse:
    scope, block = await access.lock_record(Block, block_id)
    scope.require_owner()
    await service.update_block(scope, block, body)
    return BlockResponse.model_validate(block)


@router.delete("/{id}", status_code=204)
async def delete_block(block_id: RecordId, access: RequestAccess) -> None:
    scope, block = await access.lock_record(Block, block_id)
    scope.require_owner()
    await service.delete_block(scope, block)
