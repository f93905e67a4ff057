"""QR codes that fill in a bank transfer: the European EPC code and Slovenia's UPN code."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple

import segno
from anyascii import anyascii
from segno.helpers import make_epc_qr
from stdnum import iban
from stdnum.iso7064 import mod_97_10

CODE_CURRENCY = "EUR"
UPN_ENCODING = "iso-8859-2"
UPN_VERSION = 15
UPN_TEXT_LENGTH = 33
EPC_NAME_LENGTH = 70


class Party(NamedTuple):
    name: str
    street: str
    town: str


@dataclass(frozen=True)
class Transfer:
    payer: Party
    recipient: Party
    iban: str
    amount: Decimal
    purpose: str
    reference: str
    due_date: date | None


def build_creditor_reference(reservation_reference: str) -> str:
    """Return the ISO 11649 reference, such as RF18539007547034."""
    body = reservation_reference.replace("-", "")
    return f"RF{mod_97_10.calc_check_digits(body + 'RF')}{body}"


def build_epc_code(transfer: Transfer) -> segno.QRCode:
    return make_epc_qr(
        # EPC requires a name, but some characters have no transliteration.
        name=convert_to_latin(transfer.recipient.name, EPC_NAME_LENGTH) or "?",
        iban=iban.compact(transfer.iban),
        amount=transfer.amount,
        reference=transfer.reference,
        # The default is the shortest encoding, which readers take for Latin-1.
        encoding="utf-8",
    )


def build_upn_code(transfer: Transfer) -> segno.QRCode:
    fields = [
        "UPNQR",
        # The payer's IBAN, deposit, withdrawal and the payer's reference.
        *[""] * 4,
        *(convert_to_latin(text, UPN_TEXT_LENGTH) for text in transfer.payer),
        f"{int(transfer.amount * 100):011}",
        # The payment date and urgency.
        *[""] * 2,
        "OTHR",
        transfer.purpose,
        f"{transfer.due_date:%d.%m.%Y}" if transfer.due_date else "",
        iban.compact(transfer.iban),
        transfer.reference,
        *(convert_to_latin(text, UPN_TEXT_LENGTH) for text in transfer.recipient),
    ]
    content = "".join(f"{field}\n" for field in fields)
    return segno.make_qr(
        f"{content}{len(content):03}\n",
        error="m",
        version=UPN_VERSION,
        mode="byte",
        encoding=UPN_ENCODING,
        eci=True,
        boost_error=False,
    )


def convert_to_latin(text: str, max_length: int) -> str:
    """Return one line, in which each character that UPN_ENCODING lacks is transliterated."""
    characters = (
        character if character.encode(UPN_ENCODING, "ignore") else anyascii(character)
        for character in text
    )
    return " ".join("".join(characters).split())[:max_length].strip()
