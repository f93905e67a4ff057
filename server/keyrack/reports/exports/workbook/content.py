"""The accountant's workbook of a period."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Any

from sqlalchemy import Row, Select, func, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.balance import IS_REFUND_DUE, IS_UNPAID
from keyrack.billing.documents import load_profile
from keyrack.core.dates import Period
from keyrack.core.fields import Language
from keyrack.core.money import round_amount
from keyrack.core.threads import run_in_thread
from keyrack.models.bill_documents import BillingProfile
from keyrack.models.charges import Charge, ChargeKind
from keyrack.models.extras import ExtraCategory
from keyrack.models.payments import Payment, PaymentKind
from keyrack.models.reservations import ARRIVED_STATUSES, MAX_NIGHT_COUNT, Reservation
from keyrack.models.tax_lines import TaxLine
from keyrack.reports.exports.workbook.rendering import Cell, Percentage, Sheet, render_workbook
from keyrack.reports.pdf.vat import split_vat
from keyrack.reports.statistics.charges import CHARGE_AMOUNT, MATCH_PRICED_CHARGES
from keyrack.reports.statistics.overview import load_statistics
from keyrack.reports.statistics.queries import (
    FIRST_DATE,
    LAST_DATE,
    MATCH_PAYMENTS,
    PROPERTY_ID,
    build_parameters,
)
from keyrack.reports.statistics.schemas import StatisticsResponse

type ResultRows = Sequence[Row[*tuple[Any, ...]]]

CHARGE_KEYS = (Charge.kind, Charge.category, Charge.vat_pct)
CHARGES_QUERY = (
    select(*CHARGE_KEYS, func.sum(CHARGE_AMOUNT).label("amount"))
    .join_from(Charge, Reservation)
    .where(MATCH_PRICED_CHARGES)
    .group_by(*CHARGE_KEYS)
    .order_by(*CHARGE_KEYS)
)
PAYMENTS_QUERY = (
    select(
        Payment.method,
        func.count(),
        *(
            func.coalesce(func.sum(Payment.amount).filter(Payment.kind == kind), 0)
            for kind in (PaymentKind.PAYMENT, PaymentKind.REFUND)
        ),
    )
    .where(MATCH_PAYMENTS)
    .group_by(Payment.method)
    .order_by(Payment.method)
)
TAX_END_DATE = TaxLine.first_night + TaxLine.night_count
TAXED_NIGHT_COUNT = func.least(TAX_END_DATE, LAST_DATE + 1) - func.greatest(
    TaxLine.first_night, FIRST_DATE
)
TAX_KEYS = (TaxLine.unit_price, TaxLine.municipal_unit_price)
TAX_QUERY = (
    select(*TAX_KEYS, func.sum(TaxLine.guest_count * TAXED_NIGHT_COUNT))
    .join_from(TaxLine, Reservation)
    .where(
        TaxLine.property_id == PROPERTY_ID,
        TaxLine.first_night.between(FIRST_DATE - MAX_NIGHT_COUNT, LAST_DATE),
        TAX_END_DATE > FIRST_DATE,
        Reservation.status.in_(ARRIVED_STATUSES),
    )
    .group_by(*TAX_KEYS)
    .order_by(TaxLine.unit_price.desc())
)
BALANCE_COLUMNS = {
    "reference": Reservation.reference,
    "guest": Reservation.main_guest_name,
    "arrival": Reservation.arrival,
    "departure": Reservation.departure,
    "bill": Reservation.bill_amount,
    "channelAmount": Reservation.channel_amount,
    "paid": Reservation.paid_amount,
    "balance": Reservation.balance,
}
BALANCES_QUERY = (
    select(*BALANCE_COLUMNS.values())
    .where(
        Reservation.property_id == PROPERTY_ID,
        Reservation.arrival <= LAST_DATE,
        or_(IS_UNPAID, IS_REFUND_DUE),
    )
    .order_by(Reservation.arrival, Reservation.reference)
)


@cache
def load_texts(language: Language) -> dict[str, dict[str, str]]:
    texts: dict[str, dict[str, str]] = json.loads(
        files(__package__).joinpath("texts", f"{language}.json").read_text(encoding="utf-8")
    )
    return texts


@dataclass(frozen=True)
class SheetBuilder:
    scope: PropertyScope
    period: Period
    language: Language
    profile: BillingProfile
    statistics: StatisticsResponse

    @property
    def labels(self) -> dict[str, str]:
        return load_texts(self.language)["labels"]

    def build_sheet(
        self, key: str, columns: Sequence[str], rows: Sequence[Sequence[Cell]], summed_count: int
    ) -> Sheet:
        """`columns` are keys of `labels`. The last `summed_count` of them get a total."""
        texts = load_texts(self.language)
        return Sheet(
            name=texts["sheets"][key],
            note=texts["notes"][key],
            headers=[self.labels[column] for column in columns],
            rows=rows,
            summed_indexes=range(len(columns) - summed_count, len(columns)),
            total_label=self.labels["total"],
        )

    def build_revenue_sheet(self, charges: ResultRows) -> Sheet:
        items = [("accommodation", self.profile.accommodation_vat_pct, self.statistics.revenue)]
        items += [
            ("fees" if kind is ChargeKind.FEE else category, vat_pct, amount)
            for kind, category, vat_pct, amount in charges
            if category is not ExtraCategory.LOCAL_TAX
        ]
        rows: list[list[Cell]] = []
        for label_key, vat_pct, amount in items:
            _, *amounts = split_vat(amount, vat_pct, self.statistics.currency)
            rows.append([self.labels[label_key], Percentage(vat_pct), *amounts])
        columns = ("category", "vatRate", "netAmount", "vatAmount", "grossAmount")
        return self.build_sheet("revenue", columns, rows, summed_count=3)

    def build_payment_sheet(self, payments: ResultRows) -> Sheet:
        rows = [
            [self.labels[method], count, received, refunded, received - refunded]
            for method, count, received, refunded in payments
        ]
        columns = ("method", "paymentCount", "received", "refunded", "payments")
        return self.build_sheet("payments", columns, rows, summed_count=4)

    def build_tax_sheet(self, tax_lines: ResultRows, charges: ResultRows) -> Sheet:
        rows = [
            [
                self.labels["taxed" if price else "exempt"],
                price,
                night_count,
                municipal_price * night_count,
                (price - municipal_price) * night_count,
                price * night_count,
            ]
            for price, municipal_price, night_count in tax_lines
        ]
        local_taxes = [row.amount for row in charges if row.category is ExtraCategory.LOCAL_TAX]
        if local_taxes:
            rows.append([self.labels["localTax"], None, None, None, None, sum(local_taxes)])
        columns = ("kind", "taxRate", "guestNights", "municipalTax", "promotionTax", "total")
        return self.build_sheet("tax", columns, rows, summed_count=4)

    def build_commission_sheet(self) -> Sheet:
        rows: list[list[Cell]] = [
            [
                channel.channel_name,
                channel.reservation_count,
                channel.sold_nights,
                channel.revenue,
                channel.commission,
                channel.net_revenue,
            ]
            for channel in self.statistics.reservations_by_channel
        ]
        columns = ("channel", "reservationCount", "soldNights")
        amount_columns = ("accommodation", "commission", "netRevenue")
        return self.build_sheet("commission", columns + amount_columns, rows, summed_count=5)

    def build_summary_sheet(self, tax_sheet: Sheet, balances: ResultRows) -> Sheet:
        statistics = self.statistics

        def round_total(amount: Decimal | int) -> Decimal:
            return round_amount(amount, statistics.currency)

        sections: list[dict[str, Cell]] = [
            {
                "property": self.scope.property.name,
                "company": self.profile.company_name,
                "vatId": self.profile.vat_id,
                "from": self.period.first_date,
                "to": self.period.last_date,
                "created": self.scope.get_today(),
                "currency": statistics.currency,
            },
            {
                "accommodation": statistics.revenue,
                "extras": statistics.extras_revenue,
                "fees": statistics.fee_revenue,
                "totalRevenue": statistics.total_revenue,
            },
            {
                "commission": statistics.commission,
                "tax": round_total(tax_sheet.sum_column(-1)),
                "payments": statistics.payment_total,
                "unpaid": round_total(sum(max(row.balance, 0) for row in balances)),
                "overpaid": round_total(sum(max(-row.balance, 0) for row in balances)),
            },
            {
                "soldNights": statistics.sold_nights,
                "availableNights": statistics.available_nights,
                "occupancy": Percentage(statistics.occupancy_pct),
                "adr": statistics.adr,
                "revpar": statistics.revpar,
            },
        ]
        rows: list[tuple[Cell, Cell]] = []
        for section in sections:
            rows += [(self.labels[key], value) for key, value in section.items() if value != ""]
            rows.append((None, None))
        return self.build_sheet("summary", (), rows, summed_count=0)


async def build_workbook(scope: PropertyScope, period: Period, language: Language) -> bytes:
    async def load_rows(query: Select[*tuple[Any, ...]]) -> ResultRows:
        return (await scope.session.execute(query, build_parameters(scope.property, period))).all()

    statistics = await load_statistics(scope, period)
    builder = SheetBuilder(scope, period, language, await load_profile(scope), statistics)
    charges, balances = await load_rows(CHARGES_QUERY), await load_rows(BALANCES_QUERY)
    tax_sheet = builder.build_tax_sheet(await load_rows(TAX_QUERY), charges)
    sheets = [
        builder.build_summary_sheet(tax_sheet, balances),
        builder.build_revenue_sheet(charges),
        builder.build_payment_sheet(await load_rows(PAYMENTS_QUERY)),
        tax_sheet,
        builder.build_commission_sheet(),
        builder.build_sheet("balances", list(BALANCE_COLUMNS), balances, summed_count=4),
    ]
    return await run_in_thread(render_workbook, sheets, statistics.currency)
