from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from pydantic import Field, StringConstraints

from keyrack.api.common.access import CanManageProperty
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.api.common.workloads import COMPUTATION
from keyrack.core.fields import GuestLanguage, limit_text
from keyrack.core.money import Percentage
from keyrack.core.schemas import Schema
from keyrack.guest_site.booking.overview import (
    BookingPageResponse,
    PhotoResponse,
    build_photo_response,
    load_overview,
)
from keyrack.guest_site.booking.setup import listings, photos, settings
from keyrack.guest_site.booking.setup.listings import ListingInput
from keyrack.guest_site.booking.setup.settings import (
    MAX_SLUG_LENGTH,
    MIN_SLUG_LENGTH,
    BookingPageInput,
)
from keyrack.models.booking_page import Photo
from keyrack.models.units import Unit
from keyrack.pricing.extras import MAX_EXTRAS_PER_PROPERTY

router = APIRouter(prefix="/booking-page", tags=["booking page"], route_class=IdempotentRoute)

MAX_LEAD_DAY_COUNT = 365

BY_LANGUAGE = Field(
    max_length=4, description="An omitted language keeps its text, and an empty text removes it."
)
Lines = Annotated[dict[GuestLanguage, Annotated[str, limit_text(80)]], BY_LANGUAGE]
Descriptions = Annotated[dict[GuestLanguage, Annotated[str, limit_text(2000)]], BY_LANGUAGE]
Terms = Annotated[dict[GuestLanguage, Annotated[str, limit_text(8000)]], BY_LANGUAGE]
DayCount = Annotated[int, Field(ge=0, le=MAX_LEAD_DAY_COUNT)]
Slug = Annotated[
    str,
    StringConstraints(
        min_length=MIN_SLUG_LENGTH, max_length=MAX_SLUG_LENGTH, pattern="^[a-z0-9]+(-[a-z0-9]+)*$"
    ),
]


@allow_omitted_fields
class BookingPageFields(Schema):
    slug: Slug = Field(description="The last segment of the page's URL.")
    is_enabled: bool = False
    headline: Lines = Field(default={})
    description: Descriptions = Field(default={})
    terms: Terms = Field(default={})
    confirms_instantly: bool = Field(
        default=False, description="False makes each order an option for 24 hours."
    )
    deposit_pct: Percentage = Decimal("0.00")
    notice_days: DayCount = Field(default=0, description="From today to the earliest arrival.")
    free_cancellation_days: DayCount | None = Field(
        default=None, description="Before arrival. Null promises no free cancellation."
    )
    registration_number: Annotated[str, limit_text(70)] = ""
    register_details: Annotated[str, limit_text(300)] = Field(
        default="", description="A company's register court and share capital."
    )
    hidden_extra_ids: list[UUID] = Field(default=[], max_length=MAX_EXTRAS_PER_PROPERTY)


class BookingPageUpdate(BookingPageFields):
    """An omitted field keeps its stored value."""

    property_id: UUID


class ListingUpdate(Schema):
    """An omitted field keeps its stored value."""

    is_offered: bool | None = None
    title: Lines = Field(default={})
    highlights: Lines = Field(default={})
    description: Descriptions = Field(default={})


@router.get("")
async def get_booking_page(
    property_id: PropertyId, access: CanManageProperty
) -> BookingPageResponse:
    return await load_overview(access.get_scope(property_id))


@router.put("", dependencies=[RUN_ONCE])
async def update_booking_page(
    body: BookingPageUpdate, access: CanManageProperty
) -> BookingPageResponse:
    """Enabling the page creates its channel, Website."""
    async with access.change_property(body.property_id) as scope:
        page = await settings.load_page(scope)
        values = build_input(BookingPageInput, body, page)
        await settings.update_page(scope, page, values, access.caller.user.language)
    return await load_overview(scope)


@router.put("/listings/{id}", status_code=204, dependencies=[RUN_ONCE])
async def update_listing(unit_id: RecordId, body: ListingUpdate, access: CanManageProperty) -> None:
    """Describe, offer or hide the unit `id`, together with the other units of its group."""
    async with access.change_record(Unit, unit_id) as (scope, unit):
        await listings.update_listing(scope, unit, build_input(ListingInput, body))


@router.post(
    "/photos",
    status_code=201,
    max_body_size=photos.MAX_PHOTO_FILE_SIZE_BYTES,
    dependencies=[COMPUTATION],
)
async def add_photo(
    property_id: PropertyId,
    file: UploadFile,
    access: CanManageProperty,
    unit_id: Annotated[UUID | None, Query(alias="unitId")] = None,
) -> PhotoResponse:
    """Add a JPEG or PNG of at most 10 MB to a unit's listing, or else to the property.

    A repeated upload returns the stored photo.
    """
    scope = access.get_scope(property_id)
    photo = await photos.upload_photo(scope, unit_id, file.file)
    return build_photo_response(scope.context, photo)


@router.post("/photos/{id}/cover", status_code=204, dependencies=[RUN_ONCE])
async def make_cover_photo(photo_id: RecordId, access: CanManageProperty) -> None:
    """Put a photo before the others of its listing or of the property."""
    async with access.change_record(Photo, photo_id) as (scope, photo):
        await photos.make_cover(scope, photo)


@router.delete("/photos/{id}", status_code=204, dependencies=[RUN_ONCE])
async def delete_photo(photo_id: RecordId, access: CanManageProperty) -> None:
    async with access.change_record(Photo, photo_id) as (scope, photo):
        await photos.delete_photo(scope, photo)
