"""The secret links to guests' own pages. A token is a stored selector and its MAC."""

import hmac
import secrets
from datetime import date, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.context import AppContext
from keyrack.models.guest_site import GuestLink
from keyrack.models.reservations import Reservation

SELECTOR_LENGTH = 22
MAC_LENGTH = 20
# Leaves time to pay, and to download the bill.
VALIDITY_AFTER_DEPARTURE = timedelta(days=30)


def get_last_valid_date(reservation: Reservation) -> date:
    return (reservation.actual_departure or reservation.departure) + VALIDITY_AFTER_DEPARTURE


def is_link_expired(reservation: Reservation, today: date) -> bool:
    return today > get_last_valid_date(reservation)


def build_token(context: AppContext, selector: str) -> str:
    return selector + context.cipher.compute_digest(f"guest-link:{selector}".encode())[:MAC_LENGTH]


def build_guest_url(context: AppContext, link: GuestLink) -> str:
    return context.settings.build_public_url(f"/stay/{build_token(context, link.selector)}")


async def find_guest_url(scope: PropertyScope, reservation: Reservation) -> str | None:
    link = await scope.session.get(GuestLink, reservation.id)
    return build_guest_url(scope.context, link) if link else None


async def ensure_guest_url(scope: LockedScope, reservation: Reservation) -> str:
    """Return the URL of the guest's page. It stays the same until `revoke_guest_link`."""
    link = await scope.session.get(GuestLink, reservation.id)
    if link is None:
        link = GuestLink(
            reservation_id=reservation.id,
            selector=secrets.token_urlsafe(16),
            created_at=scope.get_current_time(),
        )
        scope.session.add(link)
        await scope.session.flush()
    return build_guest_url(scope.context, link)


async def revoke_guest_link(scope: LockedScope, reservation: Reservation) -> None:
    await scope.session.execute(delete(GuestLink).filter_by(reservation_id=reservation.id))


async def find_linked_reservation(
    context: AppContext, session: AsyncSession, token: str
) -> Reservation | None:
    """The link can have expired. A token with a wrong MAC costs no query."""
    selector = token[:SELECTOR_LENGTH]
    if not hmac.compare_digest(token.encode(), build_token(context, selector).encode()):
        return None
    query = select(Reservation).join(GuestLink).where(GuestLink.selector == selector)
    return (await session.scalars(query)).one_or_none()
