from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field, StringConstraints

from keyrack.api.common.access import CanManageProperty
from keyrack.api.common.dependencies import PropertyId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.core.fields import Email, GuestLanguage, OneTimeCode, limit_line, limit_text
from keyrack.core.mail.rendering import MailContent
from keyrack.core.schemas import ItemList, Schema
from keyrack.guest_messages import reply_address, settings, templates
from keyrack.guest_messages.placeholders import FilledTemplate, Placeholder, fill_template
from keyrack.guest_messages.settings import MAX_DAY_COUNT, AutomaticKind, MessageSettings
from keyrack.guest_messages.templates import TemplateKind, TemplateResponse
from keyrack.guest_messages.values import format_values, load_example_facts

router = APIRouter(tags=["messages"], route_class=IdempotentRoute)

MAX_SUBJECT_LENGTH = 150
TemplateBody = Annotated[str, limit_text(4000)]


class ReplyAddressCodeRequest(Schema):
    property_id: UUID
    address: Email


class ReplyAddressUpdate(ReplyAddressCodeRequest):
    email_code: OneTimeCode


class AutomaticMailUpdate(Schema):
    """An omitted field keeps its stored value."""

    property_id: UUID
    kind: AutomaticKind
    is_enabled: bool | None = None
    day_count: Annotated[int, Field(ge=1, le=MAX_DAY_COUNT)] | None = None


class TemplateList(ItemList[TemplateResponse]):
    placeholders: list[Placeholder] = Field(description="A template has them in braces.")


class TemplateSelector(Schema):
    property_id: UUID
    kind: TemplateKind
    language: GuestLanguage


class TemplateUpdate(TemplateSelector):
    subject: Annotated[str, limit_line(MAX_SUBJECT_LENGTH)]
    body: Annotated[TemplateBody, StringConstraints(min_length=1)]
    version: int


class TemplatePreviewRequest(Schema):
    property_id: UUID
    language: GuestLanguage
    subject: Annotated[str, limit_text(MAX_SUBJECT_LENGTH)]
    body: TemplateBody


@router.get("/message-settings")
async def get_message_settings(
    property_id: PropertyId, access: CanManageProperty
) -> MessageSettings:
    return await settings.load_message_settings(access.get_scope(property_id))


@router.post("/message-settings/reply-address/code", status_code=204, dependencies=[RUN_ONCE])
async def send_reply_address_code(body: ReplyAddressCodeRequest, access: CanManageProperty) -> None:
    async with access.change_property(body.property_id) as scope:
        await reply_address.send_reply_address_code(scope, access.caller.user, body.address)


@router.put("/message-settings/reply-address", status_code=204, dependencies=[RUN_ONCE])
async def confirm_reply_address(body: ReplyAddressUpdate, access: CanManageProperty) -> None:
    async with access.change_property(body.property_id) as scope:
        await reply_address.confirm_reply_address(scope, body.address, body.email_code)


@router.put("/message-settings/automatic-mail", dependencies=[RUN_ONCE])
async def update_automatic_mail(
    body: AutomaticMailUpdate, access: CanManageProperty
) -> MessageSettings:
    async with access.change_property(body.property_id) as scope:
        await settings.change_automatic_mail(
            scope, body.kind, is_enabled=body.is_enabled, day_count=body.day_count
        )
        return await settings.load_message_settings(scope)


@router.get("/message-templates")
async def list_message_templates(
    property_id: PropertyId, access: CanManageProperty
) -> TemplateList:
    items = await templates.list_editable_templates(access.get_scope(property_id))
    return TemplateList(items=items, placeholders=list(Placeholder))


@router.put("/message-templates", dependencies=[RUN_ONCE])
async def update_message_template(
    body: TemplateUpdate, access: CanManageProperty
) -> TemplateResponse:
    async with access.change_property(body.property_id) as scope:
        content = MailContent(body.subject, body.body)
        return await templates.save_template(
            scope, (body.kind, body.language), content, body.version
        )


@router.delete("/message-templates", status_code=204, dependencies=[RUN_ONCE])
async def restore_message_template(
    query: Annotated[TemplateSelector, Query()], access: CanManageProperty
) -> None:
    """Go back to the built-in text."""
    async with access.change_property(query.property_id) as scope:
        await templates.restore_template(scope, (query.kind, query.language))


@router.post("/message-templates/preview")
async def preview_message_template(
    body: TemplatePreviewRequest, access: CanManageProperty
) -> FilledTemplate:
    """Fill in an unsaved text for an invented stay. An unknown placeholder stays as it is."""
    scope = access.get_scope(body.property_id)
    facts = await load_example_facts(scope, access.caller.user.display_name)
    return fill_template(MailContent(body.subject, body.body), format_values(facts, body.language))
