"""The stays that one message is about: a reservation, or members of its group."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.guest_amounts import calculate_open_deposit, has_agreed_price
from keyrack.core.fields import GuestLanguage
from keyrack.models.guest_messages import MessageKind
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import CANCELLED_STATUSES, Reservation, ReservationStatus
from keyrack.reports.pdf.content import get_amount_due
from keyrack.reports.pdf.document import BillDocument, ProForma, load_document
from keyrack.reports.pdf.groups import load_group_document
from keyrack.reservations.commands.groups import load_members
from keyrack.reservations.guest_language import load_guest_language

DEPOSIT_KINDS = (MessageKind.OFFER, MessageKind.DEPOSIT)
KINDS_WITH_PDF = (*DEPOSIT_KINDS, MessageKind.CONFIRMATION, MessageKind.THANKS)


@dataclass(frozen=True)
class Audience:
    stays: Sequence[Reservation]
    # The joint bill of `stays`, in the guest's language. Its main guest is the addressee.
    bill: BillDocument
    time_zone: ZoneInfo

    @property
    def has_agreed_price(self) -> bool:
        return all(map(has_agreed_price, self.stays))

    @property
    def amount_due(self) -> Decimal:
        amount = get_amount_due(self.bill)
        return amount if amount and amount > 0 and self.has_agreed_price else Decimal(0)

    @property
    def deposit_due(self) -> Decimal:
        return min(calculate_open_deposit(self.stays), self.amount_due)

    @property
    def hold_until(self) -> datetime | None:
        """The local time at which the first option ends."""
        times = [
            stay.hold_until.astimezone(self.time_zone)
            for stay in self.stays
            if stay.hold_until and stay.status is ReservationStatus.TENTATIVE
        ]
        return min(times, default=None)

    def has_pdf_by_default(self, kind: MessageKind) -> bool:
        return kind in KINDS_WITH_PDF and self.has_agreed_price

    def build_document(self, kind: MessageKind, language: GuestLanguage) -> BillDocument:
        """A request for a deposit gets a pro forma, and any other message the bill."""
        pro_forma = None
        if kind in DEPOSIT_KINDS and self.deposit_due:
            pro_forma = ProForma(self.deposit_due, self.hold_until and self.hold_until.date())
        return replace(self.bill, language=language, pro_forma=pro_forma)


async def load_group_members(
    scope: PropertyScope, reservation: Reservation
) -> Sequence[Reservation]:
    """Return only `reservation` if it is in no group."""
    if reservation.group_id is None:
        return [reservation]
    group = await scope.session.get_one(ReservationGroup, reservation.group_id)
    return await load_members(scope, group)


async def load_addressed_members(
    scope: PropertyScope, reservation: Reservation, *, is_for_group: bool
) -> Sequence[Reservation]:
    return await load_group_members(scope, reservation) if is_for_group else [reservation]


def exclude_cancelled(members: Sequence[Reservation]) -> Sequence[Reservation]:
    """Return all of `members` if all are cancelled."""
    return [member for member in members if member.status not in CANCELLED_STATUSES] or members


async def load_audience(scope: PropertyScope, members: Sequence[Reservation]) -> Audience:
    """`members` is one reservation, or several of one group in the order of `load_members`."""
    payer = members[0]
    language = await load_guest_language(scope.session, payer)
    if len(members) == 1:
        bill = await load_document(scope, payer, language, None)
    else:
        group = await scope.session.get_one(ReservationGroup, payer.group_id)
        bill = await load_group_document(scope, group, language, members)
    return Audience(exclude_cancelled(members), bill, ZoneInfo(scope.property.time_zone))
