import json
from functools import cache
from html import escape
from importlib.resources import files
from string import Template

from keyrack.locales.schemas import Language


@cache
def read_template(file_name: str) -> str:
    return (files("keyrack.app_links") / "templates" / file_name).read_text(encoding="utf-8")


def render_link_page(app_url: str, language: Language) -> str:
    texts = json.loads(read_template(f"{language}.json"))
    values = {"app_url": app_url, "language": language, **texts}
    escaped_values = {name: escape(value) for name, value in values.items()}
    return Template(read_template("page.html")).substitute(escaped_values)
