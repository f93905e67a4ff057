"""A property as one of its members sees it."""

from uuid import UUID

from pydantic import Field
from sqlalchemy import exists, select

from keyrack.accounts.access.caller import Caller
from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_registration_enabled
from keyrack.core.fields import LocalTime
from keyrack.core.schemas import Schema
from keyrack.models.nights import Night
from keyrack.models.properties import Role
from keyrack.models.reservations import Reservation


class PropertyResponse(Schema):
    id: UUID
    name: str
    country_code: str
    currency: str
    time_zone: str
    check_in_time: LocalTime
    check_out_time: LocalTime
    service_interval_nights: int | None
    shows_cleaning_status: bool
    role: Role
    permissions: list[Permission] = Field(description="What the caller may do in the property.")
    registration_enabled: bool
    registration_username: str | None = Field(description="Null for staff, and before set-up.")


class PropertyDetail(PropertyResponse):
    has_reservations: bool = Field(description="True once the currency can no longer change.")
    has_past_stays: bool = Field(description="True if a night before today was sold.")


def build_property_response(scope: PropertyScope) -> PropertyResponse:
    property = scope.property
    can_manage_registration = scope.has_permission(Permission.MANAGE_REGISTRATION)
    return PropertyResponse(
        id=property.id,
        name=property.name,
        country_code=property.country_code,
        currency=property.currency,
        time_zone=property.time_zone,
        check_in_time=property.check_in_time,
        check_out_time=property.check_out_time,
        service_interval_nights=property.service_interval_nights,
        shows_cleaning_status=property.shows_cleaning_status,
        role=scope.actor.role,
        permissions=list(filter(scope.has_permission, Permission)),
        registration_enabled=is_registration_enabled(property),
        registration_username=property.registration_username if can_manage_registration else None,
    )


def list_properties(caller: Caller) -> list[PropertyResponse]:
    return [build_property_response(scope) for scope in caller.scopes.values()]


async def has_reservations(scope: PropertyScope) -> bool:
    condition = exists().where(Reservation.property_id == scope.property.id)
    return bool(await scope.session.scalar(select(condition)))


async def has_past_stays(scope: PropertyScope) -> bool:
    condition = exists().where(
        Night.property_id == scope.property.id, Night.date < scope.get_today(), Night.sold
    )
    return bool(await scope.session.scalar(select(condition)))


async def load_property_detail(scope: PropertyScope) -> PropertyDetail:
    return PropertyDetail(
        **dict(build_property_response(scope)),
        has_reservations=await has_reservations(scope),
        has_past_stays=await has_past_stays(scope),
    )
