"""The built-in text of each kind and language, and the owner's edits of it."""

import tomllib
from functools import cache
from importlib.resources import files
from itertools import product
from typing import Literal, get_args

from pydantic import Field
from sqlalchemy import delete, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import VersionConflictError
from keyrack.core.fields import GuestLanguage
from keyrack.core.mail.rendering import MailContent
from keyrack.core.schemas import Schema
from keyrack.guest_messages.placeholders import validate_placeholders
from keyrack.models.guest_messages import MessageKind, MessageTemplate

TemplateKind = Literal[
    MessageKind.OFFER,
    MessageKind.CONFIRMATION,
    MessageKind.DEPOSIT,
    MessageKind.ARRIVAL,
    MessageKind.CHECK_IN_LINK,
    MessageKind.THANKS,
]
GUEST_LANGUAGES: tuple[GuestLanguage, ...] = get_args(GuestLanguage)

type TemplateKey = tuple[MessageKind, GuestLanguage]


class TemplateResponse(Schema):
    kind: MessageKind
    language: GuestLanguage
    subject: str
    body: str
    version: int = Field(description="0 for the built-in text.")

    @property
    def content(self) -> MailContent:
        return MailContent(self.subject, self.body)


@cache
def read_built_in_templates() -> dict[TemplateKey, TemplateResponse]:
    templates = {}
    for language in GUEST_LANGUAGES:
        path = files(__package__) / "texts" / f"{language}.toml"
        for kind, texts in tomllib.loads(path.read_text(encoding="utf-8")).items():
            template = TemplateResponse(kind=kind, language=language, version=0, **texts)
            templates[template.kind, language] = template
    return templates


async def load_templates(scope: PropertyScope) -> dict[TemplateKey, TemplateResponse]:
    """The result includes MessageKind.CUSTOM, which has only a subject."""
    query = select(MessageTemplate).filter_by(property_id=scope.property.id)
    return read_built_in_templates() | {
        (row.kind, row.language): TemplateResponse.model_validate(row)
        for row in await scope.session.scalars(query)
    }


async def list_editable_templates(scope: PropertyScope) -> list[TemplateResponse]:
    templates = await load_templates(scope)
    return [templates[key] for key in product(get_args(TemplateKind), GUEST_LANGUAGES)]


async def save_template(
    scope: LockedScope, key: TemplateKey, content: MailContent, version: int
) -> TemplateResponse:
    """`version` is that of the text which the edit started from."""
    validate_placeholders(content.subject, field="subject")
    validate_placeholders(content.body, field="body")
    current = (await load_templates(scope))[key]
    if version != current.version:
        raise VersionConflictError(f"Expected version {current.version}, got {version}.")
    kind, language = key
    template = MessageTemplate(
        property_id=scope.property.id,
        kind=kind,
        language=language,
        version=version + 1,
        **vars(content),
    )
    return TemplateResponse.model_validate(await scope.session.merge(template))


async def restore_template(scope: LockedScope, key: TemplateKey) -> None:
    kind, language = key
    await scope.session.execute(
        delete(MessageTemplate).filter_by(
            property_id=scope.property.id, kind=kind, language=language
        )
    )
