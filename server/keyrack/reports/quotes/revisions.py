"""The whole price of a reservation after a change of its dates, units or party."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.charges.building import build_automatic_charges, calculate_quantity
from keyrack.billing.charges.editing import list_charges
from keyrack.billing.stay_changes import get_billed_stay, plan_automatic_charges
from keyrack.billing.tourist_tax.calculation import build_tax_lines, calculate_billed_tax
from keyrack.billing.tourist_tax.storage import load_guests_by_reservation
from keyrack.inventory.allocations import Allocation
from keyrack.inventory.nights import load_allocation
from keyrack.inventory.rate_table import RateTable
from keyrack.models.charges import Charge
from keyrack.models.guests import Guest
from keyrack.models.reservations import ACTIVE_STATUSES, EXPECTED_STATUSES, Reservation
from keyrack.pricing.default_prices import Party, price_nights
from keyrack.pricing.extras import filter_automatic_extras
from keyrack.pricing.prices import calculate_discount, get_agreed_prices, reprice_for_party
from keyrack.pricing.stay_discounts import find_discount_pct
from keyrack.reports.quotes.lines import (
    QuoteLine,
    QuoteLineKind,
    build_default_price_lines,
    build_extra_line,
    build_night_line,
    build_tax_quote_lines,
    sum_lines,
)
from keyrack.reports.quotes.stays import Quote, StayQuoter, build_quote, load_stay_quoter


@dataclass(frozen=True)
class RevisionQuoter:
    stay_quoter: StayQuoter
    reservation: Reservation
    stored_allocation: Allocation
    charges: Sequence[Charge]
    guests: Sequence[Guest]
    surcharge_cache: dict[object, list[QuoteLine]] = field(default_factory=dict)

    def quote_stay(self, rates: RateTable, allocation: Allocation, party: Party) -> Quote:
        """Return the bill that the change would leave, if its proposed price is accepted."""
        lines = list(self.build_night_lines(rates, allocation, party))
        if discount := calculate_discount(self.reservation, [sum_lines(lines)]):
            lines.append(
                QuoteLine(
                    kind=QuoteLineKind.DISCOUNT,
                    description=self.reservation.discount_reason,
                    amount=-discount,
                    pct=self.reservation.discount_pct,
                )
            )
        return build_quote(lines, self.list_surcharge_lines(allocation, party))

    def build_night_lines(
        self, rates: RateTable, allocation: Allocation, party: Party
    ) -> Iterator[QuoteLine]:
        property, reservation = self.stay_quoter.scope.property, self.reservation
        nights = allocation.unit_ids_by_night.items()
        agreed_prices = get_agreed_prices(self.stored_allocation, reservation.night_prices)
        kept_prices = {night: agreed_prices[night] for night in nights if night in agreed_prices}
        if kept_prices:
            line = build_night_line(QuoteLineKind.AGREED_NIGHTS, list(kept_prices.values()))
            yield line
            new_prices = reprice_for_party(rates.units, kept_prices, reservation, party)
            if difference := sum(new_prices) - line.amount:
                yield QuoteLine(kind=QuoteLineKind.PARTY_CHANGE, amount=difference)
        default_prices = zip(nights, price_nights(property, rates, allocation, party), strict=True)
        yield from build_default_price_lines(
            [price for night, price in default_prices if night not in kept_prices],
            find_discount_pct(property, allocation.night_count),
        )

    def list_surcharge_lines(self, allocation: Allocation, party: Party) -> list[QuoteLine]:
        """List the charges and the tourist tax as `update_bill` would leave them."""
        quoter = self.stay_quoter
        extras = filter_automatic_extras(
            quoter.bill_opener.extras, allocation.departure_unit_id, quoter.channel.id
        )
        key = (allocation.arrival, allocation.departure, party, *extras)
        if key not in self.surcharge_cache:
            draft = quoter.build_draft(allocation, party)
            is_active = self.reservation.status in ACTIVE_STATUSES
            self.surcharge_cache[key] = (
                self.build_following_lines(draft) if is_active else self.build_final_lines()
            )
        return self.surcharge_cache[key]

    def build_following_lines(self, draft: Reservation) -> list[QuoteLine]:
        scope, opener = self.stay_quoter.scope, self.stay_quoter.bill_opener
        charges = self.charges
        if self.reservation.status in EXPECTED_STATUSES:
            previous = get_billed_stay(self.reservation)
            ended_charges, extras = plan_automatic_charges(opener.extras, charges, previous, draft)
            charges = [charge for charge in charges if charge not in ended_charges]
            charges += build_automatic_charges(scope, draft, extras)
        lines = [
            build_extra_line(
                charge,
                calculate_quantity(charge, draft) if charge.follows_stay else charge.quantity,
            )
            for charge in charges
        ]
        tax_lines = build_tax_lines(opener.tax_rates, draft, self.guests)
        if calculate_billed_tax(draft, tax_lines):
            lines += build_tax_quote_lines(tax_lines)
        return lines

    def build_final_lines(self) -> list[QuoteLine]:
        lines = [build_extra_line(charge, charge.quantity) for charge in self.charges]
        if tax_amount := self.reservation.tax_amount:
            lines.append(QuoteLine(kind=QuoteLineKind.TOURIST_TAX, amount=tax_amount))
        return lines


async def load_revision_quoter(
    scope: PropertyScope, reservation: Reservation, channel_id: UUID | None = None
) -> RevisionQuoter:
    """A `channel_id` of None keeps the channel of `reservation`."""
    guests_by_id = await load_guests_by_reservation(scope.session, [reservation])
    return RevisionQuoter(
        await load_stay_quoter(scope, channel_id or reservation.channel_id),
        reservation,
        await load_allocation(scope.session, reservation),
        await list_charges(scope, reservation),
        guests_by_id[reservation.id],
    )
