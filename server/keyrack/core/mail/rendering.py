"""A template is `templates/<language>/<name>.txt`: the subject, an empty line, then the body."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from string import Template

from keyrack.core.fields import Language


@dataclass(frozen=True)
class MailContent:
    subject: str
    body: str


@cache
def read_template(template_name: str, language: Language) -> str:
    path = files("keyrack.core.mail") / "templates" / language / f"{template_name}.txt"
    return path.read_text(encoding="utf-8")


def render_mail(template_name: str, language: Language, **values: object) -> MailContent:
    subject, body = read_template(template_name, language).split("\n\n", maxsplit=1)
    return MailContent(Template(subject).substitute(values), Template(body).substitute(values))
