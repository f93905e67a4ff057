"""Erasure of the name, phone and e-mail address under which an expired stay was booked."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import cast, delete, func, select, update
from sqlalchemy.dialects.postgresql import JSONPATH

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.database import match_any
from keyrack.integrations.eturizem.retention import build_later_departure, match_expired_bookers
from keyrack.models.bill_documents import BillDetails
from keyrack.models.channels import Channel
from keyrack.models.contacts import Contact
from keyrack.models.feeds import FeedEvent
from keyrack.models.guest_messages import GuestMessage
from keyrack.models.guest_site import GuestLink
from keyrack.models.history import HistoryEntry
from keyrack.models.notifications import Notification
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import Reservation
from keyrack.reservations.contacts.storage import IS_UNUSED_CONTACT

# Selects the items of `HistoryEntry.changes` that do not identify a person.
KEPT_CHANGES_PATH = (
    '$[*] ? (@.field != "mainGuestName" && @.field != "phone" && @.field != "email")'
)


async def erase_bookers(
    scope: LockedScope, reservation_ids: Sequence[UUID], last_date: date
) -> int:
    """Erase the bookers who have no stay after `last_date`. Return the count of their stays."""
    await delete_booker_copies(scope, reservation_ids)
    await erase_feed_names(scope, last_date)
    connection = await scope.session.connection()
    rows = await connection.execute(
        select(Reservation.id, Reservation.contact_id).where(
            match_any(Reservation.id, reservation_ids),
            match_expired_bookers(scope.property.id, last_date),
        )
    )
    contact_ids_by_reservation = {row.id: row.contact_id for row in rows}
    await anonymize_bookers(scope, list(contact_ids_by_reservation))
    await connection.execute(
        update(Reservation)
        .where(match_any(Reservation.id, reservation_ids), Reservation.contact_id.is_not(None))
        .values(booker_kept_until=build_later_departure(last_date))
    )
    await erase_group_names(scope, reservation_ids)
    contact_ids = filter(None, contact_ids_by_reservation.values())
    await connection.execute(
        delete(Contact).where(match_any(Contact.id, contact_ids), IS_UNUSED_CONTACT)
    )
    return len(contact_ids_by_reservation)


async def anonymize_bookers(scope: LockedScope, reservation_ids: Sequence[UUID]) -> None:
    """The channel's name replaces the booker's. The payer, who can be the booker, is cleared."""
    connection = await scope.session.connection()
    await connection.execute(
        update(Reservation)
        .where(match_any(Reservation.id, reservation_ids), Reservation.channel_id == Channel.id)
        .values(
            main_guest_name=Channel.name,
            is_unnamed=True,
            is_booker_erased=True,
            phone=None,
            email=None,
            contact_id=None,
            version=Reservation.version + 1,
        )
    )
    await connection.execute(
        update(BillDetails)
        .where(match_any(BillDetails.reservation_id, reservation_ids))
        .values(payer_name="", payer_street="", payer_town="", payer_vat_id="")
    )


async def erase_group_names(scope: LockedScope, reservation_ids: Sequence[UUID]) -> None:
    """Once no member names a booker, a member's reference replaces the group's name."""
    members = select(Reservation.reference).where(Reservation.group_id == ReservationGroup.id)
    connection = await scope.session.connection()
    await connection.execute(
        update(ReservationGroup)
        .where(
            ReservationGroup.property_id == scope.property.id,
            members.where(match_any(Reservation.id, reservation_ids)).exists(),
            ~members.where(~Reservation.is_unnamed).exists(),
        )
        .values(name=members.limit(1).scalar_subquery())
    )


async def delete_booker_copies(scope: LockedScope, reservation_ids: Sequence[UUID]) -> None:
    """A copy can name an earlier booker, so it is deleted even if the current one is kept."""
    connection = await scope.session.connection()
    kept_changes = func.jsonb_path_query_array(
        HistoryEntry.changes, cast(KEPT_CHANGES_PATH, JSONPATH)
    )
    await connection.execute(
        update(HistoryEntry)
        .where(
            match_any(HistoryEntry.reservation_id, reservation_ids),
            HistoryEntry.changes != kept_changes,
        )
        .values(changes=kept_changes)
    )
    for model in (Notification, GuestMessage, GuestLink):
        await connection.execute(
            delete(model).where(match_any(model.reservation_id, reservation_ids))
        )


async def erase_feed_names(scope: LockedScope, last_date: date) -> None:
    """Match by date, because the event of a double booking has no reservation."""
    connection = await scope.session.connection()
    await connection.execute(
        update(FeedEvent)
        .where(
            FeedEvent.property_id == scope.property.id,
            FeedEvent.departure <= last_date,
            FeedEvent.guest_name.is_not(None),
        )
        .values(guest_name=None)
    )
