"""The whole price of a stay, line by line, before anything is stored."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.charges.building import build_automatic_charges
from keyrack.billing.opening import BillOpener, load_booking_terms
from keyrack.billing.tourist_tax.calculation import build_tax_lines, calculate_billed_tax
from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.rate_table import RateTable
from keyrack.models.channels import Channel
from keyrack.models.reservations import Reservation
from keyrack.pricing.default_prices import ZERO, Party, list_amounts, price_nights
from keyrack.pricing.extras import filter_automatic_extras
from keyrack.pricing.stay_discounts import find_discount_pct
from keyrack.reports.quotes.lines import (
    QuoteLine,
    build_default_price_lines,
    build_extra_line,
    build_tax_quote_lines,
    sum_lines,
)
from keyrack.reservations.commands.creation import ReservationInput, build_reservation


class Quote(Schema):
    total_price: Decimal = Field(description="The accommodation.")
    bill_amount: Decimal = Field(description="`totalPrice`, the extras and the estimated tax.")
    lines: list[QuoteLine] = Field(description="They add up to `billAmount`.")


def build_quote(
    accommodation_lines: Sequence[QuoteLine], surcharge_lines: Sequence[QuoteLine]
) -> Quote:
    total_price = sum_lines(accommodation_lines)
    return Quote(
        total_price=total_price,
        bill_amount=total_price + sum_lines(surcharge_lines),
        lines=[*accommodation_lines, *surcharge_lines],
    )


@dataclass(frozen=True)
class StayQuoter:
    """Quotes any number of new stays from `channel` without a query."""

    scope: PropertyScope
    channel: Channel
    bill_opener: BillOpener
    # Most units share their extras and tax, which take ten times as long as their nights.
    surcharge_cache: dict[object, list[QuoteLine]] = field(default_factory=dict)

    def quote_stay(self, rates: RateTable, allocation: Allocation, party: Party) -> Quote:
        """Return the bill that `create_reservation` would open. Availability is not checked."""
        property = self.scope.property
        lines = build_default_price_lines(
            price_nights(property, rates, allocation, party),
            find_discount_pct(property, allocation.night_count),
        )
        return build_quote(list(lines), self.list_surcharge_lines(allocation, party))

    def calculate_bill_amount(
        self, rates: RateTable, allocation: Allocation, party: Party
    ) -> Decimal:
        """Return the `bill_amount` of `quote_stay` in half the time, for ranking many units."""
        night_amounts = list_amounts(price_nights(self.scope.property, rates, allocation, party))
        return sum(night_amounts, sum_lines(self.list_surcharge_lines(allocation, party)))

    def list_surcharge_lines(self, allocation: Allocation, party: Party) -> list[QuoteLine]:
        """List the automatic extras and the tourist tax."""
        extras = filter_automatic_extras(
            self.bill_opener.extras, allocation.departure_unit_id, self.channel.id
        )
        key = (allocation.arrival, allocation.departure, party, *extras)
        if key not in self.surcharge_cache:
            draft = self.build_draft(allocation, party)
            charges = build_automatic_charges(self.scope, draft, extras)
            tax_lines = build_tax_lines(self.bill_opener.tax_rates, draft, guests=[])
            lines = [build_extra_line(charge, charge.quantity) for charge in charges]
            if calculate_billed_tax(draft, tax_lines):
                lines += build_tax_quote_lines(tax_lines)
            self.surcharge_cache[key] = lines
        return self.surcharge_cache[key]

    def build_draft(self, allocation: Allocation, party: Party) -> Reservation:
        """Build a reservation that is never stored, for the rules of `billing` to read."""
        values = ReservationInput(
            **party._asdict(),
            unit_id=allocation.departure_unit_id,
            arrival=allocation.arrival,
            departure=allocation.departure,
            main_guest_name=None,
        )
        return build_reservation(self.scope, values, self.channel, allocation, ZERO)


async def load_stay_quoter(scope: PropertyScope, channel_id: UUID | None = None) -> StayQuoter:
    """A `channel_id` of None means the default channel."""
    return StayQuoter(scope, *await load_booking_terms(scope, channel_id))
