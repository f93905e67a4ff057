from base64 import b64encode
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile
from pydantic import Field

from keyrack.accounts.access.caller import PropertyAccess
from keyrack.accounts.access.scope import PropertyScope, change_property
from keyrack.api.common.access import CanEditReservations, CanManageProperty, CanViewReservations
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.workloads import COMPUTATION
from keyrack.billing import documents
from keyrack.billing.charges.building import NO_VAT_PCT
from keyrack.billing.documents import BillDetailsInput, BillingProfileInput
from keyrack.core.fields import CalendarDate, GuestLanguage, limit_text
from keyrack.core.money import Amount, Percentage
from keyrack.core.schemas import Schema
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import Reservation
from keyrack.reports.pdf.document import BillDocument, ProForma, load_document
from keyrack.reports.pdf.groups import load_group_document
from keyrack.reports.pdf.rendering import MAX_LOGO_FILE_SIZE_BYTES, convert_logo, render_pdf
from keyrack.reservations.commands.groups import load_members
from keyrack.reservations.guest_language import load_guest_language

router = APIRouter(tags=["bills"], route_class=IdempotentRoute)

Line = Annotated[str, limit_text(70)]


class PdfResponse(Response):
    media_type = "application/pdf"


class BillingProfileFields(Schema):
    """In a request, an omitted field keeps its stored value."""

    company_name: Line = ""
    street: Line = ""
    town: Line = Field(default="", description="With its postcode.")
    vat_id: Line = ""
    iban: Line = Field(default="", description="Without it, a PDF has no payment code.")
    accommodation_vat_pct: Percentage = NO_VAT_PCT
    footer: Annotated[str, limit_text(300)] = ""


class BillingProfileUpdate(BillingProfileFields):
    property_id: UUID


class BillingProfileResponse(BillingProfileFields):
    logo_uri: str | None = Field(default=None, description="A data URI.")


class BillDetailsFields(Schema):
    """In a request, an omitted field keeps its stored value."""

    payer_name: Line = Field(default="", description="A company. Empty means the main guest.")
    payer_street: Line = ""
    payer_town: Line = ""
    payer_vat_id: Line = ""
    invoice_number: Line = Field(default="", description="Of the tax invoice issued elsewhere.")


class BillQuery(Schema):
    language: GuestLanguage | None = Field(default=None, description="Null means the guest's.")


class ProFormaQuery(BillQuery):
    amount: Annotated[Amount, Field(gt=0, description="The deposit, up to the balance.")]
    due_date: CalendarDate | None = None


@router.get("/billing-profile")
async def get_billing_profile(
    property_id: PropertyId, access: CanViewReservations
) -> BillingProfileResponse:
    profile = await documents.load_profile(access.get_scope(property_id))
    response = BillingProfileResponse.model_validate(profile)
    if profile.logo_png:
        response.logo_uri = f"data:image/png;base64,{b64encode(profile.logo_png).decode()}"
    return response


@router.put("/billing-profile", status_code=204, dependencies=[RUN_ONCE])
async def update_billing_profile(body: BillingProfileUpdate, access: CanManageProperty) -> None:
    """A new `iban` is mailed to the property's other owners."""
    async with access.change_property(body.property_id) as scope:
        profile = await documents.load_profile(scope)
        values = build_input(BillingProfileInput, body, profile)
        await documents.save_profile(scope, access.caller.user, profile, values)


@router.put(
    "/billing-profile/logo",
    status_code=204,
    dependencies=[COMPUTATION, RUN_ONCE],
    max_body_size=MAX_LOGO_FILE_SIZE_BYTES,
)
async def store_logo(property_id: PropertyId, file: UploadFile, access: CanManageProperty) -> None:
    """Replace the logo with a JPEG or PNG file of at most 5 MB and 13 megapixels."""
    scope = access.get_scope(property_id)
    logo_png = await convert_logo(file.file)
    async with change_property(scope) as locked_scope:
        await documents.save_logo(locked_scope, logo_png)


@router.delete("/billing-profile/logo", status_code=204, dependencies=[RUN_ONCE])
async def delete_logo(property_id: PropertyId, access: CanManageProperty) -> None:
    async with access.change_property(property_id) as scope:
        await documents.save_logo(scope, None)


@router.get("/reservations/{id}/bill-details")
async def get_bill_details(
    reservation_id: RecordId, access: CanViewReservations
) -> BillDetailsFields:
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return BillDetailsFields.model_validate(await documents.load_bill_details(scope, reservation))


@router.put("/reservations/{id}/bill-details", status_code=204, dependencies=[RUN_ONCE])
async def update_bill_details(
    reservation_id: RecordId, body: BillDetailsFields, access: CanEditReservations
) -> None:
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        details = await documents.load_bill_details(scope, reservation)
        documents.save_bill_details(scope, details, build_input(BillDetailsInput, body, details))


@router.get("/reservations/{id}/bill.pdf", response_class=PdfResponse, dependencies=[COMPUTATION])
async def get_bill_pdf(
    reservation_id: RecordId, query: Annotated[BillQuery, Query()], access: CanViewReservations
) -> PdfResponse:
    return await build_pdf_response(access, reservation_id, query.language, None)


@router.get(
    "/reservations/{id}/pro-forma.pdf", response_class=PdfResponse, dependencies=[COMPUTATION]
)
async def get_pro_forma_pdf(
    reservation_id: RecordId, query: Annotated[ProFormaQuery, Query()], access: CanViewReservations
) -> PdfResponse:
    pro_forma = build_input(ProForma, query)
    return await build_pdf_response(access, reservation_id, query.language, pro_forma)


@router.get(
    "/reservation-groups/{id}/bill.pdf", response_class=PdfResponse, dependencies=[COMPUTATION]
)
async def get_group_bill_pdf(
    group_id: RecordId, query: Annotated[BillQuery, Query()], access: CanViewReservations
) -> PdfResponse:
    scope, group = await access.load_record(ReservationGroup, group_id)
    payer, *_ = await load_members(scope, group)
    language = query.language or await load_guest_language(scope.session, payer)
    return await render_response(scope, await load_group_document(scope, group, language))


async def build_pdf_response(
    access: PropertyAccess,
    reservation_id: UUID,
    language: GuestLanguage | None,
    pro_forma: ProForma | None,
) -> PdfResponse:
    scope, reservation = await access.load_record(Reservation, reservation_id)
    language = language or await load_guest_language(scope.session, reservation)
    return await render_response(
        scope, await load_document(scope, reservation, language, pro_forma)
    )


async def render_response(scope: PropertyScope, document: BillDocument) -> PdfResponse:
    # Frees the connection while the PDF waits for its thread.
    await scope.session.commit()
    headers = {"Content-Disposition": f'attachment; filename="{document.file_name}"'}
    return PdfResponse(await render_pdf(document), headers=headers)
