from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.core.schemas import ItemList
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.properties import service
from keyrack.properties.schemas import PropertyCreate, PropertyResponse

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
async def list_properties(access: RequestAccess) -> ItemList[PropertyResponse]:
    """List the properties that the caller is a member of, oldest first."""
    return ItemList(items=service.list_properties(access))


@router.post("", status_code=201)
async def create_property(
    body: PropertyCreate, access: RequestAccess, idempotency: RequestIdempotency
) -> PropertyResponse:
    """Create a property with its units and the default channels. The caller becomes its owner."""
    return await idempotency.run_once(
        body, PropertyResponse, lambda: service.create_property(access, body)
    )
