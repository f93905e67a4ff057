"""Decides which guest fields the user must compare with the document."""

from keyrack.integrations.scanner.mrz.layouts import FILLER
from keyrack.integrations.scanner.mrz.parsing import Zone, locate_fields


def find_uncertain_fields(zone: Zone) -> set[str]:
    return find_illegible_fields(zone) | find_unverified_fields(zone) | find_malformed_names(zone)


def find_illegible_fields(zone: Zone) -> set[str]:
    field_indexes = {name: set(indexes) for name, indexes in locate_fields(zone).items()}
    # An illegible character of the surname can be the separator, which moves the given names.
    field_indexes["first_name"] |= field_indexes["last_name"]
    if not zone.text.startswith("P"):
        field_indexes["document_type"] |= {*zone.layout.issuer, *zone.layout.nationality}
    return {name for name, indexes in field_indexes.items() if indexes & zone.uncertain_indexes}


def find_unverified_fields(zone: Zone) -> set[str]:
    checks = zone.checks
    results = {"document_number": checks.number, "birth_date": checks.birth_date}
    # If no other check explains a failed composite check, the error can be in either field.
    if not checks.composite and zone.count_failed_checks() == 1:
        return set(results)
    return {name for name, is_valid in results.items() if not is_valid}


def find_malformed_names(zone: Zone) -> set[str]:
    """A name that fills its field may be truncated, and one with a digit is misread."""
    field_indexes = locate_fields(zone)
    names = {name: zone.get_characters(field_indexes[name]) for name in ("first_name", "last_name")}
    return {
        name
        for name, characters in names.items()
        if not characters.endswith(FILLER) or any(map(str.isdigit, characters))
    }
