"""What guest pages and messages say about a property."""

import math
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.owner_mail import mail_other_owners
from keyrack.core.errors import InvalidFieldError
from keyrack.models.guest_site import DEFAULT_BRAND_COLOR, HostProfile
from keyrack.models.users import User

# WCAG 2's minimum for text. Pages put white text on the colour, and the colour on white.
MIN_CONTRAST = 4.5
LUMINANCE_WEIGHTS = (0.2126, 0.7152, 0.0722)


@dataclass(frozen=True)
class HostProfileInput:
    brand_color: str
    address: str
    directions: str
    phone: str


async def load_host_profile(scope: PropertyScope) -> HostProfile:
    """Return the stored profile, or an empty one that is not in the session."""
    return await scope.session.get(HostProfile, scope.property.id) or HostProfile(
        property_id=scope.property.id,
        brand_color=DEFAULT_BRAND_COLOR,
        address="",
        directions="",
        phone="",
    )


def calculate_contrast_with_white(hex_color: str) -> float:
    channels = [byte / 255 for byte in bytes.fromhex(hex_color.removeprefix("#"))]
    linear_channels = [
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    ]
    return 1.05 / (math.sumprod(LUMINANCE_WEIGHTS, linear_channels) + 0.05)


def save_host_profile(scope: LockedScope, profile: HostProfile, values: HostProfileInput) -> None:
    if calculate_contrast_with_white(values.brand_color) < MIN_CONTRAST:
        raise InvalidFieldError(
            "brandColor", "color_too_light", f"brandColor has a contrast below {MIN_CONTRAST}."
        )
    for name, value in vars(values).items():
        setattr(profile, name, value)
    scope.session.add(profile)


async def release_reply_address(scope: PropertyScope, former_owner_id: UUID) -> None:
    """Remove the reply address if that user signs in with it, and tell the other owners."""
    property = scope.property
    own_address = select(User.email).filter_by(id=former_owner_id).scalar_subquery()
    changed_id = await scope.session.scalar(
        update(HostProfile)
        .where(HostProfile.property_id == property.id, HostProfile.reply_address == own_address)
        .values(reply_address=None)
        .returning(HostProfile.property_id)
    )
    if changed_id is not None:
        await mail_other_owners(scope, former_owner_id, "reply_address_removed")
