from importlib.resources import files
from string import Formatter

import pytest

from keyrack.guest_site.language import Translator, load_catalogue, negotiate_language

CATALOGUE_NAMES = sorted(item.name for item in (files("keyrack.guest_site") / "texts").iterdir())
PLURAL_FORMS = {"one", "two", "few", "other"}


def list_placeholders(entry, path=()):
    """Return the placeholder names of each text, by its path. Plural forms count as one text."""
    if isinstance(entry, str):
        return {path: {name for _, name, _, _ in Formatter().parse(entry) if name} - {"count"}}
    if "other" in entry and set(entry) <= PLURAL_FORMS:
        return list_placeholders(entry["other"], path)
    return {
        text_path: names
        for key, item in entry.items()
        for text_path, names in list_placeholders(item, (*path, key)).items()
    }


@pytest.mark.parametrize("language", ["sl", "de", "it"])
@pytest.mark.parametrize("name", CATALOGUE_NAMES)
def test_translation_has_the_texts_and_placeholders_of_english(name, language):
    expected = list_placeholders(load_catalogue(name, "en"))

    assert list_placeholders(load_catalogue(name, language)) == expected


def test_plural_form_follows_the_language():
    texts = [Translator("sl").translate("site.children", count=count) for count in (1, 2, 3, 5)]

    assert texts == ["1 otrok", "2 otroka", "3 otroci", "5 otrok"]


@pytest.mark.parametrize(
    ("header", "expected"), [("fr-CH, DE-at;q=0.9, en;q=0.8", "de"), ("fr", "en"), ("", "en")]
)
def test_first_supported_browser_language_is_chosen(header, expected):
    assert negotiate_language(header) == expected
