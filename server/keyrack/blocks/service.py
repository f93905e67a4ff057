"""Taking units out of sale. Callers check the role and hold the property's lock for a write."""

from sqlalchemy import select

from keyrack.access.scope import PropertyScope
from keyrack.blocks.models import Block
from keyrack.blocks.schemas import BlockFields, BlockPeriod
from keyrack.core.dates import validate_period
from keyrack.core.errors import ApiError
from keyrack.reservations.models import Night, Reservation
from keyrack.reservations.schemas import ReservationSummary
from keyrack.reservations.summaries import SUMMARY_QUERY, load_summaries
from keyrack.units.models import Unit

MAX_BLOCKED_NIGHT_COUNT = 3 * 366


class ChannelBlockError(ApiError):
    code = "block_from_channel"


def require_own_block(block: Block) -> None:
    if block.channel_id is not None:
        raise ChannelBlockError(f"Block {block.id} follows the feed of channel {block.channel_id}.")


async def create_block(scope: PropertyScope, fields: BlockFields) -> Block:
    await validate_block_period(scope, fields)
    block = Block(
        **fields.model_dump(), property_id=scope.property.id, created_at=scope.get_current_time()
    )
    scope.session.add(block)
    await scope.session.flush()
    return block


async def update_block(scope: PropertyScope, block: Block, fields: BlockFields) -> None:
    require_own_block(block)
    await validate_block_period(scope, fields)
    for name, value in fields.model_dump(exclude_unset=True).items():
        setattr(block, name, value)
    await scope.session.flush()


async def delete_block(scope: PropertyScope, block: Block) -> None:
    require_own_block(block)
    await scope.session.delete(block)
    await scope.session.flush()


async def list_affected_reservations(
    scope: PropertyScope, period: BlockPeriod
) -> list[ReservationSummary]:
    """List the reservations with a sold night in the unit and dates of `period`, by arrival."""
    await validate_block_period(scope, period)
    reservation_ids = select(Night.reservation_id).where(
        Night.unit_id == period.unit_id,
        Night.date.between(period.first_date, period.last_date),
        Night.sold,
    )
    query = SUMMARY_QUERY.where(Reservation.id.in_(reservation_ids)).order_by(Reservation.arrival)
    return await load_summaries(scope.session, query)


async def validate_block_period(scope: PropertyScope, period: BlockPeriod) -> None:
    validate_period(period.first_date, period.last_date, max_day_count=MAX_BLOCKED_NIGHT_COUNT)
    await scope.load_referenced_record(Unit, period.unit_id, field="unitId")
