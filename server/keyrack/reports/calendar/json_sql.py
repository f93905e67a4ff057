"""SQL expressions that concatenate JSON text. They take two thirds of the time of row_to_json."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    JSON,
    Boolean,
    ColumnElement,
    Date,
    Enum,
    Function,
    Integer,
    Numeric,
    Text,
    Uuid,
    case,
    cast,
    func,
    literal_column,
)
from sqlalchemy.orm import QueryableAttribute

type Expression = ColumnElement[Any] | QueryableAttribute[Any]

# Their text form needs no escaping in a JSON string.
QUOTED_TYPES = (Date, Enum, Numeric, Uuid)


class JsonItems(Text):
    """The text of a JSON array without its brackets. Adding them would copy all of it again."""


def build_json_object(
    fields: Mapping[str, Expression], optional_fields: Mapping[str, Expression] | None = None
) -> ColumnElement[str]:
    """Only JsonItems may be null in `fields`. An optional field is omitted if null or false."""
    parts: list[Expression] = []
    prefix = "{"
    for key, value in fields.items():
        opening, content, closing = encode_value(value)
        parts += [build_constant(f'{prefix}"{key}":{opening}'), content]
        prefix = f"{closing},"
    parts.append(build_constant(prefix.removesuffix(",")))
    for key, value in (optional_fields or {}).items():
        if isinstance(value.type, Boolean):
            parts.append(case((value, build_constant(f',"{key}":true'))))
        else:
            parts.append(build_constant(f',"{key}":') + cast(func.to_json(value), Text))
    return func.concat(*parts, build_constant("}"), type_=JSON)


def aggregate_json_items(item: ColumnElement[str]) -> Function[str]:
    """Join `item` in the order of the rows. The result is null without a row.

    They must come from an ordered subquery. ORDER BY in the aggregate would sort each group again.
    """
    return func.string_agg(item, build_constant(","), type_=JsonItems)


def encode_value(value: Expression) -> tuple[str, Expression, str]:
    """Return the JSON text of `value` between two constants. The type JSON is such text already."""
    if isinstance(value.type, QUOTED_TYPES):
        return '"', value, '"'
    if isinstance(value.type, JsonItems):
        return "[", value, "]"
    if isinstance(value.type, JSON | Integer):
        return "", value, ""
    return "", cast(value, Text) if isinstance(value.type, Boolean) else func.to_json(value), ""


def build_constant(text: str) -> ColumnElement[str]:
    """`text` becomes part of the statement, so it must not come from a request."""
    return literal_column(f"'{text}'", Text)
