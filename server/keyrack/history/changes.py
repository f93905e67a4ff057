"""The difference between two states of a reservation."""

from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.channels.models import Channel
from keyrack.history.schemas import FieldChange
from keyrack.reservations.models import Reservation
from keyrack.reservations.summaries import SUMMARY_COLUMNS
from keyrack.units.models import Unit

# The version and the time belong to the entry itself.
UNRECORDED_FIELDS = {"contact_id", "version", "updated_at"}
MODELS_BY_FOREIGN_KEY: dict[str, type[Unit | Channel]] = {"unit_id": Unit, "channel_id": Channel}


def get_field_values(reservation: Reservation) -> dict[str, Any]:
    return {column.name: getattr(reservation, column.name) for column in SUMMARY_COLUMNS}


async def list_field_changes(
    session: AsyncSession, previous_values: dict[str, Any], values: dict[str, Any]
) -> list[FieldChange]:
    return [
        await build_field_change(session, name, previous_values[name], value)
        for name, value in values.items()
        if value != previous_values[name] and name not in UNRECORDED_FIELDS
    ]


async def build_field_change(
    session: AsyncSession, name: str, before: object, after: object
) -> FieldChange:
    """A unit or a channel is recorded by its name, which outlives the record."""
    if model := MODELS_BY_FOREIGN_KEY.get(name):
        rows = await session.execute(
            select(model.id, model.name).where(model.id.in_([before, after]))
        )
        names_by_id = {row.id: row.name for row in rows}
        name, before, after = name.replace("_id", "_name"), names_by_id[before], names_by_id[after]
    return FieldChange(
        field=to_camel(name), before=to_jsonable_python(before), after=to_jsonable_python(after)
    )
