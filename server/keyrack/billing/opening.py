"""The lines that a new reservation's bill starts with: automatic extras and the tourist tax."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.charges.building import build_automatic_charges
from keyrack.billing.tourist_tax.calculation import build_tax_lines, calculate_billed_tax
from keyrack.billing.tourist_tax.rates import list_tax_rates
from keyrack.models.charges import Charge
from keyrack.models.extras import Extra
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation
from keyrack.models.tax_lines import TaxLine
from keyrack.models.tax_rates import TaxRate
from keyrack.pricing.extras import list_extras


@dataclass(frozen=True)
class BillOpener:
    scope: PropertyScope
    extras: Sequence[Extra]
    tax_rates: Sequence[TaxRate]

    def open_bills(self, reservations: Sequence[Reservation]) -> tuple[list[Charge], list[TaxLine]]:
        """Set the sums of `reservations`, and return the rows to store after them.

        A reservation that is imported after its end or its cancellation gets no lines.
        """
        all_charges, all_tax_lines = [], []
        for reservation in reservations:
            if reservation.status not in ACTIVE_STATUSES:
                continue
            charges = build_automatic_charges(self.scope, reservation, self.extras)
            tax_lines = build_tax_lines(self.tax_rates, reservation, guests=[])
            reservation.charge_amount = sum((charge.amount for charge in charges), Decimal(0))
            reservation.tax_amount = calculate_billed_tax(reservation, tax_lines)
            all_charges += charges
            all_tax_lines += tax_lines
        return all_charges, all_tax_lines


async def load_bill_opener(scope: PropertyScope) -> BillOpener:
    return BillOpener(scope, await list_extras(scope), await list_tax_rates(scope))
