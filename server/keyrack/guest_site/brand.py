"""A property's name, colour and logo on its guest pages."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.core.errors import NotFoundError
from keyrack.models.bill_documents import BillingProfile
from keyrack.models.guest_site import DEFAULT_BRAND_COLOR


def select_logo_digest(property_id: UUID) -> Select[str]:
    digest = func.left(func.encode(func.sha256(BillingProfile.logo_png), "hex"), 16)
    return select(digest).where(BillingProfile.property_id == property_id)


@dataclass(frozen=True)
class Brand:
    name: str = ""
    color: str = DEFAULT_BRAND_COLOR
    logo_path: str | None = None


async def load_brand(scope: PropertyScope) -> Brand:
    property = scope.property
    profile = await load_host_profile(scope)
    digest = await scope.session.scalar(select_logo_digest(property.id))
    logo_path = f"/site/logos/{property.id}/{digest}.png" if digest else None
    return Brand(property.name, profile.brand_color, logo_path)


async def load_logo(session: AsyncSession, property_id: UUID, digest: str) -> bytes:
    """Only a page of the property reveals `digest`, so an unpublished logo stays private."""
    query = select(BillingProfile.logo_png).where(
        BillingProfile.property_id == property_id,
        select_logo_digest(property_id).correlate(None).scalar_subquery() == digest,
    )
    logo_png = await session.scalar(query)
    if logo_png is None:
        raise NotFoundError("The logo was not found.")
    return logo_png
