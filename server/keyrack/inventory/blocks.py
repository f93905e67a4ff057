"""The blocks with which an owner takes units out of sale."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, replace
from datetime import date
from uuid import UUID

from sqlalchemy import Select, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.dates import Period, validate_period
from keyrack.core.errors import ApiError
from keyrack.models.blocks import Block, BlockReason
from keyrack.models.units import Unit

MAX_BLOCKED_NIGHT_COUNT = 3 * 366
MAX_NOTE_LENGTH = 200


class ChannelBlockError(ApiError):
    code = "block_from_channel"


class BlockOverlapError(ApiError):
    code = "block_overlap"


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
    values = await absorb_overlapping_blocks(scope, values)
    block = Block(
        **asdict(values), property_id=scope.property.id, created_at=scope.get_current_time()
    )
    scope.session.add(block)
    await scope.session.flush()
    return block


async def update_block(scope: LockedScope, block: Block, values: BlockInput) -> None:
    require_own_block(block)
    await validate_block(scope, values)
    # Blocks that were stored with an overlap can still be shortened and annotated.
    if adds_nights(block, values):
        values = await absorb_overlapping_blocks(scope, values, edited_block=block)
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


def adds_nights(block: Block, values: BlockInput) -> bool:
    return (
        values.unit_id != block.unit_id
        or values.first_date < block.first_date
        or values.last_date > block.last_date
    )


def select_blocks(unit_id: UUID, period: Period) -> Select[Block]:
    return (
        select(Block)
        .where(
            Block.unit_id == unit_id,
            Block.last_date >= period.first_date,
            Block.first_date <= period.last_date,
        )
        .order_by(Block.first_date, Block.id)
    )


async def absorb_overlapping_blocks(
    scope: LockedScope, values: BlockInput, edited_block: Block | None = None
) -> BlockInput:
    """Delete the owner's blocks that `values` overlaps, and return `values` merged with them.

    A channel's block is left alone, because its feed would restore it.
    """
    query = select_blocks(values.unit_id, Period(values.first_date, values.last_date))
    stored_blocks = await scope.session.scalars(query.where(Block.channel_id.is_(None)))
    overlapping_blocks = [block for block in stored_blocks if block is not edited_block]
    merged_values = merge_blocks(values, overlapping_blocks)
    for block in overlapping_blocks:
        await scope.session.delete(block)
    return merged_values


def merge_blocks(values: BlockInput, blocks: Sequence[Block]) -> BlockInput:
    """Raise BlockOverlapError if one block cannot hold every reason, note and night."""
    parts: list[Block | BlockInput] = [*blocks, values]
    first_date = min(part.first_date for part in parts)
    last_date = max(part.last_date for part in parts)
    note = "\n".join(dict.fromkeys(part.note for part in parts if part.note))
    if any(block.reason != values.reason for block in blocks):
        raise BlockOverlapError(f"The period overlaps a block whose reason is not {values.reason}.")
    if len(note) > MAX_NOTE_LENGTH or (last_date - first_date).days >= MAX_BLOCKED_NIGHT_COUNT:
        raise BlockOverlapError(
            f"The merged block would exceed {MAX_BLOCKED_NIGHT_COUNT} nights or a note of "
            f"{MAX_NOTE_LENGTH} characters."
        )
    return replace(values, first_date=first_date, last_date=last_date, note=note)
