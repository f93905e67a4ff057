"""SQL expressions that concatenate JSON text. They take two thirds of the time of row_to_json."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    JSON,
    Boolean,
    ColumnElement,
    Date,
    Enum,
    Integer,
    Numeric,
    Text,
    Uuid,
    cast,
    func,
    literal_column,
)
from sqlalchemy.orm import QueryableAttribute

type Expression = ColumnElement[Any] | QueryableAttribute[Any]

# Their text form needs no escaping in a JSON string.
QUOTED_TYPES = (Date, Enum, Numeric, Uuid)


def build_json_object(
    fields: Mapping[str, Expression], optional_fields: Mapping[str, Expression] | None = None
) -> ColumnElement[str]:
    """No value of `fields` may be null. An optional field is omitted while its value is null."""
    parts: list[Expression] = []
    prefix = "{"
    for key, value in fields.items():
        quote = '"' if isinstance(value.type, QUOTED_TYPES) else ""
        parts += [
            build_constant(f'{prefix}"{key}":{quote}'),
            value if quote else encode_value(value),
        ]
        prefix = f"{quote},"
    parts.append(build_constant(prefix.removesuffix(",")))
    for key, value in (optional_fields or {}).items():
        parts.append(build_constant(f',"{key}":') + cast(func.to_json(value), Text))
    return func.concat(*parts, build_constant("}"), type_=JSON)


def aggregate_json_array(
    item: ColumnElement[str], *, where: ColumnElement[bool] | None = None
) -> ColumnElement[str]:
    """Aggregate the `item` of each row that matches `where`, in the order of the rows.

    They must come from an ordered subquery. ORDER BY in the aggregate would sort each group again.
    """
    items = func.string_agg(item, build_constant(","))
    matching_items = items if where is None else items.filter(where)
    return func.concat(build_constant("["), matching_items, build_constant("]"), type_=JSON)


def encode_value(value: Expression) -> Expression:
    """Return the JSON text of `value`. A value of type JSON is that already."""
    if isinstance(value.type, JSON | Integer):
        return value
    return cast(value, Text) if isinstance(value.type, Boolean) else func.to_json(value)


def build_constant(text: str) -> ColumnElement[str]:
    """`text` becomes part of the statement, so it must not come from a request."""
    return literal_column(f"'{text}'", Text)
