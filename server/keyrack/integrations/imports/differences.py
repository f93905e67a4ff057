"""Compares a row with its stored reservation, and decides which of its values are stored."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from keyrack.integrations.imports.listings import ListingMap
from keyrack.integrations.imports.rows import ImportRow, Problem
from keyrack.integrations.imports.schemas import Decision, DecisionAction, RowOutcome
from keyrack.integrations.imports.stored_reservations import StoredReservation
from keyrack.models.reservations import SOLD_STATUSES, ReservationStatus
from keyrack.reservations.contacts.matching import is_same_name

# Attributes of both ImportRow and StoredReservation.
DATE_FIELDS = {"arrival", "departure"}
FINGERPRINT_FIELDS = {*DATE_FIELDS, "unit_id", "main_guest_name"}
PARTY_FIELDS = {"adults", "children"}
PRICE_FIELDS = {"total_price", "price_estimated"}
COMPARED_FIELDS = (
    "status",
    "main_guest_name",
    "arrival",
    "departure",
    "unit_id",
    "adults",
    "children",
    "total_price",
    "price_estimated",
)


@dataclass(frozen=True)
class RowComparer:
    listing_map: ListingMap
    decisions: dict[UUID, Decision]
    today: date

    def resolve_match(self, row: ImportRow) -> None:
        """Set `row.outcome`. An UPDATE or DUPLICATE row gets the values that will be stored."""
        match = row.get_match()
        stored = match.stored
        if stored.is_booker_erased:
            remove_booker_details(row, stored)
        changed_fields = self.list_changed_fields(row, stored)
        automatic_fields = changed_fields & list_automatic_fields(row, changed_fields)
        match.file_values = {
            name: getattr(row, name) for name in COMPARED_FIELDS if name in changed_fields
        }
        match.needs_decision = changed_fields != automatic_fields
        action = self.find_action(row) if match.needs_decision else DecisionAction.UPDATE

        if action is DecisionAction.CREATE:
            return
        report_unsold_reservation(row, stored)
        if row.errors:
            return
        match.imported_values = select_imported_values(row, changed_fields, action)
        if action is None and not automatic_fields:
            row.outcome = RowOutcome.CHANGED
            return
        match.updated_fields = (
            changed_fields if action is DecisionAction.UPDATE else automatic_fields
        )
        is_update = match.updated_fields or (completes_feed_booking(row) and not changed_fields)
        row.outcome = RowOutcome.UPDATE if is_update else RowOutcome.DUPLICATE
        self.copy_kept_values(row)

    def copy_kept_values(self, row: ImportRow) -> None:
        stored, updated_fields = row.get_match().stored, row.get_match().updated_fields
        for name in COMPARED_FIELDS:
            if name not in updated_fields and getattr(row, name) != getattr(stored, name):
                setattr(row, name, getattr(stored, name))
        _, departure = row.get_dates()
        if stored.has_assumed_check_out and row.has_new_nights and departure > self.today:
            row.status = ReservationStatus.CONFIRMED
        elif stored.can_assume_check_out and row.has_new_nights and departure < self.today:
            row.status = ReservationStatus.CHECKED_OUT

    def find_action(self, row: ImportRow) -> DecisionAction | None:
        match = row.get_match()
        decision = self.decisions.get(match.stored.id)
        if decision is None or decision.version != match.stored.version:
            return None
        is_duplication = decision.action is DecisionAction.CREATE and match.is_certain
        return None if is_duplication else decision.action

    def list_changed_fields(self, row: ImportRow, stored: StoredReservation) -> set[str]:
        """List the values of `row` that differ from `stored` and from its last imported row."""
        unit_ids = self.listing_map.list_departure_unit_ids(row)
        row.unit_id = unit_ids[0] if unit_ids and stored.unit_id not in unit_ids else stored.unit_id

        names: set[str] = set()
        is_option = stored.status is ReservationStatus.TENTATIVE
        is_sold = row.status in SOLD_STATUSES and (stored.status in SOLD_STATUSES or is_option)
        if is_option and (is_sold or row.is_cancelled) and row.status != stored.imported_status:
            names.add("status")
        if is_sold and (row.fingerprint != stored.fingerprint or row.merged_reservation):
            names |= {*DATE_FIELDS, "unit_id"}
            if not is_same_name(row.main_guest_name, stored.main_guest_name):
                names.add("main_guest_name")
        if completes_feed_booking(row):
            names.add("main_guest_name")
        if is_sold and has_new_party(row, stored):
            names |= PARTY_FIELDS
        if (is_sold or stored.price_estimated) and has_new_price(row, stored):
            names |= PRICE_FIELDS
        if stored.status in SOLD_STATUSES and not is_sold and row.status != stored.imported_status:
            names.add("status")
        return {name for name in names if getattr(row, name) != getattr(stored, name)}


def remove_booker_details(row: ImportRow, stored: StoredReservation) -> None:
    row.main_guest_name = stored.main_guest_name
    row.phone = row.email = None
    row.note = ""


def has_new_party(row: ImportRow, stored: StoredReservation) -> bool:
    return (
        row.has_guest_count
        and row.party_size != stored.imported_party_size
        and row.party_size >= stored.listed_guest_count
    )


def has_new_price(row: ImportRow, stored: StoredReservation) -> bool:
    """An estimate in the file never replaces a real price."""
    is_usable = stored.price_estimated or not row.price_estimated
    return is_usable and row.total_price not in (None, stored.imported_price)


def completes_feed_booking(row: ImportRow) -> bool:
    """Keyrack's own export of a feed's reservation has nothing to add to it."""
    stored = row.get_match().stored
    return stored.is_incomplete_feed_booking and row.reference != stored.reference


def list_automatic_fields(row: ImportRow, changed_fields: set[str]) -> set[str]:
    """List the fields whose stored values are placeholders, which need no decision."""
    match = row.get_match()
    if row.merged_reservation:
        return changed_fields
    if not match.is_certain or changed_fields & {*DATE_FIELDS, "status"}:
        return set()
    names = set(PRICE_FIELDS) if match.stored.price_estimated else set()
    return names | {"main_guest_name", *PARTY_FIELDS} if completes_feed_booking(row) else names


def select_imported_values(
    row: ImportRow, changed_fields: set[str], action: DecisionAction | None
) -> dict[str, object] | None:
    """Without `action`, store nothing that hides `changed_fields` from the next import."""
    stored = row.get_match().stored
    if action:
        is_outdated = changed_fields or row.fingerprint != stored.fingerprint
        return row.get_imported_values() if is_outdated else None
    if stored.fingerprint or changed_fields & FINGERPRINT_FIELDS:
        return None
    return {"fingerprint": row.fingerprint}


def report_unsold_reservation(row: ImportRow, stored: StoredReservation) -> None:
    """It is only a warning if `stored` was cancelled after this row was imported."""
    is_rescheduled = (row.arrival, row.departure) != (stored.arrival, stored.departure)
    is_rescheduled_no_show = is_rescheduled and stored.status is ReservationStatus.NO_SHOW
    if row.is_cancelled or not (stored.is_cancelled or is_rescheduled_no_show):
        return
    problem = Problem("cancelled_in_keyrack", value=stored.reference)
    was_cancelled_in_file = stored.imported_status is ReservationStatus.CANCELLED
    if row.fingerprint == stored.fingerprint and not was_cancelled_in_file:
        row.warnings += (problem,)
    else:
        row.add_error(problem)
