"""What the guest has left to pay, and how."""

import asyncio
from base64 import b64encode
from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from keyrack.billing.guest_amounts import calculate_open_deposit, has_agreed_price
from keyrack.guest_site.stay.linked_stay import LinkedStay
from keyrack.models.reservations import CANCELLED_STATUSES, Reservation
from keyrack.reports.pdf.content import build_transfer, draw_payment_code
from keyrack.reports.pdf.document import ProForma, load_document
from keyrack.reports.pdf.payment_codes import Transfer
from keyrack.reports.reservations.schemas import ReservationDetail


@dataclass(frozen=True)
class Payment:
    balance: Decimal
    # None if the guest must not see it.
    bill_amount: Decimal | None
    # What is missing of a requested deposit. It is part of `balance`.
    deposit: Decimal
    has_estimated_tax: bool
    transfer: Transfer | None = None
    code_uri: str | None = None


def has_bill(reservation: Reservation) -> bool:
    is_void = reservation.status in CANCELLED_STATUSES and not (
        reservation.charge_amount or reservation.paid_amount
    )
    return has_agreed_price(reservation) and not is_void


def has_guest_balance(detail: ReservationDetail, reservation: Reservation) -> bool:
    """False if the balance includes an estimate or a payout, as after a channel's cancellation."""
    is_collected_by_channel = (
        reservation.channel_collects and reservation.status not in CANCELLED_STATUSES
    )
    return (
        has_agreed_price(reservation) or is_collected_by_channel
    ) and not detail.payments_unknown


async def load_payment(stay: LinkedStay, details: Sequence[ReservationDetail]) -> Payment | None:
    """`details` are those of `stay.reservations`. Return None if no true balance can be stated."""
    is_balance_known = all(map(has_guest_balance, details, stay.reservations))
    balance = Decimal(sum(detail.balance for detail in details))
    if not is_balance_known or not (balance or any(map(has_bill, stay.reservations))):
        return None
    bill_amount = Decimal(sum(detail.bill_amount for detail in details))
    payment = Payment(
        balance=balance,
        bill_amount=bill_amount if all(map(has_agreed_price, stay.reservations)) else None,
        deposit=min(calculate_open_deposit(stay.reservations), max(balance, Decimal(0))),
        has_estimated_tax=any(
            detail.tourist_tax and detail.tourist_tax.is_estimate for detail in details
        ),
    )
    return await add_transfer(stay, payment) if balance > 0 else payment


async def add_transfer(stay: LinkedStay, payment: Payment) -> Payment:
    document = await load_document(stay.scope, stay.reservations[0], stay.page.language, None)
    request = ProForma(payment.deposit or payment.balance, due_date=None)
    transfer = build_transfer(replace(document, pro_forma=request))
    if transfer is None:
        return payment
    transfer = replace(transfer, purpose=document.title)
    # Choosing a code's mask takes tens of milliseconds.
    svg = await asyncio.to_thread(draw_payment_code, document, transfer)
    code_uri = f"data:image/svg+xml;base64,{b64encode(svg.encode()).decode()}" if svg else None
    return replace(payment, transfer=transfer, code_uri=code_uri)
