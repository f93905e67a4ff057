from fastapi import APIRouter

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.core.schemas import ItemList
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.properties import editing, service
from keyrack.properties.schemas import (
    PropertyCreate,
    PropertyDetail,
    PropertyFields,
    PropertyResponse,
)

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


@router.get("/{id}")
async def get_property(property_id: RecordId, access: RequestAccess) -> PropertyDetail:
    """Read a property with the facts that its owner's forms depend on."""
    return await editing.load_property_detail(access.get_owner_scope(property_id))


@router.put("/{id}")
async def update_property(
    property_id: RecordId, body: PropertyFields, access: RequestAccess
) -> PropertyDetail:
    """Edit a property. A reservation fixes its currency, and guest registration its country."""
    scope = access.get_owner_scope(property_id)
    await scope.lock_property()
    await editing.update_property(scope, body)
    return await editing.load_property_detail(scope)
