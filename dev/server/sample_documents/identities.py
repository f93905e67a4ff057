"""Invented identities and their MRZ lines, written independently of the server's layouts."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from string import ascii_uppercase, digits

from keyrack.integrations.scanner.mrz.check_digits import compute_check_digit

COUNTRY_CODES = ("SVN", "SVK", "HRV", "AUT", "AUS", "ITA", "D<<", "FRA", "GBR", "NLD", "POL", "USA")
FORMATS = ("TD1", "TD2", "TD3")


@dataclass(frozen=True)
class Identity:
    format: str = "TD3"
    document_code: str = "P<"
    issuer: str = "AUT"
    surname: str = "GRUBER"
    given_names: str = "ANNA MARIA"
    number: str = "U4821730"
    nationality: str = "AUT"
    birth_date: str = "880314"
    sex: str = "F"
    expiry_date: str = "600519"


def append_check_digit(characters: str) -> str:
    return characters + compute_check_digit(characters)


def pad_field(characters: str, length: int) -> str:
    return characters.replace(" ", "<").ljust(length, "<")[:length]


def build_mrz_lines(identity: Identity) -> list[str]:
    header = identity.document_code + identity.issuer
    name = f"{identity.surname}<<{identity.given_names}"
    birth = append_check_digit(identity.birth_date)
    expiry = append_check_digit(identity.expiry_date)
    number = append_check_digit(identity.number.ljust(9, "<"))
    if identity.format == "TD1":
        if len(identity.number) > 9:
            number = f"{number[:9]}<{number[9:]}"
        first_line = pad_field(header + number, 30)
        second_line = pad_field(birth + identity.sex + expiry + identity.nationality, 29)
        composite_digit = compute_check_digit(first_line[5:] + birth + expiry)
        return [first_line, second_line + composite_digit, pad_field(name, 30)]

    length = 36 if identity.format == "TD2" else 44
    data = pad_field(number + identity.nationality + birth + identity.sex + expiry, length - 1)
    return [pad_field(header + name, length), data + compute_check_digit(number + birth + expiry)]


def generate_identity(random: Random) -> Identity:
    """Names are random letters, so that every glyph occurs equally often."""

    def generate_name() -> str:
        word_lengths = random.choice([(4,), (6,), (9,), (5, 6)])
        return " ".join("".join(random.choices(ascii_uppercase, k=k)) for k in word_lengths)

    def generate_date(first_year: int, year_count: int) -> str:
        return f"{date(first_year, 1, 1) + timedelta(random.randrange(365 * year_count)):%y%m%d}"

    document_format = random.choice(FORMATS)
    country_code = random.choice(COUNTRY_CODES)
    return Identity(
        format=document_format,
        document_code="P<" if document_format == "TD3" else "I<",
        issuer=country_code,
        surname=generate_name(),
        given_names=generate_name(),
        number="".join(random.choices(ascii_uppercase, k=2) + random.choices(digits, k=7)),
        nationality=country_code,
        birth_date=generate_date(1940, 85),
        sex=random.choice("FM"),
        expiry_date=generate_date(2024, 12),
    )
