"""Currencies and time zones with display names. Hermes has no Intl API that lists them."""

from functools import cache
from importlib.resources import files

from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_currency_symbol, get_territory_currencies
from pydantic import Field

from keyrack.core.fields import COUNTRY_CODES, CURRENCY_CODES, Language
from keyrack.core.schemas import Schema


class CurrencyOption(Schema):
    code: str
    name: str
    symbol: str


class TimeZoneOption(Schema):
    id: str
    city: str
    country_code: str


class CountryDefaults(Schema):
    currency: str | None
    time_zone: str | None


class LocaleOptions(Schema):
    currencies: list[CurrencyOption]
    time_zones: list[TimeZoneOption]
    defaults_by_country: dict[str, CountryDefaults] = Field(description="Keyed by country code.")


def list_currencies(language: Language) -> list[CurrencyOption]:
    return [
        CurrencyOption(
            code=code,
            name=get_currency_name(code, locale=language),
            symbol=get_currency_symbol(code, locale=language),
        )
        for code in sorted(CURRENCY_CODES)
    ]


def list_time_zones(language: Language) -> list[TimeZoneOption]:
    """Read the IANA zone table, whose columns are country, coordinates, zone and comment."""
    zone_table = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in zone_table.splitlines() if not line.startswith("#")]
    return [
        TimeZoneOption(
            id=zone_id,
            city=get_timezone_location(zone_id, locale=language, return_city=True),
            country_code=country_code,
        )
        for country_code, _coordinates, zone_id, *_comment in rows
    ]


def get_country_defaults(country_code: str, time_zones: list[TimeZoneOption]) -> CountryDefaults:
    return CountryDefaults(
        currency=next(iter(get_territory_currencies(country_code)), None),
        time_zone=next((zone.id for zone in time_zones if zone.country_code == country_code), None),
    )


@cache
def get_locale_options(language: Language) -> LocaleOptions:
    time_zones = list_time_zones(language)
    return LocaleOptions(
        currencies=list_currencies(language),
        time_zones=time_zones,
        defaults_by_country={
            code: get_country_defaults(code, time_zones) for code in COUNTRY_CODES
        },
    )
