"""A booking page as a visitor's request finds it."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.billing.documents import load_profile
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.core.money import round_amount
from keyrack.guest_site.booking.setup.listings import Catalog, Listing, load_catalog
from keyrack.guest_site.booking.setup.settings import load_page
from keyrack.guest_site.booking.urls import read_preview_address
from keyrack.models.bill_documents import BillingProfile
from keyrack.models.booking_page import BookingPage, Photo
from keyrack.models.guest_site import HostProfile
from keyrack.models.properties import Property

BOOKING_HORIZON = timedelta(days=730)


@dataclass(frozen=True)
class PublicPage:
    scope: PropertyScope
    settings: BookingPage
    catalog: Catalog
    host: HostProfile
    company: BillingProfile
    # The slug, or a preview's signed address.
    address: str

    @property
    def path(self) -> str:
        return f"/book/{self.address}"

    @property
    def is_preview(self) -> bool:
        return self.address != self.settings.slug

    @property
    def takes_orders(self) -> bool:
        """An order starts with a mailed link, and mail to guests needs a reply address."""
        return not self.is_preview and self.host.reply_address is not None

    @property
    def listings(self) -> list[Listing]:
        return [listing for listing in self.catalog.listings if listing.offered_units]

    @property
    def photos(self) -> list[Photo]:
        """The property's photos, then the cover of each listing."""
        return self.catalog.photos + [item.photos[0] for item in self.listings if item.photos]

    @property
    def earliest_arrival(self) -> date:
        return self.scope.get_today() + timedelta(days=self.settings.notice_days)

    @property
    def latest_arrival(self) -> date:
        return self.scope.get_today() + BOOKING_HORIZON

    def calculate_deposit(self, amount: Decimal) -> Decimal:
        return round_amount(amount * self.settings.deposit_pct / 100, self.scope.property.currency)


async def find_public_page(context: AppContext, session: AsyncSession, address: str) -> PublicPage:
    """An unknown address and that of a disabled page raise the same NotFoundError."""
    if preview_id := read_preview_address(context, address):
        property = await session.get(Property, preview_id)
    else:
        query = select(Property).join(BookingPage).filter_by(slug=address, is_enabled=True)
        property = await session.scalar(query)
    if property is None:
        raise NotFoundError("The booking page was not found.")
    scope = PropertyScope(context, session, property)
    return await load_public_page(scope, address if preview_id else None)


async def load_public_page(scope: PropertyScope, preview_address: str | None = None) -> PublicPage:
    settings = await load_page(scope)
    return PublicPage(
        scope,
        settings,
        await load_catalog(scope, settings),
        await load_host_profile(scope),
        await load_profile(scope),
        preview_address or settings.slug,
    )
