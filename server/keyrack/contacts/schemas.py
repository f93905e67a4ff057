from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import limit_text
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import Schema


class ContactQuery(PageQuery):
    property_id: UUID
    search_text: Annotated[str, limit_text(100)] = Field(default="", alias="q")


class ContactSummary(Schema):
    """The totals exclude cancellations and no-shows."""

    id: UUID
    name: str
    country: str | None
    phone: str | None
    email: str | None
    stay_count: int
    earlier_stay_count: int = Field(description="The stays that began before today.")
    night_count: int
    latest_arrival: date | None


class ContactProfile(ContactSummary):
    revenue: Decimal | None = Field(
        description="The total price of the sold stays as main guest. Null for staff."
    )
