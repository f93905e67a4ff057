from keyrack.access.dependency import Access
from keyrack.channels.service import build_default_channels
from keyrack.core.errors import ApiError
from keyrack.properties.models import Membership, Property, Role
from keyrack.properties.schemas import PropertyCreate, PropertyResponse
from keyrack.registration.availability import is_enabled
from keyrack.units.service import build_initial_units

MAX_PROPERTIES_PER_USER = 100


class PropertyLimitError(ApiError):
    code = "property_limit_reached"


def build_property_response(property: Property, role: Role) -> PropertyResponse:
    return PropertyResponse(
        id=property.id,
        name=property.name,
        country_code=property.country_code,
        currency=property.currency,
        time_zone=property.time_zone,
        role=role,
        registration_enabled=is_enabled(property),
        registration_username=property.registration_username if role is Role.OWNER else None,
    )


def list_properties(access: Access) -> list[PropertyResponse]:
    return [
        build_property_response(scope.property, scope.actor.role)
        for scope in access.scopes.values()
        if scope.actor
    ]


async def create_property(access: Access, request: PropertyCreate) -> PropertyResponse:
    if len(access.scopes) >= MAX_PROPERTIES_PER_USER:
        raise PropertyLimitError(f"A user can have at most {MAX_PROPERTIES_PER_USER} properties.")
    property = Property(
        **request.model_dump(exclude={"units"}), created_at=access.context.get_current_time()
    )
    access.session.add(property)
    await access.session.flush()
    access.session.add(Membership(user_id=access.user.id, property_id=property.id, role=Role.OWNER))
    access.session.add_all(build_initial_units(property, request.units))
    access.session.add_all(build_default_channels(property.id, access.user.language))
    return build_property_response(property, Role.OWNER)
