"""The difference between two states of a reservation."""

from keyrack.history.schemas import FieldChange
from keyrack.reservations.schemas import ReservationSummary

# Linked records are recorded by name. The version and the time belong to the entry itself.
UNRECORDED_FIELDS = {"unit_id", "channel_id", "contact_id", "version", "updated_at"}


def list_field_changes(before: ReservationSummary, after: ReservationSummary) -> list[FieldChange]:
    previous_values = before.model_dump(mode="json", by_alias=True, exclude=UNRECORDED_FIELDS)
    values = after.model_dump(mode="json", by_alias=True, exclude=UNRECORDED_FIELDS)
    return [
        FieldChange(field=field, before=previous_values[field], after=value)
        for field, value in values.items()
        if value != previous_values[field]
    ]
