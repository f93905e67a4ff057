from decimal import Decimal
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.api.common.access import CanManageChannels, CanViewInventory
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.core.fields import Name
from keyrack.core.money import Percentage
from keyrack.core.schemas import ItemList, Schema
from keyrack.inventory import channels
from keyrack.inventory.channels import ChannelInput
from keyrack.models.channels import BookingSite, Channel

router = APIRouter(prefix="/channels", tags=["channels"], route_class=IdempotentRoute)


class ChannelFields(Schema):
    name: Name
    commission_pct: Percentage = Decimal(0)
    site: BookingSite | None = Field(default=None, description="Null proposes one from `name`.")
    collects_payment: bool | None = Field(
        default=None,
        description="Guests pay their accommodation to the channel. Null is true for Airbnb.",
    )


class ChannelCreate(ChannelFields):
    property_id: UUID


@allow_omitted_fields
class ChannelUpdate(ChannelFields):
    apply_to_reservations: bool = Field(
        default=False,
        description="Also change the reservations that have no commission or the previous one.",
    )


class ChannelResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    site: BookingSite
    collects_payment: bool
    is_default: bool
    commission_pct: Decimal | None = Field(default=None, description="Omitted for staff.")


@router.get("", response_model_exclude_none=True)
async def list_channels(
    property_id: PropertyId, access: CanViewInventory
) -> ItemList[ChannelResponse]:
    """List a property's channels, the default channel first."""
    scope = access.get_scope(property_id)
    records = await channels.list_channels(scope)
    return ItemList(items=[build_channel_response(scope, channel) for channel in records])


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def create_channel(body: ChannelCreate, access: CanManageChannels) -> ChannelResponse:
    async with access.change_property(body.property_id) as scope:
        channel = await channels.create_channel(scope, build_input(ChannelInput, body))
    return build_channel_response(scope, channel)


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_channel(
    channel_id: RecordId, body: ChannelUpdate, access: CanManageChannels
) -> ChannelResponse:
    """Edit a channel. Existing reservations keep their commission without `applyToReservations`."""
    async with access.change_record(Channel, channel_id) as (scope, channel):
        values = build_input(ChannelInput, body, channel)
        await channels.update_channel(
            scope, channel, values, apply_to_reservations=body.apply_to_reservations
        )
    return build_channel_response(scope, channel)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_channel(channel_id: RecordId, access: CanManageChannels) -> None:
    """Delete a channel that is not the default and has no reservation or double booking."""
    async with access.change_record(Channel, channel_id) as (scope, channel):
        await channels.delete_channel(scope, channel)


def build_channel_response(scope: PropertyScope, channel: Channel) -> ChannelResponse:
    response = ChannelResponse.model_validate(channel)
    if not scope.has_permission(Permission.VIEW_REVENUE):
        response.commission_pct = None
    return response
