"""The texts of a bill or a pro forma, in the shape that `bill.typ` prints."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from io import BytesIO

from keyrack.accounts.properties.registration import SLOVENIA
from keyrack.core.money import MAX_AMOUNT
from keyrack.models.payments import PaymentKind
from keyrack.reports.bills.lines import BillLine, BillLineKind
from keyrack.reports.pdf.document import BillDocument
from keyrack.reports.pdf.payment_codes import (
    CODE_CURRENCY,
    Party,
    Transfer,
    build_creditor_reference,
    build_epc_code,
    build_upn_code,
)
from keyrack.reports.pdf.vat import list_vat_pcts, sum_by_vat_rate


def join_parts(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))


def list_non_empty(*lines: str | None) -> list[str]:
    return list(filter(None, lines))


def build_content(document: BillDocument) -> dict[str, object]:
    profile, detail, texts = document.profile, document.detail, document.texts
    vat_pcts = list_vat_pcts(detail, profile.accommodation_vat_pct)
    has_vat = any(vat_pcts)
    column_names = list_non_empty("quantity", "price", "vat" if has_vat else None, "amount")
    return {
        "language": document.language,
        "texts": texts,
        "title": document.title,
        "accent": document.brand_color,
        "logo": profile.logo_png and list(profile.logo_png),
        **build_heading(document),
        "columns": [texts[name] for name in column_names],
        "lines": [
            build_line(document, line, vat_pct if has_vat else None)
            for line, vat_pct in zip(detail.bill_lines, vat_pcts, strict=True)
        ],
        "total": document.format_money(detail.bill_amount),
        "credits": list(build_credit_rows(document)),
        "balance": build_balance_row(document),
        "vat_rows": build_vat_rows(document, vat_pcts) if has_vat else [],
        "transfer": build_transfer_box(document),
        "footer": " ".join(profile.footer.split()),
    }


def build_heading(document: BillDocument) -> dict[str, object]:
    profile, detail, payer = document.profile, document.detail, document.payer
    format_fact, bill_details = document.format_fact, document.bill_details
    seller_lines = list_non_empty(
        profile.company_name, profile.street, profile.town, format_fact("vatId", profile.vat_id)
    )
    has_other_guest = bill_details.payer_name and not detail.is_unnamed
    payer_lines = list_non_empty(
        payer.street,
        payer.town,
        format_fact("vatId", bill_details.payer_vat_id),
        format_fact("guest", detail.main_guest_name) if has_other_guest else None,
    )
    stay_lines = [
        f"{document.format_day(detail.arrival)} – {document.format_day(detail.departure)}",
        join_parts(
            format_fact("nights", (detail.departure - detail.arrival).days),
            format_fact("adults", detail.adults),
            format_fact("children", detail.children),
        ),
    ]
    return {
        "seller": {"name": document.property_name, "lines": seller_lines},
        "facts": list_non_empty(
            format_fact("issued", document.format_day(document.today)),
            format_fact("invoiceNumber", bill_details.invoice_number),
            format_due_date(document),
        ),
        "payer": {"name": payer.name, "lines": payer_lines},
        "stay": {"name": detail.unit_name, "lines": stay_lines},
    }


def format_due_date(document: BillDocument) -> str | None:
    if document.pro_forma and document.pro_forma.due_date:
        return document.format_fact("dueDate", document.format_day(document.pro_forma.due_date))
    return None


def build_line(
    document: BillDocument, line: BillLine, vat_pct: Decimal | None
) -> dict[str, object]:
    """A `vat_pct` of None leaves the column out."""
    unit_price = "" if line.unit_price is None else document.format_money(line.unit_price)
    cells = ["" if line.kind is BillLineKind.DISCOUNT else str(line.quantity), unit_price]
    if vat_pct is not None:
        cells.append(document.format_pct(vat_pct) if vat_pct else "")
    title, detail = describe_line(document, line)
    return {
        "title": title,
        "detail": detail,
        "cells": cells,
        "amount": document.format_money(line.amount),
    }


def describe_line(document: BillDocument, line: BillLine) -> tuple[str, str]:
    texts, tax = document.texts, document.detail.tourist_tax
    match line.kind:
        case BillLineKind.EXTRA:
            return line.description, ""
        case BillLineKind.FEE:
            return texts[document.detail.status], ""
        case BillLineKind.TOURIST_TAX if tax and line.guest_count:
            return texts[line.kind], join_parts(
                document.format_fact("guests", line.guest_count),
                document.format_fact("nights", line.quantity // line.guest_count),
                texts["estimate"] if tax.is_estimate else None,
            )
        case _:
            pct = document.format_pct(line.pct) if line.pct else None
            return texts[line.kind], join_parts(pct, line.description)


def build_credit_rows(document: BillDocument) -> Iterator[tuple[str, str]]:
    """A payment's note is for the team, so it is left out."""
    detail, texts, format_money = document.detail, document.texts, document.format_money
    if detail.channel_amount:
        yield (
            f"{texts['paidToChannel']} {detail.channel_name}",
            format_money(-detail.channel_amount),
        )
    for payment in detail.payments:
        label = (
            f"{texts[payment.kind]}, {texts[payment.method]}, {document.format_day(payment.date)}"
        )
        is_refund = payment.kind is PaymentKind.REFUND
        yield label, format_money(payment.amount if is_refund else -payment.amount)


def get_amount_due(document: BillDocument) -> Decimal | None:
    """Return None for an imported stay whose payments are unknown."""
    if document.pro_forma:
        return document.pro_forma.amount
    return None if document.detail.payments_unknown else document.detail.balance


def build_balance_row(document: BillDocument) -> list[str]:
    amount = get_amount_due(document)
    if amount is None:
        return []
    text_name = "requestedAmount" if document.pro_forma else "balanceDue"
    label = document.texts["refundDue" if amount < 0 else text_name]
    return [label, document.format_money(abs(amount))]


def build_vat_rows(document: BillDocument, vat_pcts: Sequence[Decimal]) -> list[list[str]]:
    return [
        [
            document.format_pct(vat_pct) if vat_pct else document.texts["noVat"],
            *map(document.format_money, amounts),
        ]
        for vat_pct, *amounts in sum_by_vat_rate(document.detail, vat_pcts)
    ]


def build_transfer(document: BillDocument) -> Transfer | None:
    """Return None without an IBAN or an amount to pay."""
    profile, amount = document.profile, get_amount_due(document)
    if not profile.iban or amount is None or amount <= 0:
        return None
    return Transfer(
        payer=document.payer,
        recipient=Party(
            profile.company_name or document.property_name, profile.street, profile.town
        ),
        iban=profile.iban,
        amount=amount,
        purpose=document.title,
        reference=build_creditor_reference(document.detail.reference),
        due_date=document.pro_forma.due_date if document.pro_forma else None,
    )


def build_transfer_box(document: BillDocument) -> dict[str, object] | None:
    transfer, texts = build_transfer(document), document.texts
    if transfer is None:
        return None
    return {
        "code": draw_payment_code(document, transfer),
        "rows": [
            (texts["recipient"], transfer.recipient.name),
            ("IBAN", transfer.iban),
            (texts["reference"], transfer.reference),
            (texts["amount"], document.format_money(transfer.amount)),
        ],
    }


def draw_payment_code(document: BillDocument, transfer: Transfer) -> str | None:
    """Return SVG. Only Slovenian banks read UPN, so any other reader gets EPC."""
    if document.detail.currency != CODE_CURRENCY or transfer.amount > MAX_AMOUNT:
        return None
    is_domestic = document.language == "sl" and transfer.iban.startswith(SLOVENIA)
    code = build_upn_code(transfer) if is_domestic else build_epc_code(transfer)
    output = BytesIO()
    code.save(output, kind="svg", light="white")
    return output.getvalue().decode()
