from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId
from keyrack.channels import service
from keyrack.channels.schemas import ChannelResponse
from keyrack.core.schemas import ItemList

router = APIRouter(prefix="/channels", tags=["channels"])


@router.get("", response_model_exclude_none=True)
async def list_channels(
    property_id: PropertyId, access: RequestAccess
) -> ItemList[ChannelResponse]:
    """List a property's channels, the default channel first."""
    return ItemList(items=await service.list_channels(access.get_member_scope(property_id)))
