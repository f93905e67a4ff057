"""Keyset pagination. A cursor is the encoded sort key of the previous page's last item."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from keyrack.core.errors import InvalidFieldError
from keyrack.core.schemas import Schema


class PageQuery(Schema):
    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 30


def decode_cursor[SortKey](cursor: str, sort_key_type: type[SortKey]) -> SortKey:
    try:
        return TypeAdapter(sort_key_type).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError(
            "cursor", "invalid_cursor", "cursor is not a nextCursor value of this query."
        ) from None


def split_page[Row](
    rows: Sequence[Row], limit: int, get_sort_key: Callable[[Row], object]
) -> tuple[Sequence[Row], str | None]:
    """Return a page and its next cursor from `rows`, which were queried with `limit + 1`."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
