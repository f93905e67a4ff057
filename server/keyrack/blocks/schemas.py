from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.blocks.models import BlockReason
from keyrack.core.fields import CalendarDate, limit_text
from keyrack.core.schemas import Schema


class BlockPeriod(Schema):
    unit_id: UUID
    first_date: Annotated[CalendarDate, Field(alias="from", description="The first night.")]
    last_date: Annotated[CalendarDate, Field(alias="to", description="The last night.")]


class BlockFields(BlockPeriod):
    reason: BlockReason
    note: Annotated[str, limit_text(200)] = ""


class BlockResponse(Schema):
    id: UUID
    unit_id: UUID
    first_date: Annotated[date, Field(alias="from")]
    last_date: Annotated[date, Field(alias="to")]
    reason: BlockReason
    note: str
    channel_name: str | None = Field(default=None, description="Set if a feed maintains it.")
