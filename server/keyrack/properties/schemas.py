from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import CountryCode, CurrencyCode, Name, TimeZoneId
from keyrack.core.schemas import Schema
from keyrack.properties.models import Role
from keyrack.units.schemas import MAX_UNITS_PER_PROPERTY, UnitFields


class PropertyFields(Schema):
    name: Name
    country_code: CountryCode
    currency: CurrencyCode
    time_zone: TimeZoneId


class PropertyCreate(PropertyFields):
    units: Annotated[list[UnitFields], Field(max_length=MAX_UNITS_PER_PROPERTY)] = Field(
        default_factory=list
    )


class PropertyResponse(Schema):
    id: UUID
    name: str
    country_code: str
    currency: str
    time_zone: str
    role: Role
    registration_enabled: bool
    registration_username: str | None = Field(description="Null for staff, and before set-up.")


class PropertyDetail(PropertyResponse):
    has_reservations: bool = Field(description="True once the currency can no longer change.")
    has_past_stays: bool = Field(description="True if a night before today was sold.")
