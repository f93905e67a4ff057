"""The steps of the online check-in: one form for each person, then the arrival time."""

from dataclasses import dataclass
from datetime import time
from http import HTTPStatus
from uuid import UUID

from babel.dates import get_month_names
from starlette.responses import Response

from keyrack.accounts.access.scope import LockedScope
from keyrack.accounts.properties.registration import is_in_slovenia
from keyrack.core.errors import NotFoundError
from keyrack.guest_site.forms import FormState
from keyrack.guest_site.stay.guest_form import TypedGuest, list_shown_values, parse_guest
from keyrack.guest_site.stay.linked_stay import LinkedStay, change_linked_stay
from keyrack.guest_site.stay.party import build_new_guest_path, split_booker_name
from keyrack.messaging.notifications.online_check_in import (
    announce_submissions,
    has_recent_submission,
)
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.reservations import EXPECTED_STATUSES, Reservation
from keyrack.models.units import Unit
from keyrack.reservations.commands.guests import GuestInput
from keyrack.reservations.online_check_in import submissions
from keyrack.reservations.online_check_in.submissions import count_entered_guests

# Every half hour from 06:00, and on into the night.
ARRIVAL_TIMES = [time(hour % 24, minute) for hour in range(6, 27) for minute in (0, 30)]


@dataclass(frozen=True)
class GuestStep:
    stay: LinkedStay
    reservation: Reservation
    submission_id: UUID
    # None for a new person.
    submission: GuestSubmission | None

    def read_stored_details(self) -> GuestInput | None:
        if self.submission is None:
            return None
        return submissions.decrypt_details(self.stay.scope, self.submission)


async def find_step(
    stay: LinkedStay, reference: str | None, submission_id: UUID
) -> GuestStep | None:
    """Return None if the check-in is closed, or if the party is complete without this person."""
    scope, reservation = stay.scope, stay.get_reservation(reference)
    submission = await scope.session.get(GuestSubmission, submission_id)
    if submission and submission.reservation_id != reservation.id:
        raise NotFoundError("The submission belongs to another reservation.")
    if not submissions.is_check_in_open(reservation, scope.get_today()):
        return None
    if submission or count_entered_guests(reservation) < await submissions.load_guest_limit(
        scope, reservation
    ):
        return GuestStep(stay, reservation, submission_id, submission)
    return None


async def propose_values(step: GuestStep) -> dict[str, str]:
    """The first person is presumably the booker. Later ones share a family's values."""
    scope, reservation = step.stay.scope, step.reservation
    if stored := step.read_stored_details():
        return list_shown_values(stored)
    if earlier_submissions := await submissions.list_submissions(scope, reservation):
        values = list_shown_values(submissions.decrypt_details(scope, earlier_submissions[-1]))
        return {name: values[name] for name in ("last_name", "nationality", "address_country")}
    values = dict.fromkeys(("nationality", "address_country"), reservation.guest_country or "")
    if not reservation.listed_guest_count and reservation is step.stay.reservations[0]:
        values["first_name"], values["last_name"] = split_booker_name(reservation)
    return values


async def render_form(step: GuestStep, form: FormState, *, is_previous_saved: bool) -> Response:
    stay, reservation = step.stay, step.reservation
    position = count_entered_guests(reservation) + 1
    is_party_known = (
        await submissions.load_guest_limit(stay.scope, reservation) == reservation.party_size
    )
    unit = await stay.scope.session.get_one(Unit, reservation.unit_id)
    return stay.page.render_template(
        "stay/guest.html",
        status_code=HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK,
        form=form,
        is_stored=step.submission is not None,
        is_previous_saved=is_previous_saved,
        position=position,
        party_size=reservation.party_size if is_party_known else None,
        unit_name=unit.name,
        months=get_month_names(context="stand-alone", locale=stay.page.translator.locale).items(),
        is_in_slovenia=is_in_slovenia(stay.scope.property),
        overview_url=stay.build_url(),
        form_url=stay.build_url(f"/guests/{step.submission_id}", reservation),
        removal_url=stay.build_url(f"/guests/{step.submission_id}/removal", reservation),
    )


def redirect_to_overview(stay: LinkedStay, notice_name: str | None = None) -> Response:
    return stay.page.redirect_to(stay.path, notice=notice_name)


async def show_guest_form(
    stay: LinkedStay, reference: str | None, submission_id: UUID, *, is_previous_saved: bool
) -> Response:
    step = await find_step(stay, reference, submission_id)
    if step is None:
        return redirect_to_overview(stay)
    form = FormState(await propose_values(step))
    return await render_form(step, form, is_previous_saved=is_previous_saved)


async def submit_guest(
    stay: LinkedStay, reference: str | None, submission_id: UUID, typed_guest: TypedGuest
) -> Response:
    async with change_linked_stay(stay) as (scope, stay):
        step = await find_step(stay, reference, submission_id)
        if step is None:
            return redirect_to_overview(stay, "refused")
        form, reservation = FormState(typed_guest.model_dump()), step.reservation
        details = parse_guest(
            form, step.read_stored_details(), scope.get_today(), reservation.arrival
        )
        if details is None:
            return await render_form(step, form, is_previous_saved=False)
        if step.submission:
            submissions.update_submission(scope, step.submission, details)
            return redirect_to_overview(stay, "saved")
        await submissions.add_submission(scope, reservation, submission_id, details)
        return await continue_check_in(scope, stay, reservation)


async def continue_check_in(
    scope: LockedScope, stay: LinkedStay, reservation: Reservation
) -> Response:
    if count_entered_guests(reservation) < reservation.party_size:
        path = stay.path + build_new_guest_path()
        return stay.page.redirect_to(
            path, room=stay.get_reference_parameter(reservation), saved="true"
        )
    if count_entered_guests(reservation) < await submissions.load_guest_limit(scope, reservation):
        return redirect_to_overview(stay, "saved")
    await announce_submissions(scope, reservation)
    if reservation.arrival_time is None and reservation.status in EXPECTED_STATUSES:
        return stay.page.redirect_to(f"{stay.path}/arrival", saved="true")
    return redirect_to_overview(stay, "saved")


async def remove_guest(stay: LinkedStay, reference: str | None, submission_id: UUID) -> Response:
    async with change_linked_stay(stay) as (scope, stay):
        step = await find_step(stay, reference, submission_id)
        if step is None or step.submission is None:
            return redirect_to_overview(stay)
        await submissions.delete_submission(scope, step.submission)
        return redirect_to_overview(stay, "removed")


def list_expected_reservations(stay: LinkedStay) -> list[Reservation]:
    today = stay.scope.get_today()
    return [
        reservation
        for reservation in stay.reservations
        if reservation.status in EXPECTED_STATUSES and today <= reservation.departure
    ]


def show_arrival_form(stay: LinkedStay, *, is_previous_saved: bool) -> Response:
    reservations = list_expected_reservations(stay)
    if not reservations:
        return redirect_to_overview(stay)
    reservation, format_time = reservations[0], stay.page.translator.format_time
    stored_times = [reservation.arrival_time] if reservation.arrival_time else []
    options = [format_time(value) for value in dict.fromkeys([*ARRIVAL_TIMES, *stored_times])]
    return stay.page.render_template(
        "stay/arrival.html",
        form=FormState(
            {"arrival_time": format_time(reservation.arrival_time)}
            if reservation.arrival_time
            else {}
        ),
        options=[(option, option) for option in options],
        arrival=reservation.arrival,
        check_in_time=stay.scope.property.check_in_time,
        is_previous_saved=is_previous_saved,
        overview_url=stay.build_url(),
        form_url=stay.build_url("/arrival"),
    )


async def submit_arrival_time(stay: LinkedStay, arrival_time: time | None) -> Response:
    async with change_linked_stay(stay) as (scope, stay):
        reservations = list_expected_reservations(stay)
        if not reservations:
            return redirect_to_overview(stay, "refused")
        # As the last step of an online check-in, the time needs no notification of its own.
        needs_notification = not await has_recent_submission(scope, reservations)
        for index, reservation in enumerate(
            item for item in reservations if item.arrival == reservations[0].arrival
        ):
            is_notified = needs_notification and index == 0
            revision_scope = scope if is_notified else scope.suppress_notifications()
            await submissions.set_arrival_time(revision_scope, reservation, arrival_time)
    return redirect_to_overview(stay, "saved")
