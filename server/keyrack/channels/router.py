from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId, RecordId
from keyrack.channels import editing, service
from keyrack.channels.models import Channel
from keyrack.channels.schemas import ChannelCreate, ChannelResponse, ChannelUpdate
from keyrack.core.schemas import ItemList
from keyrack.idempotency.dependency import RequestIdempotency

router = APIRouter(prefix="/channels", tags=["channels"])


@router.get("", response_model_exclude_none=True)
async def list_channels(
    property_id: PropertyId, access: RequestAccess
) -> ItemList[ChannelResponse]:
    """List a property's channels, the default channel first."""
    return ItemList(items=await service.list_channels(access.get_member_scope(property_id)))


@router.post("", status_code=201)
async def create_channel(
    body: ChannelCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> ChannelResponse:
    scope = access.get_owner_scope(body.property_id)
    await scope.lock_property()
    return await idempotency.run_once(
        body, ChannelResponse, lambda: editing.create_channel(scope, body)
    )


@router.put("/{id}")
async def update_channel(
    channel_id: RecordId, body: ChannelUpdate, access: RequestAccess
) -> ChannelResponse:
    """Edit a channel. Existing reservations keep their commission without `applyToReservations`."""
    scope, channel = await access.lock_record(Channel, channel_id)
    scope.require_owner()
    return await editing.update_channel(scope, channel, body)


@router.delete("/{id}", status_code=204)
async def delete_channel(channel_id: RecordId, access: RequestAccess) -> None:
    """Delete a channel that is not the default and has no reservation or double booking."""
    scope, channel = await access.lock_record(Channel, channel_id)
    scope.require_owner()
    await editing.delete_channel(scope, channel)
