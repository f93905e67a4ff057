"""The argument that every property-level service function takes."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.auth.models import User
from keyrack.core.context import AppContext
from keyrack.core.dates import get_local_date
from keyrack.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from keyrack.core.models import PropertyRecord
from keyrack.properties.models import Property, Role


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

    def get_current_time(self) -> datetime:
        return self.context.get_current_time()

    def get_today(self) -> date:
        return get_local_date(self.get_current_time(), self.property.time_zone)

    def get_user_id(self) -> UUID | None:
        return self.actor.user.id if self.actor else None

    def is_owner(self) -> bool:
        return self.actor is not None and self.actor.role is Role.OWNER

    def require_owner(self) -> None:
        if not self.is_owner():
            raise ForbiddenError(f"The owner role on property {self.property.id} is required.")

    async def lock_property(self) -> None:
        """Serialize this transaction with the property's other writes, until it ends.

        Call it before reading the state that a write depends on. There is one lock per property,
        so no lock order can cause a deadlock.
        """
        locked_property = await self.session.get(
            Property, self.property.id, with_for_update={"key_share": True}, populate_existing=True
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
