from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.core.schemas import Schema


class ChannelResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    is_default: bool
    commission_pct: Decimal | None = Field(default=None, description="Omitted for staff.")
