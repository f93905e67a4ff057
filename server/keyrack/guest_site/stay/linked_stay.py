"""What a link gives access to."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.accounts.access.scope import LockedScope, PropertyScope, change_property
from keyrack.core.context import AppContext
from keyrack.core.errors import NotFoundError
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.guest_messages.audience import load_group_members
from keyrack.guest_site.brand import load_brand
from keyrack.guest_site.rendering import Page
from keyrack.models.properties import Property
from keyrack.models.reservations import CANCELLED_STATUSES, Reservation
from keyrack.reservations.guest_language import load_guest_language
from keyrack.reservations.guest_links import find_linked_reservation, is_link_expired

# Each write takes the property's lock.
WRITE_LIMIT = RateLimit("guest_page_write", max_attempts=60, window=timedelta(minutes=10))


@dataclass(frozen=True)
class LinkedStay:
    scope: PropertyScope
    page: Page
    token: str
    linked_reservation: Reservation
    # The reservations that the page shows. There is at least one.
    reservations: Sequence[Reservation]
    # True if the group has members besides `reservations`.
    has_other_reservations: bool

    @property
    def path(self) -> str:
        return f"/stay/{self.token}"

    def get_reservation(self, reference: str | None) -> Reservation:
        """A `reference` of None means the first reservation."""
        for reservation in self.reservations:
            if reference in (None, reservation.reference):
                return reservation
        raise NotFoundError("The reservation was not found.")

    def build_url(self, subpath: str = "", reservation: Reservation | None = None) -> str:
        return self.page.build_url(
            self.path + subpath, room=self.get_reference_parameter(reservation)
        )

    def get_reference_parameter(self, reservation: Reservation | None) -> str | None:
        return reservation.reference if reservation and len(self.reservations) > 1 else None


async def load_linked_stay(
    context: AppContext, session: AsyncSession, page: Page, token: str
) -> LinkedStay:
    reservation = await find_linked_reservation(context, session, token)
    if reservation is None:
        raise NotFoundError("The link is unknown or revoked.")
    scope = PropertyScope(
        context, session, await session.get_one(Property, reservation.property_id)
    )
    if is_link_expired(reservation, scope.get_today()):
        raise NotFoundError("The link has expired.")

    members = await load_group_members(scope, reservation)
    reservations = list_own_reservations(reservation, members)
    has_other_reservations = any(
        member not in reservations and member.status not in CANCELLED_STATUSES for member in members
    )
    language = await load_guest_language(session, reservation)
    branded_page = page.apply_brand(await load_brand(scope), language)
    return LinkedStay(scope, branded_page, token, reservation, reservations, has_other_reservations)


def find_order_id(reservation: Reservation, members: Sequence[Reservation]) -> UUID | None:
    """Return the website order of `reservation`, or of the member that it was rebooked from."""
    original = next((member for member in members if member.rebooked_as_id == reservation.id), None)
    return find_order_id(original, members) if original else reservation.booking_order_id


def list_own_reservations(
    reservation: Reservation, members: Sequence[Reservation]
) -> list[Reservation]:
    """Return `reservation` and the rest of its website order.

    The reservations of any other group can have one name but different guests, who each get a link.
    """
    order_id = find_order_id(reservation, members)
    if order_id is None or reservation.is_unnamed:
        return [reservation]

    def is_own_reservation(member: Reservation) -> bool:
        return (
            find_order_id(member, members) == order_id
            and member.main_guest_name == reservation.main_guest_name
            and member.email in (None, reservation.email)
            and member.rebooked_as_id is None
        )

    others = [
        member for member in members if member is not reservation and is_own_reservation(member)
    ]
    return sorted([reservation, *others], key=lambda item: item.status in CANCELLED_STATUSES)


@asynccontextmanager
async def change_linked_stay(stay: LinkedStay) -> AsyncIterator[tuple[LockedScope, LinkedStay]]:
    """Run `change_property`, and load the stay again: its link can be revoked during the wait."""
    context, session = stay.scope.context, stay.scope.session
    await enforce_rate_limit(context, WRITE_LIMIT, str(stay.linked_reservation.id))
    async with change_property(stay.scope) as scope:
        for reservation in {stay.linked_reservation, *stay.reservations}:
            await session.refresh(reservation)
        yield scope, await load_linked_stay(context, session, stay.page, stay.token)
