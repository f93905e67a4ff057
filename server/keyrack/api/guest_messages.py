from typing import Annotated, Literal

from fastapi import APIRouter
from pydantic import Field, StringConstraints

from keyrack.accounts.access.scope import lock_property
from keyrack.api.common.access import CanEditReservations, CanViewReservations
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.workloads import COMPUTATION
from keyrack.core.fields import Email, GuestLanguage, limit_line, limit_text
from keyrack.core.schemas import ItemList, Schema
from keyrack.guest_messages import writing
from keyrack.guest_messages.drafts import Addressee, DraftList, prepare_drafts
from keyrack.guest_messages.history import MessageResponse, list_messages
from keyrack.guest_messages.templates import TemplateKind
from keyrack.guest_messages.writing import MessageInput
from keyrack.models.guest_messages import MessageKind, MessageMedium
from keyrack.models.reservations import Reservation

router = APIRouter(tags=["messages"], route_class=IdempotentRoute)

# A message to the largest group has a link for each member.
MessageBody = Annotated[str, limit_text(40_000)]


class DraftRequest(Schema):
    addressee: Addressee = Addressee.RESERVATION


class MessageFields(Schema):
    """The text is used as it is. Braces in it are not placeholders."""

    kind: TemplateKind | Literal[MessageKind.CUSTOM] = MessageKind.CUSTOM
    is_for_group: bool = Field(default=False, description="List it on every member of the group.")


class MailRequest(MessageFields):
    recipient: Email
    subject: Annotated[str, limit_line(400)]
    body: Annotated[MessageBody, StringConstraints(min_length=1)]
    pdf_language: GuestLanguage | None = Field(default=None, description="Null attaches no PDF.")


class OpenedMessageRequest(MessageFields):
    medium: Literal[MessageMedium.MAIL_APP, MessageMedium.WHATSAPP, MessageMedium.SMS]
    recipient: Annotated[str, limit_line(254)]
    subject: Annotated[str, limit_text(400)] = ""
    body: MessageBody = ""


@router.get("/reservations/{id}/messages")
async def list_guest_messages(
    reservation_id: RecordId, access: CanViewReservations
) -> ItemList[MessageResponse]:
    """List the latest 100 messages, newest first."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return ItemList(items=await list_messages(scope, reservation))


@router.post("/reservations/{id}/message-drafts")
async def prepare_message_drafts(
    reservation_id: RecordId, body: DraftRequest, access: CanEditReservations
) -> DraftList:
    """Fill in the templates. It is a POST because it creates the guest's link if none exists."""
    scope, _ = await access.load_record(Reservation, reservation_id)
    # PropertyChanged is not published: two phones with open drafts would refetch in a loop.
    locked_scope = await lock_property(scope)
    reservation = await locked_scope.reload_record(Reservation, reservation_id)
    sender_name = access.caller.user.display_name
    return await prepare_drafts(locked_scope, reservation, body.addressee, sender_name)


@router.post("/reservations/{id}/mail", status_code=204, dependencies=[COMPUTATION, RUN_ONCE])
async def send_guest_mail(
    reservation_id: RecordId, body: MailRequest, access: CanEditReservations
) -> None:
    """Queue mail from the server. It needs a reply address and counts against the daily quota."""
    values = build_input(MessageInput, body)
    attachment = None
    if body.pdf_language:
        unlocked_scope, reservation = await access.load_record(Reservation, reservation_id)
        attachment = await writing.prepare_attachment(
            unlocked_scope, reservation, values, body.pdf_language
        )
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        await writing.mail_message(scope, reservation, values, attachment)


@router.post("/reservations/{id}/opened-messages", status_code=204, dependencies=[RUN_ONCE])
async def record_opened_message(
    reservation_id: RecordId, body: OpenedMessageRequest, access: CanEditReservations
) -> None:
    """List a message that the phone has handed to another app."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        values = build_input(MessageInput, body)
        await writing.record_opened_message(scope, reservation, values, body.medium)
