"""The argument that every property-level service function takes."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from typing import Self
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.auth.models import User
from keyrack.core.context import AppContext
from keyrack.core.dates import get_local_date
from keyrack.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from keyrack.core.models import PropertyRecord
from keyrack.live_updates.events import EVENT_CHANNEL, PropertyChanged
from keyrack.properties.models import Property, Role

LOCK_PROPERTY_AND_QUEUE_EVENT = (
    select(Property, func.pg_notify(EVENT_CHANNEL, bindparam("event")))
    .where(Property.id == bindparam("property_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Actor:
    user: User
    role: Role
    device_session_id: UUID


@dataclass(frozen=True)
class PropertyScope:
    """A transaction on one property. `actor` is None in a background job."""

    context: AppContext
    session: AsyncSession
    property: Property
    actor: Actor | None = None
    notifications_suppressed: bool = False

    def suppress_notifications(self) -> Self:
        """Return a scope whose reservation changes notify nobody. Alerts are still sent."""
        return replace(self, notifications_suppressed=True)

    def get_current_time(self) -> datetime:
        return self.context.get_current_time()

    def get_today(self) -> date:
        return get_local_date(self.get_current_time(), self.property.time_zone)

    def get_user_id(self) -> UUID | None:
        return self.actor.user.id if self.actor else None

    def get_device_session_id(self) -> UUID | None:
        return self.actor.device_session_id if self.actor else None

    def is_owner(self) -> bool:
        return self.actor is not None and self.actor.role is Role.OWNER

    def require_owner(self) -> None:
        if not self.is_owner():
            raise ForbiddenError(f"The owner role on property {self.property.id} is required.")

    async def lock_property(self) -> None:
        """Serialize this transaction with the property's other writes, until it ends.

        Call it before reading the state that a write depends on. There is one lock per property,
        so no lock order can cause a deadlock.

        Because every write takes the lock, it also queues the property's change event.
        PostgreSQL delivers the event once, and only if the transaction commits.
        """
        event = PropertyChanged(
            property_id=self.property.id, origin_session_id=self.get_device_session_id()
        )
        locked_property = await self.session.scalar(
            LOCK_PROPERTY_AND_QUEUE_EVENT,
            {"property_id": self.property.id, "event": event.model_dump_json()},
        )
        if locked_property is None:
            raise NotFoundError(f"Property {self.property.id} was not found.")

    async def load_referenced_record[Model: PropertyRecord](
        self, model: type[Model], record_id: UUID, *, field: str
    ) -> Model:
        """Load the record that the request field `field` names. It must be this property's."""
        record = await self.session.get(model, record_id)
        if record is None or record.property_id != self.property.id:
            raise InvalidFieldError(
                field, "not_found", f"{model.__name__} {record_id} is not in this property."
            )
        return record
