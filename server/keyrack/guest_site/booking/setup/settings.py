"""The booking page's settings, and the channel that its bookings arrive under."""

import re
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import InvalidFieldError
from keyrack.core.fields import Language
from keyrack.inventory.channels import list_channels
from keyrack.models.booking_page import BookingPage, Translations
from keyrack.models.channels import BookingSite, Channel
from keyrack.models.extras import Extra, ExtraCategory

MIN_SLUG_LENGTH = 3
MAX_SLUG_LENGTH = 50
SLUG_SUFFIX_LENGTH = 8
CHANNEL_NAMES: dict[Language, str] = {"en": "Website", "sl": "Spletna stran"}


@dataclass(frozen=True, kw_only=True)
class BookingPageInput:
    slug: str
    is_enabled: bool = False
    headline: Translations = field(default_factory=dict)
    description: Translations = field(default_factory=dict)
    terms: Translations = field(default_factory=dict)
    confirms_instantly: bool = False
    deposit_pct: Decimal = Decimal("0.00")
    notice_days: int = 0
    free_cancellation_days: int | None = None
    registration_number: str = ""
    register_details: str = ""
    hidden_extra_ids: list[UUID] = field(default_factory=list)


async def load_page(scope: PropertyScope) -> BookingPage:
    """Return the stored settings, or the defaults, which are not in the session."""
    if page := await scope.session.get(BookingPage, scope.property.id):
        return page
    defaults = BookingPageInput(slug=await propose_slug(scope))
    return BookingPage(property_id=scope.property.id, hidden_unit_ids=[], **vars(defaults))


async def propose_slug(scope: PropertyScope) -> str:
    name = await scope.session.scalar(select(func.normalize_text(scope.property.name)))
    words = re.findall("[a-z0-9]+", (name or "")[: MAX_SLUG_LENGTH - SLUG_SUFFIX_LENGTH - 1])
    slug = "-".join(words)
    if len(slug) >= MIN_SLUG_LENGTH and not await is_slug_taken(scope, slug):
        return slug
    return "-".join([*words, scope.property.id.hex[:SLUG_SUFFIX_LENGTH]])


async def is_slug_taken(scope: PropertyScope, slug: str) -> bool:
    query = exists().where(BookingPage.slug == slug, BookingPage.property_id != scope.property.id)
    return bool(await scope.session.scalar(select(query)))


async def store_page(scope: LockedScope, page: BookingPage) -> None:
    """Add `page` to the session, unless another property has its slug."""
    with scope.session.no_autoflush:
        # The property's lock does not serialize two properties that choose the same slug.
        await scope.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(page.slug))))
        if await is_slug_taken(scope, page.slug):
            raise InvalidFieldError("slug", "slug_taken", f"slug ({page.slug}) is already in use.")
    scope.session.add(page)


async def update_page(
    scope: LockedScope, page: BookingPage, values: BookingPageInput, language: Language
) -> None:
    """`language` names the channel that enabling the page creates."""
    apply_values(page, vars(values))
    await store_page(scope, page)
    if page.is_enabled:
        await ensure_website_channel(scope, language)


def apply_values(record: object, values: dict[str, object]) -> None:
    """Set attributes of `record`. Translations merge by language, and an empty text removes one."""
    for name, value in values.items():
        if isinstance(value, dict):
            texts = getattr(record, name) | value
            setattr(record, name, {language: text for language, text in texts.items() if text})
        else:
            setattr(record, name, value)


def is_optional(extra: Extra) -> bool:
    """Whether a guest could choose `extra`."""
    return not extra.is_automatic and extra.category is not ExtraCategory.LOCAL_TAX


async def load_website_channel(scope: PropertyScope, language: Language = "en") -> Channel:
    """Return the page's channel, else one that has its name, else one that is not stored."""
    channels = await list_channels(scope)
    name = CHANNEL_NAMES[language]
    candidates = [
        *(channel for channel in channels if channel.site is BookingSite.WEBSITE),
        *(channel for channel in channels if channel.name.casefold() == name.casefold()),
    ]
    if candidates:
        return candidates[0]
    return Channel(
        id=uuid4(),
        property_id=scope.property.id,
        name=name,
        commission_pct=Decimal("0.00"),
        collects_payment=False,
    )


async def ensure_website_channel(scope: LockedScope, language: Language = "en") -> Channel:
    channel = await load_website_channel(scope, language)
    channel.site = BookingSite.WEBSITE
    scope.session.add(channel)
    await scope.session.flush()
    return channel
