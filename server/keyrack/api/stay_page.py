from datetime import timedelta
from typing import Annotated, Literal

from fastapi import Depends, Form, Path, Query, Response
from pydantic import BaseModel

from keyrack.api.bill_documents import PdfResponse, render_response
from keyrack.api.common.dependencies import RecordId, RequestContext, RequestSession
from keyrack.api.common.guest_pages import RequestPage, create_guest_router
from keyrack.core.errors import NotFoundError
from keyrack.core.fields import BlankAsNone, LocalTime
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.guest_site.stay import check_in
from keyrack.guest_site.stay.guest_form import TypedGuest
from keyrack.guest_site.stay.linked_stay import LinkedStay, load_linked_stay
from keyrack.guest_site.stay.overview import render_overview
from keyrack.guest_site.stay.payment import has_bill
from keyrack.reports.pdf.document import load_document

router = create_guest_router(tag="guest pages", prefix="/stay/{token}")

# The desk's PDFs wait for the same thread.
PDF_LIMIT = RateLimit("guest_page_pdf", max_attempts=20, window=timedelta(minutes=10))


async def get_linked_stay(
    token: Annotated[str, Path(description="The link's only credential.")],
    context: RequestContext,
    session: RequestSession,
    page: RequestPage,
) -> LinkedStay:
    return await load_linked_stay(context, session, page, token)


RequestStay = Annotated[LinkedStay, Depends(get_linked_stay)]
ReservationReference = Annotated[
    str | None, Query(max_length=20, description="A reference, if the page shows several rooms.")
]


class ArrivalForm(BaseModel):
    arrival_time: Annotated[LocalTime | None, BlankAsNone] = None


@router.get("")
async def show_stay(
    stay: RequestStay, notice: Literal["saved", "removed", "refused"] | None = None
) -> Response:
    """The guest's own page. `lang` overrides the guest's language."""
    return await render_overview(stay, notice)


@router.get("/bill.pdf", response_class=PdfResponse)
async def get_stay_bill(stay: RequestStay, room: ReservationReference = None) -> PdfResponse:
    scope, reservation = stay.scope, stay.get_reservation(room)
    if not has_bill(reservation):
        raise NotFoundError("The reservation has no bill for its guest.")
    await enforce_rate_limit(scope.context, PDF_LIMIT, str(stay.linked_reservation.id))
    document = await load_document(scope, reservation, stay.page.language, None)
    return await render_response(scope, document)


@router.get("/guests/{id}")
async def show_guest_form(
    stay: RequestStay,
    submission_id: RecordId,
    room: ReservationReference = None,
    saved: bool = False,
) -> Response:
    """One person's form. An `id` that is not stored yet adds a person."""
    return await check_in.show_guest_form(stay, room, submission_id, is_previous_saved=saved)


@router.post("/guests/{id}", status_code=303)
async def submit_guest_form(
    stay: RequestStay,
    submission_id: RecordId,
    form: Annotated[TypedGuest, Form()],
    room: ReservationReference = None,
) -> Response:
    return await check_in.submit_guest(stay, room, submission_id, form)


@router.post("/guests/{id}/removal", status_code=303)
async def withdraw_guest_submission(
    stay: RequestStay, submission_id: RecordId, room: ReservationReference = None
) -> Response:
    return await check_in.remove_guest(stay, room, submission_id)


@router.get("/arrival")
async def show_arrival_form(stay: RequestStay, saved: bool = False) -> Response:
    return check_in.show_arrival_form(stay, is_previous_saved=saved)


@router.post("/arrival", status_code=303)
async def submit_arrival_form(stay: RequestStay, form: Annotated[ArrivalForm, Form()]) -> Response:
    return await check_in.submit_arrival_time(stay, form.arrival_time)
