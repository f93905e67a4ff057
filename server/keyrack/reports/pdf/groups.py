"""One bill for all members of a group."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby
from operator import attrgetter

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.fields import GuestLanguage
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import Reservation
from keyrack.reports.bills.lines import BillLine, BillLineKind
from keyrack.reports.bills.records import PaymentResponse
from keyrack.reports.pdf.content import join_parts
from keyrack.reports.pdf.document import BillDocument, load_document
from keyrack.reports.reservations.groups import SUMMED_FIELDS, load_group_detail
from keyrack.reports.reservations.schemas import ReservationDetail


async def load_group_document(
    scope: PropertyScope,
    group: ReservationGroup,
    language: GuestLanguage,
    included_members: Sequence[Reservation] | None = None,
) -> BillDocument:
    """Return the payer's document with the joint stay, lines and payments, by default of all."""
    detail = await load_group_detail(scope, group, included_members)
    payer = await scope.session.get_one(Reservation, detail.payer_reservation_id)
    document = await load_document(scope, payer, language, None)
    members = detail.reservations
    stays = [member for member in members if not member.is_cancelled] or members
    taxes = [member.tourist_tax for member in members if member.tourist_tax]
    payments = [payment for member in members for payment in member.payments]
    channel_names = {member.channel_name for member in members if member.channel_amount}
    values = {
        **{name: getattr(detail, name) for name in SUMMED_FIELDS},
        "unit_name": group.name,
        "arrival": min(stay.arrival for stay in stays),
        "departure": max(stay.departure for stay in stays),
        "adults": sum(stay.adults for stay in stays),
        "children": sum(stay.children for stay in stays),
        "bill_lines": [
            add_unit_name(document, member, line)
            for member in members
            for line in member.bill_lines
        ],
        "charges": [charge for member in members for charge in member.charges],
        "payments": merge_payments(payments),
        "payments_unknown": any(member.payments_unknown for member in members),
        "channel_name": ", ".join(sorted(channel_names)),
        "tourist_tax": max(taxes, key=lambda tax: tax.is_estimate, default=None),
    }
    return replace(document, detail=document.detail.model_copy(update=values))


def merge_payments(payments: Sequence[PaymentResponse]) -> list[PaymentResponse]:
    """Sum by date, kind and method, because a group's payment is stored as one share per member."""
    get_key = attrgetter("date", "kind", "method")
    share_lists = (list(shares) for _, shares in groupby(sorted(payments, key=get_key), get_key))
    return [
        shares[0].model_copy(update={"amount": sum(share.amount for share in shares)})
        for shares in share_lists
    ]


def add_unit_name(document: BillDocument, member: ReservationDetail, line: BillLine) -> BillLine:
    """Add the unit's name to the text of an extra or a fee."""
    if line.kind not in (BillLineKind.EXTRA, BillLineKind.FEE):
        return line
    title = line.description if line.kind is BillLineKind.EXTRA else document.texts[member.status]
    description = join_parts(title, member.unit_name)
    return line.model_copy(update={"kind": BillLineKind.EXTRA, "description": description})
