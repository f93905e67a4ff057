"""Replaces `{name}` in a template. An owner's text never reaches `str.format` or Jinja2."""

import re
from collections.abc import Mapping
from enum import StrEnum, auto

from pydantic import Field

from keyrack.core.errors import InvalidFieldError
from keyrack.core.mail.rendering import MailContent
from keyrack.core.schemas import Schema

PLACEHOLDER_PATTERN = re.compile(r"\{([^{}\n]*)\}")


class Placeholder(StrEnum):
    GUEST_NAME = auto()
    UNIT = auto()
    ARRIVAL = auto()
    LINK = auto()
    DEPARTURE = auto()
    BALANCE = auto()
    TOTAL = auto()
    DEPOSIT = auto()
    CHECK_IN_TIME = auto()
    CHECK_OUT_TIME = auto()
    NIGHTS = auto()
    GUESTS = auto()
    REFERENCE = auto()
    HOLD_UNTIL = auto()
    IBAN = auto()
    PAYMENT_REFERENCE = auto()
    ADDRESS = auto()
    DIRECTIONS = auto()
    PHONE = auto()
    PROPERTY_NAME = auto()
    SENDER_NAME = auto()


# Keyed by Placeholder. A value that does not apply is an empty string.
type Values = Mapping[str, str]


class TextPart(Schema):
    text: str
    is_value: bool = Field(description="The text has replaced a placeholder.")


class FilledTemplate(Schema):
    subject: str
    body_parts: list[TextPart]

    def build_content(self) -> MailContent:
        return MailContent(self.subject, "".join(part.text for part in self.body_parts))


def validate_placeholders(text: str, *, field: str) -> None:
    for name in PLACEHOLDER_PATTERN.findall(text):
        if name not in Placeholder:
            raise InvalidFieldError(
                field, "unknown_placeholder", f"{field} has the unknown placeholder {name!r}."
            )


def fill_template(template: MailContent, values: Values) -> FilledTemplate:
    """Leave out each line of the body that has a placeholder without a value."""
    lines = [
        line
        for line in template.body.splitlines()
        if all(values.get(name, name) for name in PLACEHOLDER_PATTERN.findall(line))
    ]
    body = re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
    subject = "".join(part.text for part in split_text(template.subject, values))
    return FilledTemplate(subject=" ".join(subject.split()), body_parts=split_text(body, values))


def split_text(text: str, values: Values) -> list[TextPart]:
    """Each value is inserted in one pass, so braces inside it stay text."""
    parts = []
    # `split` alternates between plain text and the name of a placeholder.
    for index, piece in enumerate(PLACEHOLDER_PATTERN.split(text)):
        if index % 2 == 0:
            parts.append(TextPart(text=piece, is_value=False))
        else:
            parts.append(TextPart(text=values.get(piece, f"{{{piece}}}"), is_value=piece in values))
    return [part for part in parts if part.text]
