"""The VAT that a bill's prices include."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from keyrack.billing.charges.building import NO_VAT_PCT
from keyrack.core.money import round_amount
from keyrack.reports.bills.lines import BillLine, BillLineKind
from keyrack.reports.reservations.schemas import ReservationDetail


class VatTotal(NamedTuple):
    vat_pct: Decimal
    net_amount: Decimal
    vat_amount: Decimal
    gross_amount: Decimal


def list_vat_pcts(detail: ReservationDetail, accommodation_vat_pct: Decimal) -> list[Decimal]:
    """Return the rate of each of `detail.bill_lines`. A discount has the accommodation's."""
    pcts_by_charge_id = {charge.id: charge.vat_pct for charge in detail.charges}

    def get_vat_pct(line: BillLine) -> Decimal:
        if line.charge_id:
            return pcts_by_charge_id[line.charge_id]
        return NO_VAT_PCT if line.kind is BillLineKind.TOURIST_TAX else accommodation_vat_pct

    return list(map(get_vat_pct, detail.bill_lines))


def sum_by_vat_rate(detail: ReservationDetail, vat_pcts: Sequence[Decimal]) -> list[VatTotal]:
    """Each net amount is rounded once, from its rate's gross sum. The rest is the VAT."""
    gross_amounts: defaultdict[Decimal, Decimal] = defaultdict(Decimal)
    for line, vat_pct in zip(detail.bill_lines, vat_pcts, strict=True):
        gross_amounts[vat_pct] += line.amount
    return [
        split_vat(gross_amount, vat_pct, detail.currency)
        for vat_pct, gross_amount in sorted(gross_amounts.items(), reverse=True)
    ]


def split_vat(gross_amount: Decimal, vat_pct: Decimal, currency: str) -> VatTotal:
    net_amount = round_amount(gross_amount / (1 + vat_pct / 100), currency)
    return VatTotal(vat_pct, net_amount, gross_amount - net_amount, gross_amount)
