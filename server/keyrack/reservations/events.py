"""The event that every command on a reservation or its guest list publishes."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.restrictions import Violation
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation


class FieldChange(Schema):
    field: str = Field(description="A field name of ReservationSummary.")
    before: str | bool | int | None
    after: str | bool | int | None


@dataclass(frozen=True)
class ReservationChanged:
    """`details` is stored in the history, so it must hold no document number or birth date."""

    reservation: Reservation
    action: HistoryAction
    changes: Sequence[FieldChange] = ()
    overridden_violations: Sequence[Violation] = ()
    details: dict[str, str] = field(default_factory=dict)
    # Both are set for a change of a stored reservation's own fields.
    previous_allocation: Allocation | None = None
    allocation: Allocation | None = None
