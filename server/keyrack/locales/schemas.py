from typing import Literal

from pydantic import Field

from keyrack.core.schemas import Schema

Language = Literal["en", "sl"]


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
