"""The sentences that the booking page and its mail share, in one guest language."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from babel.dates import format_interval
from babel.numbers import format_percent

from keyrack.core.fields import GuestLanguage
from keyrack.guest_site.booking.offers import Offer, PricedUnit
from keyrack.guest_site.booking.public_page import PublicPage
from keyrack.guest_site.booking.setup.listings import Listing
from keyrack.guest_site.language import LANGUAGE_NAMES, Translator
from keyrack.models.booking_page import Translations
from keyrack.reports.quotes.lines import QuoteLine, QuoteLineKind

FULL_RATE_PCT = 100


@dataclass(frozen=True)
class Wording:
    public_page: PublicPage
    translator: Translator

    def translate(self, key: str, /, **values: object) -> str:
        return self.translator.translate(f"booking.{key}", **values)

    def choose_language(self, texts: Translations) -> GuestLanguage:
        """An owner's text that lacks the guest's language is shown in one that it has."""
        languages = (self.translator.language, *LANGUAGE_NAMES)
        return next((item for item in languages if item in texts), self.translator.language)

    def choose_text(self, texts: Translations) -> str:
        return texts.get(self.choose_language(texts), "")

    def format_money(self, amount: Decimal) -> str:
        return self.translator.format_money(amount, self.public_page.scope.property.currency)

    def format_percentage(self, pct: Decimal) -> str:
        return format_percent(pct / 100, locale=self.translator.locale, decimal_quantization=False)

    def format_dates(self, arrival: date, departure: date) -> str:
        """Name the year only if it is not this one."""
        is_this_year = arrival.year == self.public_page.scope.get_today().year == departure.year
        skeleton = "MMMEd" if is_this_year else "yMMMEd"
        return format_interval(arrival, departure, skeleton, locale=self.translator.locale)

    def format_nights(self, arrival: date, departure: date) -> str:
        return self.translator.translate("site.nights", count=(departure - arrival).days)

    def get_title(self, listing: Listing) -> str:
        return self.choose_text(listing.texts.title) or listing.name

    def describe_listing(self, listing: Listing) -> str:
        capacity = self.translate("listing.sleeps", count=listing.max_guests)
        return " · ".join(filter(None, [capacity, self.choose_text(listing.texts.highlights)]))

    def describe_line(self, line: QuoteLine) -> str:
        unit_price = None if line.unit_price is None else self.format_money(line.unit_price)
        match line.kind:
            case QuoteLineKind.NIGHTS:
                nights = self.translator.translate("site.nights", count=line.quantity)
                return f"{nights} × {unit_price}" if unit_price else nights
            case QuoteLineKind.STAY_DISCOUNT if line.pct:
                return self.translate("lines.stayDiscount", pct=self.format_percentage(line.pct))
            case QuoteLineKind.TOURIST_TAX if line.pct == 0:
                return self.translate("lines.exemptTax")
            case QuoteLineKind.TOURIST_TAX if line.pct and line.pct < FULL_RATE_PCT:
                label = self.translate("lines.reducedTax", pct=self.format_percentage(line.pct))
            case QuoteLineKind.EXTRA:
                label = line.description
            case _:
                label = self.translate(f"lines.{line.kind}")
        return f"{label}, {line.quantity} × {unit_price}" if line.quantity > 1 else label

    def summarize_price(self, unit: PricedUnit) -> str:
        """Multiply the nights by their price if only the tax comes on top. Else name the nights."""
        nights, *other_lines = unit.lines
        other_kinds = {line.kind for line in other_lines}
        if nights.unit_price is None or other_kinds - {QuoteLineKind.TOURIST_TAX}:
            return self.translate("results.forNights", count=nights.quantity)
        formula = f"{nights.quantity} × {self.format_money(nights.unit_price)}"
        return self.translate("results.plusTax", formula=formula) if other_kinds else formula

    def describe_cancellation(self, arrival: date | None) -> str:
        day_count = self.public_page.settings.free_cancellation_days
        if day_count is None:
            return self.translate("conditions.noFreeCancellation")
        if arrival is None:
            key = "conditions.cancellationDays" if day_count else "conditions.cancellationSameDay"
            return self.translate(key, count=day_count)
        last_day = arrival - timedelta(days=day_count)
        if last_day < self.public_page.scope.get_today():
            return self.translate("conditions.noFreeCancellation")
        return self.translate(
            "conditions.cancellationDate", date=self.translator.format_date(last_day)
        )

    def describe_payment(self, offer: Offer | None = None) -> str:
        pct = self.public_page.settings.deposit_pct
        if not pct:
            return self.translate("conditions.noDeposit")
        if offer is None:
            return self.translate("conditions.depositShare", pct=self.format_percentage(pct))
        deposits = (self.public_page.calculate_deposit(unit.amount) for unit in offer.units)
        return self.translate(
            "conditions.depositAmount",
            pct=self.format_percentage(pct),
            amount=self.format_money(sum(deposits, Decimal(0))),
        )

    def describe_confirmation(self) -> str:
        is_instant = self.public_page.settings.confirms_instantly
        return self.translate("conditions.instant" if is_instant else "conditions.onRequest")

    def describe_times(self) -> str:
        property = self.public_page.scope.property
        return self.translate(
            "conditions.times",
            check_in=self.translator.format_time(property.check_in_time),
            check_out=self.translator.format_time(property.check_out_time),
        )

    def build_terms(self, offer: Offer) -> str:
        """Return all that a guest agrees to by ordering `offer`, besides its price."""
        conditions = [
            self.describe_cancellation(offer.selection.stay.arrival),
            self.describe_payment(offer),
            self.describe_times(),
            self.translate("conditions.noWithdrawal"),
        ]
        owner_terms = self.choose_text(self.public_page.settings.terms)
        return "\n\n".join(filter(None, ["\n".join(conditions), owner_terms]))

    def list_seller_lines(self) -> list[str]:
        page = self.public_page
        company, number = page.company, page.settings.registration_number
        name = company.company_name or page.scope.property.name
        part_lists = [
            [", ".join(filter(None, [name, company.street, company.town]))],
            [
                number and self.translate("seller.registrationNumber", number=number),
                company.vat_id and self.translate("seller.vatId", number=company.vat_id),
            ],
            [page.settings.register_details],
            [page.host.phone, page.host.reply_address or ""],
        ]
        return [" · ".join(filter(None, parts)) for parts in part_lists if any(parts)]
