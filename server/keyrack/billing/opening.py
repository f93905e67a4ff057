"""The lines that a new reservation's bill starts with: automatic extras and the tourist tax."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope, UnknownReferenceError
from keyrack.accounts.properties.registration import is_registration_set_up
from keyrack.billing.charges.building import build_automatic_charges
from keyrack.billing.charges.editing import insert_charges, list_charges, void_charge
from keyrack.billing.tourist_tax.calculation import build_tax_lines, calculate_billed_tax
from keyrack.billing.tourist_tax.rates import list_tax_rates
from keyrack.billing.tourist_tax.storage import recalculate_taxes
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.channels import Channel
from keyrack.models.charges import Charge
from keyrack.models.extras import Extra
from keyrack.models.reservations import ACTIVE_STATUSES, Reservation
from keyrack.models.tax_lines import TaxLine
from keyrack.models.tax_rates import TaxRate
from keyrack.pricing.extras import list_extras

CHANNEL_ID = bindparam("channel_id", type_=Uuid)
# One row for each pair of an automatic extra and a tax rate. Both lists are short.
BOOKING_TERMS_QUERY = (
    select(Channel, Extra, TaxRate)
    .outerjoin_from(Channel, Extra, (Extra.property_id == Channel.property_id) & Extra.is_automatic)
    .outerjoin(TaxRate, TaxRate.property_id == Channel.property_id)
    .where(
        Channel.property_id == bindparam("property_id"),
        func.coalesce(Channel.id == CHANNEL_ID, Channel.is_default),
    )
    .order_by(func.normalize_text(Extra.name), TaxRate.valid_from.desc())
)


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


async def load_booking_terms(
    scope: PropertyScope, channel_id: UUID | None
) -> tuple[Channel, BillOpener]:
    """Like `load_channel` and `load_bill_opener` in one query, but with only automatic extras."""
    parameters = {"property_id": scope.property.id, "channel_id": channel_id}
    rows = (await execute_prepared(scope.session, BOOKING_TERMS_QUERY, parameters)).all()
    if not rows:
        raise UnknownReferenceError(Channel, channel_id, "channelId")
    extras = list(dict.fromkeys(row.Extra for row in rows if row.Extra))
    is_taxed = is_registration_set_up(scope.property)
    tax_rates = list(dict.fromkeys(row.TaxRate for row in rows if row.TaxRate and is_taxed))
    return rows[0].Channel, BillOpener(scope, extras, tax_rates)


async def add_opening_lines(scope: LockedScope, reservation: Reservation) -> None:
    """Call this when a `reservation` that was imported as checked out becomes confirmed."""
    charged_extra_ids = {charge.extra_id for charge in await list_charges(scope, reservation)}
    extras = [extra for extra in await list_extras(scope) if extra.id not in charged_extra_ids]
    await insert_charges(scope, reservation, build_automatic_charges(scope, reservation, extras))
    await recalculate_taxes(scope, [reservation])


async def remove_opening_lines(scope: LockedScope, reservation: Reservation) -> None:
    """Call this when an import moves a confirmed `reservation` into the past."""
    for charge in await list_charges(scope, reservation):
        if charge.is_automatic:
            await void_charge(scope, charge)
    await scope.session.execute(delete(TaxLine).filter_by(reservation_id=reservation.id))
    reservation.tax_amount = Decimal(0)
