from datetime import datetime

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.history.models import HistoryAction
from keyrack.reservations.restrictions import Violation


class FieldChange(Schema):
    field: str = Field(description="A field name of ReservationSummary.")
    before: str | bool | int | None
    after: str | bool | int | None


class HistoryEntryResponse(Schema):
    id: int
    action: HistoryAction
    user_name: str | None
    version: int
    changes: list[FieldChange]
    overridden_violations: list[Violation]
    details: dict[str, str] = Field(description="Values of the action, such as a payment's amount.")
    created_at: datetime
