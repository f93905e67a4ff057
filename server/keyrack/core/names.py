from collections.abc import Iterable

from keyrack.core.errors import InvalidFieldError


def validate_unique_name(name: str, other_names: Iterable[str], *, field: str = "name") -> None:
    """Names that differ only in letter case are equal."""
    if name.casefold() in map(str.casefold, other_names):
        raise InvalidFieldError(field, "duplicate_name", f"{field} ({name!r}) is already in use.")
