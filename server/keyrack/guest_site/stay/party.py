"""Who of a reservation's party has been entered, and who is missing."""

from dataclasses import dataclass
from uuid import uuid4

from keyrack.billing.tourist_tax.categories import ADULT_AGE, calculate_age
from keyrack.guest_site.stay.linked_stay import LinkedStay
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.reservations.commands.guests import GuestInput
from keyrack.reservations.guest_list import list_guests
from keyrack.reservations.online_check_in.submissions import decrypt_details, list_submissions


@dataclass(frozen=True)
class EnteredGuest:
    name: str
    # None once the person is on the guest list.
    edit_url: str | None


@dataclass(frozen=True)
class Party:
    entered_guests: list[EnteredGuest]
    # "adult" or "child" for each person who is missing.
    missing_kinds: list[str]
    # None if nobody else can be entered.
    add_url: str | None

    @property
    def size(self) -> int:
        return len(self.entered_guests) + len(self.missing_kinds)


def split_booker_name(reservation: Reservation) -> tuple[str, str]:
    """Split "Tom de Vries" after the first word, and "de Vries, Tom" at the comma."""
    if reservation.is_unnamed:
        return "", ""
    before_comma, _, after_comma = reservation.main_guest_name.partition(",")
    if after_comma.strip():
        return after_comma.strip(), before_comma.strip()
    first_word, _, other_words = before_comma.strip().partition(" ")
    return (first_word, other_words.strip()) if other_words else ("", first_word)


def build_new_guest_path() -> str:
    """Each form has its own id, so a repeated POST adds nobody, and two phones do not collide."""
    return f"/guests/{uuid4()}"


def list_missing_kinds(reservation: Reservation, people: list[Guest | GuestInput]) -> list[str]:
    missing_count = max(reservation.party_size - len(people), 0)
    ages = [calculate_age(person.birth_date, reservation.arrival) for person in people]
    missing_child_count = reservation.children - sum(age < ADULT_AGE for age in ages)
    child_count = min(max(missing_child_count, 0), missing_count)
    return ["adult"] * (missing_count - child_count) + ["child"] * child_count


async def load_party(stay: LinkedStay, reservation: Reservation, guest_limit: int) -> Party:
    scope = stay.scope
    guests = (
        await list_guests(scope.session, reservation.id) if reservation.listed_guest_count else []
    )
    details_by_id = {
        submission.id: decrypt_details(scope, submission)
        for submission in await list_submissions(scope, reservation)
    }
    entered_guests = [EnteredGuest(guest.full_name, None) for guest in guests] + [
        EnteredGuest(details.full_name, stay.build_url(f"/guests/{submission_id}", reservation))
        for submission_id, details in details_by_id.items()
    ]
    is_full = len(entered_guests) >= guest_limit
    return Party(
        entered_guests=entered_guests,
        missing_kinds=list_missing_kinds(reservation, [*guests, *details_by_id.values()]),
        add_url=None if is_full else stay.build_url(build_new_guest_path(), reservation),
    )
