"""Mail clients do not link `keyrack://` addresses, so mail links to a page that opens one."""

import json
from functools import cache
from html import escape
from importlib.resources import files
from string import Template
from typing import Literal

from keyrack.core.fields import Language
from keyrack.core.settings import Settings

LinkedResource = Literal["invites", "reservations"]


def build_app_link(
    settings: Settings, resource: LinkedResource, identifier: str, language: Language
) -> str:
    """Return the public URL of the page that opens `keyrack://<resource>/<identifier>`."""
    return settings.build_public_url(f"/open/{resource}/{identifier}?language={language}")


@cache
def read_template(file_name: str) -> str:
    return (files("keyrack.core.app_links") / "templates" / file_name).read_text(encoding="utf-8")


def render_link_page(app_url: str, language: Language) -> str:
    texts = json.loads(read_template(f"{language}.json"))
    values = {"app_url": app_url, "language": language, **texts}
    escaped_values = {name: escape(value) for name, value in values.items()}
    return Template(read_template("page.html")).substitute(escaped_values)
