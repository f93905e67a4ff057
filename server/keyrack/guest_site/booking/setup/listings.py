"""What the booking page offers: each unit group, and each unit that is in none.

Texts and photos belong to units, so that they outlive a change of the groups.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import NotFoundError
from keyrack.guest_site.booking.setup.settings import apply_values, load_page, store_page
from keyrack.models.booking_page import BookingPage, Photo, Translations, UnitDescription
from keyrack.models.units import Unit, UnitGroup


class Member(NamedTuple):
    unit: Unit
    group_name: str | None
    texts: UnitDescription | None


@dataclass(frozen=True)
class Listing:
    name: str
    units: list[Unit]
    # Those of `units` that the page sells.
    offered_units: list[Unit]
    # That of the first unit which has one, or an empty one that is not in the session.
    texts: UnitDescription
    photos: list[Photo]

    @property
    def id(self) -> UUID:
        return self.units[0].id

    @property
    def max_guests(self) -> int:
        return max(unit.max_guests for unit in self.offered_units or self.units)

    def has_unit(self, unit_id: UUID) -> bool:
        return any(unit.id == unit_id for unit in self.units)


@dataclass(frozen=True)
class Catalog:
    listings: list[Listing]
    # The photos of the property as a whole.
    photos: list[Photo]

    def find_listing(self, unit_id: UUID) -> Listing | None:
        return next((listing for listing in self.listings if listing.has_unit(unit_id)), None)

    def get_listing(self, unit_id: UUID) -> Listing:
        if listing := self.find_listing(unit_id):
            return listing
        raise NotFoundError(f"No listing has unit {unit_id}.")


@dataclass(frozen=True)
class ListingInput:
    # None keeps the stored value of each unit.
    is_offered: bool | None
    title: Translations
    highlights: Translations
    description: Translations


async def load_catalog(scope: PropertyScope, page: BookingPage) -> Catalog:
    """List the active units in their display order."""
    rows = await scope.session.execute(
        select(Unit, UnitGroup.name, UnitDescription)
        .outerjoin(UnitGroup)
        .outerjoin(UnitDescription)
        .where(Unit.property_id == scope.property.id)
        .order_by(Unit.sort_index)
    )
    members_by_listing = defaultdict(list)
    for unit, group_name, texts in rows:
        members_by_listing[unit.unit_group_id or unit.id].append(Member(unit, group_name, texts))
    photos = await list_photos(scope)
    hidden_unit_ids, today = set(page.hidden_unit_ids), scope.get_today()
    listings = (
        build_listing(members, photos, hidden_unit_ids, today)
        for members in members_by_listing.values()
    )
    return Catalog(
        list(filter(None, listings)), [photo for photo in photos if photo.unit_id is None]
    )


def build_listing(
    members: Sequence[Member],
    photos: Sequence[Photo],
    hidden_unit_ids: Collection[UUID],
    today: date,
) -> Listing | None:
    """Return None without an active unit. An inactive one still lends its texts and photos."""
    units = [member.unit for member in members if member.unit.is_active(today)]
    if not units:
        return None
    member_ids = {member.unit.id for member in members}
    stored_texts = next((member.texts for member in members if member.texts), None)
    return Listing(
        name=members[0].group_name or units[0].name,
        units=units,
        offered_units=[unit for unit in units if unit.id not in hidden_unit_ids],
        texts=stored_texts
        or UnitDescription(unit_id=units[0].id, title={}, highlights={}, description={}),
        photos=[photo for photo in photos if photo.unit_id in member_ids],
    )


async def list_photos(scope: PropertyScope) -> Sequence[Photo]:
    query = select(Photo).filter_by(property_id=scope.property.id).order_by(Photo.sort_index)
    return (await scope.session.scalars(query)).all()


async def update_listing(scope: LockedScope, unit: Unit, values: ListingInput) -> None:
    """Edit the listing that `unit` is in."""
    page = await load_page(scope)
    listing = (await load_catalog(scope, page)).get_listing(unit.id)
    texts = dict(vars(values))
    is_offered = texts.pop("is_offered")
    if is_offered is not None:
        other_ids = [unit_id for unit_id in page.hidden_unit_ids if not listing.has_unit(unit_id)]
        own_ids = [] if is_offered else [member.id for member in listing.units]
        page.hidden_unit_ids = other_ids + own_ids
        await store_page(scope, page)
    if any(texts.values()):
        apply_values(listing.texts, texts)
        scope.session.add(listing.texts)
