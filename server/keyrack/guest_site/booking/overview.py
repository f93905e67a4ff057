"""The booking page as its owner's screens show it."""

from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

import segno
from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.billing.documents import load_profile
from keyrack.core.context import AppContext
from keyrack.core.fields import GuestLanguage
from keyrack.core.schemas import Schema
from keyrack.guest_site.booking.setup.listings import Catalog, Listing, load_catalog
from keyrack.guest_site.booking.setup.photos import PhotoSize
from keyrack.guest_site.booking.setup.settings import is_optional, load_page
from keyrack.guest_site.booking.urls import build_page_url, build_photo_url, build_preview_address
from keyrack.models.booking_page import BookingPage, Photo
from keyrack.pricing.extras import list_extras

# Pixels per module, which makes the code sharp enough to print.
QR_CODE_SCALE = 24

Texts = dict[GuestLanguage, str]


class SetupStep(StrEnum):
    # Until this is done, the page shows prices but takes no order.
    REPLY_ADDRESS = auto()
    UNITS = auto()
    SELLER = auto()
    IBAN = auto()
    PHOTOS = auto()


class PhotoResponse(Schema):
    id: UUID
    url: str
    small_url: str


class ListingResponse(Schema):
    id: UUID = Field(description="That of its first unit.")
    name: str = Field(description="Of the unit group, or of the unit if it is in none.")
    unit_count: int
    offered_unit_count: int
    max_guests: int
    title: Texts
    highlights: Texts
    description: Texts
    photos: list[PhotoResponse]


class BookingPageSettings(Schema):
    property_id: UUID
    is_enabled: bool
    slug: str
    headline: Texts
    description: Texts
    terms: Texts
    confirms_instantly: bool
    deposit_pct: Decimal
    notice_days: int
    free_cancellation_days: int | None
    registration_number: str
    register_details: str
    hidden_extra_ids: list[UUID]


class BookingPageResponse(BookingPageSettings):
    url: str = Field(description="A 404 unless `isEnabled`.")
    preview_url: str = Field(description="Shows the page for a day, and takes no order.")
    qr_code_uri: str = Field(description="A PNG data URI that encodes `url`.")
    photos: list[PhotoResponse]
    listings: list[ListingResponse]
    optional_extra_ids: list[UUID] = Field(description="Offered unless in `hiddenExtraIds`.")
    open_steps: list[SetupStep]


async def load_overview(scope: PropertyScope) -> BookingPageResponse:
    context = scope.context
    page = await load_page(scope)
    catalog = await load_catalog(scope, page)
    url = build_page_url(context, page.slug)
    return BookingPageResponse(
        **dict(BookingPageSettings.model_validate(page)),
        url=url,
        preview_url=build_page_url(context, build_preview_address(context, page.property_id)),
        qr_code_uri=segno.make_qr(url, error="m").png_data_uri(scale=QR_CODE_SCALE),
        photos=[build_photo_response(context, photo) for photo in catalog.photos],
        listings=[build_listing_response(context, listing) for listing in catalog.listings],
        optional_extra_ids=[extra.id for extra in await list_extras(scope) if is_optional(extra)],
        open_steps=await list_open_steps(scope, page, catalog),
    )


def build_photo_response(context: AppContext, photo: Photo) -> PhotoResponse:
    return PhotoResponse(
        id=photo.id,
        url=build_photo_url(context, photo.id, PhotoSize.LARGE),
        small_url=build_photo_url(context, photo.id, PhotoSize.SMALL),
    )


def build_listing_response(context: AppContext, listing: Listing) -> ListingResponse:
    return ListingResponse(
        id=listing.id,
        name=listing.name,
        unit_count=len(listing.units),
        offered_unit_count=len(listing.offered_units),
        max_guests=listing.max_guests,
        title=listing.texts.title,
        highlights=listing.texts.highlights,
        description=listing.texts.description,
        photos=[build_photo_response(context, photo) for photo in listing.photos],
    )


async def list_open_steps(
    scope: PropertyScope, page: BookingPage, catalog: Catalog
) -> list[SetupStep]:
    host, company = await load_host_profile(scope), await load_profile(scope)
    is_done_by_step = {
        SetupStep.REPLY_ADDRESS: host.reply_address,
        SetupStep.UNITS: any(listing.offered_units for listing in catalog.listings),
        SetupStep.SELLER: company.company_name and company.town,
        SetupStep.IBAN: company.iban or not page.deposit_pct,
        SetupStep.PHOTOS: catalog.photos or any(listing.photos for listing in catalog.listings),
    }
    return [step for step, is_done in is_done_by_step.items() if not is_done]
