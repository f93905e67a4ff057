"""Creation of a property and of its first membership."""

from dataclasses import asdict, dataclass
from datetime import time

from keyrack.accounts.access.caller import Caller, lock_account
from keyrack.accounts.access.scope import Actor, LockedScope
from keyrack.core.errors import ApiError
from keyrack.models.properties import Membership, Property, Role

MAX_PROPERTIES_PER_USER = 100


class PropertyLimitError(ApiError):
    code = "property_limit_reached"


@dataclass(frozen=True)
class PropertyInput:
    name: str
    country_code: str
    currency: str
    time_zone: str
    check_in_time: time
    check_out_time: time
    service_interval_nights: int | None
    shows_cleaning_status: bool
    first_steps_hidden: bool


def check_property_limit(property_count: int) -> None:
    """Refuse one more property for a user who is a member of `property_count`."""
    if property_count >= MAX_PROPERTIES_PER_USER:
        raise PropertyLimitError(f"A user can have at most {MAX_PROPERTIES_PER_USER} properties.")


async def create_property(caller: Caller, values: PropertyInput) -> LockedScope:
    """The returned scope needs no lock, because no other transaction can see its property yet."""
    caller = await lock_account(caller)
    check_property_limit(len(caller.scopes))
    property = Property(**asdict(values), created_at=caller.context.get_current_time())
    caller.session.add(property)
    await caller.session.flush()
    caller.session.add(Membership(user_id=caller.user.id, property_id=property.id, role=Role.OWNER))
    actor = Actor(caller.user.id, caller.device_session_id, Role.OWNER)
    return LockedScope(caller.context, caller.session, property, actor)
