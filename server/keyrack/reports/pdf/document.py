"""Everything that one PDF shows, and how its language writes amounts and dates."""

import json
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from importlib.resources import files

from babel.dates import format_date
from babel.numbers import format_currency, format_percent

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.billing.documents import load_bill_details, load_profile
from keyrack.core.errors import InvalidFieldError
from keyrack.core.fields import GuestLanguage
from keyrack.core.money import validate_amount
from keyrack.models.bill_documents import BillDetails, BillingProfile
from keyrack.models.reservations import Reservation
from keyrack.reports.pdf.payment_codes import Party
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail

# British English writes the day before the month, as the app does.
LOCALES: dict[GuestLanguage, str] = {"en": "en_GB", "sl": "sl", "de": "de", "it": "it"}


@dataclass(frozen=True)
class ProForma:
    amount: Decimal
    due_date: date | None


@cache
def load_texts(language: GuestLanguage) -> dict[str, str]:
    texts: dict[str, str] = json.loads(
        (files(__package__) / "texts" / f"{language}.json").read_bytes()
    )
    return texts


@dataclass(frozen=True)
class BillDocument:
    property_name: str
    brand_color: str
    profile: BillingProfile
    detail: ReservationDetail
    bill_details: BillDetails
    language: GuestLanguage
    today: date
    # None for a bill.
    pro_forma: ProForma | None

    @property
    def texts(self) -> dict[str, str]:
        return load_texts(self.language)

    @property
    def title(self) -> str:
        return f"{self.texts['proForma' if self.pro_forma else 'bill']} {self.detail.reference}"

    @property
    def file_name(self) -> str:
        return f"{'pro-forma' if self.pro_forma else 'bill'}-{self.detail.reference}.pdf"

    @property
    def payer(self) -> Party:
        details = self.bill_details
        guest_name = "" if self.detail.is_unnamed else self.detail.main_guest_name
        return Party(details.payer_name or guest_name, details.payer_street, details.payer_town)

    def format_money(self, amount: Decimal) -> str:
        return format_currency(amount, self.detail.currency, locale=LOCALES[self.language])

    def format_pct(self, pct: Decimal) -> str:
        return format_percent(pct / 100, locale=LOCALES[self.language], decimal_quantization=False)

    def format_day(self, day: date) -> str:
        return format_date(day, locale=LOCALES[self.language])

    def format_fact(self, text_name: str, value: str | int) -> str | None:
        return f"{self.texts[text_name]}: {value}" if value else None


async def load_document(
    scope: PropertyScope,
    reservation: Reservation,
    language: GuestLanguage,
    pro_forma: ProForma | None,
) -> BillDocument:
    detail = await load_detail(scope, reservation)
    if pro_forma:
        amount = validate_amount(pro_forma.amount, detail.currency, field="amount")
        if amount > detail.balance:
            raise InvalidFieldError(
                "amount",
                "amount_exceeds_balance",
                f"amount ({amount}) exceeds the balance ({detail.balance}).",
            )
    return BillDocument(
        property_name=scope.property.name,
        brand_color=(await load_host_profile(scope)).brand_color,
        profile=await load_profile(scope),
        detail=detail,
        bill_details=await load_bill_details(scope, reservation),
        language=language,
        today=scope.get_today(),
        pro_forma=pro_forma,
    )
