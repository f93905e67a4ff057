from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from keyrack.accounts.properties import creation, deletion, editing, responses
from keyrack.accounts.properties.creation import PropertyInput
from keyrack.accounts.properties.responses import PropertyDetail, PropertyResponse
from keyrack.api.common.access import CanManageProperty, SignedInCaller
from keyrack.api.common.bodies import UnitFields
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.api.common.workloads import SLOW_WRITE
from keyrack.core.fields import CountryCode, CurrencyCode, LocalTime, Name, TimeZoneId
from keyrack.core.schemas import ItemList, Schema
from keyrack.inventory.channels import create_initial_channels
from keyrack.inventory.units import UnitInput, create_initial_units
from keyrack.models.properties import DEFAULT_CHECK_IN_TIME, DEFAULT_CHECK_OUT_TIME
from keyrack.models.units import MAX_UNITS_PER_PROPERTY
from keyrack.reports import property_deletion
from keyrack.reports.property_deletion import PropertyDeletionPreview

MAX_SERVICE_INTERVAL_NIGHTS = 30

router = APIRouter(prefix="/properties", tags=["properties"], route_class=IdempotentRoute)


class PropertyFields(Schema):
    name: Name
    country_code: CountryCode
    currency: CurrencyCode
    time_zone: TimeZoneId
    check_in_time: LocalTime = DEFAULT_CHECK_IN_TIME
    check_out_time: LocalTime = DEFAULT_CHECK_OUT_TIME
    service_interval_nights: int | None = Field(
        default=None,
        ge=1,
        le=MAX_SERVICE_INTERVAL_NIGHTS,
        description="An occupied unit is cleaned after each run of this many nights.",
    )
    shows_cleaning_status: bool = Field(
        default=True, description="The app shows it at the desk, and warns of it at check-in."
    )
    first_steps_hidden: bool = False


class PropertyCreate(PropertyFields):
    units: Annotated[list[UnitFields], Field(max_length=MAX_UNITS_PER_PROPERTY)] = Field(
        default_factory=list
    )


@allow_omitted_fields
class PropertyUpdate(PropertyFields):
    pass


class PropertyDeletion(Schema):
    name: Name = Field(description="The property's name. Letter case and accents are ignored.")


@router.get("")
async def list_properties(caller: SignedInCaller) -> ItemList[PropertyResponse]:
    """List the properties that the caller is a member of, oldest first."""
    return ItemList(items=responses.list_properties(caller))


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_property(body: PropertyCreate, caller: SignedInCaller) -> PropertyResponse:
    """Create a property with its units and the default channels. The caller becomes its owner."""
    scope = await creation.create_property(caller, build_input(PropertyInput, body))
    create_initial_units(scope, [build_input(UnitInput, unit) for unit in body.units])
    create_initial_channels(scope, caller.user.language)
    return responses.build_property_response(scope)


@router.get("/{id}")
async def get_property(property_id: RecordId, access: CanManageProperty) -> PropertyDetail:
    """Read a property with the facts that its owner's forms depend on."""
    return await responses.load_property_detail(access.get_scope(property_id))


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_property(
    property_id: RecordId, body: PropertyUpdate, access: CanManageProperty
) -> PropertyDetail:
    """Edit a property. A reservation fixes its currency, and guest registration its country."""
    async with access.change_property(property_id) as scope:
        await editing.update_property(scope, build_input(PropertyInput, body, scope.property))
    return await responses.load_property_detail(scope)


@router.get("/{id}/deletion")
async def preview_property_deletion(
    property_id: RecordId, access: CanManageProperty
) -> PropertyDeletionPreview:
    return await property_deletion.preview_property_deletion(access.get_scope(property_id))


@router.post("/{id}/deletion", status_code=204, dependencies=[SLOW_WRITE, RUN_ONCE])
async def delete_property(
    property_id: RecordId, body: PropertyDeletion, access: CanManageProperty
) -> None:
    """Delete a property with all its data. Its members keep their accounts."""
    async with access.change_property(property_id) as scope:
        await deletion.delete_property(scope, body.name)
