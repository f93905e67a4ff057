"""The blocks with which an owner takes units out of sale."""

from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.dates import validate_period
from keyrack.core.errors import ApiError
from keyrack.models.blocks import Block, BlockReason
from keyrack.models.units import Unit

MAX_BLOCKED_NIGHT_COUNT = 3 * 366


class ChannelBlockError(ApiError):
    code = "block_from_channel"


@dataclass(frozen=True)
class BlockInput:
    """`first_date` and `last_date` are both blocked nights."""

    unit_id: UUID
    first_date: date
    last_date: date
    reason: BlockReason
    note: str = ""


async def create_block(scope: LockedScope, values: BlockInput) -> Block:
    await validate_block(scope, values)
    block = Block(
        **asdict(values), property_id=scope.property.id, created_at=scope.get_current_time()
    )
    scope.session.add(block)
    await scope.session.flush()
    return block


async def update_block(scope: LockedScope, block: Block, values: BlockInput) -> None:
    require_own_block(block)
    await validate_block(scope, values)
    for name, value in asdict(values).items():
        setattr(block, name, value)


async def delete_block(scope: LockedScope, block: Block) -> None:
    require_own_block(block)
    await scope.session.delete(block)


def require_own_block(block: Block) -> None:
    if block.channel_id is not None:
        raise ChannelBlockError(f"Block {block.id} follows the feed of channel {block.channel_id}.")


async def validate_block(scope: PropertyScope, values: BlockInput) -> None:
    validate_period(values.first_date, values.last_date, max_day_count=MAX_BLOCKED_NIGHT_COUNT)
    await scope.load_referenced_record(Unit, values.unit_id, field="unitId")
