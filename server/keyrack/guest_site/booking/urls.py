"""The public URLs of a booking page, and the signed address that previews a disabled one."""

import hmac
from datetime import timedelta
from uuid import UUID

from keyrack.core.context import AppContext
from keyrack.guest_site.booking.setup.photos import PhotoSize

PREVIEW_PREFIX = "preview."
PREVIEW_DURATION = timedelta(days=1)
MAC_LENGTH = 32


def build_page_url(context: AppContext, address: str) -> str:
    """`address` is a slug or the result of `build_preview_address`."""
    return context.settings.build_public_url(f"/book/{address}")


def build_photo_url(context: AppContext, photo_id: UUID, size: PhotoSize) -> str:
    return context.settings.build_public_url(f"/photos/{photo_id}/{size}.jpg")


def sign_value(context: AppContext, purpose: str, value: str) -> str:
    mac = context.cipher.compute_digest(f"{purpose}:{value}".encode())[:MAC_LENGTH]
    return f"{value}.{mac}"


def read_signed_value(context: AppContext, purpose: str, token: str) -> str | None:
    """Return the value that `sign_value` has put in `token`, or None for any other token."""
    value = token.rpartition(".")[0]
    is_valid = hmac.compare_digest(token.encode(), sign_value(context, purpose, value).encode())
    return value if is_valid else None


def build_preview_address(context: AppContext, property_id: UUID) -> str:
    expiry = int((context.get_current_time() + PREVIEW_DURATION).timestamp())
    return PREVIEW_PREFIX + sign_value(context, "booking-preview", f"{property_id.hex}.{expiry}")


def read_preview_address(context: AppContext, address: str) -> UUID | None:
    """Return the property's id, or None unless `address` is an unexpired preview address."""
    value = read_signed_value(context, "booking-preview", address.removeprefix(PREVIEW_PREFIX))
    if value is None:
        return None
    property_id, expiry = value.split(".")
    return UUID(property_id) if context.get_current_time().timestamp() < int(expiry) else None
