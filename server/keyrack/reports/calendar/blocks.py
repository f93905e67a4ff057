"""The blocks of one unit."""

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import Period
from keyrack.inventory.blocks import select_blocks
from keyrack.models.channels import CHANNEL_KIND, Channel
from keyrack.models.units import Unit
from keyrack.reports.calendar.schemas import BlockResponse


async def list_blocks(scope: PropertyScope, unit: Unit, period: Period) -> list[BlockResponse]:
    query = select_blocks(unit.id, period).outerjoin(Channel)
    rows = await scope.session.execute(query.add_columns(Channel.name, CHANNEL_KIND))
    return [
        BlockResponse(**vars(block), channel_name=channel_name, channel_kind=channel_kind)
        for block, channel_name, channel_kind in rows
    ]
