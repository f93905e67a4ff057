from importlib.resources import files
from string import Template
from typing import get_args

import pytest

from keyrack.core.fields import Language


def list_placeholders(language):
    return {
        path.name: set(Template(path.read_text(encoding="utf-8")).get_identifiers())
        for path in (files("keyrack.core.mail") / "templates" / language).iterdir()
    }


@pytest.mark.parametrize("language", sorted(set(get_args(Language)) - {"en"}))
def test_translation_has_every_template_and_placeholder(language):
    assert list_placeholders(language) == list_placeholders("en")
