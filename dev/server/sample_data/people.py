"""Invented guests."""

import unicodedata
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID, uuid4

from keyrack.models.guests import DocumentType, Sex


class Country(NamedTuple):
    """Names are separated by spaces."""

    weight: int
    calling_code: int
    female_names: str
    male_names: str
    surnames: str


COUNTRIES = {
    "DE": Country(20, 49, "Lena Anna Katrin Sabine", "Jonas Felix Lukas Jürgen", "Hoffmann Müller Becker Schäfer Wagner Krüger Vogel Brandt"),
    "IT": Country(12, 39, "Giulia Chiara Elena Sara", "Marco Luca Matteo Paolo", "Bianchi Rossi Conti Ferrari Gallo Moretti Rinaldi"),
    "SI": Country(11, 386, "Ana Nika Špela Urška", "Žiga Matej Rok Blaž", "Kovačič Horvat Novak Potočnik Vidmar Golob Žagar"),
    "AT": Country(8, 43, "Theresa Julia Marlene", "Florian Stefan Tobias", "Gruber Huber Steiner Moser Pichler Leitner"),
    "GB": Country(8, 44, "Emily Olivia Harriet", "James Oliver George", "Carter Walsh Hughes Bennett Fletcher O'Neill"),
    "NL": Country(7, 31, "Sanne Femke Lotte", "Tom Daan Bram", "Visser Bakker Jansen Smit Mulder Dekker"),
    "FR": Country(6, 33, "Claire Amélie Camille", "Hugo François Théo", "Dubois Moreau Lefèvre Girard Roux Mercier"),
    "US": Country(6, 1, "Megan Ashley Rachel", "Ethan Michael Tyler", "Sullivan Parker Brooks Nguyen Reed Coleman"),
    "HR": Country(4, 385, "Ivana Petra Lucija", "Ivan Marko Josip", "Babić Marić Jurić Knežević Đurić"),
    "CZ": Country(4, 420, "Eva Tereza Lucie", "Jakub Tomáš Ondřej", "Krejčí Kočí Janů Martinů"),
    "PL": Country(3, 48, "Zofia Marta Kasia", "Piotr Łukasz Michał", "Nowak Wójcik Mazur Kowalczyk"),
    "HU": Country(3, 36, "Eszter Réka Zsófia", "Bence Gábor Máté", "Nagy Szabó Tóth Varga"),
    "CH": Country(2, 41, "Nina Corinne", "Reto Urs", "Meier Keller Frei Baumann"),
    "SE": Country(2, 46, "Sofia Elin", "Erik Björn", "Lindqvist Berg Åström Nyberg"),
    "ES": Country(2, 34, "Lucía Carmen", "Pablo Íñigo", "García Muñoz Serrano Ortega"),
    "JP": Country(1, 81, "Yuki Haruka", "Kenji Sota", "Tanaka Sato Mori Kobayashi"),
    "KR": Country(1, 82, "Jiwoo Minseo", "Minjun Jihoon", "Kim Park Choi Lee"),
    "AU": Country(1, 61, "Chloe Matilda", "Jack Lachlan", "Mitchell Kelly Harris Ryan"),
}  # fmt: skip
COUNTRY_WEIGHTS = [country.weight for country in COUNTRIES.values()]
PASSPORT_ONLY_COUNTRIES = {"GB", "US", "JP", "KR", "AU"}


@dataclass(frozen=True)
class Person:
    contact_id: UUID
    first_name: str
    last_name: str
    sex: Sex
    birth_date: date
    country_code: str
    document_type: DocumentType
    document_number: str
    phone: str
    email: str

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"


def generate_main_guest(random: Random, today: date) -> Person:
    [country_code] = random.choices(list(COUNTRIES), COUNTRY_WEIGHTS)
    last_name = random.choice(COUNTRIES[country_code].surnames.split())
    return generate_person(random, today, country_code, last_name, age=random.randint(26, 74))


def generate_person(
    random: Random, today: date, country_code: str, last_name: str, *, age: int
) -> Person:
    country = COUNTRIES[country_code]
    sex = random.choice([Sex.FEMALE, Sex.MALE])
    first_names = country.female_names if sex is Sex.FEMALE else country.male_names
    first_name = random.choice(first_names.split())
    has_passport = country_code in PASSPORT_ONLY_COUNTRIES or random.random() < 0.4
    mailbox = f"{keep_ascii_letters(first_name)}.{keep_ascii_letters(last_name)}"
    return Person(
        contact_id=uuid4(),
        first_name=first_name,
        last_name=last_name,
        sex=sex,
        birth_date=today - timedelta(days=age * 365 + random.randrange(365)),
        country_code=country_code,
        document_type=DocumentType.PASSPORT if has_passport else DocumentType.ID_CARD,
        document_number="".join(random.choices("CFKLPT0123456789", k=9)),
        phone=f"+{country.calling_code} 555 {random.randrange(1000):03} {random.randrange(10_000):04}",
        email=f"{mailbox}{random.randrange(10, 10_000)}@example.com",
    )


def keep_ascii_letters(name: str) -> str:
    letters = unicodedata.normalize("NFKD", name.lower())
    return "".join(letter for letter in letters if letter.isascii() and letter.isalpha())
