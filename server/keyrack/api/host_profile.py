from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field, StringConstraints

from keyrack.accounts.properties.host_profile import (
    HostProfileInput,
    load_host_profile,
    save_host_profile,
)
from keyrack.api.common.access import CanManageProperty, CanViewReservations
from keyrack.api.common.dependencies import PropertyId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.core.fields import Note, ShortNote, limit_text
from keyrack.core.schemas import Schema
from keyrack.models.guest_site import DEFAULT_BRAND_COLOR

router = APIRouter(prefix="/host-profile", tags=["guest pages"], route_class=IdempotentRoute)

HexColor = Annotated[
    str, StringConstraints(pattern="^#[0-9A-Fa-f]{6}$", max_length=7, to_lower=True)
]


class HostProfileFields(Schema):
    """In a request, an omitted field keeps its stored value."""

    brand_color: HexColor = Field(
        default=DEFAULT_BRAND_COLOR, description="White must have a contrast of 4.5 on it."
    )
    address: ShortNote = ""
    directions: Note = Field(default="", description="Shown only for a confirmed stay.")
    phone: Annotated[str, limit_text(40)] = ""


class HostProfileUpdate(HostProfileFields):
    property_id: UUID


@router.get("")
async def get_host_profile(
    property_id: PropertyId, access: CanViewReservations
) -> HostProfileFields:
    return HostProfileFields.model_validate(await load_host_profile(access.get_scope(property_id)))


@router.put("", status_code=204, dependencies=[RUN_ONCE])
async def update_host_profile(body: HostProfileUpdate, access: CanManageProperty) -> None:
    async with access.change_property(body.property_id) as scope:
        profile = await load_host_profile(scope)
        save_host_profile(scope, profile, build_input(HostProfileInput, body, profile))
