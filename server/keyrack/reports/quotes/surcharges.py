"""What a new reservation would be charged besides its accommodation."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import round_amount
from keyrack.core.night_ranges import NightRange
from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import build_allocation
from keyrack.inventory.units import list_units
from keyrack.pricing.default_prices import Party
from keyrack.reports.bills.lines import BillLine
from keyrack.reports.quotes.lines import sum_lines
from keyrack.reports.quotes.stays import load_stay_quoter


class ProposedSurcharges(Schema):
    bill_lines: list[BillLine] = Field(description="Automatic extras and the estimated tax.")
    amount: Decimal
    amounts_by_unit: dict[UUID, Decimal] = Field(description="`amount` for each unit's id.")


async def propose_surcharges(
    scope: PropertyScope, unit_id: UUID, dates: NightRange, party: Party, channel_id: UUID | None
) -> ProposedSurcharges:
    quoter = await load_stay_quoter(scope, channel_id)
    lines_by_unit_id = {
        unit.id: quoter.list_surcharge_lines(build_allocation(unit.id, *dates), party)
        for unit in await list_units(scope)
    }
    amounts = {
        key: round_amount(sum_lines(lines), scope.property.currency)
        for key, lines in lines_by_unit_id.items()
    }
    return ProposedSurcharges(
        bill_lines=[BillLine.model_validate(dict(line)) for line in lines_by_unit_id[unit_id]],
        amount=amounts[unit_id],
        amounts_by_unit=amounts,
    )
