"""The texts of guest pages, and how each language writes dates and amounts."""

import json
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Any

from anyascii import anyascii
from babel import Locale
from babel.dates import format_date, format_skeleton
from babel.numbers import format_currency

from keyrack.core.fields import COUNTRY_CODES, GuestLanguage
from keyrack.reports.pdf import document

LANGUAGE_NAMES: dict[GuestLanguage, str] = {
    "en": "English",
    "sl": "Slovenščina",
    "de": "Deutsch",
    "it": "Italiano",
}
LOCALES = {language: Locale.parse(name) for language, name in document.LOCALES.items()}


@cache
def load_catalogue(name: str, language: GuestLanguage) -> dict[str, Any]:
    catalogue: dict[str, Any] = json.loads(
        (files(__package__) / "texts" / name / f"{language}.json").read_bytes()
    )
    return catalogue


def negotiate_language(accept_language: str) -> GuestLanguage:
    """Return the first supported language of an Accept-Language header, or English."""
    primary_tags = [item.strip()[:2].lower() for item in accept_language.split(",")]
    matches = (language for tag in primary_tags for language in LANGUAGE_NAMES if language == tag)
    return next(matches, "en")


@dataclass(frozen=True)
class Translator:
    language: GuestLanguage

    @property
    def locale(self) -> Locale:
        return LOCALES[self.language]

    def translate(self, key: str, /, **values: Any) -> str:
        """Return plain text. `key` is a catalogue's name and a path in it: "site.errors.title".

        With the value `count`, an entry can be an object of CLDR plural forms.
        """
        catalogue_name, *path = key.split(".")
        entry: Any = load_catalogue(catalogue_name, self.language)
        for name in path:
            entry = entry[name]
        if isinstance(entry, dict):
            entry = entry.get(self.locale.plural_form(values["count"]), entry["other"])
        return str(entry).format_map(values)

    def format_money(self, amount: Decimal, currency: str) -> str:
        return format_currency(amount, currency, locale=self.locale)

    def format_day(self, day: date, has_year: bool = False) -> str:
        """Such as "Sat 10 Jul"."""
        return format_skeleton("yMMMEd" if has_year else "MMMEd", day, locale=self.locale)

    def format_date(self, day: date) -> str:
        """Such as "10 July 2027"."""
        return format_date(day, "long", locale=self.locale)

    def format_time(self, value: time) -> str:
        return f"{value:%H:%M}"

    def format_party(self, adults: int, children: int) -> str:
        counts = {"site.adults": adults, "site.children": children}
        return ", ".join(self.translate(key, count=count) for key, count in counts.items() if count)

    def list_countries(self) -> list[tuple[str, str]]:
        """Return `(code, name)` pairs, sorted by name."""
        return list_countries(self.language)


@cache
def list_countries(language: GuestLanguage) -> list[tuple[str, str]]:
    names = LOCALES[language].territories
    countries = [(code, names.get(code, code)) for code in COUNTRY_CODES]
    return sorted(countries, key=lambda country: anyascii(country[1]))
